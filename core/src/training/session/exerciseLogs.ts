import { groupItems, sortItems } from '../../collections/lists';
import type { SessionItem } from '../../records/schemas/workout';
import type { LoggedSet } from '../workoutRecords';

/** One exercise of a session in progress. */
export interface ExerciseLog {
  item: SessionItem;
  /** Warm-up, completed and skipped sets, in order. */
  sets: LoggedSet[];
  /** The working sets that are neither completed nor skipped. */
  remainingCount: number;
}

export function findLastSet(sets: readonly LoggedSet[]): LoggedSet | null {
  return (
    sortItems(
      sortItems(sets, (set) => set.setIndex),
      (set) => set.loggedAt,
    ).at(-1) ?? null
  );
}

export function getNextSetIndex(exerciseSets: readonly LoggedSet[]): number {
  return Math.max(-1, ...exerciseSets.map((set) => set.setIndex)) + 1;
}

/** Returns the one-based number of the working set that follows `exerciseSets`. Warm-ups are not numbered. */
export function getNextSetNumber(exerciseSets: readonly LoggedSet[]): number {
  return exerciseSets.filter((set) => !set.isWarmUp).length + 1;
}

/** `setCounts` holds, by exercise id, a set count that the member raised above the target. */
export function listExerciseLogs(
  items: readonly SessionItem[],
  sessionSets: readonly LoggedSet[],
  setCounts: Readonly<Record<string, number>> = {},
): ExerciseLog[] {
  const setsByExerciseId = groupItems(
    sortItems(sessionSets, (set) => set.setIndex),
    (set) => set.exerciseId,
  );
  return items.map((item) => {
    const sets = setsByExerciseId.get(item.exerciseId) ?? [];
    const setCount = Math.max(item.sets, setCounts[item.exerciseId] ?? 0);
    return { item, sets, remainingCount: Math.max(0, setCount + 1 - getNextSetNumber(sets)) };
  });
}

/** Returns the first unfinished exercise from the last logged one on, wrapping around; when all are finished, that one. */
export function findCurrentLog(logs: readonly ExerciseLog[]): ExerciseLog | null {
  const lastExerciseId = findLastSet(logs.flatMap((log) => log.sets))?.exerciseId;
  const index = Math.max(
    0,
    logs.findIndex((log) => log.item.exerciseId === lastExerciseId),
  );
  return [...logs.slice(index), ...logs].find((log) => log.remainingCount > 0) ?? logs[index] ?? null;
}
