import { getBuiltInExercises } from '@core/training/catalog/builtInExercises';
import { matchExercise } from '@core/training/matchExercise';

function expectMatch(name: string, expectedId: string) {
  expect(matchExercise(name)?.id).toBe(expectedId);
}

describe('matchExercise', () => {
  it('resolves every name and alias to its own exercise', () => {
    const mismatchedNames = getBuiltInExercises().flatMap((exercise) =>
      [exercise.name, ...exercise.aliases].filter((name) => matchExercise(name) !== exercise),
    );
    expect(mismatchedNames).toEqual([]);
  });

  it.each([
    ['Bench Press (Barbell)', 'bench-press'],
    ['Bench Press (Dumbbell)', 'dumbbell-bench-press'],
    ['Squat (Smith Machine)', 'smith-machine-squat'],
    ['Lat Pulldown - Wide Grip (Cable)', 'wide-grip-lat-pulldown'],
    ['Triceps Pushdown (Cable - Straight Bar)', 'triceps-pushdown'],
    ['Pull Up (Assisted)', 'assisted-pull-up'],
    ['Rowing (Machine)', 'rowing-machine'],
    ['Seated Row (Machine)', 'machine-row'],
  ])('reads the qualifiers in %s', expectMatch);

  it.each([
    ['db incline press', 'incline-dumbbell-press'],
    ['DB RDLs', 'dumbbell-romanian-deadlift'],
    ['OHP', 'overhead-press'],
    ['hex bar DL', 'trap-bar-deadlift'],
  ])('expands the abbreviations in %s', expectMatch);

  it.each([
    ['lat pull down', 'lat-pulldown'],
    ['benchpress', 'bench-press'],
    ['kettle bell swing', 'kettlebell-swing'],
  ])('repairs the spacing of %s', expectMatch);

  it.each([
    ['crunches', 'crunch'],
    ['cable flyes', 'cable-fly'],
    ['leg presses', 'leg-press'],
    ['Farmer’s walks', 'farmers-carry'],
  ])('accepts the plural %s', expectMatch);

  it.each([
    ['sqaut', 'back-squat'],
    ['dumbell shoulder pres', 'dumbbell-shoulder-press'],
    ['dumbel curl', 'dumbbell-curl'],
    ['romainian deadlfit', 'romanian-deadlift'],
  ])('corrects the typo in %s', expectMatch);

  it.each([
    ['standing barbell bicep curl', 'barbell-curl'],
    ['flat dumbbell bench press', 'dumbbell-bench-press'],
    ['conventional deadlift', 'deadlift'],
  ])('accepts the redundant words in %s', expectMatch);

  it.each([
    ['reverse grip barbell curl', 'barbell-reverse-curl'],
    ['reverse grip barbell row', 'underhand-barbell-row'],
  ])('reads the grip by the movement in %s', expectMatch);

  it.each([
    ['high to low cable fly', 'cable-crossover'],
    ['low to high cable fly', 'low-cable-fly'],
  ])('keeps the direction of %s', expectMatch);

  it('assumes the most common equipment when the name has none', () => {
    expectMatch('front raise', 'dumbbell-front-raise');
  });

  it.each(['press', 'row', 'cable kickback', 'triceps extension'])('returns null for the ambiguous %s', (name) => {
    expect(matchExercise(name)).toBeNull();
  });

  it.each(['kipping pull up', 'Pallof press with rotation', 'Leg Press (Kettlebell)'])(
    'returns null for the unlisted variation %s',
    (name) => {
      expect(matchExercise(name)).toBeNull();
    },
  );

  it.each(['', '???', 'Rest Timer', 'Skiing', 'leg day', 'constructor'])('returns null for "%s"', (name) => {
    expect(matchExercise(name)).toBeNull();
  });
});
