import { clampValue } from '../../math/rounding';
import type { PlanItem } from '../../records/schemas/workout';
import type { Exercise } from '../exerciseOptions';
import { hasProgression, isCardioMachine, isTimed } from '../exerciseTraits';
import type { ExercisePerformance } from '../history/exerciseHistory';
import { getIntendedReps } from '../progression/evaluatePerformance';
import { SET_COUNT_RANGE } from '../setRanges';
import { createPlanItem } from '../workoutRecords';

function getDefaultTarget(exercise: Exercise): Pick<PlanItem, 'sets' | 'reps' | 'durationSeconds'> {
  if (!isTimed(exercise)) return { sets: 3, reps: 10, durationSeconds: null };
  if (hasProgression(exercise)) return { sets: 3, reps: 0, durationSeconds: 30 };
  return { sets: 1, reps: 0, durationSeconds: isCardioMachine(exercise) ? 600 : 60 };
}

export function createDefaultItem(exercise: Exercise): PlanItem {
  return createPlanItem({ exerciseId: exercise.id, ...getDefaultTarget(exercise) });
}

/** Returns an item with the sets and reps that `performance` aimed for, or the defaults without one. */
export function createRepeatedItem(exercise: Exercise, performance: ExercisePerformance | undefined): PlanItem {
  const item = createDefaultItem(exercise);
  if (!performance) return item;
  const { target } = performance;
  const sets = clampValue(target?.sets ?? performance.sets.length, SET_COUNT_RANGE.min, SET_COUNT_RANGE.max);
  if (isTimed(exercise)) return { ...item, sets };
  const plannedReps = exercise.measure === 'reps' ? target?.plannedReps : null;
  return { ...item, sets, reps: plannedReps ?? (getIntendedReps(performance) || item.reps) };
}

/** Keeps the set count, and the reps or time if `replacement` is measured alike. A chosen weight does not carry over. */
export function createSwappedItem(item: PlanItem, replacement: Exercise): PlanItem {
  const { sets, reps, durationSeconds } = item;
  const isMeasuredAlike = isTimed(replacement) === (durationSeconds !== null);
  return { ...createDefaultItem(replacement), sets, ...(isMeasuredAlike && { reps, durationSeconds }) };
}

/** Returns `items` with the one at `index` moved by `offset`, within the list. */
export function moveItem<Item>(items: readonly Item[], index: number, offset: -1 | 1): Item[] {
  const movedItems = [...items];
  movedItems.splice(clampValue(index + offset, 0, items.length - 1), 0, ...movedItems.splice(index, 1));
  return movedItems;
}
