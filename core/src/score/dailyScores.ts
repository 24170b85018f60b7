import { groupItems } from '../collections/lists';
import { listDates, type LocalDate } from '../dates/localDate';
import { getTargetsOnDate } from '../plan/goalHistory';
import type { Goal } from '../records/schemas/goal';
import { indexByDate } from '../recovery/dailyValues';
import { listReadinessScores } from '../recovery/readiness';
import { listTrueWeights } from '../recovery/trueWeight';
import { computeQScore, type DayRecords, type QScore } from './computeQScore';

/** A member's records, over any number of days. */
interface ScoreRecords extends DayRecords {
  goals: readonly Goal[];
}

/** The score and its parts are integers, and null on a day without a goal or without any log. */
export interface DailyScore {
  date: LocalDate;
  qScore: number | null;
  nutrition: number | null;
  training: number | null;
  body: number | null;
  readiness: number | null;
  /** Unchanged across days without a weight; null before the first. */
  trueWeightKg: number | null;
}

export interface DatedQScore extends QScore {
  date: LocalDate;
}

/** Returns the days from `from` through `to` that have a Q-Score. */
export function listQScores(records: ScoreRecords, from: LocalDate, to: LocalDate): DatedQScore[] {
  const foodEntries = groupItems(records.foodEntries, (entry) => entry.localDate);
  const metrics = groupItems(records.metrics, (metric) => metric.localDate);
  const planDays = groupItems(records.planDays, (planDay) => planDay.date);
  const sessions = groupItems(records.sessions, (session) => session.localDate);
  const setLogs = groupItems(records.setLogs, (setLog) => setLog.localDate);
  return listDates(from, to).flatMap((date) => {
    const day: DayRecords = {
      foodEntries: foodEntries.get(date) ?? [],
      metrics: metrics.get(date) ?? [],
      planDays: planDays.get(date) ?? [],
      sessions: sessions.get(date) ?? [],
      setLogs: setLogs.get(date) ?? [],
    };
    const score = computeQScore(day, getTargetsOnDate(records.goals, date));
    return score ? [{ date, ...score }] : [];
  });
}

/** Returns every date from `from` through `to`. `records.metrics` must include the 14 days before `from` and all earlier weights. */
export function computeDailyScores(records: ScoreRecords, from: LocalDate, to: LocalDate): DailyScore[] {
  const scores = new Map(listQScores(records, from, to).map((score) => [score.date, score]));
  const readiness = indexByDate(listReadinessScores(records.metrics, from, to));
  const trueWeights = listTrueWeights(records.metrics);
  const trueWeightsByDate = indexByDate(trueWeights);
  let trueWeightKg = trueWeights.filter(({ date }) => date < from).at(-1)?.value ?? null;

  return listDates(from, to).map((date) => {
    const score = scores.get(date) ?? null;
    trueWeightKg = trueWeightsByDate.get(date) ?? trueWeightKg;
    return {
      date,
      qScore: score && score.qScore,
      nutrition: score && Math.round(score.nutrition),
      training: score && Math.round(score.training),
      body: score && Math.round(score.body),
      readiness: readiness.get(date) ?? null,
      trueWeightKg,
    };
  });
}
