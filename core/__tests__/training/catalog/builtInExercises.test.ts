import { getBuiltInExercises, findBuiltInExercise } from '@core/training/catalog/builtInExercises';
import { getDemos } from '@core/training/demos/demoLibrary';
import { EQUIPMENT_TYPES, EXERCISE_MEASURES, MOVEMENT_PATTERNS, MUSCLES } from '@core/training/exerciseOptions';

const exercises = getBuiltInExercises();

function findDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

describe('the catalog', () => {
  it('has more than 1,500 exercises', () => {
    expect(exercises.length).toBeGreaterThan(1500);
  });

  it('has unique ids', () => {
    expect(findDuplicates(exercises.map(({ id }) => id))).toEqual([]);
  });

  it('has kebab-case ids', () => {
    expect(exercises.filter(({ id }) => !/^[a-z0-9]+(-[a-z0-9]+)*$/.test(id))).toEqual([]);
  });

  it('uses no name or alias twice', () => {
    const names = exercises.flatMap(({ name, aliases }) => [name, ...aliases]);
    expect(findDuplicates(names.map((name) => name.toLowerCase()))).toEqual([]);
  });

  it('gives no two exercises the same equipment and steps', () => {
    expect(findDuplicates(exercises.map(({ equipment, steps }) => [equipment, ...steps].join(' ')))).toEqual([]);
  });

  it('has a demo for every exercise', () => {
    expect(exercises.filter(({ demo }) => !getDemos().has(demo.id))).toEqual([]);
  });

  it('gives every exercise at least three steps and two cues', () => {
    expect(exercises.filter(({ steps, cues }) => steps.filter(Boolean).length < 3 || cues.length < 2)).toEqual([]);
  });

  it.each([
    ['primaryMuscle', MUSCLES],
    ['secondaryMuscles', MUSCLES],
    ['equipment', EQUIPMENT_TYPES],
    ['measure', EXERCISE_MEASURES],
    ['pattern', MOVEMENT_PATTERNS],
    ['popularity', [1, 2, 3, 4, 5, 6]],
  ] as const)('uses exactly the declared values of %s', (field, declaredValues) => {
    expect(new Set(exercises.map((exercise) => exercise[field]).flat())).toEqual(new Set<unknown>(declaredValues));
  });
});

describe('findBuiltInExercise', () => {
  it('returns the exercise with that id', () => {
    expect(findBuiltInExercise('back-squat')).toMatchObject({
      name: 'Back squat',
      primaryMuscle: 'quads',
      equipment: 'barbell',
      measure: 'weight_reps',
      custom: false,
    });
  });

  it.each(['unknown-id', 'constructor'])('returns null for %s', (id) => {
    expect(findBuiltInExercise(id)).toBeNull();
  });
});
