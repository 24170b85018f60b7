import { groupItems, sortItems } from '../../collections/lists';
import type { LocalDate } from '../../dates/localDate';
import type { LoggedSet, SetValues } from '../workoutRecords';
import type { ExercisePerformance } from './exerciseHistory';

/** The Epley formula overestimates beyond this rep count. */
const MAX_ESTIMATE_REPS = 12;
/** Absorbs the rounding of loads that were converted between units. */
const RECORD_MARGIN = 0.05;
const RECORD_KINDS = ['weight', 'one_rep_max', 'reps', 'duration', 'distance'] as const;

type RecordKind = (typeof RECORD_KINDS)[number];

export interface PersonalRecord {
  kind: RecordKind;
  value: number;
  set: LoggedSet;
}

export const RECORD_LABELS: Record<RecordKind, string> = {
  weight: 'Heaviest set',
  one_rep_max: 'Estimated 1RM',
  reps: 'Most reps',
  duration: 'Longest time',
  distance: 'Longest distance',
};

/** Returns the Epley ratio of a one-rep max to the load that can be lifted `reps` times. */
export function getEpleyFactor(reps: number): number {
  return reps === 1 ? 1 : 1 + reps / 30;
}

export function estimateOneRepMax({ weightKg, reps }: Pick<SetValues, 'weightKg' | 'reps'>): number | null {
  return weightKg > 0 && reps > 0 && reps <= MAX_ESTIMATE_REPS ? weightKg * getEpleyFactor(reps) : null;
}

const RECORD_VALUE_READERS: Record<RecordKind, (set: SetValues) => number | null> = {
  weight: (set) => (set.reps || set.durationSeconds || set.distanceMeters ? set.weightKg : null),
  one_rep_max: estimateOneRepMax,
  reps: (set) => (set.weightKg === 0 ? set.reps : null),
  duration: (set) => (set.distanceMeters ? null : set.durationSeconds),
  distance: (set) => set.distanceMeters,
};

/** `sets` are oldest first, so that a tie keeps the earlier set. */
function findBestSets(sets: readonly LoggedSet[]): PersonalRecord[] {
  return RECORD_KINDS.flatMap((kind) => {
    let record: PersonalRecord | null = null;
    for (const set of sets) {
      const value = RECORD_VALUE_READERS[kind](set) ?? 0;
      if (value > (record?.value ?? 0) + RECORD_MARGIN) record = { kind, value, set };
    }
    return record ?? [];
  });
}

/** Saves scanning an exercise's whole history after each logged set. */
const recordsByHistory = new WeakMap<readonly ExercisePerformance[], PersonalRecord[]>();

export function findPersonalRecords(history: readonly ExercisePerformance[]): PersonalRecord[] {
  const records = recordsByHistory.get(history) ?? findBestSets([...history].reverse().flatMap(({ sets }) => sets));
  recordsByHistory.set(history, records);
  return records;
}

/** Returns the records that `sets` beat. An exercise's first result of a kind is a baseline, not a record. */
export function findNewRecords(
  sets: readonly LoggedSet[],
  earlierHistory: readonly ExercisePerformance[],
): PersonalRecord[] {
  const previousValues = new Map(findPersonalRecords(earlierHistory).map(({ kind, value }) => [kind, value]));
  return findBestSets(sets).filter(({ kind, value }) => value > (previousValues.get(kind) ?? Infinity) + RECORD_MARGIN);
}

/** Returns each training day's best estimate in kilograms, oldest first. Lighter sessions are left out. */
export function listOneRepMaxTrend(history: readonly ExercisePerformance[]): { date: LocalDate; value: number }[] {
  const fullEffortSets = history.flatMap(({ session, sets }) => (session.isLighter ? [] : sets));
  const points = [...groupItems(fullEffortSets, (set) => set.localDate)].map(([date, sets]) => ({
    date,
    value: Math.max(...sets.map((set) => estimateOneRepMax(set) ?? 0)),
  }));
  return sortItems(
    points.filter(({ value }) => value > 0),
    ({ date }) => date,
  );
}
