import { roundToLoadable, stepLoad } from '../../src/training/progression/loads';
import { listPlatesPerSide } from '../../src/training/progression/plates';
import { createRecord } from '../support/createRecord';
import { getExercise } from '../support/trainingRecords';

const profile = createRecord('profiles');

describe('listPlatesPerSide', () => {
  it.each([
    [105, [20, 20, 2.5]],
    [62.5, [20, 1.25]],
    [20, []],
    [21, null],
    [15, null],
  ])('loads %d kg as %j', (weightKg, expectedPlates) => {
    expect(listPlatesPerSide(weightKg, profile)).toEqual(expectedPlates);
  });

  it('uses pound plates for an imperial member', () => {
    expect(listPlatesPerSide(235 * 0.45359237, { ...profile, units: 'imperial' })).toEqual([45, 45, 5]);
  });

  it('finds a combination that skips the heaviest plate', () => {
    expect(listPlatesPerSide(75, { ...profile, barWeightKg: 15, plateWeightsKg: [15, 20] })).toEqual([15, 15]);
  });
});

describe('stepLoad', () => {
  it.each([
    ['back-squat', 100, 1, 102.5],
    ['back-squat', 101, -1, 100],
    ['dumbbell-curl', 10, -1, 9],
    ['dumbbell-curl', 10, 1, 12.5],
    ['push-up', 0, -1, 0],
  ] as const)('moves %s from %d kg in direction %d to %d kg', (exerciseId, weightKg, direction, expectedKg) => {
    expect(stepLoad(weightKg, direction, getExercise(exerciseId), profile)).toBe(expectedKg);
  });
});

it('does not round a barbell load below the empty bar', () => {
  expect(roundToLoadable(17, getExercise('bench-press'), profile)).toBe(20);
});
