import { groupItems } from '../collections/lists';
import { deriveRecordId } from '../records/deriveRecordId';
import type { RecordChange, UnsavedRecord } from '../records/entities';
import type { PlanItem, SetLog, WorkoutPlanDay, WorkoutSession } from '../records/schemas/workout';

type WithRequired<Fields, Key extends keyof Fields> = Pick<Fields, Key> & Partial<Fields>;

export type PlanDay = UnsavedRecord<WorkoutPlanDay>;
export type Session = UnsavedRecord<WorkoutSession>;
export type LoggedSet = UnsavedRecord<SetLog>;

/** What the member enters for one set. */
export type SetValues = Pick<SetLog, 'reps' | 'weightKg' | 'rpe' | 'isWarmUp' | 'durationSeconds' | 'distanceMeters'>;

export interface PerformedExercise {
  exerciseId: string;
  sets: readonly Partial<SetValues>[];
}

export const DEFAULT_WORKOUT_TITLE = 'Workout';

export const EMPTY_SET_VALUES: SetValues = {
  reps: 0,
  weightKg: 0,
  rpe: null,
  isWarmUp: false,
  durationSeconds: null,
  distanceMeters: null,
};

export function createPlanItem(fields: WithRequired<PlanItem, 'exerciseId' | 'sets' | 'reps'>): PlanItem {
  return { weightKg: null, durationSeconds: null, ...fields };
}

export function createPlanDay(fields: WithRequired<PlanDay, 'id' | 'date' | 'kind' | 'title'>): PlanDay {
  return { goalId: null, items: [], cardio: null, lighterOf: null, isDeload: false, isSkipped: false, ...fields };
}

/** Defaults to a finished strength session. */
export function createSession(fields: WithRequired<Session, 'id' | 'startedAt' | 'localDate'>): Session {
  return {
    planDayId: null,
    kind: 'strength',
    title: DEFAULT_WORKOUT_TITLE,
    endedAt: null,
    status: 'done',
    source: 'manual',
    items: [],
    isLighter: false,
    isDeload: false,
    cardioActivity: null,
    cardioTarget: null,
    durationSeconds: null,
    distanceMeters: null,
    gpsTrack: null,
    splits: [],
    note: null,
    ...fields,
  };
}

/** Defaults to a completed working set, logged when `session` ended. */
export function createSetLog(
  session: Session,
  fields: WithRequired<LoggedSet, 'id' | 'exerciseId' | 'setIndex'>,
): LoggedSet {
  return {
    ...EMPTY_SET_VALUES,
    sessionId: session.id,
    done: true,
    loggedAt: session.endedAt ?? session.startedAt,
    localDate: session.localDate,
    ...fields,
  };
}

/** Returns `session` and its sets. Set ids derive from `session.id`, so saving the result twice adds nothing. */
export function createFinishedSessionChanges(
  session: Session,
  exercises: readonly PerformedExercise[],
): RecordChange[] {
  const entriesByExerciseId = groupItems(exercises, ({ exerciseId }) => exerciseId);
  const firstLoggedMs = Date.parse(session.endedAt ?? session.startedAt) - entriesByExerciseId.size + 1;
  const setLogs = [...entriesByExerciseId].flatMap(([exerciseId, entries], exerciseIndex) => {
    // Exercises are one millisecond apart, because `loggedAt` is what orders them.
    const loggedAt = new Date(firstLoggedMs + exerciseIndex).toISOString();
    return entries
      .flatMap(({ sets }) => sets)
      .map((values, setIndex) => {
        const id = deriveRecordId(session.id, exerciseId, setIndex);
        return createSetLog(session, { ...values, id, exerciseId, setIndex, loggedAt });
      });
  });
  return [createSessionChange(session), ...setLogs.map(createSetChange)];
}

export function createPlanDayChange(record: PlanDay): RecordChange {
  return { entity: 'workout-plan-days', record };
}

export function createSessionChange(record: Session): RecordChange {
  return { entity: 'workout-sessions', record };
}

export function createSetChange(record: LoggedSet): RecordChange {
  return { entity: 'set-logs', record };
}

export function markDeleted(change: RecordChange): RecordChange {
  return { ...change, isDeleted: true };
}

/** True for a set that counts toward progression, records, volume and the score. */
export function isWorkingSet(setLog: Pick<SetLog, 'done' | 'isWarmUp'>): boolean {
  return setLog.done && !setLog.isWarmUp;
}
