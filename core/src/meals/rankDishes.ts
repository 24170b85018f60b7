import { sortItems } from '../collections/lists';
import { listDietConflicts } from '../nutrition/diary/dietConflicts';
import type { Nutrients } from '../nutrition/food';
import { KCAL_PER_GRAM } from '../plan/targets';
import type { DraftItem } from '../records/schemas/food';
import type { Targets } from '../records/schemas/goal';
import { formatNumber } from '../units/formatNumber';
import type { DietProfile } from './recipes/recipeConflicts';

const LIMITS = [
  { key: 'kcal', targetKey: 'targetKcal', unit: 'kcal', allowance: 0, kcalPerUnit: 1 },
  { key: 'carbG', targetKey: 'carbG', unit: 'g carbs', allowance: 5, kcalPerUnit: KCAL_PER_GRAM.carb },
  { key: 'fatG', targetKey: 'fatG', unit: 'g fat', allowance: 5, kcalPerUnit: KCAL_PER_GRAM.fat },
] as const;

export interface RankedDish {
  dish: DraftItem;
  /** "240 kcal over", "12 g fat over". */
  misses: string[];
  /** The largest miss, in kcal. */
  distanceKcal: number;
  conflicts: string[];
}

export interface RankedMenu {
  /** Dishes with no miss and no conflict, most protein first. */
  fitting: RankedDish[];
  /** When nothing fits, the dish without a conflict that misses by least. */
  closest: RankedDish | null;
  /** Nearest first, then dishes without an estimate, then those with a conflict. */
  others: RankedDish[];
}

function measureDish(dish: DraftItem, targets: Targets, eaten: Nutrients): Pick<RankedDish, 'misses' | 'distanceKcal'> {
  const exceededLimits = LIMITS.map((limit) => {
    // Rounded values are compared, so that the result agrees with the figures on screen.
    const remaining = Math.max(0, targets[limit.targetKey] - Math.round(eaten[limit.key]));
    return { ...limit, excess: Math.round(dish[limit.key] ?? 0) - remaining };
  }).filter(({ excess, allowance }) => excess > allowance);
  return {
    misses: exceededLimits.map(({ excess, unit }) => `${formatNumber(excess)} ${unit} over`),
    distanceKcal: Math.max(0, ...exceededLimits.map(({ excess, kcalPerUnit }) => excess * kcalPerUnit)),
  };
}

/** Sorts `dishes` by how they fit what is left of `targets` after `eaten`. Without targets, no dish misses. */
export function rankDishes(
  dishes: readonly DraftItem[],
  targets: Targets | null,
  eaten: Nutrients,
  profile: DietProfile,
): RankedMenu {
  const rankedDishes = sortItems(dishes, (dish) => dish.proteinG ?? 0, 'descending').map((dish): RankedDish => ({
    dish,
    conflicts: listDietConflicts({ ...dish, isEstimate: true }, profile),
    ...(targets ? measureDish(dish, targets, eaten) : { misses: [], distanceKcal: 0 }),
  }));
  const conflicting = rankedDishes.filter(({ conflicts }) => conflicts.length > 0);
  const compatible = rankedDishes.filter(({ conflicts }) => conflicts.length === 0);
  const unestimated = compatible.filter(({ dish }) => dish.kcal === null);
  const fitting = compatible.filter(({ dish, misses }) => dish.kcal !== null && misses.length === 0);
  const exceeding = sortItems(
    compatible.filter(({ misses }) => misses.length > 0),
    ({ distanceKcal }) => distanceKcal,
  );
  const closest = fitting.length === 0 ? (exceeding[0] ?? null) : null;
  return {
    fitting,
    closest,
    others: [...exceeding.filter((ranked) => ranked !== closest), ...unestimated, ...conflicting],
  };
}
