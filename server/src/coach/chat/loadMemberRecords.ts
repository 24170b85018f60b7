import type { CoachMember, MemberRecords } from '@core/coach/memberRecords';
import { addDays, type LocalDate } from '@core/dates/localDate';
import { EXPENDITURE_WINDOW_DAYS } from '@core/nutrition/trends/expenditureInput';
import type { Metric } from '@core/records/schemas/metric';
import { READINESS_BASELINE_DAYS } from '@core/recovery/readiness';
import type { Pool } from 'pg';

import type { Database } from '../../db/pool';
import { listRecords } from '../../sync/readRecords';
import { getSelectList } from '../../sync/registry';

const MAX_PLAN_DAYS = 366;

/** `timeZone` is free text from the phone, so an unknown name falls back to UTC. */
function createTimeFormat(timeZone: string): Intl.DateTimeFormat {
  try {
    return new Intl.DateTimeFormat('en-GB', { hour: '2-digit', minute: '2-digit', hourCycle: 'h23', timeZone });
  } catch {
    return createTimeFormat('UTC');
  }
}

async function listWeights(database: Database, userId: string): Promise<Metric[]> {
  const { rows } = await database.query<Metric>(
    `SELECT ${getSelectList('metrics')} FROM metrics WHERE user_id = $1 AND type = 'weight' AND deleted_at IS NULL`,
    [userId],
  );
  return rows;
}

/** Queries run in sequence, because `database` may be the single client of a transaction. */
export async function loadCoachMember(
  database: Database,
  userId: string,
  today: LocalDate,
  now: Date,
): Promise<CoachMember> {
  const [profile = null] = await listRecords(database, userId, 'profiles');
  const timeFormat = createTimeFormat(profile?.tz ?? 'UTC');
  return {
    now,
    today,
    getLocalTime: (instant) => timeFormat.format(instant),
    profile,
    goals: await listRecords(database, userId, 'goals'),
    intakes: await listRecords(database, userId, 'intakes'),
    customExercises: await listRecords(database, userId, 'exercises'),
    weights: await listWeights(database, userId),
  };
}

/** Adds the plan and the recent logs to `member`, reaching back far enough to answer for each of `startDates`. */
export async function loadMemberRecords(
  pool: Pool,
  userId: string,
  member: CoachMember,
  startDates: readonly LocalDate[] = [],
): Promise<MemberRecords> {
  const from = startDates
    .map((date) => addDays(date, -READINESS_BASELINE_DAYS))
    .reduce((earliest, date) => (date < earliest ? date : earliest), addDays(member.today, -EXPENDITURE_WINDOW_DAYS));
  const range = { from, to: addDays(member.today, MAX_PLAN_DAYS) };
  const [chapters, foodEntries, metrics, planDays, sessions, setLogs, doseLogs] = await Promise.all([
    listRecords(pool, userId, 'chapters'),
    listRecords(pool, userId, 'food-entries', range),
    listRecords(pool, userId, 'metrics', range),
    listRecords(pool, userId, 'workout-plan-days', range),
    listRecords(pool, userId, 'workout-sessions', range),
    listRecords(pool, userId, 'set-logs', range),
    listRecords(pool, userId, 'dose-logs'),
  ]);
  return { ...member, chapters, foodEntries, metrics, planDays, sessions, setLogs, doseLogs };
}
