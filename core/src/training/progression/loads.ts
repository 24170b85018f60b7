import { clampValue, roundToDecimals, roundToStep } from '../../math/rounding';
import { convertToStored, type UnitSystem, WEIGHT_UNITS } from '../../units/conversions';
import { type EquipmentType, type Exercise, LOWER_BODY_MUSCLES } from '../exerciseOptions';
import { getLoadType } from '../exerciseTraits';
import { LOAD_KG_RANGE } from '../setRanges';
import { getBarbell, getDisplayLoad, type LoadSettings } from './plates';

// A `load` or `step` in this file is in the member's unit; a `weightKg` is stored.

type LoadStep = Record<UnitSystem, number>;

const SMALL_STEP: LoadStep = { metric: 2.5, imperial: 5 };
const LARGE_STEP: LoadStep = { metric: 5, imperial: 10 };
const EQUIPMENT_STEPS: Partial<Record<EquipmentType, LoadStep>> = {
  machine: LARGE_STEP,
  kettlebell: { metric: 4, imperial: 5 },
};
/** A barbell load under this share of the bar implies a lighter bar, such as an EZ bar. */
const LIGHT_BAR_SHARE = 0.8;

function getStoredLoad(load: number, units: UnitSystem): number {
  return clampValue(convertToStored(load, WEIGHT_UNITS[units]), LOAD_KG_RANGE.min, LOAD_KG_RANGE.max);
}

/** Racks rise by 1 kg up to 10 kg, then by 2.5 kg. A load such as 22 kg implies a rack that rises by 2 kg. */
function getMetricDumbbellStep(load: number, direction: -1 | 1): number {
  if (load < 10 || (load === 10 && direction === -1)) return 1;
  return load % 2 === 0 && load % 10 !== 0 ? 2 : SMALL_STEP.metric;
}

function getLoadStep({ equipment }: Exercise, load: number, direction: -1 | 1, settings: LoadSettings): number {
  if (equipment === 'barbell') return 2 * Math.min(...getBarbell(settings).plateWeights);
  if (equipment === 'dumbbell' && settings.units === 'metric') return getMetricDumbbellStep(load, direction);
  return (EQUIPMENT_STEPS[equipment] ?? SMALL_STEP)[settings.units];
}

/** Returns the load that steps are counted from. */
function getBaseLoad({ equipment }: Exercise, load: number, settings: LoadSettings): number {
  const { barWeight } = getBarbell(settings);
  return equipment === 'barbell' && load >= barWeight * LIGHT_BAR_SHARE ? barWeight : 0;
}

/** Returns the nearest weight that the exercise's equipment offers. */
export function roundToLoadable(weightKg: number, exercise: Exercise, settings: LoadSettings): number {
  if (weightKg === 0) return 0;
  const load = getDisplayLoad(weightKg, settings.units);
  const step = getLoadStep(exercise, load, 1, settings);
  const baseLoad = getBaseLoad(exercise, load, settings);
  return getStoredLoad(Math.max(baseLoad || step, baseLoad + roundToStep(load - baseLoad, step)), settings.units);
}

/** Returns the next available weight above or below `weightKg`. */
export function stepLoad(weightKg: number, direction: -1 | 1, exercise: Exercise, settings: LoadSettings): number {
  const load = getDisplayLoad(weightKg, settings.units);
  const step = getLoadStep(exercise, load, direction, settings);
  const baseLoad = getBaseLoad(exercise, load, settings);
  const stepCount = roundToDecimals((load - baseLoad) / step, 2);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return getStoredLoad(baseLoad + nextStepCount * step, settings.units);
}

/** Keeps a weight that was typed in the member's unit, and makes one that was converted from the other unit loadable. */
export function normalizeLoad(weightKg: number, exercise: Exercise, settings: LoadSettings): number {
  const load = getDisplayLoad(weightKg, settings.units);
  return load === roundToDecimals(load, 2) ? weightKg : roundToLoadable(weightKg, exercise, settings);
}

/** Returns the weight that follows a passed session. */
export function increaseLoad(weightKg: number, exercise: Exercise, settings: LoadSettings): number {
  if (exercise.equipment !== 'barbell' && exercise.equipment !== 'smith') {
    return stepLoad(weightKg, 1, exercise, settings);
  }
  const load = getDisplayLoad(weightKg, settings.units);
  const isLowerBody = LOWER_BODY_MUSCLES.some((muscle) => muscle === exercise.primaryMuscle);
  const increment = (isLowerBody ? LARGE_STEP : SMALL_STEP)[settings.units];
  return getStoredLoad(load + Math.max(increment, getLoadStep(exercise, load, 1, settings)), settings.units);
}

/** Returns a light weight to try when an exercise has no history: the empty bar, or two steps of other equipment. */
export function getTrialLoad(exercise: Exercise, settings: LoadSettings): number {
  if (getLoadType(exercise) !== 'external') return 0;
  const step = (EQUIPMENT_STEPS[exercise.equipment] ?? SMALL_STEP)[settings.units];
  return getStoredLoad(exercise.equipment === 'barbell' ? getBarbell(settings).barWeight : 2 * step, settings.units);
}
