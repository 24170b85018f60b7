import { getLocalInstant, getTimeOfDay, type LocalDate, type TimeOfDay } from '@core/dates/localDate';
import { getSessionSeconds } from '@core/training/session/sessionLifecycle';
import { DISTANCE_METERS_RANGE, DURATION_SECONDS_RANGE } from '@core/training/setRanges';
import type { Session } from '@core/training/workoutRecords';
import { DISTANCE_UNITS, type UnitSystem } from '@core/units/conversions';

import { createPlainUnit, readNumberInput } from '../numberInput';
import { formatFieldValue } from './setFields';

const MINUTES_RANGE = { min: 0, max: DURATION_SECONDS_RANGE.max / 60 - 1 };
const SECONDS_RANGE = { min: 0, max: 59 };

export interface SessionInput {
  title: string;
  date: LocalDate;
  time: TimeOfDay;
  minutes: string;
  seconds: string;
  distance: string;
  note: string;
}

type SessionInputErrors = Partial<Record<keyof SessionInput, string | null>>;

export function createSessionInput(session: Session, units: UnitSystem): SessionInput {
  const totalSeconds = getSessionSeconds(session);
  return {
    title: session.title,
    date: session.localDate,
    time: getTimeOfDay(new Date(session.startedAt)),
    minutes: totalSeconds === null ? '' : String(Math.floor(totalSeconds / 60)),
    seconds: totalSeconds === null ? '' : String(totalSeconds % 60),
    distance: formatFieldValue(session.distanceMeters, DISTANCE_UNITS[units]),
    note: session.note ?? '',
  };
}

/** Returns `session.startedAt`, moved back within its date if the session would otherwise end after `now`. */
function clampStart({ startedAt, localDate }: Session, durationSeconds: number, now: Date): string {
  const latestStartMs = Math.max(now.getTime() - durationSeconds * 1000, getLocalInstant(localDate, '00:00').getTime());
  return new Date(Math.min(Date.parse(startedAt), latestStartMs)).toISOString();
}

/** Applies `input` to `session`. An untouched start or distance is not rounded to its displayed precision. */
export function readSessionInput(
  input: SessionInput,
  session: Session,
  units: UnitSystem,
  now: Date,
): { editedSession: Session | null; errors: SessionInputErrors } {
  const isCardio = session.kind === 'cardio';
  const minutes = readNumberInput(input.minutes.trim() || '0', MINUTES_RANGE, createPlainUnit(''));
  const seconds = readNumberInput(input.seconds.trim() || '0', SECONDS_RANGE, createPlainUnit(''));
  const distance = readNumberInput(input.distance.trim() || '0', DISTANCE_METERS_RANGE, DISTANCE_UNITS[units]);
  const totalSeconds = Math.round((minutes.value ?? 0) * 60 + (seconds.value ?? 0));
  const initialInput = createSessionInput(session, units);
  const hasSameStart = input.date === initialInput.date && input.time === initialInput.time;
  const typedStart = getLocalInstant(input.date, input.time);
  const errors = {
    title: input.title.trim() ? null : 'Give the workout a name.',
    time: !hasSameStart && typedStart > now ? 'That time hasn’t come yet. Choose an earlier one.' : null,
    minutes: minutes.error ?? (isCardio && totalSeconds === 0 ? 'Enter how long it took.' : null),
    seconds: seconds.error,
    distance: distance.error,
  };
  if (Object.values(errors).some(Boolean)) return { editedSession: null, errors };

  const startedAt = hasSameStart ? clampStart(session, totalSeconds, now) : typedStart.toISOString();
  const editedSession = {
    ...session,
    title: input.title.trim(),
    localDate: input.date,
    startedAt,
    endedAt: totalSeconds > 0 ? new Date(Date.parse(startedAt) + totalSeconds * 1000).toISOString() : null,
    durationSeconds: isCardio ? totalSeconds : null,
    distanceMeters: input.distance === initialInput.distance ? session.distanceMeters : distance.value || null,
    note: input.note.trim() || null,
  };
  return { editedSession, errors };
}
