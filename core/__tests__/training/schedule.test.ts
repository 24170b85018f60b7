import { computeTrainingScore } from '../../src/score/computeTrainingScore';
import {
  editPlanDay,
  editRemainingDays,
  findEditProblem,
  rescheduleDay,
} from '../../src/training/schedule/editPlanDay';
import { listMissedWorkouts, listWorkoutProgress } from '../../src/training/schedule/workoutProgress';
import type { PlanDay } from '../../src/training/workoutRecords';
import { createRecord } from '../support/createRecord';
import {
  createLoggedWorkout,
  createSessionItem,
  getExercise,
  type LoggedWorkoutOptions,
  SQUAT_ITEM,
} from '../support/trainingRecords';

const BENCH_ITEM = { ...SQUAT_ITEM, exerciseId: 'bench-press' };

describe('plan day edits', () => {
  const day = createRecord('workout-plan-days', {
    date: '2027-01-11',
    items: [{ ...SQUAT_ITEM, weightKg: 100 }, BENCH_ITEM],
  });
  const createSwap = (id: string) =>
    ({ type: 'swap', exerciseId: 'back-squat', replacement: getExercise(id) }) as const;

  it('keeps the sets and reps of a swapped exercise, but not its weight', () => {
    expect(editPlanDay(day, createSwap('leg-press')).items[0]).toMatchObject({
      exerciseId: 'leg-press',
      sets: 3,
      reps: 5,
      weightKg: null,
    });
  });

  it('gives a timed replacement a duration', () => {
    expect(editPlanDay(day, createSwap('wall-sit')).items[0]).toMatchObject({ reps: 0, durationSeconds: 30 });
  });

  it('refuses a swap to an exercise that the workout has', () => {
    expect(findEditProblem(day, createSwap('bench-press'))).toBe('That exercise is already in this workout.');
  });

  it('refuses to remove the only exercise', () => {
    expect(findEditProblem({ ...day, items: [SQUAT_ITEM] }, { type: 'remove', exerciseId: 'back-squat' })).toMatch(
      /only exercise/,
    );
  });

  it('reorders exercises', () => {
    const { items } = editPlanDay(day, { type: 'reorder', exerciseId: 'back-squat', offset: 1 });
    expect(items.map((item) => item.exerciseId)).toEqual(['bench-press', 'back-squat']);
  });

  it('swaps for the rest of the plan only on later days that have the exercise', () => {
    const planDays = [
      { ...day, date: '2027-01-04' },
      day,
      { ...day, date: '2027-01-13', items: [BENCH_ITEM] },
      { ...day, date: '2027-01-18' },
    ];
    expect(editRemainingDays(planDays, day, createSwap('leg-press')).map(({ date }) => date)).toEqual([
      '2027-01-11',
      '2027-01-18',
    ]);
  });

  it('moves an upcoming day', () => {
    expect(rescheduleDay(day, '2027-01-12', '2027-01-11')).toMatchObject({ id: day.id, date: '2027-01-12' });
  });

  it('copies a past day in place of moving it', () => {
    expect(rescheduleDay(day, '2027-01-12', '2027-01-12').id).not.toBe(day.id);
  });
});

describe('computeTrainingScore', () => {
  const strengthDay = createRecord('workout-plan-days', { items: [SQUAT_ITEM] });
  const cardio = { activity: 'run', style: 'easy', interval: null, durationSeconds: 1800 } as const;
  const cardioDay = createRecord('workout-plan-days', { kind: 'cardio', items: [], cardio });

  function scoreWorkout(options: LoggedWorkoutOptions, day = strengthDay) {
    const { session, setLogs } = createLoggedWorkout({
      ...options,
      daysAgo: 0,
      session: { planDayId: day.id, ...options.session },
    });
    return computeTrainingScore({ planDays: [day], sessions: [session], setLogs });
  }

  it.each<[string, LoggedWorkoutOptions, number]>([
    ['every planned set', {}, 100],
    ['some planned sets', { sets: [{}, {}, { done: false }] }, 50],
    ['only a warm-up', { sets: [{ isWarmUp: true }] }, 0],
    ['a lighter session', { sets: [{}, {}], target: { sets: 2 }, session: { isLighter: true } }, 100],
    ['a swapped exercise', { target: { exerciseId: 'leg-press' } }, 100],
    ['an unplanned session of the same size', { session: { planDayId: null, items: [] } }, 100],
    ['a walk on a strength day', { sets: [], session: { planDayId: null, kind: 'cardio', durationSeconds: 900 } }, 0],
  ])('scores %s', (_, options, expectedScore) => {
    expect(scoreWorkout(options)).toBe(expectedScore);
  });

  it('does not let extra sets replace another exercise', () => {
    const items = [SQUAT_ITEM, BENCH_ITEM];
    expect(
      scoreWorkout(
        { sets: Array(6).fill({}), session: { items: items.map(createSessionItem) } },
        { ...strengthDay, items },
      ),
    ).toBe(50);
  });

  it.each([
    [1620, 100],
    [1619, 50],
  ])('scores %d of 1,800 planned cardio seconds as %d', (durationSeconds, expectedScore) => {
    expect(scoreWorkout({ sets: [], session: { kind: 'cardio', durationSeconds } }, cardioDay)).toBe(expectedScore);
  });

  it.each([
    ['without a plan', [], 100],
    ['whose workout was skipped', [{ ...strengthDay, isSkipped: true }], 100],
    ['whose workout was not started', [strengthDay], 0],
  ])('scores a day %s', (_, planDays, expectedScore) => {
    expect(computeTrainingScore({ planDays, sessions: [], setLogs: [] })).toBe(expectedScore);
  });
});

describe('a missed workout', () => {
  const day = createRecord('workout-plan-days', { date: '2027-01-11', items: [SQUAT_ITEM] });
  const listMissed = (planDays: PlanDay[]) =>
    listMissedWorkouts(listWorkoutProgress({ planDays, sessions: [], setLogs: [] }), '2027-01-12');

  it('is listed the next day', () => {
    expect(listMissed([day])).toMatchObject([{ day: { date: '2027-01-11' } }]);
  });

  it('is no longer listed once it has been rescheduled', () => {
    expect(listMissed([day, rescheduleDay(day, '2027-01-13', '2027-01-12')])).toEqual([]);
  });
});
