import { formatSet } from '../../src/training/formatTraining';
import type { LoadSettings } from '../../src/training/progression/plates';
import { getCoachLine } from '../../src/training/session/coachLine';
import { createSkipChanges, createSwapChanges } from '../../src/training/session/editSession';
import { findCurrentLog, listExerciseLogs } from '../../src/training/session/exerciseLogs';
import { prefillWarmUpSet, prefillWorkingSet } from '../../src/training/session/nextSet';
import {
  createSessionEditChanges,
  finishSession,
  hasTimedOut,
  prepareWorkout,
} from '../../src/training/session/sessionLifecycle';
import { summarizeExercises } from '../../src/training/session/summarizeSession';
import { createRecord } from '../support/createRecord';
import {
  createLoggedWorkout,
  createSessionItem,
  createTrainingContext,
  getExercise,
  type LoggedWorkoutOptions,
} from '../support/trainingRecords';

/** A session in progress, after squats at 100 kg two days earlier. */
function createGymState(options: LoggedWorkoutOptions, settings: Partial<LoadSettings> = {}) {
  const { session, setLogs } = createLoggedWorkout({
    ...options,
    daysAgo: 0,
    session: { status: 'in_progress', ...options.session },
  });
  const context = createTrainingContext([createLoggedWorkout()], settings);
  const logs = listExerciseLogs(session.items, setLogs);
  const log = findCurrentLog(logs)!;
  return {
    session,
    sessionSets: setLogs,
    context,
    logs,
    log,
    exercise: getExercise(log.item.exerciseId),
    settings: context.loadSettings,
  };
}

const TWO_EXERCISES = { items: [createSessionItem(), createSessionItem({ exerciseId: 'bench-press', weightKg: 60 })] };

describe('the next set', () => {
  it('starts at the target, unrated', () => {
    expect(prefillWorkingSet(createGymState({ sets: [] }))).toMatchObject({ weightKg: 100, reps: 5, rpe: null });
  });

  it('carries a changed weight and the rating, and keeps the target reps', () => {
    expect(prefillWorkingSet(createGymState({ sets: [{ weightKg: 95, reps: 4, rpe: 9 }] }))).toMatchObject({
      weightKg: 95,
      reps: 5,
      rpe: 9,
    });
  });

  it('belongs to the next exercise after the last set', () => {
    expect(prefillWorkingSet(createGymState({ session: TWO_EXERCISES }))).toMatchObject({ weightKg: 60, rpe: 7 });
  });

  it('is 115 lb for the lighter version of 135 lb', () => {
    const state = createGymState(
      { sets: [], target: { weightKg: 135 * 0.45359237 * 0.85 }, session: { isLighter: true } },
      { units: 'imperial' },
    );
    expect(formatSet(prefillWorkingSet(state), 'imperial')).toBe('115 lb × 5');
  });

  it('is the empty bar without a target load', () => {
    expect(prefillWorkingSet(createGymState({ sets: [], target: { weightKg: null } })).weightKg).toBe(20);
  });

  it('ramps warm-ups toward the working weight', () => {
    expect(prefillWarmUpSet(createGymState({ sets: [{ isWarmUp: true, weightKg: 40 }] }))).toMatchObject({
      weightKg: 60,
      reps: 5,
      isWarmUp: true,
    });
  });
});

describe('getCoachLine', () => {
  it.each<[LoggedWorkoutOptions, string]>([
    [{ sets: [{}, {}] }, 'One more like that earns 105 kg × 5 next time.'],
    [{}, 'That earns 105 kg × 5 next time.'],
    [{ session: TWO_EXERCISES }, 'Back squat · That earns 105 kg × 5 next time.'],
    [{ sets: [{ rpe: null }] }, 'Rate your effort: RPE 8 or easier on every set earns 105 kg × 5.'],
    [{ sets: [{ rpe: null }, {}] }, 'Tap an unrated set to rate it: RPE 8 or easier on every set earns 105 kg × 5.'],
    [{ sets: [], target: { exerciseId: 'rowing-machine' } }, 'Go at your own pace, then log your time and distance.'],
    [{ sets: [{ rpe: 9 }] }, 'Hard work. The target stays until every set is RPE 8 or easier.'],
    [{ sets: [{ reps: 3 }] }, 'The target stays until every set reaches 5 reps. Rest well.'],
    [{ sets: [{}, { done: false }] }, 'With a set skipped, the target stays the same next time.'],
    [
      { sets: [{ weightKg: 105 }] },
      'New record: your heaviest set, 105 kg × 5. Keeping that up earns 110 kg × 5 next time.',
    ],
    [{ session: { isLighter: true } }, 'Keep it easy today. Your usual targets will be waiting next time.'],
  ])('for %j says "%s"', (options, expectedLine) => {
    const { session, logs, log, context } = createGymState(options);
    expect(getCoachLine(session, logs, log, context)).toBe(expectedLine);
  });
});

describe('swapping an exercise during a session', () => {
  function swapSquat(sets: LoggedWorkoutOptions['sets']) {
    const { session, log, context } = createGymState({ sets });
    return createSwapChanges(session, log, getExercise('leg-press'), context, () => 'id').map(
      (change) => change.record,
    );
  }

  it('replaces one that was not started', () => {
    expect(swapSquat([])).toMatchObject([{ items: [{ exerciseId: 'leg-press', sets: 3 }] }]);
  });

  it('hands the remaining sets of a started one to the replacement', () => {
    expect(swapSquat([{}])).toMatchObject([
      { items: [{ exerciseId: 'back-squat' }, { exerciseId: 'leg-press', sets: 2 }] },
      { done: false },
      { done: false },
    ]);
  });
});

describe('a skipped set', () => {
  it('keeps the target, so that completing it later does not log an empty set', () => {
    const { session, log } = createGymState({ sets: [] });
    expect(createSkipChanges(session, log, 1, () => 'id')).toMatchObject([
      { record: { weightKg: 100, reps: 5, done: false } },
    ]);
  });

  it('does not move its exercise to the top of the summary', () => {
    const sets = [{ loggedAt: '2100-01-01T00:00:00.000Z' }, { exerciseId: 'bench-press', done: false }];
    const { session, sessionSets, context } = createGymState({ sets });
    expect(summarizeExercises(session, sessionSets, context)).toMatchObject([
      { exerciseId: 'back-squat' },
      { exerciseId: 'bench-press' },
    ]);
  });
});

describe('a session', () => {
  const { session, setLogs } = createLoggedWorkout({
    session: { startedAt: '2027-01-11T15:00:00.000Z', localDate: '2027-01-11' },
    sets: [{ loggedAt: '2027-01-11T15:40:00.000Z' }],
  });

  it.each([
    ['2027-01-12T02:59:59Z', false],
    ['2027-01-12T03:00:00Z', true],
  ])('times out after 12 hours: at %s, %s', (now, expected) => {
    expect(hasTimedOut(session, new Date(now))).toBe(expected);
  });

  it('ends at its last set when it is finished hours later', () => {
    expect(finishSession(session, setLogs, new Date('2027-01-11T20:00:00Z')).endedAt).toBe('2027-01-11T15:40:00.000Z');
  });

  it('takes its sets along when it is backdated', () => {
    const backdatedSession = { ...session, startedAt: '2027-01-10T15:00:00.000Z', localDate: '2027-01-10' };
    expect(createSessionEditChanges(session, backdatedSession, setLogs)[1]?.record).toMatchObject({
      localDate: '2027-01-10',
      loggedAt: '2027-01-10T15:40:00.000Z',
    });
  });

  it('brings a later workout to today when it starts', () => {
    const day = createRecord('workout-plan-days', { date: '2027-01-13' });
    const { planChanges } = prepareWorkout({ day, isLighter: false }, createTrainingContext([]), '2027-01-11');
    expect(planChanges).toMatchObject([{ record: { id: day.id, date: '2027-01-11' } }]);
  });
});
