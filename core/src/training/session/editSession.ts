import type { RecordChange } from '../../records/entities';
import type { Exercise } from '../exerciseOptions';
import { prescribeExercise, type TrainingContext } from '../progression/prescribeWorkout';
import { createRepeatedItem, createSwappedItem } from '../schedule/planItems';
import { SET_COUNT_RANGE } from '../setRanges';
import { createSessionChange, createSetChange, createSetLog, type Session } from '../workoutRecords';
import { type ExerciseLog, getNextSetIndex } from './exerciseLogs';

export function addExercise(session: Session, exercise: Exercise, context: TrainingContext): Session {
  const item = createRepeatedItem(exercise, context.getHistory(exercise.id)[0]);
  return {
    ...session,
    items: [...session.items, prescribeExercise(item, session.isLighter, context, session.isDeload)],
  };
}

/** A skipped set keeps the target's values, which prefill the form if the member completes it later. */
export function createSkipChanges(
  session: Session,
  log: ExerciseLog,
  setCount: number,
  createId: () => string,
): RecordChange[] {
  const { exerciseId, reps, weightKg, durationSeconds } = log.item;
  const fields = { exerciseId, reps, weightKg: weightKg ?? 0, durationSeconds, done: false };
  return Array.from({ length: setCount }, (_, offset) =>
    createSetChange(createSetLog(session, { ...fields, id: createId(), setIndex: getNextSetIndex(log.sets) + offset })),
  );
}

/** Replaces an exercise. One with logged sets stays in the session, and `replacement` takes over its remaining sets. */
export function createSwapChanges(
  session: Session,
  log: ExerciseLog,
  replacement: Exercise,
  context: TrainingContext,
  createId: () => string,
): RecordChange[] {
  const { item, remainingCount } = log;
  const planItem = createSwappedItem({ ...item, reps: item.plannedReps ?? item.reps }, replacement);
  const sets = Math.min(remainingCount || item.sets, SET_COUNT_RANGE.max);
  const newItem = { ...prescribeExercise(planItem, session.isLighter, context, session.isDeload), sets };
  const isStarted = log.sets.length > 0;
  const newItems = isStarted ? [item, newItem] : [newItem];
  const items = session.items.flatMap((other) => (other.exerciseId === item.exerciseId ? newItems : [other]));
  return [
    createSessionChange({ ...session, items }),
    ...createSkipChanges(session, log, isStarted ? remainingCount : 0, createId),
  ];
}
