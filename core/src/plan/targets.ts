import { roundToStep } from '../math/rounding';
import type { ActivityLevel, Sex } from '../profile/profileOptions';
import type { Targets } from '../records/schemas/goal';
import type { GoalType } from './goalOptions';
import { getWeightAtBmi, type MemberFacts } from './memberFacts';

export const KCAL_PER_GRAM = { protein: 4, carb: 4, fat: 9 };
export const KCAL_PER_KG_BODY_MASS = 7700;

const MAX_DEFICIT_KCAL = 750;
const PROTEIN_BMI_CAP = 27;
const SEX_OFFSETS_KCAL: Record<Sex, number> = { male: 5, female: -161, other: -78 };
const ACTIVITY_FACTORS: Record<ActivityLevel, number> = { sedentary: 1.2, light: 1.375, moderate: 1.55, high: 1.725 };

const GOAL_FORMULAS: Record<GoalType, { kcalFactor: number; proteinPerKg: number; fatShare: number }> = {
  lose_fat: { kcalFactor: 0.8, proteinPerKg: 1.8, fatShare: 0.3 },
  build_muscle: { kcalFactor: 1.1, proteinPerKg: 1.8, fatShare: 0.3 },
  recomp: { kcalFactor: 0.95, proteinPerKg: 2, fatShare: 0.3 },
  strength: { kcalFactor: 1.05, proteinPerKg: 1.8, fatShare: 0.3 },
  endurance: { kcalFactor: 1, proteinPerKg: 1.6, fatShare: 0.25 },
  fitness: { kcalFactor: 1, proteinPerKg: 1.4, fatShare: 0.3 },
};

/** Returns daily expenditure in kcal: Mifflin-St Jeor times the activity factor. */
export function computeFormulaExpenditure(member: MemberFacts): number {
  const restingKcal =
    10 * member.weightKg + 6.25 * member.heightCm - 5 * member.ageYears + SEX_OFFSETS_KCAL[member.sex];
  return restingKcal * ACTIVITY_FACTORS[member.activityLevel];
}

/** Returns the calorie target for `goalType` to the nearest 10, before the limits in `getCalorieLimit`. */
export function computeGoalKcal(goalType: GoalType, expenditureKcal: number): number {
  return roundToStep(
    Math.max(expenditureKcal * GOAL_FORMULAS[goalType].kcalFactor, expenditureKcal - MAX_DEFICIT_KCAL),
    10,
  );
}

/** Returns the grams of carbohydrate that fill the calories left by protein and fat; negative when they exceed the target. */
export function computeCarbG({ targetKcal, proteinG, fatG }: Omit<Targets, 'carbG'>): number {
  return Math.round((targetKcal - proteinG * KCAL_PER_GRAM.protein - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.carb);
}

/** Splits `targetKcal` into macros. Protein and fat follow the goal's formula unless given; carbs take the rest. */
export function computeTargets(
  member: MemberFacts,
  goalType: GoalType,
  targetKcal: number,
  overrides: { proteinG?: number | null; fatG?: number | null } = {},
): Targets {
  const { proteinPerKg, fatShare } = GOAL_FORMULAS[goalType];
  const referenceWeightKg = Math.min(member.weightKg, getWeightAtBmi(member.heightCm, PROTEIN_BMI_CAP));
  const maxFatG = Math.floor(targetKcal / KCAL_PER_GRAM.fat);
  const fatG = Math.min(overrides.fatG ?? Math.round((targetKcal * fatShare) / KCAL_PER_GRAM.fat), maxFatG);
  const maxProteinG = Math.floor((targetKcal - fatG * KCAL_PER_GRAM.fat) / KCAL_PER_GRAM.protein);
  const proteinG = Math.min(overrides.proteinG ?? Math.round(referenceWeightKg * proteinPerKg), maxProteinG);
  return { targetKcal, proteinG, fatG, carbG: computeCarbG({ targetKcal, proteinG, fatG }) };
}
