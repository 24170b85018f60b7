import { groupItems } from '../collections/lists';
import { deriveRecordId } from '../records/deriveRecordId';
import type { EntityName } from '../records/entities';
import type { BaseRecord } from '../records/schemas/fields';
import type {
  ImportedExercise,
  ImportedFoodEntry,
  ImportedSet,
  ImportedWeight,
  ImportedWorkout,
  ImportPreview,
} from '../records/schemas/importPreview';
import { normalizeText } from '../text/normalizeText';

interface KeyedItem {
  /** The input of the record's id. It holds nothing that a spreadsheet reformats or that the member chooses. */
  key: string;
}

export interface ExerciseSets extends ImportedExercise {
  sets: ImportedSet[];
}

export interface WorkoutItem extends KeyedItem, Omit<ImportedWorkout, 'sets'> {
  entity: 'workout-sessions';
  exercises: ExerciseSets[];
  /** True when an earlier import created the session, so that only sets are added. */
  isSessionStored: boolean;
}

export interface FoodEntryItem extends KeyedItem, ImportedFoodEntry {
  entity: 'food-entries';
}

export interface WeightItem extends KeyedItem, ImportedWeight {
  entity: 'metrics';
}

/** The unit of an import: an item's records are saved together. */
export type ImportItem = WorkoutItem | FoodEntryItem | WeightItem;

/** Returns the phone's version of a record, even a deleted one. */
type RecordLookup = (entity: EntityName, id: string) => Pick<BaseRecord, 'deletedAt'> | null;

/** Returns a key that ignores case, accents and punctuation. A name made only of symbols is its own key. */
export function getNameKey(name: string): string {
  return normalizeText(name) || name;
}

export function deriveItemId({ entity, key }: ImportItem): string {
  return deriveRecordId('import', entity, key);
}

/** Uses the file's name for the exercise, so that two phones that match it differently still write the same set. */
export function deriveSetId(sessionId: string, exerciseName: string, setIndex: number): string {
  return deriveRecordId(sessionId, getNameKey(exerciseName), setIndex);
}

function createWorkoutItem({ sets, ...workout }: ImportedWorkout, exercises: readonly ImportedExercise[]): WorkoutItem {
  return {
    ...workout,
    entity: 'workout-sessions',
    isSessionStored: false,
    // The key omits the source, because a member who moved from Strong to Hevy has the same workouts in both files.
    key: `${workout.localDate} ${workout.timeOfDay}`,
    exercises: [...groupItems(sets, (set) => exercises[set.exerciseIndex])].flatMap(([exercise, exerciseSets]) =>
      exercise ? [{ ...exercise, sets: exerciseSets }] : [],
    ),
  };
}

export function listImportItems({ source, exercises, workouts, foodEntries, weights }: ImportPreview): ImportItem[] {
  const occurrenceCounts = new Map<string, number>();

  /** Numbers equal keys, so that two servings of one food in one meal stay two entries. */
  function createUniqueKey(...keyParts: string[]): string {
    const key = [source, ...keyParts].join('|');
    const occurrenceCount = (occurrenceCounts.get(key) ?? 0) + 1;
    occurrenceCounts.set(key, occurrenceCount);
    return `${key}|${occurrenceCount}`;
  }

  return [
    ...workouts.map((workout) => createWorkoutItem(workout, exercises)),
    ...foodEntries.map((entry): FoodEntryItem => ({
      ...entry,
      entity: 'food-entries',
      key: createUniqueKey(entry.localDate, entry.meal, getNameKey(entry.name)),
    })),
    ...weights.map((weight): WeightItem => ({ ...weight, entity: 'metrics', key: createUniqueKey(weight.localDate) })),
  ];
}

/**
 * Drops the items that were imported before, including those that the member has since deleted.
 * A stored workout keeps only its unmatched exercises that the earlier import left out.
 */
export function selectNewItems(items: readonly ImportItem[], getRecord: RecordLookup): ImportItem[] {
  return items.flatMap((item) => {
    const id = deriveItemId(item);
    const storedRecord = getRecord(item.entity, id);
    if (!storedRecord) return [item];
    if (storedRecord.deletedAt || item.entity !== 'workout-sessions') return [];

    const exercises = item.exercises.filter(
      ({ name, exerciseId }) => exerciseId === null && !getRecord('set-logs', deriveSetId(id, name, 0)),
    );
    return exercises.length > 0 ? [{ ...item, exercises, isSessionStored: true }] : [];
  });
}

export function listExerciseSets(items: readonly ImportItem[]): ExerciseSets[] {
  return items.flatMap((item) => (item.entity === 'workout-sessions' ? item.exercises : []));
}

export function countSets(exercises: readonly ExerciseSets[]): number {
  return exercises.reduce((setCount, { sets }) => setCount + sets.length, 0);
}
