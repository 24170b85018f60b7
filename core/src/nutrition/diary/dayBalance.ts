import type { Targets } from '../../records/schemas/goal';
import { formatNumber } from '../../units/formatNumber';
import type { Nutrients } from '../food';

/** What is left of a day's targets; negative when over. */
export interface DayBalance {
  kcal: number;
  proteinG: number;
}

export function computeDayBalance(targets: Targets, eaten: Nutrients): DayBalance {
  return { kcal: targets.targetKcal - Math.round(eaten.kcal), proteinG: targets.proteinG - Math.round(eaten.proteinG) };
}

/** Describes the balance after a meal. `dayName` is "today" or "that day". */
export function describeDayBalance({ kcal, proteinG }: DayBalance, dayName: string): string {
  const proteinText = `${formatNumber(proteinG)} g of protein`;
  if (kcal < 0) {
    const proteinClause = proteinG > 0 ? `with ${proteinText} left` : 'and your protein is covered';
    return `That puts ${dayName} ${formatNumber(-kcal)} kcal over, ${proteinClause}.`;
  }
  return proteinG > 0
    ? `That leaves ${formatNumber(kcal)} kcal and ${proteinText} for ${dayName}.`
    : `That leaves ${formatNumber(kcal)} kcal for ${dayName}, and your protein is covered.`;
}
