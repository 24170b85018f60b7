import { formatAmount } from '@core/nutrition/diary/formatServing';
import { formatTotals, sumServings } from '@core/nutrition/diary/servingTotals';
import { getFoodKey } from '@core/nutrition/diary/suggestions';
import type { Food } from '@core/nutrition/food';
import type { DraftItem } from '@core/records/schemas/food';
import { formatCount } from '@core/units/formatNumber';

const SOURCE_LABELS: Record<Food['source'], string | null> = {
  db: null,
  barcode: 'My food',
  custom: 'My food',
  recipe: 'Recipe',
};

/** A food or a saved meal that one tap adds. */
export interface FoodChoice {
  key: string;
  title: string;
  /** The brand, or which kind of the member's own foods this is. */
  sourceLabel: string | null;
  items: DraftItem[];
}

export function createFoodChoice(item: DraftItem, food?: Food): FoodChoice {
  const sourceLabel = food ? (food.brand ?? SOURCE_LABELS[food.source]) : null;
  return { key: getFoodKey(item), title: item.name, sourceLabel, items: [item] };
}

/** Returns "Recipe · 1 serving · 410 kcal · 18 g protein" or "3 foods · 520 kcal · 31 g protein". */
export function describeFoodChoice({ sourceLabel, items }: FoodChoice): string {
  const amountText = items.length === 1 && items[0] ? formatAmount(items[0]) : formatCount(items.length, 'food');
  return [sourceLabel, amountText, formatTotals(sumServings(items))].filter(Boolean).join(' · ');
}
