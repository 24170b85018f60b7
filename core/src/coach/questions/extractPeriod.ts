import { addDays, getWeekStart, type LocalDate } from '../../dates/localDate';
import type { Period } from '../answers/coachQuery';

const UNIT_DAY_COUNTS = new Map([
  ['day', 1],
  ['week', 7],
  ['month', 30],
  ['year', 365],
]);
const RECENT_PERIOD_PATTERN = / (?:(?:in|over|for) )?(?:the )?(?:last|past) (?:([1-9]\d?) )?(day|week|month|year)s?\b/;

/** Returns the `dayCount` days through `today`. */
export function createRecentPeriod(dayCount: number, today: LocalDate): Period {
  return { from: addDays(today, 1 - dayCount), to: today };
}

function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

function listNamedPeriods(today: LocalDate): [name: string, period: Period][] {
  const weekEnd = addDays(getWeekStart(today), 6);
  const lastMonthEnd = addDays(getMonthStart(today), -1);
  return [
    ['yesterday', createRecentPeriod(1, addDays(today, -1))],
    ['today', createRecentPeriod(1, today)],
    ['last night', createRecentPeriod(1, today)],
    ['tomorrow', createRecentPeriod(1, addDays(today, 1))],
    ['last week', createRecentPeriod(7, addDays(weekEnd, -7))],
    ['this week', createRecentPeriod(7, weekEnd)],
    ['next week', createRecentPeriod(7, addDays(weekEnd, 7))],
    ['last month', { from: getMonthStart(lastMonthEnd), to: lastMonthEnd }],
    ['this month', { from: getMonthStart(today), to: today }],
    ['this year', { from: `${today.slice(0, 4)}-01-01`, to: today }],
  ];
}

/** Finds the period that the normalized `text` names after its first word, and returns it with the rest of the text. */
export function extractPeriod(text: string, today: LocalDate): { period: Period | null; remainder: string } {
  // "Last week" is a calendar week, while "the last week" ends today.
  const [name, period] =
    listNamedPeriods(today).find(([phrase]) => text.includes(` ${phrase}`) && !text.includes(` the ${phrase}`)) ?? [];
  if (period) return { period, remainder: text.replace(new RegExp(` (?:for )?${name}s?`), '') };

  const [phrase = '', count = '1', unit = ''] = RECENT_PERIOD_PATTERN.exec(text) ?? [];
  const unitDayCount = UNIT_DAY_COUNTS.get(unit);
  return {
    period: unitDayCount ? createRecentPeriod(Number(count) * unitDayCount, today) : null,
    remainder: text.replace(phrase, ''),
  };
}
