import { sumValues } from '../math/statistics';
import { sumNutrients } from '../nutrition/food';
import type { FoodEntry } from '../records/schemas/food';
import type { Targets } from '../records/schemas/goal';
import type { Metric } from '../records/schemas/metric';
import { computeTrainingScore, type TrainingDayRecords } from './computeTrainingScore';

export const SCORE_PARTS = ['nutrition', 'training', 'body'] as const;
export const SCORE_WEIGHTS: Record<ScorePart, number> = { nutrition: 0.4, training: 0.3, body: 0.3 };
export const WATER_GOAL_ML = 2000;

export type ScorePart = (typeof SCORE_PARTS)[number];

/** The parts are unrounded, from 0 to 100. */
export type QScore = Record<ScorePart | 'qScore', number>;

/** The records of one local date. */
export interface DayRecords extends TrainingDayRecords {
  foodEntries: readonly FoodEntry[];
  metrics: readonly Metric[];
}

function computeNutritionScore(foodEntries: readonly FoodEntry[], targets: Targets): number {
  if (foodEntries.length === 0) return 0;
  const { kcal, proteinG } = sumNutrients(foodEntries);
  const kcalPenalty = (Math.abs(kcal - targets.targetKcal) / targets.targetKcal) * 100;
  const proteinPenalty = targets.proteinG === 0 ? 0 : (Math.abs(proteinG - targets.proteinG) / targets.proteinG) * 50;
  return 100 - Math.min(100, kcalPenalty + proteinPenalty);
}

function computeBodyScore(metrics: readonly Metric[]): number {
  const waterMl = sumValues(metrics.filter((metric) => metric.type === 'water_ml').map((metric) => metric.value));
  const items = [
    metrics.some((metric) => metric.type === 'sleep_min'),
    metrics.some((metric) => metric.type === 'weight'),
    waterMl >= WATER_GOAL_ML,
  ];
  return (items.filter(Boolean).length / items.length) * 100;
}

/** Returns null without targets, or when nothing was logged that day. */
export function computeQScore(day: DayRecords, targets: Targets | null): QScore | null {
  if (!targets || day.foodEntries.length + day.metrics.length + day.sessions.length === 0) return null;
  const nutrition = computeNutritionScore(day.foodEntries, targets);
  const training = computeTrainingScore(day);
  const body = computeBodyScore(day.metrics);
  const qScore = Math.round(
    SCORE_WEIGHTS.nutrition * nutrition + SCORE_WEIGHTS.training * training + SCORE_WEIGHTS.body * body,
  );
  return { qScore, nutrition, training, body };
}
