import { sortItems } from '../../collections/lists';
import { roundToDecimals } from '../../math/rounding';
import type { Profile } from '../../records/schemas/profile';
import { convertToDisplay, type UnitSystem, WEIGHT_UNITS } from '../../units/conversions';

export type LoadSettings = Pick<Profile, 'units' | 'barWeightKg' | 'plateWeightsKg'>;

/** Weights are in the member's unit, and plates are heaviest first. */
interface Barbell {
  barWeight: number;
  plateWeights: number[];
}

const STANDARD_BARBELLS: Record<UnitSystem, Barbell> = {
  metric: { barWeight: 20, plateWeights: [20, 15, 10, 5, 2.5, 1.25] },
  imperial: { barWeight: 45, plateWeights: [45, 35, 25, 10, 5, 2.5] },
};

/** Converts to the member's unit without floating-point residue: 102.058 kg is exactly 225 lb. */
export function getDisplayLoad(weightKg: number, units: UnitSystem): number {
  return roundToDecimals(convertToDisplay(weightKg, WEIGHT_UNITS[units]), 4);
}

export function getBarbell({ units, barWeightKg, plateWeightsKg }: LoadSettings): Barbell {
  const standard = STANDARD_BARBELLS[units];
  const ownPlateWeights = (plateWeightsKg ?? []).map((weightKg) => getDisplayLoad(weightKg, units));
  return {
    barWeight: barWeightKg === null ? standard.barWeight : getDisplayLoad(barWeightKg, units),
    plateWeights: ownPlateWeights.length > 0 ? sortItems(ownPlateWeights, Number, 'descending') : standard.plateWeights,
  };
}

/** Returns one side's plates in the member's unit, heaviest first, or null when they cannot make `weightKg`. */
export function listPlatesPerSide(weightKg: number, settings: LoadSettings): number[] | null {
  const { barWeight, plateWeights } = getBarbell(settings);
  const unreachableWeights = new Set<number>();

  // Backtracking is needed when sizes are missing: 30 from 20s and 15s is 15 + 15.
  function findPlates(sideWeight: number): number[] | null {
    const roundedWeight = roundToDecimals(sideWeight, 2);
    if (roundedWeight === 0) return [];
    if (roundedWeight < 0 || unreachableWeights.has(roundedWeight)) return null;
    for (const plateWeight of plateWeights) {
      const otherPlates = findPlates(sideWeight - plateWeight);
      if (otherPlates) return [plateWeight, ...otherPlates];
    }
    unreachableWeights.add(roundedWeight);
    return null;
  }

  return findPlates((getDisplayLoad(weightKg, settings.units) - barWeight) / 2);
}
