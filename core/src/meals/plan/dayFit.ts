import type { Nutrients } from '../../nutrition/food';
import type { Targets } from '../../records/schemas/goal';
import { formatNumber } from '../../units/formatNumber';

/** A planned day is on target within this fraction of its calories, and at most this fraction under its protein. */
const TARGET_TOLERANCE = 0.1;
/** The cost rises steeply from just inside the tolerance, so that the search does not settle on its edge. */
const SEARCH_TOLERANCE = 0.09;

/** Describes each way in which `totals` miss `targets`; empty for a day that is on target. */
export function listTargetMisses(totals: Nutrients, targets: Targets): string[] {
  const kcalExcess = totals.kcal - targets.targetKcal;
  const proteinShortfall = targets.proteinG - totals.proteinG;
  const misses: string[] = [];
  if (Math.abs(kcalExcess) > TARGET_TOLERANCE * targets.targetKcal) {
    misses.push(`${formatNumber(Math.abs(kcalExcess))} kcal ${kcalExcess > 0 ? 'over' : 'under'}`);
  }
  if (proteinShortfall > TARGET_TOLERANCE * targets.proteinG)
    misses.push(`${formatNumber(proteinShortfall)} g protein under`);
  return misses;
}

/** Returns 0 for a day that meets `targets` exactly. Calories weigh most, then a lack of protein, then the other macros. */
export function computeDayCost(totals: Nutrients, targets: Targets): number {
  const kcalError = Math.abs(totals.kcal / targets.targetKcal - 1);
  const proteinRatio = totals.proteinG / Math.max(1, targets.proteinG);
  const proteinShortfall = Math.max(0, 1 - proteinRatio);
  const proteinExcess = Math.min(1, Math.max(0, proteinRatio - 1));
  const fatError = Math.min(1, Math.abs(totals.fatG / Math.max(1, targets.fatG) - 1));
  return (
    80 * kcalError ** 2 +
    200 * Math.max(0, kcalError - SEARCH_TOLERANCE) +
    40 * proteinShortfall ** 2 +
    60 * Math.max(0, proteinShortfall - SEARCH_TOLERANCE) +
    2 * proteinExcess ** 2 +
    fatError ** 2
  );
}
