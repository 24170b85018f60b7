import type { PlanItem } from '../../src/records/schemas/workout';
import { formatTarget } from '../../src/training/formatTraining';
import { detectStall } from '../../src/training/progression/detectStall';
import type { LoadSettings } from '../../src/training/progression/plates';
import { prescribeExercise, prescribeWorkout } from '../../src/training/progression/prescribeWorkout';
import { createLighterDay } from '../../src/training/schedule/lighterVersion';
import { listScheduledWorkouts } from '../../src/training/schedule/scheduledWorkouts';
import { createRecord } from '../support/createRecord';
import {
  createLoggedWorkout,
  createTrainingContext,
  type LoggedWorkoutOptions,
  SQUAT_ITEM,
} from '../support/trainingRecords';

const POUND_KG = 0.45359237;

function prescribeAfter(
  workouts: LoggedWorkoutOptions[],
  item: Partial<PlanItem> = {},
  settings: Partial<LoadSettings> = {},
) {
  const context = createTrainingContext(workouts.map(createLoggedWorkout), settings);
  const target = prescribeExercise({ ...SQUAT_ITEM, ...item }, false, context);
  return { ...target, text: formatTarget(target, context.loadSettings.units) };
}

describe('barbell progression', () => {
  it('adds 5 kg to a lower-body lift after every set at target reps and RPE 7', () => {
    expect(prescribeAfter([{}])).toMatchObject({ weightKg: 105, reason: 'Up 5 kg: last time was all RPE 7' });
  });

  it('keeps the last load in a deload week', () => {
    const context = createTrainingContext([createLoggedWorkout({})]);
    expect(prescribeExercise(SQUAT_ITEM, false, context, true).weightKg).toBe(100);
  });

  it('keeps the last reps of bodyweight work in a deload week', () => {
    const target = { exerciseId: 'push-up', reps: 10, weightKg: null };
    const context = createTrainingContext([createLoggedWorkout({ target })]);
    expect(prescribeExercise({ ...SQUAT_ITEM, ...target }, false, context, true).reps).toBe(10);
  });

  it('keeps the last time of a hold in a deload week', () => {
    const target = { exerciseId: 'plank', reps: 0, durationSeconds: 30, weightKg: null };
    const context = createTrainingContext([createLoggedWorkout({ target })]);
    expect(prescribeExercise({ ...SQUAT_ITEM, ...target }, false, context, true).durationSeconds).toBe(30);
  });

  it('adds 2.5 kg to an upper-body lift', () => {
    const target = { exerciseId: 'bench-press' };
    expect(prescribeAfter([{ target }], target).weightKg).toBe(102.5);
  });

  it('accepts RPE 8', () => {
    expect(prescribeAfter([{ sets: [{}, {}, { rpe: 8 }] }]).weightKg).toBe(105);
  });

  it.each([
    ['a set over RPE 8', { rpe: 8.5 }],
    ['a set without RPE', { rpe: null }],
    ['a missed rep', { reps: 4 }],
    ['a skipped set', { done: false }],
  ])('holds the load after %s', (_, lastSet) => {
    expect(prescribeAfter([{ sets: [{}, {}, lastSet] }]).weightKg).toBe(100);
  });

  it('continues from the lowest load lifted', () => {
    expect(prescribeAfter([{ sets: [{}, {}, { weightKg: 90 }] }]).weightKg).toBe(95);
  });

  it('ignores warm-up sets', () => {
    expect(
      prescribeAfter([{ sets: [{ isWarmUp: true, weightKg: 40, reps: 3, rpe: null }, {}, {}, {}] }]).weightKg,
    ).toBe(105);
  });

  it('adds nothing for missed sessions', () => {
    expect(prescribeAfter([{ daysAgo: 21 }]).weightKg).toBe(105);
  });

  it('judges each exercise by its own sets', () => {
    expect(
      prescribeAfter([{}, { daysAgo: 1, target: { exerciseId: 'bench-press' }, sets: [{ reps: 2 }] }]).weightKg,
    ).toBe(105);
  });

  it('ignores a session in progress', () => {
    expect(
      prescribeAfter([{}, { daysAgo: 0, sets: [{ weightKg: 60 }], session: { status: 'in_progress' } }]).weightKg,
    ).toBe(105);
  });

  it.each(['isLighter', 'isDeload'])('is not moved by a session with %s', (flag) => {
    expect(prescribeAfter([{}, { daysAgo: 1, target: { weightKg: 85 }, session: { [flag]: true } }]).weightKg).toBe(
      105,
    );
  });

  it('uses the weight of the plan item when it is set', () => {
    expect(prescribeAfter([{}], { weightKg: 90 }).weightKg).toBe(90);
  });

  it('leaves the load open in the first session', () => {
    expect(prescribeAfter([]).weightKg).toBeNull();
  });

  it('stops at 500 kg', () => {
    expect(prescribeAfter([{ target: { weightKg: 497.5 } }]).weightKg).toBe(500);
  });

  it('takes 225 lb to 235 lb', () => {
    expect(prescribeAfter([{ target: { weightKg: 225 * POUND_KG } }], {}, { units: 'imperial' }).text).toBe(
      '3 × 5 at 235 lb',
    );
  });

  it('makes a metric history loadable in pounds', () => {
    expect(prescribeAfter([{}], {}, { units: 'imperial' }).text).toBe('3 × 5 at 230 lb');
  });

  it('adds at least a pair of the smallest plates', () => {
    const target = { exerciseId: 'bench-press' };
    expect(prescribeAfter([{ target }], target, { plateWeightsKg: [20, 10, 2.5] }).weightKg).toBe(105);
  });

  it('estimates the load when the plan changes the rep count', () => {
    expect(prescribeAfter([{}], { reps: 10 })).toMatchObject({ weightKg: 87.5, reason: 'Estimated from 100 kg × 5' });
  });
});

describe('imported history', () => {
  const session = { items: [] };

  it('gives the starting load', () => {
    expect(prescribeAfter([{ session, sets: [{ rpe: null }] }]).weightKg).toBe(100);
  });

  it('progresses when it has ratings', () => {
    expect(prescribeAfter([{ session }]).weightKg).toBe(105);
  });

  it('does not start from an unmarked warm-up', () => {
    expect(prescribeAfter([{ session, sets: [{ weightKg: 60, reps: 10, rpe: null }, { rpe: null }] }]).weightKg).toBe(
      100,
    );
  });
});

describe('other equipment', () => {
  const press = { exerciseId: 'dumbbell-bench-press', reps: 10 };

  it.each([
    ['goes to the next dumbbell when it is at most 10% heavier', { weightKg: 25 }, '3 × 10 at 27.5 kg'],
    ['follows a rack with 2 kg steps', { weightKg: 22 }, '3 × 10 at 24 kg'],
    ['adds a rep when the next dumbbell is over 10% heavier', { weightKg: 10 }, '3 × 11 at 10 kg'],
    ['takes the large step after 15 reps', { weightKg: 10, reps: 15, plannedReps: 10 }, '3 × 10 at 12.5 kg'],
  ])('%s', (_, target, expectedText) => {
    expect(prescribeAfter([{ target: { ...press, ...target } }], press).text).toBe(expectedText);
  });

  it('goes to the next plate of a machine', () => {
    const target = { exerciseId: 'leg-press', reps: 10 };
    expect(prescribeAfter([{ target }], target).weightKg).toBe(105);
  });

  it('adds a rep to bodyweight work', () => {
    const target = { exerciseId: 'push-up', reps: 10, weightKg: null };
    expect(prescribeAfter([{ target }], target).text).toBe('3 × 11');
  });

  it('continues from a bodyweight target that was chosen for one day', () => {
    const item = { exerciseId: 'push-up', reps: 10 };
    expect(prescribeAfter([{ target: { ...item, reps: 20, weightKg: 0 } }], item).text).toBe('3 × 21');
  });

  it('adds five seconds to a hold', () => {
    const target = { exerciseId: 'plank', reps: 0, weightKg: null, durationSeconds: 30 };
    expect(prescribeAfter([{ target }], target).text).toBe('3 × 35 s');
  });
});

describe('the lighter version', () => {
  const context = createTrainingContext([]);
  const day = createRecord('workout-plan-days', { items: [{ ...SQUAT_ITEM, weightKg: 100 }] });

  it('turns 3 × 100 kg into 2 × 85 kg', () => {
    expect(createLighterDay(day, context).items).toMatchObject([{ sets: 2, weightKg: 85 }]);
  });

  it('keeps at least one set', () => {
    expect(prescribeExercise({ ...SQUAT_ITEM, sets: 1 }, true, context).sets).toBe(1);
  });

  it('does not compound when it is applied twice', () => {
    const workouts = listScheduledWorkouts([day, createLighterDay(day, context), createLighterDay(day, context)]);
    expect(workouts.flatMap((workout) => prescribeWorkout(workout, context).items)).toMatchObject([
      { sets: 2, weightKg: 85 },
    ]);
  });

  it('does not follow a workout to another date', () => {
    expect(listScheduledWorkouts([{ ...day, date: '2099-01-01' }, createLighterDay(day, context)])).toMatchObject([
      { isLighter: false },
    ]);
  });

  it('shortens cardio to 85%', () => {
    const cardio = { activity: 'run', style: 'easy', interval: null, durationSeconds: 2400 } as const;
    expect(createLighterDay({ ...day, cardio }, context).cardio?.durationSeconds).toBe(2040);
  });
});

describe('detectStall', () => {
  const createFailure = (daysAgo: number, weightKg = 100) => ({
    daysAgo,
    target: { weightKg },
    sets: [{}, {}, { reps: 3 }],
  });
  const detectAfter = (...workouts: LoggedWorkoutOptions[]) =>
    detectStall('back-squat', createTrainingContext(workouts.map(createLoggedWorkout)));

  it('proposes 10% less after three failed sessions in a row', () => {
    expect(detectAfter(createFailure(6), createFailure(4), createFailure(2))).toMatchObject({
      currentWeightKg: 100,
      reducedWeightKg: 90,
    });
  });

  it('needs the failures to be consecutive', () => {
    expect(detectAfter(createFailure(8), { daysAgo: 6 }, createFailure(4), createFailure(2))).toBeNull();
  });

  it('restarts the count after the load was lowered', () => {
    expect(detectAfter(createFailure(6), createFailure(4), createFailure(2, 90))).toBeNull();
  });
});

describe('a loaded carry', () => {
  const item = { exerciseId: 'farmers-carry', reps: 0, durationSeconds: 30 };

  it('finds its weight in the first session', () => {
    expect(prescribeAfter([], item).reason).toBe('First time: find your weight');
  });

  it('gains five seconds at the same weight', () => {
    expect(prescribeAfter([{ target: { ...item, weightKg: 30 } }], item).text).toBe('3 × 35 s at 30 kg');
  });

  it('moves to the next weight and the planned time after a minute', () => {
    const target = { ...item, weightKg: 30, durationSeconds: 60 };
    expect(prescribeAfter([{ target }], item).text).toBe('3 × 30 s at 32.5 kg');
  });
});

describe('after a break', () => {
  it.each([
    [27, 105],
    [28, 90],
    [90, 80],
    [600, 70],
  ])('of %d days, a passed 100 kg is followed by %d kg', (daysAgo, expectedKg) => {
    expect(prescribeAfter([{ daysAgo }]).weightKg).toBe(expectedKg);
  });

  it('the reason says to start lighter', () => {
    expect(prescribeAfter([{ daysAgo: 600 }]).reason).toBe('It’s been a while: start lighter');
  });
});
