import type { CoachQuery, Period } from '@core/coach/answers/coachQuery';
import { createRecentPeriod, extractPeriod } from '@core/coach/questions/extractPeriod';
import { parseQuestion, SERIES_SOURCES, TREND_DAY_COUNT } from '@core/coach/questions/parseQuestion';
import { sortItems } from '@core/collections/lists';
import type { LocalDate } from '@core/dates/localDate';
import { normalizeText } from '@core/text/normalizeText';
import { matchExercise } from '@core/training/matchExercise';

import type { MessageTaskInput } from '../../src/coach/chat/tasks';

const SERIES_PATTERNS = SERIES_SOURCES.map(([name, source]) => [name, new RegExp(`\\b(?:${source})\\b`)] as const);

function readPeriod(text: string, today: LocalDate, defaultDayCount: number): Period {
  return extractPeriod(text, today).period ?? createRecentPeriod(defaultDayCount, today);
}

function findExerciseName(text: string): string | undefined {
  const words = /\bmy (?:best |max )?(.+)/.exec(text)?.[1]?.split(' ') ?? [];
  return [3, 2, 1].map((wordCount) => words.slice(0, wordCount).join(' ')).find((name) => name && matchExercise(name));
}

/** Selects queries with the question parser, or else by keyword. */
export function selectQueries({ text: rawText, today, intakeNames, screen }: MessageTaskInput): CoachQuery[] {
  const parsedQuery = parseQuestion(rawText, { today, intakeNames, currentExerciseName: null });
  if (parsedQuery) return [parsedQuery];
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
  if (/\bplan|next workout/.test(text)) return [{ type: 'plan', period: readPeriod(text, today, 1) }];
  if (text.includes('how am i doing')) return [{ type: 'summary', series: 'q_score', period }];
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
