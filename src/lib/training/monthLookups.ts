import { haveSameItems, sortItems } from '@core/collections/lists';
import { createHistoryLookup, type HistoryLookup, memoizeLookup } from '@core/training/history/exerciseHistory';
import type { LoggedSet, Session } from '@core/training/workoutRecords';

import { memoizeByIdentity } from '@/lib/memoizeByIdentity';
import type { EntityTable, RecordState } from '@/storage/recordView';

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
  const isUnchanged = cachedIndex && haveSameItems(cachedIndex.historySets, historySets);
  const getHistory = isUnchanged ? cachedIndex.getHistory : createHistoryLookup(sessions, historySets);
  monthIndexes.set(sessions, { setLogs, historySets, getHistory });
  return getHistory;
}

const listTableLookups = memoizeByIdentity(
  (setLogTable: EntityTable<'set-logs'>, sessionTable: EntityTable<'workout-sessions'>) =>
    sortItems(Object.entries(setLogTable), ([month]) => month, 'descending').flatMap(([month, setLogs]) => {
      const sessions = sessionTable[month];
      return sessions ? getMonthLookup(sessions, setLogs) : [];
    }),
);

/** Returns one lookup a month, newest first. Logging a set in a session in progress changes none of them. */
export function listMonthLookups({ tables }: Pick<RecordState, 'tables'>): HistoryLookup[] {
  const { 'set-logs': setLogTable, 'workout-sessions': sessionTable } = tables;
  return setLogTable && sessionTable ? listTableLookups(setLogTable, sessionTable) : [];
}

export function combineMonthLookups(monthLookups: readonly HistoryLookup[]): HistoryLookup {
  return memoizeLookup((exerciseId) => monthLookups.flatMap((getHistory) => getHistory(exerciseId)));
}
