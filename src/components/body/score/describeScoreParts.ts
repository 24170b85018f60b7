import { sumNutrients } from '@core/nutrition/food';
import type { Targets } from '@core/records/schemas/goal';
import { computeDayValue } from '@core/recovery/dailyValues';
import { formatMetricValue, type UnitPreferences } from '@core/recovery/metricDisplay';
import { METRIC_KIND_LABELS, METRIC_KIND_TYPES } from '@core/recovery/metricKinds';
import {
  BODY_ITEMS,
  computeNutritionPenalties,
  type DayRecords,
  listDoneBodyItems,
  type ScorePart,
  WATER_GOAL_ML,
} from '@core/score/computeQScore';
import { listWorkoutProgress } from '@core/training/schedule/workoutProgress';
import { formatNumber, formatSignedNumber } from '@core/units/formatNumber';

interface ScoreLine {
  label: string;
  result: string;
}

interface ScorePartDescription {
  lines: ScoreLine[];
  rule: string;
}

function listNutritionLines({ foodEntries }: DayRecords, targets: Targets): ScoreLine[] {
  if (foodEntries.length === 0) return [{ label: 'No food logged', result: '0' }];
  const eaten = sumNutrients(foodEntries);
  const { kcalPenalty, proteinPenalty } = computeNutritionPenalties(eaten, targets);
  return [
    {
      label: `${formatNumber(eaten.kcal)} of ${formatNumber(targets.targetKcal)} kcal`,
      result: formatNumber(-kcalPenalty),
    },
    {
      label: `${formatNumber(eaten.proteinG)} of ${formatNumber(targets.proteinG)} g protein`,
      result: formatNumber(-proteinPenalty),
    },
  ];
}

function listTrainingLines(records: DayRecords): ScoreLine[] {
  const workouts = listWorkoutProgress(records).filter(({ day }) => !day.isSkipped);
  if (workouts.length === 0) return [{ label: 'Nothing planned', result: 'Rest day' }];
  return workouts.map(({ day, isComplete, doneAmount }) => {
    const incompleteResult = doneAmount > 0 ? 'Partly done' : 'Not started';
    return { label: day.title, result: isComplete ? 'Done' : incompleteResult };
  });
}

function listBodyLines({ metrics }: DayRecords, preferences: UnitPreferences): ScoreLine[] {
  const doneItems = listDoneBodyItems(metrics);
  return BODY_ITEMS.map((item) => {
    const [type] = METRIC_KIND_TYPES[item];
    const value = computeDayValue(metrics, type);
    return {
      label: `${METRIC_KIND_LABELS[item]} ${value === null ? 'not logged' : formatMetricValue(type, value, preferences)}`,
      result: formatSignedNumber(doneItems.includes(item) ? 100 / BODY_ITEMS.length : 0),
    };
  });
}

export function describeScoreParts(
  day: DayRecords,
  targets: Targets,
  preferences: UnitPreferences,
): Record<ScorePart, ScorePartDescription> {
  return {
    nutrition: {
      lines: listNutritionLines(day, targets),
      rule: 'Starts at 100. Each 1% away from your calorie target takes off a point, and each 1% away from your protein target half a point.',
    },
    training: {
      lines: listTrainingLines(day),
      rule: '100 for the whole planned workout or a rest day, and 50 for part of it.',
    },
    body: {
      lines: listBodyLines(day, preferences),
      rule: `A third each for logging sleep, logging weight, and ${formatMetricValue('water_ml', WATER_GOAL_ML, preferences)} of water.`,
    },
  };
}
