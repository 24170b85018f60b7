import { sumValues } from '@core/math/statistics';
import { countOmittedIngredients } from '@core/meals/recipes/recipeServing';
import { scaleItem } from '@core/nutrition/diary/draftItems';
import { formatAmount, formatKcal, formatUnitCount, formatUnitLabel } from '@core/nutrition/diary/formatServing';
import { formatTotals, type ServingTotals } from '@core/nutrition/diary/servingTotals';
import type { Nutrients } from '@core/nutrition/food';
import type { Targets } from '@core/records/schemas/goal';
import type { Ingredient, Recipe } from '@core/records/schemas/meals';
import { formatCount, formatNumber } from '@core/units/formatNumber';

import { MACROS } from '@/theme/macros';

/** Returns "≈ 430 kcal · P 41 · C 22 · F 19". */
export function describeMacros(totals: ServingTotals): string {
  const macroTexts = MACROS.map(({ key, label }) => `${label.charAt(0)} ${formatNumber(totals[key])}`);
  return [`${formatKcal(totals.kcal, totals.isEstimate)} kcal`, ...macroTexts].join(' · ');
}

/** Returns "1½ servings · 720 kcal · 62 g protein". */
export function describeServings(serving: Ingredient, count: number): string {
  const total = scaleItem(serving, count);
  const amountText = formatAmount(total) ?? `${formatUnitCount(count)} ${formatUnitLabel('serving', count)}`;
  return `${amountText} · ${formatTotals(total)}`;
}

/** Returns "1,980 of 2,000 kcal · 148 of 150 g protein", or only the totals without a goal. */
export function describeDayTotals(totals: Nutrients, targets: Targets | null): string {
  if (!targets) return formatTotals({ ...totals, isEstimate: false });
  const kcalText = `${formatNumber(totals.kcal)} of ${formatNumber(targets.targetKcal)} kcal`;
  return `${kcalText} · ${formatNumber(totals.proteinG)} of ${formatNumber(targets.proteinG)} g protein`;
}

/** Returns "2 ingredients not counted", or null when the nutrients of `recipes` omit none. */
export function describeOmittedIngredients(
  recipes: readonly Pick<Recipe, 'servings' | 'ingredients' | 'statedNutrients'>[],
): string | null {
  const omittedCount = sumValues(recipes.map(countOmittedIngredients));
  return omittedCount > 0 ? `${formatCount(omittedCount, 'ingredient')} not counted` : null;
}
