import { sumNutrients } from '../nutrition/food';
import { KCAL_PER_GRAM } from '../plan/targets';
import type { Targets } from '../records/schemas/goal';
import {
  BODY_ITEMS,
  type BodyItem,
  computeNutritionScore,
  type DayRecords,
  listDoneBodyItems,
  SCORE_WEIGHTS,
} from './computeQScore';
import { computeTrainingScore } from './computeTrainingScore';

/** Something left to do today, with the unrounded Q-Score points that it would add. */
export type ScoreAction = { points: number } & (
  { type: 'food'; remainingKcal: number; remainingProteinG: number } | { type: 'training' | BodyItem }
);

/** Eating what is left reaches the protein target and at least the calorie target. Protein brings its own calories. */
function createFoodAction({ foodEntries }: DayRecords, targets: Targets): ScoreAction {
  const eaten = sumNutrients(foodEntries);
  const remainingKcal = Math.max(0, targets.targetKcal - eaten.kcal);
  const remainingProteinG = Math.max(0, targets.proteinG - eaten.proteinG);
  const reachableScore = computeNutritionScore(
    {
      kcal: eaten.kcal + Math.max(remainingKcal, remainingProteinG * KCAL_PER_GRAM.protein),
      proteinG: eaten.proteinG + remainingProteinG,
    },
    targets,
  );
  const points = SCORE_WEIGHTS.nutrition * (reachableScore - computeNutritionScore(eaten, targets));
  return { type: 'food', remainingKcal, remainingProteinG, points };
}

/** Returns the actions worth at least one point after rounding, largest first. None of them is to eat less. */
export function listScoreActions(day: DayRecords, targets: Targets): ScoreAction[] {
  const doneItems = listDoneBodyItems(day.metrics);
  const actions: ScoreAction[] = [
    createFoodAction(day, targets),
    { type: 'training', points: SCORE_WEIGHTS.training * (100 - computeTrainingScore(day)) },
    ...BODY_ITEMS.filter((item) => !doneItems.includes(item)).map((type) => ({
      type,
      points: (SCORE_WEIGHTS.body * 100) / BODY_ITEMS.length,
    })),
  ];
  return actions
    .filter((action) => Math.round(action.points) > 0)
    .sort((first, second) => second.points - first.points);
}
