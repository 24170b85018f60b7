import { sortItems } from '../../collections/lists';
import { addDays, countDaysBetween, getWeekdayIndex, type LocalDate } from '../../dates/localDate';
import type { CardioActivity } from '../../plan/goalOptions';
import type { ExperienceLevel } from '../../profile/profileOptions';
import type { CardioTarget } from '../../records/schemas/workout';
import { getCardioTitle } from '../cardio/cardioOptions';
import {
  type DayOutline,
  DELOAD_FACTOR,
  getCardioOffsets,
  listPlanWeeks,
  type PlanWeek,
  type TrainingGoal,
  type TrainingProfile,
} from './planWeeks';

const STARTING_SESSION_MINUTES: Record<ExperienceLevel, number> = { beginner: 20, intermediate: 28, advanced: 38 };
const ACTIVITY_FACTORS: Record<CardioActivity, number> = { run: 1, walk: 1.25, ride: 1.5 };
/** The weekly growth over the previous peak, and the highest multiple of the first week. */
const ENDURANCE_BUILD = { growthFactor: 1.09, maxFactor: 2.5 };
const SUPPORTING_BUILD = { growthFactor: 1.05, maxFactor: 1.6 };
/** How much longer than the others the week's long session is. */
const LONG_SESSION_SURPLUS = 0.6;
/** The last and second-to-last seven days of an endurance plan. */
const TAPER_FACTORS = [0.5, 0.7];
const MIN_INTERVAL_SESSION_MINUTES = 20;
const FIRST_BEGINNER_INTERVAL_WEEK = 11;
const HARD_INTERVAL = { workSeconds: 180, recoverySeconds: 120 };
/** A beginner's running time between 90-second walks, by week. */
const RUN_WALK_WORK_SECONDS = [60, 90, 120, 180, 180, 300, 420, 600];
const RUN_WALK_RECOVERY_SECONDS = 90;

interface CardioSlot {
  week: PlanWeek;
  index: number;
  sessionCount: number;
  minutes: number;
}

export function getTaperFactor(goal: TrainingGoal, date: LocalDate): number {
  if (goal.type !== 'endurance') return 1;
  return TAPER_FACTORS[Math.floor(Math.max(0, countDaysBetween(date, goal.endDate)) / 7)] ?? 1;
}

function isLongSession({ week, index, sessionCount }: CardioSlot): boolean {
  return sessionCount > 1 && index === sessionCount - 1 && !week.isDeload;
}

function chooseStyle(
  slot: CardioSlot,
  activity: CardioActivity,
  { experience }: TrainingProfile,
): Pick<CardioTarget, 'style' | 'interval'> {
  const { week, index, sessionCount, minutes } = slot;
  const isBeginner = experience === 'beginner';
  const workSeconds = RUN_WALK_WORK_SECONDS[week.number - 1];
  if (isBeginner && activity === 'run' && workSeconds) {
    return { style: 'run_walk', interval: { workSeconds, recoverySeconds: RUN_WALK_RECOVERY_SECONDS } };
  }
  if (sessionCount === 1 || week.isDeload) return { style: 'easy', interval: null };
  if (isLongSession(slot)) return { style: 'long', interval: null };

  const hasBase = week.phase !== 'opening' && (!isBeginner || week.number >= FIRST_BEGINNER_INTERVAL_WEEK);
  // One session in three has intervals, which keeps about 80% of the week's time easy.
  return hasBase && index % 3 === 0 && minutes >= MIN_INTERVAL_SESSION_MINUTES
    ? { style: 'intervals', interval: HARD_INTERVAL }
    : { style: 'easy', interval: null };
}

function getSessionMinutes(weeklyMinutes: number, index: number, sessionCount: number): number {
  const shortMinutes = Math.floor(weeklyMinutes / (sessionCount + LONG_SESSION_SURPLUS));
  return index < sessionCount - 1 ? shortMinutes : weeklyMinutes - shortMinutes * (sessionCount - 1);
}

/** Returns the week's offsets with the long session's last. In an endurance plan it is the last before Monday. */
function listSessionOffsets(goal: TrainingGoal): number[] {
  const offsets = getCardioOffsets(goal);
  if (goal.type !== 'endurance') return offsets;
  return sortItems(offsets, (offset) => getWeekdayIndex(addDays(goal.startDate, offset)));
}

export function outlineCardioDays(goal: TrainingGoal, profile: TrainingProfile): DayOutline[] {
  const activity = goal.cardioActivity;
  const offsets = listSessionOffsets(goal);
  const sessionCount = offsets.length;
  const { growthFactor, maxFactor } = goal.type === 'endurance' ? ENDURANCE_BUILD : SUPPORTING_BUILD;
  const startingMinutes = Math.round(
    STARTING_SESSION_MINUTES[profile.experience] * ACTIVITY_FACTORS[activity] * sessionCount,
  );
  const days: DayOutline[] = [];
  let peakMinutes = startingMinutes;

  for (const week of listPlanWeeks(goal)) {
    const isGrowing = week.number > 1 && !week.isDeload && getTaperFactor(goal, week.endDate) === 1;
    if (isGrowing) peakMinutes = Math.floor(Math.min(peakMinutes * growthFactor, startingMinutes * maxFactor));

    for (const [index, offset] of offsets.entries()) {
      const date = addDays(week.startDate, offset);
      const factor = Math.min(week.isDeload ? DELOAD_FACTOR : 1, getTaperFactor(goal, date));
      const minutes = Math.round(getSessionMinutes(peakMinutes, index, sessionCount) * factor);
      const slot = { week, index, sessionCount, minutes };
      const cardio = { activity, durationSeconds: minutes * 60, ...chooseStyle(slot, activity, profile) };
      const isLongRunWalk = cardio.style === 'run_walk' && isLongSession(slot);
      const title = isLongRunWalk ? 'Long run-walk' : getCardioTitle(cardio);
      days.push({ date, kind: 'cardio', title, items: [], cardio, isDeload: week.isDeload });
    }
  }
  return days;
}
