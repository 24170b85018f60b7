import { HOUR_MS } from '../../src/dates/localDate';
import type { SetLog } from '../../src/records/schemas/workout';
import { computeMuscleRecovery } from '../../src/recovery/muscleRecovery';
import { findBuiltInExercise } from '../../src/training/catalog/builtInExercises';
import type { Muscle } from '../../src/training/exerciseOptions';
import { createRecord } from '../support/createRecord';

const NOW = new Date('2027-01-14T12:00:00Z');

function createSets(count: number, hoursAgo: number, overrides: Partial<SetLog> = {}) {
  const loggedAt = new Date(NOW.getTime() - hoursAgo * HOUR_MS).toISOString();
  return Array.from({ length: count }, () =>
    createRecord('set-logs', { exerciseId: 'bench-press', loggedAt, ...overrides }),
  );
}

function getRecovery(setLogs: SetLog[], muscle: Muscle = 'chest') {
  return computeMuscleRecovery(setLogs, findBuiltInExercise, NOW).find((recovery) => recovery.muscle === muscle);
}

test.each([
  [0, 20, 'fatigued'],
  [24, 47, 'recovering'],
  [48, 73, 'fresh'],
  [72, 100, 'fresh'],
])('%d hours after ten sets a muscle is at %d percent, %s', (hoursAgo, percent, band) => {
  expect(getRecovery(createSets(10, hoursAgo))).toMatchObject({ percent: expect.closeTo(percent, 0), band });
});

test.each([
  [17, 'fatigued'],
  [18, 'recovering'],
  [44, 'recovering'],
  [45, 'fresh'],
])('the bands begin at 40 and 70 percent: ten sets after %d hours are %s', (hoursAgo, band) => {
  expect(getRecovery(createSets(10, hoursAgo))?.band).toBe(band);
});

test('a secondary muscle counts half a set', () => {
  expect(getRecovery(createSets(10, 0), 'triceps')?.percent).toBe(60);
});

test('recovery never falls below 0', () => {
  expect(getRecovery(createSets(20, 0))?.percent).toBe(0);
});

test.each([{ isWarmUp: true }, { done: false }, { exerciseId: 'unknown-exercise' }])(
  'a set with %o does not count',
  (overrides) => {
    expect(getRecovery(createSets(5, 0, overrides))?.percent).toBe(100);
  },
);

test('a cardio exercise fatigues no muscle', () => {
  const recoveries = computeMuscleRecovery(createSets(3, 0, { exerciseId: 'running' }), findBuiltInExercise, NOW);
  expect(recoveries.map((recovery) => recovery.percent)).toEqual(Array(14).fill(100));
});

test('ten sets are fresh again after 45 hours', () => {
  expect(getRecovery(createSets(10, 0))?.freshAt).toEqual(new Date('2027-01-16T09:00:00Z'));
});

test('sets that expire earlier do not move the time at which a muscle is fresh', () => {
  expect(getRecovery([...createSets(10, 0), ...createSets(10, 60)])?.freshAt).toEqual(new Date('2027-01-16T09:00:00Z'));
});
