import { sortItems } from '@core/collections/lists';
import { addDays } from '@core/dates/localDate';
import type { LoggedSet, Session } from '@core/training/workoutRecords';
import { useMemo } from 'react';

import { useToday } from '../useNow';
import { useRecordsBetween } from '../useRecords';

/** Returns the latest session in progress. One that began before midnight or in another time zone has an adjacent date. */
export function useActiveSession(): Session | null {
  const today = useToday();
  const sessions = useRecordsBetween('workout-sessions', addDays(today, -1), addDays(today, 1));
  const openSessions = sessions.filter((session) => session.status === 'in_progress');
  return sortItems(openSessions, (session) => session.startedAt).at(-1) ?? null;
}

export function useSessionSets({ id, localDate }: Session): LoggedSet[] {
  const setLogs = useRecordsBetween('set-logs', localDate, localDate);
  return useMemo(() => setLogs.filter((set) => set.sessionId === id), [setLogs, id]);
}
