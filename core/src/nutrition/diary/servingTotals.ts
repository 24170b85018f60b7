import type { DraftItem } from '../../records/schemas/food';
import { formatNumber } from '../../units/formatNumber';
import { type Nutrients, sumNutrients } from '../food';
import { formatKcal } from './formatServing';

export type ServingTotals = Pick<DraftItem, keyof Nutrients | 'isEstimate'>;

/** Sums `items` for display. A nutrient that no item states stays null. */
export function sumServings(items: readonly ServingTotals[]): ServingTotals {
  const totals = sumNutrients(items);
  const getTotal = (key: keyof Nutrients): number | null =>
    items.some((item) => item[key] !== null) ? totals[key] : null;
  return {
    kcal: getTotal('kcal'),
    proteinG: getTotal('proteinG'),
    carbG: getTotal('carbG'),
    fatG: getTotal('fatG'),
    isEstimate: items.some((item) => item.isEstimate),
  };
}

/** Returns "484 kcal · 32 g protein", without the protein when it is unknown. */
export function formatTotals({ kcal, proteinG, isEstimate }: ServingTotals): string {
  const kcalText = `${formatKcal(kcal, isEstimate)} kcal`;
  return proteinG === null ? kcalText : `${kcalText} · ${formatNumber(proteinG)} g protein`;
}
