import { estimateOneRepMax, findPersonalRecords, listOneRepMaxTrend } from '../../src/training/history/personalRecords';
import { reviewPlan } from '../../src/training/history/reviewPlan';
import { computeVolumeKg, listWorkedMuscles, summarizeExercises } from '../../src/training/session/summarizeSession';
import { createRecord } from '../support/createRecord';
import { createLoggedWorkout, createTrainingContext, getDateFromToday, getExercise } from '../support/trainingRecords';

const earlier = createLoggedWorkout({ daysAgo: 4, target: { weightKg: 90 } });
const later = createLoggedWorkout({ daysAgo: 2, target: { weightKg: 120 } });
const context = createTrainingContext([later, earlier]);

describe('estimateOneRepMax', () => {
  it.each([
    [90, 10, 120],
    [140, 1, 140],
    [60, 13, null],
    [100, 0, null],
    [0, 10, null],
  ])('gives %d kg × %d the estimate %s', (weightKg, reps, expectedKg) => {
    expect(estimateOneRepMax({ weightKg, reps })).toBe(expectedKg);
  });

  it('forms a trend, oldest first', () => {
    expect(listOneRepMaxTrend(context.getHistory('back-squat')).map(({ value }) => value)).toEqual([105, 140]);
  });
});

describe('findPersonalRecords', () => {
  it.each([
    ['a warm-up', { isWarmUp: true }],
    ['a skipped set', { done: false }],
    ['a failed attempt', { reps: 0 }],
  ])('ignores %s', (_, values) => {
    const history = createTrainingContext([
      createLoggedWorkout({ sets: [{}, { weightKg: 200, ...values }] }),
    ]).getHistory('back-squat');
    expect(findPersonalRecords(history)[0]).toMatchObject({ kind: 'weight', value: 100 });
  });

  it('counts reps for bodyweight work', () => {
    const workout = createLoggedWorkout({
      target: { exerciseId: 'push-up', weightKg: null },
      sets: [{ reps: 12 }, { reps: 18 }],
    });
    expect(findPersonalRecords(createTrainingContext([workout]).getHistory('push-up'))).toMatchObject([
      { kind: 'reps', value: 18 },
    ]);
  });
});

describe('a summary', () => {
  it('names the records that the session beat', () => {
    expect(summarizeExercises(later.session, later.setLogs, context)[0]?.newRecords).toMatchObject([
      { kind: 'weight', value: 120 },
      { kind: 'one_rep_max', value: 140 },
    ]);
  });

  it('treats a first session as a baseline', () => {
    expect(summarizeExercises(earlier.session, earlier.setLogs, context)[0]?.newRecords).toEqual([]);
  });

  it('gives the next load', () => {
    expect(summarizeExercises(later.session, later.setLogs, context)[0]?.nextSet).toMatchObject({
      weightKg: 125,
      reps: 5,
    });
  });

  it('counts only working sets in the volume', () => {
    expect(computeVolumeKg(createLoggedWorkout({ sets: [{ isWarmUp: true }, {}, {}, { done: false }] }).setLogs)).toBe(
      1000,
    );
  });

  it('puts the most worked muscle first', () => {
    expect(listWorkedMuscles(later.setLogs, getExercise)[0]).toEqual({ muscle: 'quads', setCount: 3 });
  });
});

it('reviews a plan by its completed workouts and strength gains', () => {
  const planDays = [-4, -2, -1].map((offset) => createRecord('workout-plan-days', { date: getDateFromToday(offset) }));
  expect(
    reviewPlan({
      planDays,
      sessions: [earlier.session, later.session],
      setLogs: [...earlier.setLogs, ...later.setLogs],
    }),
  ).toMatchObject({
    plannedCount: 3,
    completedCount: 2,
    strengthGains: [{ exerciseId: 'back-squat', firstKg: 105, bestKg: 140 }],
  });
});
