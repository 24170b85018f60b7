import { listTrackPoints, summarizeTrack } from '@core/training/cardio/gpsTrack';
import { abandonSession, hasTimedOut } from '@core/training/session/sessionLifecycle';
import { createSessionChange, type Session } from '@core/training/workoutRecords';
import { useEffect, useEffectEvent, useMemo } from 'react';

import { useAdapters } from '../useAdapters';
import { useMember } from '../useMember';
import { useCurrentMinute } from '../useNow';
import { useProfile } from '../useProfile';
import { useIsHistoryLoaded, useRecords } from '../useRecords';
import { useSaveChanges } from '../useSaveChanges';
import { useCardioRecording } from './useCardioRecording';
import { useRestTimer } from './useRestTimer';

function useAbandonment(openSessions: readonly Session[]): void {
  const { recordStore, syncEngine } = useMember();
  const { locationTracker } = useAdapters();
  const { units } = useProfile();
  const saveChanges = useSaveChanges();
  const [recording] = useCardioRecording();
  const currentMinute = useCurrentMinute();

  async function readRoute(session: Session): Promise<Partial<Session>> {
    if (recording?.sessionId !== session.id || !session.cardioActivity) return {};
    const fixes = (await locationTracker.readFixes()).filter((fix) => !hasTimedOut(session, new Date(fix.timestampMs)));
    const points = listTrackPoints(fixes, recording.periods, session.cardioActivity);
    return { ...summarizeTrack(points, units), durationSeconds: Math.round(points.at(-1)?.activeSeconds ?? 0) || null };
  }

  const expireSession = useEffectEvent(async (sessionId: string) => {
    // Another phone may have finished the session, and a later write from this one would replace its version.
    await syncEngine.syncNow();
    const session = recordStore.getRecord('workout-sessions', sessionId);
    if (session?.status !== 'in_progress' || session.deletedAt) return;
    const setLogs = Object.values(recordStore.state.getState().tables['set-logs'] ?? {}).flat();
    const sets = setLogs.filter((set) => set.sessionId === sessionId);
    await saveChanges([createSessionChange({ ...abandonSession(session, sets), ...(await readRoute(session)) })]);
  });

  useEffect(() => {
    const expiredSession = openSessions.find((session) => hasTimedOut(session, new Date()));
    if (expiredSession) void expireSession(expiredSession.id);
  }, [openSessions, currentMinute]);
}

/** Stops the timers and the GPS of a session that was finished, discarded or abandoned, on this phone or another. */
function useSessionCleanup(openSessions: readonly Session[]): void {
  const { locationTracker, push } = useAdapters();
  const isHistoryLoaded = useIsHistoryLoaded();
  const { rest, clearRest } = useRestTimer();
  const [recording, setRecording] = useCardioRecording();
  const sessionId = (recording ?? rest)?.sessionId;
  const hasEnded = isHistoryLoaded && sessionId !== undefined && !openSessions.some(({ id }) => id === sessionId);

  const releaseResources = useEffectEvent(async () => {
    clearRest();
    setRecording(null);
    await locationTracker.discardTrack();
    await Promise.all((await push.listScheduledIds('restTimer')).map((id) => push.cancel(id)));
  });

  useEffect(() => {
    if (hasEnded) void releaseResources();
  }, [hasEnded]);
}

/** Abandons a session that has been open for 12 hours, keeping what it recorded, and cleans up after any that ended. */
export function useSessionExpiry(): void {
  const sessions = useRecords('workout-sessions');
  const openSessions = useMemo(() => sessions.filter((session) => session.status === 'in_progress'), [sessions]);
  useAbandonment(openSessions);
  useSessionCleanup(openSessions);
}
