import type { LocalDate } from '@core/dates/localDate';
import { computeDailyScores, type DailyScore } from '@core/score/dailyScores';

import type { Database } from '../db/pool';
import { listRecords } from '../sync/readRecords';

/** Computes a score for every date of `range`; by default, from the member's first logged day through the last. */
export async function listDailyScores(
  database: Database,
  userId: string,
  range?: { from: LocalDate; to: LocalDate },
): Promise<(DailyScore & { userId: string })[]> {
  const records = {
    goals: await listRecords(database, userId, 'goals'),
    // True weight and the readiness baseline depend on metrics before the range.
    metrics: await listRecords(database, userId, 'metrics'),
    foodEntries: await listRecords(database, userId, 'food-entries', range),
    planDays: await listRecords(database, userId, 'workout-plan-days', range),
    sessions: await listRecords(database, userId, 'workout-sessions', range),
    setLogs: await listRecords(database, userId, 'set-logs', range),
  };
  const logs = [...records.metrics, ...records.foodEntries, ...records.sessions];
  const dates = range ? [range.from, range.to] : [...new Set(logs.map((log) => log.localDate))].sort();
  const [from, to] = [dates[0], dates.at(-1)];
  return from && to ? computeDailyScores(records, from, to).map((score) => ({ userId, ...score })) : [];
}
