import { sortItems } from '@core/collections/lists';
import { createHistoryLookup, type HistoryLookup, memoizeLookup } from '@core/training/history/exerciseHistory';
import type { LoggedSet, Session } from '@core/training/workoutRecords';
import { shallow } from 'zustand/vanilla/shallow';

import type { RecordState } from '@/storage/recordView';

interface MonthIndex {
  setLogs: readonly LoggedSet[];
  /** `setLogs` without those of a session in progress. */
  historySets: LoggedSet[];
  getHistory: HistoryLookup;
}

/** Keyed by a month's sessions, whose array identity the store preserves until one of them changes. */
const monthIndexes = new WeakMap<readonly Session[], MonthIndex>();

function getMonthLookup(sessions: readonly Session[], setLogs: readonly LoggedSet[]): HistoryLookup {
  const cachedIndex = monthIndexes.get(sessions);
  if (cachedIndex?.setLogs === setLogs) return cachedIndex.getHistory;

  const openSessionIds = new Set(sessions.filter(({ status }) => status === 'in_progress').map(({ id }) => id));
  const historySets = setLogs.filter(({ sessionId }) => !openSessionIds.has(sessionId));
  const isUnchanged = cachedIndex && shallow(cachedIndex.historySets, historySets);
  const getHistory = isUnchanged ? cachedIndex.getHistory : createHistoryLookup(sessions, historySets);
  monthIndexes.set(sessions, { setLogs, historySets, getHistory });
  return getHistory;
}

/** Returns one lookup a month, newest first. Logging a set in a session in progress changes none of them. */
export function listMonthLookups({ tables }: Pick<RecordState, 'tables'>): HistoryLookup[] {
  const months = sortItems(Object.entries(tables['set-logs'] ?? {}), ([month]) => month, 'descending');
  return months.flatMap(([month, setLogs]) => {
    const sessions = tables['workout-sessions']?.[month];
    return sessions ? getMonthLookup(sessions, setLogs) : [];
  });
}

export function combineMonthLookups(monthLookups: readonly HistoryLookup[]): HistoryLookup {
  return memoizeLookup((exerciseId) => monthLookups.flatMap((getHistory) => getHistory(exerciseId)));
}
