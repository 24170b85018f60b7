import { createImportChanges } from '../../src/imports/createImportChanges';
import { applyExerciseMatches, listExerciseMatches } from '../../src/imports/exerciseMatches';
import { type ImportItem, listImportItems, selectNewItems } from '../../src/imports/importItems';
import { applyFileUnits, listUnitlessExamples } from '../../src/imports/importUnits';
import { summarizeItems } from '../../src/imports/summarizeItems';
import type { RecordChange } from '../../src/records/entities';
import { ENTITY_SCHEMAS } from '../../src/records/schemas/entitySchemas';
import type { ImportedFoodEntry, ImportedSet, ImportPreview } from '../../src/records/schemas/importPreview';

const PEAR: ImportedFoodEntry = { localDate: '2025-05-06', meal: 'lunch', name: 'Pear', amount: '1 medium', kcal: 101 };
const SQUAT_SET = { exerciseIndex: 0, weightKg: 100, reps: 5 };
const SLED_SET = { exerciseIndex: 1, weightKg: 40, reps: 8 };

function createItems(content: Partial<ImportPreview>) {
  return listImportItems({
    source: 'strong',
    exercises: [],
    workouts: [],
    foodEntries: [],
    weights: [],
    skippedRows: [],
    skippedRowCount: 0,
    ...content,
  });
}

function createWorkoutItems(sets: ImportedSet[], source: ImportPreview['source'] = 'strong') {
  return createItems({
    source,
    exercises: [
      { name: 'Squat (Barbell)', exerciseId: 'back-squat' },
      { name: 'Garage Sled', exerciseId: null },
    ],
    workouts: [{ localDate: '2025-05-05', timeOfDay: '23:30', title: 'Legs', durationSeconds: 3600, note: null, sets }],
  });
}

function createChanges(items: ImportItem[], sledExerciseId?: string) {
  const matches = listExerciseMatches(items, [], new Map(sledExerciseId ? [['Garage Sled', sledExerciseId]] : []));
  return applyExerciseMatches(items, matches).flatMap(createImportChanges);
}

const listRecords = (changes: RecordChange[]) => changes.map(({ record }) => record);
const listIds = (changes: RecordChange[]) => changes.map(({ record }) => record.id);

function createLookup(changes: RecordChange[], deletedAt: string | null = null) {
  return (_entity: string, id: string) => (listIds(changes).includes(id) ? { deletedAt } : null);
}

describe('records', () => {
  test("a workout starts at its wall-clock time in the phone's zone", () => {
    expect(listRecords(createChanges(createWorkoutItems([SQUAT_SET])))).toMatchObject([
      {
        source: 'import',
        status: 'done',
        localDate: '2025-05-05',
        startedAt: '2025-05-06T03:30:00.000Z',
        endedAt: '2025-05-06T04:30:00.000Z',
      },
      { exerciseId: 'back-squat', weightKg: 100, reps: 5, done: true, localDate: '2025-05-05' },
    ]);
  });

  test('a food entry invents no food, grams or macros', () => {
    expect(listRecords(createChanges(createItems({ foodEntries: [PEAR] })))).toMatchObject([
      { name: 'Pear (1 medium)', kcal: 101, foodItemId: null, grams: null, proteinG: null, method: 'import' },
    ]);
  });

  test('every record passes its schema', () => {
    const items = [
      ...createWorkoutItems([SQUAT_SET]),
      ...createItems({ foodEntries: [PEAR], weights: [{ localDate: '2025-05-06', weightKg: 80 }] }),
    ];
    const results = createChanges(items).map(
      ({ entity, record, updatedAt }) => ENTITY_SCHEMAS[entity].safeParse({ ...record, updatedAt }).success,
    );
    expect(results).toEqual([true, true, true, true]);
  });

  test('records are backdated, so that they lose to a deletion on another phone', () => {
    expect(createChanges(createItems({ foodEntries: [PEAR] }))).toMatchObject([
      { updatedAt: '1970-01-01T00:00:00.000Z' },
    ]);
  });

  test('a summary counts items and distinct days', () => {
    expect(
      summarizeItems(createItems({ foodEntries: [PEAR, PEAR, { ...PEAR, localDate: '2024-12-31' }] })),
    ).toMatchObject({ itemCount: 3, dayCount: 2, firstDate: '2024-12-31', lastDate: '2025-05-06' });
  });
});

describe('exercises', () => {
  test('a workout with only unmatched exercises is left out', () => {
    expect(createChanges(createWorkoutItems([SLED_SET]))).toEqual([]);
  });

  test('a custom exercise of the same name is matched', () => {
    const matches = listExerciseMatches(
      createWorkoutItems([SLED_SET, SLED_SET]),
      [{ id: 'custom-id', name: 'garage sled' }],
      new Map(),
    );
    expect(matches).toEqual([{ name: 'Garage Sled', exerciseId: 'custom-id', isCatalogMatch: false, setCount: 2 }]);
  });

  test('two names for one exercise share a set sequence', () => {
    const [, ...setLogs] = listRecords(
      createChanges(createWorkoutItems([SQUAT_SET, SLED_SET, SQUAT_SET]), 'back-squat'),
    );
    expect(setLogs).toMatchObject([
      { setIndex: 0, weightKg: 100 },
      { setIndex: 1, weightKg: 100 },
      { setIndex: 2, weightKg: 40 },
    ]);
  });
});

describe('units', () => {
  const items = createWorkoutItems([
    { exerciseIndex: 0, unitlessWeight: 100, reps: 5 },
    { exerciseIndex: 1, unitlessWeight: 630, unitlessDistance: 2, line: 7 },
  ]);

  test('each unitless quantity is asked for with its largest value', () => {
    expect(listUnitlessExamples(items)).toEqual([
      { quantity: 'weight', value: 630, exerciseName: 'Garage Sled' },
      { quantity: 'distance', value: 2, exerciseName: 'Garage Sled' },
    ]);
  });

  test('a file that names its units needs no answer', () => {
    expect(listUnitlessExamples(createWorkoutItems([SQUAT_SET]))).toEqual([]);
  });

  test('weight and distance take separate units', () => {
    const [, ...setLogs] = listRecords(
      createChanges(applyFileUnits(items, { weight: 'imperial', distance: 'metric' }).items, 'sled-push'),
    );
    expect(setLogs).toMatchObject([{ weightKg: 45.359237 }, { distanceMeters: 2000 }]);
  });

  test('a value that is out of range in the chosen unit is skipped with its line', () => {
    expect(applyFileUnits(items, { weight: 'metric' })).toMatchObject({
      items: [{ exercises: [{ name: 'Squat (Barbell)' }] }],
      skippedRows: [{ line: 7, reason: 'out_of_range', column: 'Weight', value: '630' }],
    });
  });
});

describe('importing again', () => {
  const items = createWorkoutItems([SQUAT_SET, SLED_SET]);

  test('the same file adds nothing', () => {
    expect(selectNewItems(items, createLookup(createChanges(items, 'sled-push')))).toEqual([]);
  });

  test('an exercise that was left out is still new', () => {
    expect(selectNewItems(items, createLookup(createChanges(items)))).toMatchObject([
      { exercises: [{ name: 'Garage Sled' }] },
    ]);
  });

  test('adding it leaves the stored session, which the member may have edited, as it is', () => {
    const newItems = selectNewItems(items, createLookup(createChanges(items)));
    expect(createChanges(newItems, 'sled-push').map(({ entity }) => entity)).toEqual(['set-logs']);
  });

  test('a deleted workout stays deleted', () => {
    expect(selectNewItems(items, createLookup(createChanges(items), '2025-06-01T00:00:00Z'))).toEqual([]);
  });

  test('ids do not depend on how an exercise was matched', () => {
    expect(listIds(createChanges(items, 'sled-push'))).toEqual(listIds(createChanges(items, 'leg-press')));
  });

  test("a Strong workout is not added again from Hevy's copy", () => {
    expect(selectNewItems(createWorkoutItems([SQUAT_SET], 'hevy'), createLookup(createChanges(items)))).toEqual([]);
  });

  test('rounded nutrients and another letter case are the same entry', () => {
    const lookup = createLookup(createChanges(createItems({ foodEntries: [PEAR] })));
    expect(selectNewItems(createItems({ foodEntries: [{ ...PEAR, name: 'PEAR', kcal: 100 }] }), lookup)).toEqual([]);
  });

  test('a second serving of one food in one meal is new', () => {
    const lookup = createLookup(createChanges(createItems({ foodEntries: [PEAR] })));
    expect(selectNewItems(createItems({ foodEntries: [PEAR, PEAR] }), lookup)).toHaveLength(1);
  });
});
