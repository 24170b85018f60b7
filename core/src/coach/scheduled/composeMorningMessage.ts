import { sortItems } from '../../collections/lists';
import { addDays, type LocalDate } from '../../dates/localDate';
import { listDailyNutrition } from '../../nutrition/trends/dailyNutrition';
import { getCalorieFloor } from '../../plan/calorieLimit';
import { findActiveGoal, getTargetsOnDate } from '../../plan/goalHistory';
import type { Goal } from '../../records/schemas/goal';
import { computeReadiness, LOW_READINESS_SCORE, READINESS_BASELINE_DAYS } from '../../recovery/readiness';
import { formatLoad } from '../../training/formatTraining';
import { countsForProgression, getWorkingLoadKg } from '../../training/progression/evaluatePerformance';
import { prescribeWorkout, type TrainingContext } from '../../training/progression/prescribeWorkout';
import { listScheduledWorkouts, type ScheduledWorkout } from '../../training/schedule/scheduledWorkouts';
import { listWorkoutProgress } from '../../training/schedule/workoutProgress';
import { formatCount, formatMinutes, formatNumber } from '../../units/formatNumber';
import type { MemberRecords } from '../memberRecords';

/** The days before today whose food entries and metrics the message reads: yesterday and its readiness baseline. */
export const MORNING_LOOKBACK_DAYS = READINESS_BASELINE_DAYS + 1;

const MAX_FACT_COUNT = 3;
const VERY_LOW_READINESS_SCORE = 20;
/** Below any plate, and above the rounding of a converted load. */
const LOAD_TOLERANCE_KG = 0.1;

type MorningRecords = Pick<
  MemberRecords,
  'today' | 'profile' | 'goals' | 'chapters' | 'foodEntries' | 'metrics' | 'planDays' | 'sessions'
>;

interface MorningFact {
  text: string;
  /** From 1 (filler) to 4 (changes what the member does today). */
  priority: number;
}

function describeChapter({ chapters, today }: MorningRecords, goal: Goal): MorningFact | null {
  if (today > goal.endDate)
    return { text: 'Your plan is complete, and your next goal is yours to choose.', priority: 4 };
  const chapter = chapters.find(({ goalId, startDate }) => goalId === goal.id && startDate === today);
  return chapter ? { text: `Chapter ${chapter.index + 1}, ${chapter.title}, starts today.`, priority: 4 } : null;
}

function describeYesterday({ foodEntries, goals, profile, today }: MorningRecords): MorningFact | null {
  const daysByDate = new Map(listDailyNutrition(foodEntries).map((day) => [day.date, day]));
  const yesterday = daysByDate.get(addDays(today, -1));
  const targets = getTargetsOnDate(goals, addDays(today, -1));
  if (!yesterday || !targets) return null;
  const floorKcal = getCalorieFloor(profile?.sex ?? 'other');
  if (yesterday.kcal < floorKcal)
    return {
      text: `Yesterday’s log has ${formatNumber(yesterday.kcal)} kcal. If that was everything, eat more today.`,
      priority: 3,
    };

  const hasReachedProtein = (date: LocalDate): boolean => {
    const day = daysByDate.get(date);
    return (
      day !== undefined &&
      day.kcal >= floorKcal &&
      Math.round(day.proteinG) >= (getTargetsOnDate(goals, date)?.proteinG ?? Infinity)
    );
  };
  let streakLength = 0;
  while (streakLength < MORNING_LOOKBACK_DAYS && hasReachedProtein(addDays(today, -1 - streakLength))) streakLength++;
  if (streakLength === 0)
    return {
      text: `Yesterday’s protein was ${formatNumber(yesterday.proteinG)} of ${targets.proteinG} g.`,
      priority: 2,
    };
  if (streakLength === 1) return { text: 'You hit protein yesterday.', priority: 2 };
  return {
    text: `You’ve hit protein ${streakLength < MORNING_LOOKBACK_DAYS ? `${streakLength} days` : 'over two weeks'} running.`,
    priority: 3,
  };
}

function describeRecovery({ metrics, today }: MorningRecords, canLighten: boolean): MorningFact | null {
  const { score, signals } = computeReadiness(metrics, today);
  const sleepText = signals.sleep_min.value === null ? null : `You slept ${formatMinutes(signals.sleep_min.value)}`;
  if (score === null) return sleepText ? { text: `${sleepText}.`, priority: 2 } : null;

  const stateText = sleepText ? `${sleepText} and readiness is ${score}` : `Readiness is ${score}`;
  if (!canLighten || score >= LOW_READINESS_SCORE) return { text: `${stateText}.`, priority: 2 };
  const previousScore = computeReadiness(metrics, addDays(today, -1)).score ?? Infinity;
  return Math.max(score, previousScore) < VERY_LOW_READINESS_SCORE
    ? { text: `${stateText}, very low for a second day: please go lighter today.`, priority: 4 }
    : { text: `${stateText}, so there’s a lighter version if you want it.`, priority: 3 };
}

function describeWorkout(workout: ScheduledWorkout, context: TrainingContext): MorningFact {
  const { title, isDeload } = workout.day;
  const { items, cardio } = prescribeWorkout(workout, context);
  if (cardio) return { text: `${title} today, ${formatMinutes(cardio.durationSeconds / 60)}.`, priority: 3 };
  if (isDeload) return { text: `${title} today, with fewer sets for your deload week.`, priority: 3 };

  for (const { exerciseId, weightKg } of items) {
    const lastPerformance = context.getHistory(exerciseId).find(({ session }) => countsForProgression(session));
    const name = context.findExercise(exerciseId)?.name;
    if (name && weightKg && lastPerformance && weightKg > getWorkingLoadKg(lastPerformance) + LOAD_TOLERANCE_KG)
      return { text: `${name} goes up to ${formatLoad(weightKg, context.loadSettings.units)} today.`, priority: 4 };
  }
  return { text: `${title} today, ${formatCount(items.length, 'exercise')}.`, priority: 3 };
}

/** Words the two or three facts that matter most today. Returns null without an active goal. */
export function composeMorningMessage(records: MorningRecords, context: TrainingContext): string | null {
  const goal = findActiveGoal(records.goals);
  if (!goal) return null;
  const workouts = listScheduledWorkouts(records.planDays).filter(({ day }) => day.date === records.today);
  // An imported or typed session has no `planDayId`, but counts toward the workout of its kind.
  const finishedDayIds = listWorkoutProgress({ ...records, setLogs: [] })
    .filter(
      ({ day, sessions, isComplete }) =>
        isComplete ||
        sessions.some(
          ({ status, planDayId }) => status === 'done' && (planDayId === day.id || day.kind === 'strength'),
        ),
    )
    .map(({ day }) => day.id);
  const openWorkout = workouts.find(({ day }) => !finishedDayIds.includes(day.id));
  const restText = workouts.length > 0 ? 'Today’s workout is done.' : 'Today is a rest day.';

  const facts = [
    describeChapter(records, goal),
    describeRecovery(records, openWorkout?.isLighter === false),
    describeYesterday(records),
    openWorkout ? describeWorkout(openWorkout, context) : { text: restText, priority: 1 },
  ].filter((fact) => fact !== null);
  if (facts.length < 2)
    facts.push({ text: `Aim for ${formatNumber(goal.targetKcal)} kcal and ${goal.proteinG} g protein.`, priority: 1 });

  const selectedFacts = sortItems(facts, ({ priority }) => priority, 'descending').slice(0, MAX_FACT_COUNT);
  return facts
    .filter((fact) => selectedFacts.includes(fact))
    .map(({ text }) => text)
    .join(' ');
}
