import { type Nutrients, sumNutrients } from '../nutrition/food';
import type { FoodEntry } from '../records/schemas/food';
import type { Targets } from '../records/schemas/goal';
import type { Metric } from '../records/schemas/metric';
import { computeDayValue } from '../recovery/dailyValues';
import { computeTrainingScore, type TrainingDayRecords } from './computeTrainingScore';

export const SCORE_PARTS = ['nutrition', 'training', 'body'] as const;
export const SCORE_WEIGHTS: Record<ScorePart, number> = { nutrition: 0.4, training: 0.3, body: 0.3 };
export const BODY_ITEMS = ['sleep', 'weight', 'water'] as const;
export const WATER_GOAL_ML = 2000;

export type BodyItem = (typeof BODY_ITEMS)[number];
export type ScorePart = (typeof SCORE_PARTS)[number];

/** The parts are unrounded, from 0 to 100. */
export type QScore = Record<ScorePart | 'qScore', number>;

/** The records of one local date. */
export interface DayRecords extends TrainingDayRecords {
  foodEntries: readonly FoodEntry[];
  metrics: readonly Metric[];
}

type ScoredNutrients = Pick<Nutrients, 'kcal' | 'proteinG'>;

export function computeNutritionPenalties(
  { kcal, proteinG }: ScoredNutrients,
  targets: Targets,
): { kcalPenalty: number; proteinPenalty: number } {
  return {
    kcalPenalty: (Math.abs(kcal - targets.targetKcal) / targets.targetKcal) * 100,
    proteinPenalty: targets.proteinG === 0 ? 0 : (Math.abs(proteinG - targets.proteinG) / targets.proteinG) * 50,
  };
}

/** A day without food scores 0, because its calorie penalty alone is 100. */
export function computeNutritionScore(eaten: ScoredNutrients, targets: Targets): number {
  const { kcalPenalty, proteinPenalty } = computeNutritionPenalties(eaten, targets);
  return 100 - Math.min(100, kcalPenalty + proteinPenalty);
}

export function listDoneBodyItems(dayMetrics: readonly Metric[]): BodyItem[] {
  const isDone: Record<BodyItem, boolean> = {
    sleep: dayMetrics.some((metric) => metric.type === 'sleep_min'),
    weight: dayMetrics.some((metric) => metric.type === 'weight'),
    water: (computeDayValue(dayMetrics, 'water_ml') ?? 0) >= WATER_GOAL_ML,
  };
  return BODY_ITEMS.filter((item) => isDone[item]);
}

/** Returns null without targets, or when nothing was logged that day. */
export function computeQScore(day: DayRecords, targets: Targets | null): QScore | null {
  if (!targets || day.foodEntries.length + day.metrics.length + day.sessions.length === 0) return null;
  const nutrition = computeNutritionScore(sumNutrients(day.foodEntries), targets);
  const training = computeTrainingScore(day);
  const body = (listDoneBodyItems(day.metrics).length / BODY_ITEMS.length) * 100;
  const qScore = Math.round(
    SCORE_WEIGHTS.nutrition * nutrition + SCORE_WEIGHTS.training * training + SCORE_WEIGHTS.body * body,
  );
  return { qScore, nutrition, training, body };
}
