import { clampValue } from '@core/math/rounding';
import { createGoalIntent, type GoalIntent } from '@core/plan/goalIntent';
import type { MemberFacts } from '@core/plan/memberFacts';
import { METRIC_RANGES } from '@core/recovery/metricOptions';
import { WEIGHT_UNITS } from '@core/units/conversions';

import type { ExtractedGoal } from './tasks';

const KILOGRAMS_PER_UNIT = {
  kg: 1,
  lb: WEIGHT_UNITS.imperial.storedPerUnit,
  stone: 14 * WEIGHT_UNITS.imperial.storedPerUnit,
};

function computeTargetWeightKg(
  member: MemberFacts,
  { kind, amount, unit }: NonNullable<ExtractedGoal['bodyWeight']>,
): number {
  const amountKg = amount * (unit ? KILOGRAMS_PER_UNIT[unit] : WEIGHT_UNITS[member.units].storedPerUnit);
  const targetWeightKg = { lose: member.weightKg - amountKg, gain: member.weightKg + amountKg, reach: amountKg }[kind];
  return clampValue(targetWeightKg, METRIC_RANGES.weight.min, METRIC_RANGES.weight.max);
}

/**
 * Applies the stated fields to `currentIntent`; a different goal type starts from that type's defaults.
 * Returns null when the text stated nothing, or no goal type is known yet.
 */
export function mergeGoalIntent(
  member: MemberFacts,
  currentIntent: GoalIntent | null,
  { bodyWeight, ...fields }: ExtractedGoal,
): GoalIntent | null {
  const targetWeightKg = bodyWeight && computeTargetWeightKg(member, bodyWeight);
  const statedEntries = Object.entries({ ...fields, targetWeightKg }).filter(([, value]) => value !== null);
  const type = fields.type ?? currentIntent?.type;
  if (!type || statedEntries.length === 0) return null;
  return createGoalIntent(type, {
    ...(currentIntent?.type === type ? currentIntent : {}),
    ...Object.fromEntries(statedEntries),
  });
}
