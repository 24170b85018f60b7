import { getLocalInstant, type TimeOfDay } from '../dates/localDate';
import type { Meal } from '../nutrition/foodOptions';
import type { RecordChange } from '../records/entities';
import type { ImportedSet } from '../records/schemas/importPreview';
import { createMetric, createMetricChange } from '../recovery/createMetric';
import {
  createSession,
  createSessionChange,
  createSetChange,
  createSetLog,
  type SetValues,
} from '../training/workoutRecords';
import {
  deriveItemId,
  deriveSetId,
  type FoodEntryItem,
  type ImportItem,
  type WeightItem,
  type WorkoutItem,
} from './importItems';

/** An imported record must lose to any edit or deletion on another phone. */
const IMPORT_UPDATED_AT = new Date(0).toISOString();

const DEFAULT_WEIGHT_TIME: TimeOfDay = '07:00';
const DEFAULT_MEAL_TIMES: Record<Meal, TimeOfDay> = {
  breakfast: '08:00',
  lunch: '12:30',
  snack: '15:30',
  dinner: '19:00',
};

function getSetValues(set: ImportedSet): SetValues {
  const { reps = 0, weightKg = 0, rpe = null, isWarmUp = false, durationSeconds = null, distanceMeters = null } = set;
  return { reps, weightKg, rpe, isWarmUp, durationSeconds, distanceMeters };
}

function createWorkoutChanges(item: WorkoutItem): RecordChange[] {
  const { localDate, timeOfDay, title, note, durationSeconds, exercises } = item;
  const start = getLocalInstant(localDate, timeOfDay);
  const endMs = start.getTime() + (durationSeconds ?? 0) * 1000;
  const endedAt = durationSeconds ? new Date(endMs).toISOString() : null;
  const session = createSession({
    id: deriveItemId(item),
    source: 'import',
    title,
    note,
    localDate,
    startedAt: start.toISOString(),
    endedAt,
  });

  // Two names in the file can resolve to one exercise, whose sets then share one sequence.
  const setCountsByExerciseId = new Map<string, number>();
  const setLogs = exercises.flatMap(({ name, exerciseId, sets }, exerciseIndex) => {
    if (!exerciseId) return [];
    const firstSetIndex = setCountsByExerciseId.get(exerciseId) ?? 0;
    setCountsByExerciseId.set(exerciseId, firstSetIndex + sets.length);
    // `loggedAt` orders the exercises of a session.
    const loggedAt = new Date(endMs + exerciseIndex).toISOString();
    return sets.map((set, index) =>
      createSetLog(session, {
        ...getSetValues(set),
        id: deriveSetId(session.id, name, index),
        exerciseId,
        setIndex: firstSetIndex + index,
        loggedAt,
      }),
    );
  });
  const setChanges = setLogs.map(createSetChange);
  return item.isSessionStored ? setChanges : [createSessionChange(session), ...setChanges];
}

function createFoodChanges(item: FoodEntryItem): RecordChange[] {
  const { localDate, meal, timeOfDay = DEFAULT_MEAL_TIMES[meal], name, amount, kcal } = item;
  return [
    {
      entity: 'food-entries',
      record: {
        id: deriveItemId(item),
        method: 'import',
        localDate,
        meal,
        loggedAt: getLocalInstant(localDate, timeOfDay).toISOString(),
        name: amount ? `${name} (${amount})` : name,
        foodItemId: null,
        grams: null,
        portion: null,
        kcal,
        proteinG: item.proteinG ?? null,
        carbG: item.carbG ?? null,
        fatG: item.fatG ?? null,
        isEstimate: false,
      },
    },
  ];
}

function createWeightChanges(item: WeightItem): RecordChange[] {
  const { localDate, weightKg } = item;
  if (weightKg === undefined) return [];
  const at = getLocalInstant(localDate, DEFAULT_WEIGHT_TIME).toISOString();
  return [
    createMetricChange(
      createMetric({ id: deriveItemId(item), type: 'weight', source: 'import', value: weightKg, at, localDate }),
    ),
  ];
}

function createItemChanges(item: ImportItem): RecordChange[] {
  if (item.entity === 'workout-sessions') return createWorkoutChanges(item);
  return item.entity === 'food-entries' ? createFoodChanges(item) : createWeightChanges(item);
}

/** Returns the records of `item`, in the runtime's time zone. Apply the file's units and the exercise matches first. */
export function createImportChanges(item: ImportItem): RecordChange[] {
  return createItemChanges(item).map((change) => ({ ...change, updatedAt: IMPORT_UPDATED_AT }));
}
