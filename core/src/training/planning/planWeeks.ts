import { sortItems } from '../../collections/lists';
import { addDays, type LocalDate } from '../../dates/localDate';
import { sumValues } from '../../math/statistics';
import { CLOSING_CHAPTER_WEEKS, createChapters, getWeekNumber } from '../../plan/chapters';
import type { Goal } from '../../records/schemas/goal';
import type { Profile } from '../../records/schemas/profile';
import type { PlanDay } from '../workoutRecords';

const DELOAD_INTERVAL_WEEKS = 5;
export const DELOAD_FACTOR = 0.6;

const WEEK_OFFSETS = [0, 1, 2, 3, 4, 5, 6];
/** Day offsets in a plan week, indexed by sessions a week. Up to three never fall on consecutive days. */
const SESSION_OFFSETS = [[], [0], [0, 3], [0, 2, 4], [0, 1, 3, 4], [0, 1, 3, 4, 5], [0, 1, 2, 3, 4, 5]];

export type TrainingGoal = Pick<
  Goal,
  'type' | 'startDate' | 'endDate' | 'eventDate' | 'strengthDaysPerWeek' | 'cardioDaysPerWeek' | 'cardioActivity'
>;
export type TrainingProfile = Pick<Profile, 'experience' | 'equipment'>;
export type DayOutline = Pick<PlanDay, 'date' | 'kind' | 'title' | 'items' | 'cardio' | 'isDeload'>;

export interface PlanWeek {
  /** One-based. */
  number: number;
  startDate: LocalDate;
  endDate: LocalDate;
  isDeload: boolean;
  phase: 'opening' | 'main' | 'closing';
}

export function isDeloadWeek(weekNumber: number): boolean {
  return weekNumber % DELOAD_INTERVAL_WEEKS === 0;
}

export function getDeloadSetCount(setCount: number): number {
  return Math.max(1, Math.round(setCount * DELOAD_FACTOR));
}

/** Lists the plan's weeks. The last one keeps seven days even when the goal ends within it. */
export function listPlanWeeks(goal: TrainingGoal): PlanWeek[] {
  const openingEndDate = createChapters(goal.type, goal.startDate, goal.endDate)[0]?.endDate ?? goal.endDate;
  const mainEndDate = addDays(goal.endDate, -CLOSING_CHAPTER_WEEKS * 7);

  function getPhase(date: LocalDate): PlanWeek['phase'] {
    if (date <= openingEndDate) return 'opening';
    return date <= mainEndDate ? 'main' : 'closing';
  }

  return Array.from({ length: getWeekNumber(goal.startDate, goal.endDate) }, (_, index) => {
    const startDate = addDays(goal.startDate, index * 7);
    const number = index + 1;
    return {
      number,
      startDate,
      endDate: addDays(startDate, 6),
      isDeload: isDeloadWeek(number),
      phase: getPhase(startDate),
    };
  });
}

export function getStrengthOffsets(goal: TrainingGoal): number[] {
  return SESSION_OFFSETS[goal.strengthDaysPerWeek] ?? [];
}

function listCombinations(values: readonly number[], size: number): number[][] {
  if (size === 0) return [[]];
  return values.flatMap((first, index) =>
    listCombinations(values.slice(index + 1), size - 1).map((rest) => [first, ...rest]),
  );
}

/** The sum is lowest when the sorted `offsets` are evenly spaced in a repeating week. */
function sumSquaredGaps(offsets: readonly number[]): number {
  const nextWeekOffset = Math.min(...offsets) + 7;
  return sumValues(offsets.map((offset, index) => ((offsets[index + 1] ?? nextWeekOffset) - offset) ** 2));
}

/** Spreads the cardio sessions evenly over the days without strength work, and leaves at least one of them free. */
export function getCardioOffsets(goal: TrainingGoal): number[] {
  const freeOffsets = WEEK_OFFSETS.filter((offset) => !getStrengthOffsets(goal).includes(offset));
  const sessionCount = Math.min(goal.cardioDaysPerWeek, freeOffsets.length - 1);
  return sortItems(listCombinations(freeOffsets, sessionCount), sumSquaredGaps)[0] ?? [];
}
