import { getLocalDate, getLocalInstant, getTimeOfDay, HOUR_MS, type LocalDate, MINUTE_MS } from '../../dates/localDate';
import type { RecordChange } from '../../records/entities';
import { prescribeWorkout, type TrainingContext } from '../progression/prescribeWorkout';
import type { ScheduledWorkout } from '../schedule/scheduledWorkouts';
import { rescheduleDay } from '../schedule/editPlanDay';
import {
  createPlanDayChange,
  createSession,
  createSessionChange,
  createSetChange,
  type LoggedSet,
  markDeleted,
  type Session,
} from '../workoutRecords';
import { findLastSet } from './exerciseLogs';

const SESSION_TIMEOUT_MS = 12 * HOUR_MS;
/** A session finished later than this after its last set ends at that set. */
const MAX_FINISH_DELAY_MS = 30 * MINUTE_MS;

export function createStartedSession(fields: Partial<Session> & { id: string }, now: Date): Session {
  return createSession({
    ...fields,
    status: 'in_progress',
    startedAt: now.toISOString(),
    localDate: getLocalDate(now),
  });
}

/** Returns a finished session that ended at `now`, or at that time of day on an earlier `fields.localDate`. */
export function createPastSession(fields: Partial<Session> & { id: string }, now: Date): Session {
  const localDate = fields.localDate ?? getLocalDate(now);
  const startMs = getLocalInstant(localDate, getTimeOfDay(now)).getTime() - (fields.durationSeconds ?? 0) * 1000;
  const startedAt = new Date(Math.max(startMs, getLocalInstant(localDate, '00:00').getTime())).toISOString();
  return createSession({ ...fields, localDate, startedAt });
}

/** Returns the fields of a session for `workout`, and the change that brings a workout of another date to `today`. */
export function prepareWorkout(
  workout: ScheduledWorkout,
  context: TrainingContext,
  today: LocalDate,
): { fields: Partial<Session>; planChanges: RecordChange[] } {
  const isScheduledToday = workout.day.date === today && !workout.day.isSkipped;
  const day = isScheduledToday ? workout.day : rescheduleDay(workout.day, today, today);
  const isLighter = isScheduledToday && workout.isLighter;
  const { items, cardio } = prescribeWorkout({ day, isLighter }, context);
  return {
    fields: {
      planDayId: day.id,
      kind: day.kind === 'cardio' ? 'cardio' : 'strength',
      title: day.title,
      items,
      isLighter,
      isDeload: day.isDeload,
      cardioActivity: cardio?.activity ?? null,
      cardioTarget: cardio,
    },
    planChanges: isScheduledToday ? [] : [createPlanDayChange(day)],
  };
}

export function finishSession(session: Session, sets: readonly LoggedSet[], now: Date): Session {
  const lastLoggedAt = findLastSet(sets)?.loggedAt;
  const isLate = lastLoggedAt && now.getTime() - Date.parse(lastLoggedAt) > MAX_FINISH_DELAY_MS;
  return { ...session, status: 'done', endedAt: isLate ? lastLoggedAt : now.toISOString() };
}

export function hasTimedOut(session: Session, now: Date): boolean {
  return now.getTime() - Date.parse(session.startedAt) >= SESSION_TIMEOUT_MS;
}

export function abandonSession(session: Session, sets: readonly LoggedSet[]): Session {
  return { ...session, status: 'abandoned', endedAt: findLastSet(sets)?.loggedAt ?? null };
}

/** Returns null when the session's length is unknown. */
export function getSessionSeconds({ durationSeconds, startedAt, endedAt }: Session): number | null {
  const seconds = durationSeconds ?? (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / 1000;
  return seconds > 0 ? Math.round(seconds) : null;
}

/** Saves `editedSession`. When its start moved, its sets move with it. */
export function createSessionEditChanges(
  session: Session,
  editedSession: Session,
  sets: readonly LoggedSet[],
): RecordChange[] {
  const shiftMs = Date.parse(editedSession.startedAt) - Date.parse(session.startedAt);
  const movedSets = (shiftMs === 0 ? [] : sets).map((set) => ({
    ...set,
    localDate: editedSession.localDate,
    loggedAt: new Date(Date.parse(set.loggedAt) + shiftMs).toISOString(),
  }));
  return [createSessionChange(editedSession), ...movedSets.map(createSetChange)];
}

export function createSessionDeletion(session: Session, sets: readonly LoggedSet[]): RecordChange[] {
  return [createSessionChange(session), ...sets.map(createSetChange)].map(markDeleted);
}
