import type { CoachQuery, Period, SeriesName } from '@core/coach/answers/coachQuery';
import { sortItems } from '@core/collections/lists';
import { addDays, getWeekStart, type LocalDate } from '@core/dates/localDate';
import { normalizeText } from '@core/text/normalizeText';
import { matchExercise } from '@core/training/matchExercise';

import type { MessageTaskInput } from '../../src/coach/chat/tasks';

const UNIT_DAY_COUNTS: Record<string, number> = { day: 1, week: 7, month: 30, year: 365 };
const TREND_DAY_COUNT = 90;

const SERIES_PATTERNS: [SeriesName, RegExp][] = [
  ['proteinG', /protein/],
  ['carbG', /carb/],
  ['fatG', /\bfat\b/],
  ['kcal', /calorie|kcal|eat(?:ing)? (?:more|less)(?! protein| carb| fat)/],
  ['weight', /weigh/],
  ['sleep_min', /sleep|slept|nights/],
  ['hrv', /hrv/],
  ['rhr', /resting|heart rate/],
  ['mood', /mood/],
  ['water_ml', /water|hydrat/],
  ['bp_sys', /blood pressure|\bbp\b/],
  ['glucose', /glucose|blood sugar/],
  ['cycle_day', /cycle|period/],
  ['readiness', /readiness/],
  ['q_score', /q score|my score|how am i doing/],
  ['workout_count', /train|work(?:ed)? ?out|cardio|\brun\b|\bgym\b/],
];

function readPeriod(text: string, today: LocalDate, defaultDayCount: number): Period {
  const weekStart = getWeekStart(today);
  const namedPeriods: [RegExp, from: LocalDate, dayCount: number][] = [
    [/yesterday/, addDays(today, -1), 1],
    [/today|last night/, today, 1],
    [/tomorrow/, addDays(today, 1), 1],
    [/last week/, addDays(weekStart, -7), 7],
    [/this week/, weekStart, 7],
    [/next week/, addDays(weekStart, 7), 7],
    [/\bplan|next workout/, today, 7],
  ];
  const [, from, namedDayCount = 1] = namedPeriods.find(([pattern]) => pattern.test(text)) ?? [];
  if (from) return { from, to: addDays(from, namedDayCount - 1) };
  const [, count = '1', unit = ''] = /(?:last|past|this) (?:(\d{1,2}) )?(day|week|month|year)/.exec(text) ?? [];
  return { from: addDays(today, 1 - Number(count) * (UNIT_DAY_COUNTS[unit] ?? defaultDayCount)), to: today };
}

function findExerciseName(text: string): string | undefined {
  const words = /\bmy (?:best |max )?(.+)/.exec(text)?.[1]?.split(' ') ?? [];
  return [3, 2, 1].map((wordCount) => words.slice(0, wordCount).join(' ')).find((name) => name && matchExercise(name));
}

/** Selects queries by keyword. */
export function selectQueries({ text: rawText, today, intakeNames, screen }: MessageTaskInput): CoachQuery[] {
  const text = normalizeText(rawText);
  const period = readPeriod(text, today, /trend|going|progress|weigh/.test(text) ? TREND_DAY_COUNT : 7);
  const trendPeriod = readPeriod(text, today, TREND_DAY_COUNT);

  const intakeName =
    intakeNames.find((name) => text.includes(normalizeText(name))) ??
    (/inject|shot|jab/.test(text) ? 'injection' : null);
  if (intakeName || /dose|pill|\bmeds\b|medic|vitamin|supplement/.test(text))
    return [{ type: 'doses', name: intakeName, period: readPeriod(text, today, 28) }];
  if (/left|remaining|should i (?:eat|order|have)|\bfits?\b/.test(text)) return [{ type: 'remaining' }];
  if (/burn|expenditure|maintenance|tdee/.test(text)) return [{ type: 'expenditure' }];
  if (/muscles|recovered|sore/.test(text)) return [{ type: 'muscle_recovery' }];
  if (/\bplan|(?:next|todays|tomorrows) workout|whats my workout/.test(text)) return [{ type: 'plan', period }];
  if (/did i eat|which foods|come from/.test(text) && !/how (?:much|many)/.test(text)) {
    const name = /how often did i eat (\w{1,50})/.exec(text)?.[1] ?? null;
    return [{ type: 'foods', name, nutrient: text.includes('protein') ? 'proteinG' : 'kcal', period }];
  }
  const exerciseName = findExerciseName(text) ?? (screen?.exerciseId && screen.title.split(' · ').at(-1));
  if (exerciseName) return [{ type: 'exercise', name: exerciseName, period: trendPeriod }];

  const mentionedSeries = SERIES_PATTERNS.filter(([, pattern]) => pattern.test(text));
  const seriesNames = sortItems(mentionedSeries, ([, pattern]) => text.search(pattern)).map(([name]) => name);
  const [series, factor] = seriesNames;
  if (series && factor && /\b(?:after|when|on)\b/.test(text)) {
    const lagDays = text.includes('after') && factor !== 'sleep_min' ? 1 : 0;
    return [{ type: 'comparison', series, factor, lagDays, period: trendPeriod }];
  }
  return seriesNames.slice(0, 3).map((name) => ({ type: 'summary', series: name, period }));
}
