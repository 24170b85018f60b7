import type { TimeInterval } from '../recovery/timeIntervals';
import type { Session } from '../training/workoutRecords';
import { isHealthSource } from './healthSamples';

const MIN_OVERLAP_SHARE = 0.5;

function getSessionInterval({ startedAt, endedAt, durationSeconds }: Session): TimeInterval {
  const startMs = Date.parse(startedAt);
  return { startMs, endMs: endedAt ? Date.parse(endedAt) : startMs + (durationSeconds ?? 0) * 1000 };
}

/**
 * Sessions of one kind are the same workout when they share half of the shorter one. Sessions of different kinds
 * must share half of the longer one, so that a short run inside a strength session stays separate.
 */
export function isSameWorkout(first: Session, second: Session): boolean {
  const intervals = [first, second].map(getSessionInterval);
  const lengthsMs = intervals.map(({ startMs, endMs }) => endMs - startMs);
  const overlapMs =
    Math.min(...intervals.map(({ endMs }) => endMs)) - Math.max(...intervals.map(({ startMs }) => startMs));
  const referenceMs = first.kind === second.kind ? Math.min(...lengthsMs) : Math.max(...lengthsMs);
  return overlapMs >= referenceMs * MIN_OVERLAP_SHARE;
}

/** True for an imported session to which the member has added nothing. */
export function isPlainImport({ source, items, note }: Session): boolean {
  return isHealthSource(source) && items.length === 0 && note === null;
}

/** Returns the imported sessions that the member has since logged too. */
export function listSupersededImports<StoredSession extends Session>(
  sessions: readonly StoredSession[],
): StoredSession[] {
  const loggedSessions = sessions.filter((session) => !isHealthSource(session.source) && session.status === 'done');
  return sessions.filter(
    (session) => isPlainImport(session) && loggedSessions.some((logged) => isSameWorkout(session, logged)),
  );
}
