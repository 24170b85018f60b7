import { addDays, getLocalDate, getLocalInstant } from '../../src/dates/localDate';
import type { SessionItem, SetLog, WorkoutSession } from '../../src/records/schemas/workout';
import { findBuiltInExercise } from '../../src/training/catalog/builtInExercises';
import { createHistoryLookup } from '../../src/training/history/exerciseHistory';
import type { LoadSettings } from '../../src/training/progression/plates';
import { createPlanItem } from '../../src/training/workoutRecords';
import { createRecord } from './createRecord';

export const SQUAT_ITEM = createPlanItem({ exerciseId: 'back-squat', sets: 3, reps: 5 });

export function getDateFromToday(dayOffset: number) {
  return addDays(getLocalDate(new Date()), dayOffset);
}

export function getExercise(id: string) {
  const exercise = findBuiltInExercise(id);
  if (!exercise) throw new Error(`Exercise ${id} is not in the catalog`);
  return exercise;
}

export function createSessionItem(overrides: Partial<SessionItem> = {}): SessionItem {
  return { ...SQUAT_ITEM, weightKg: 100, plannedReps: overrides.reps ?? 5, reason: null, ...overrides };
}

export interface LoggedWorkoutOptions {
  daysAgo?: number;
  target?: Partial<SessionItem>;
  /** One entry a set; each defaults to the target at RPE 7. */
  sets?: Partial<SetLog>[];
  session?: Partial<WorkoutSession>;
}

/** Returns a session of one exercise and its sets: by default squats, 3 × 5 at 100 kg and RPE 7, two days ago. */
export function createLoggedWorkout({
  daysAgo = 2,
  target,
  sets = [{}, {}, {}],
  ...overrides
}: LoggedWorkoutOptions = {}) {
  const item = createSessionItem(target);
  const localDate = getDateFromToday(-daysAgo);
  const startedAt = getLocalInstant(localDate, '00:00').toISOString();
  const session = createRecord('workout-sessions', { localDate, startedAt, items: [item], ...overrides.session });
  const { exerciseId, reps, durationSeconds } = item;
  const sharedFields = { sessionId: session.id, localDate: session.localDate, loggedAt: session.startedAt, exerciseId };
  const setLogs = sets.map((values, setIndex) =>
    createRecord('set-logs', {
      ...sharedFields,
      setIndex,
      reps,
      durationSeconds,
      weightKg: item.weightKg ?? 0,
      rpe: 7,
      ...values,
    }),
  );
  return { session, setLogs };
}

export function createTrainingContext(
  workouts: ReturnType<typeof createLoggedWorkout>[],
  settings: Partial<LoadSettings> = {},
) {
  return {
    findExercise: findBuiltInExercise,
    loadSettings: createRecord('profiles', settings),
    today: getDateFromToday(0),
    getHistory: createHistoryLookup(
      workouts.map(({ session }) => session),
      workouts.flatMap(({ setLogs }) => setLogs),
    ),
  };
}
