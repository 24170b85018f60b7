import { roundToStep } from '../math/rounding';
import type { Sex } from '../profile/profileOptions';
import { formatNumber } from '../units/formatNumber';
import { getWeightAtBmi, type MemberFacts } from './memberFacts';
import { computeFormulaExpenditure, KCAL_PER_KG_BODY_MASS } from './targets';

const MIN_DEFICIT_BMI = 18.5;
const MAX_WEEKLY_LOSS_SHARE = 0.01;

export interface CalorieLimit {
  minKcal: number;
  /** Tells the member why the target cannot be lower. */
  explanation: string;
}

export function getCalorieFloor(sex: Sex): number {
  return sex === 'female' ? 1200 : 1500;
}

function explainDeficitRefusal(member: MemberFacts, targetWeightKg: number | null): string | null {
  const minWeightKg = getWeightAtBmi(member.heightCm, MIN_DEFICIT_BMI);
  if (member.isPregnantOrBreastfeeding)
    return 'I don’t plan a calorie deficit during pregnancy or breastfeeding, so calories stay at maintenance.';
  if (member.weightKg < minWeightKg)
    return 'Your weight is already low for your height, so calories stay at maintenance.';
  if (targetWeightKg !== null && targetWeightKg < minWeightKg)
    return 'That goal weight is too low for your height for me to plan, so calories stay at maintenance.';
  return null;
}

/** Returns the strictest lower limit on a calorie target. It holds for drafts, manual edits and proposals. */
export function getCalorieLimit(
  member: MemberFacts,
  targetWeightKg: number | null,
  expenditureKcal = computeFormulaExpenditure(member),
): CalorieLimit {
  const floorKcal = getCalorieFloor(member.sex);
  const refusal = explainDeficitRefusal(member, targetWeightKg);
  if (refusal) return { minKcal: Math.max(floorKcal, roundToStep(expenditureKcal, 10)), explanation: refusal };

  const maxDeficitKcal = (member.weightKg * MAX_WEEKLY_LOSS_SHARE * KCAL_PER_KG_BODY_MASS) / 7;
  const rateLimitKcal = Math.ceil((expenditureKcal - maxDeficitKcal) / 10) * 10;
  if (rateLimitKcal > floorKcal) {
    const explanation = `Under ${formatNumber(rateLimitKcal)} kcal you’d lose more than 1% of your weight a week, so that’s as low as I go.`;
    return { minKcal: rateLimitKcal, explanation };
  }
  const explanation = `It’s hard to get what your body needs on under ${formatNumber(floorKcal)} kcal a day, so that’s as low as I go.`;
  return { minKcal: floorKcal, explanation };
}
