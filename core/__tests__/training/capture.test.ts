import { parseWorkoutText } from '../../src/training/capture/parseWorkoutText';
import { getDraftTarget, matchWrittenExercises, updateDraftSets } from '../../src/training/capture/workoutDraft';
import { formatSets } from '../../src/training/formatTraining';
import { EMPTY_SET_VALUES } from '../../src/training/workoutRecords';
import type { UnitSystem } from '../../src/units/conversions';

function describeText(text: string, units: UnitSystem = 'metric') {
  return parseWorkoutText(text, units)?.map(({ name, sets }) => `${name}: ${formatSets(sets, units)}`);
}

describe('parseWorkoutText', () => {
  it.each([
    ['Squat 3x5 100kg', ['Squat: 3 × 5 at 100 kg']],
    ['1. Bench press: 3 × 8 @ 62,5', ['Bench press: 3 × 8 at 62.5 kg']],
    ['3 sets of 12 push-ups', ['push-ups: 3 × 12']],
    ['Bench 80 kg x 5', ['Bench: 1 × 5 at 80 kg']],
    ['Pull-ups 3x8 +10 kg', ['Pull-ups: 3 × 8 at 10 kg']],
    ['3x10 squats', ['squats: 3 × 10']],
    ['Plank 2x45 s', ['Plank: 2 × 45 s']],
    ['Deadlift 225 lbs 1x5', ['Deadlift: 1 × 5 at 102.06 kg']],
    ['Row 3x10 50, curl 2x12\n\n- Dips 3x8', ['Row: 3 × 10 at 50 kg', 'curl: 2 × 12', 'Dips: 3 × 8']],
  ])('reads %j', (text, expectedLines) => {
    expect(describeText(text)).toEqual(expectedLines);
  });

  it('reads a bare weight in the unit of the member', () => {
    expect(describeText('Squat 3x5 225', 'imperial')).toEqual(['Squat: 3 × 5 at 225 lb']);
  });

  it.each([
    '',
    'leg day',
    '3x5',
    'Squat 3x5\nthen some rows',
    'Squat 3x5 900 kg',
    'Squat 100x5',
    'Squat 3x5 @ 80%',
    'Squat 3x5 RPE 8',
    'Squat 3x8-12',
  ])('does not guess at %j', (text) => {
    expect(parseWorkoutText(text, 'metric')).toBeNull();
  });
});

describe('a workout draft', () => {
  const pyramid = [
    { ...EMPTY_SET_VALUES, weightKg: 40, reps: 10, isWarmUp: true },
    { ...EMPTY_SET_VALUES, weightKg: 80, reps: 8 },
    { ...EMPTY_SET_VALUES, weightKg: 100, reps: 5 },
  ];

  it('merges two names of one exercise', () => {
    const exercises = matchWrittenExercises(
      [
        { name: 'RDL', sets: pyramid },
        { name: 'Romanian deadlift', sets: pyramid },
      ],
      [],
    );
    expect(exercises.map(({ exerciseId, sets }) => [exerciseId, sets.length])).toEqual([['romanian-deadlift', 6]]);
  });

  it('takes its target from the heaviest working set', () => {
    expect(getDraftTarget(pyramid)).toEqual({ sets: 2, reps: 5, weightKg: 100, durationSeconds: null });
  });

  it('keeps the written sets when one is added', () => {
    expect(formatSets(updateDraftSets(pyramid, { sets: 3 }), 'metric')).toBe(
      '40 kg × 10 (warm-up), 80 kg × 8, 100 kg × 5, 100 kg × 5',
    );
  });
});
