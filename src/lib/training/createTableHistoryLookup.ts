import { sortItems } from '@core/collections/lists';
import { createHistoryLookup, type HistoryLookup } from '@core/training/history/exerciseHistory';
import type { LoggedSet, Session } from '@core/training/workoutRecords';

type MonthlyTable<Item> = Record<string, readonly Item[]>;

/** Keyed by the identity of a month's sets, which the store preserves until that month changes. */
const monthIndexes = new WeakMap<readonly LoggedSet[], { sessions: readonly Session[]; getHistory: HistoryLookup }>();

function getMonthLookup(sessions: readonly Session[], setLogs: readonly LoggedSet[]): HistoryLookup {
  const cachedIndex = monthIndexes.get(setLogs);
  if (cachedIndex?.sessions === sessions) return cachedIndex.getHistory;
  const getHistory = createHistoryLookup(sessions, setLogs);
  monthIndexes.set(setLogs, { sessions, getHistory });
  return getHistory;
}

/** Looks up history across the store's months. A set has its session's date, so logging one reindexes only its month. */
export function createTableHistoryLookup(
  sessionTable: MonthlyTable<Session> = {},
  setTable: MonthlyTable<LoggedSet> = {},
): HistoryLookup {
  const months = sortItems(Object.entries(setTable), ([month]) => month, 'descending');
  return (exerciseId) =>
    months.flatMap(([month, setLogs]) => {
      const sessions = sessionTable[month];
      return sessions ? getMonthLookup(sessions, setLogs)(exerciseId) : [];
    });
}
