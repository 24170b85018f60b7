import type { CardioTarget, PlanItem } from '../records/schemas/workout';
import {
  convertToDisplay,
  type DisplayUnit,
  DISTANCE_UNITS,
  type UnitSystem,
  WEIGHT_UNITS,
} from '../units/conversions';
import { formatMinutes, formatNumber, formatQuantity, MISSING_VALUE_TEXT } from '../units/formatNumber';
import type { PersonalRecord } from './history/personalRecords';
import type { SetValues } from './workoutRecords';

/** Loads need two decimals, for 1.25 kg plates. */
export function getLoadUnit(units: UnitSystem): DisplayUnit {
  return { ...WEIGHT_UNITS[units], decimalCount: 2 };
}

export function formatLoad(weightKg: number, units: UnitSystem): string {
  return formatQuantity(weightKg, getLoadUnit(units));
}

/** Returns "102.5", for a column that names the unit. */
export function formatLoadNumber(weightKg: number, units: UnitSystem): string {
  const unit = getLoadUnit(units);
  return formatNumber(convertToDisplay(weightKg, unit), unit.decimalCount);
}

export function formatVolume(volumeKg: number, units: UnitSystem): string {
  return formatQuantity(volumeKg > 0 ? volumeKg : null, { ...WEIGHT_UNITS[units], decimalCount: 0 });
}

/** Returns "1:24" or "1:02:05". */
export function formatClock(totalSeconds: number): string {
  const seconds = Math.max(0, Math.round(totalSeconds));
  const hours = Math.floor(seconds / 3600);
  const parts = [...(hours > 0 ? [hours] : []), Math.floor(seconds / 60) % 60, seconds % 60];
  return parts.map((part, index) => String(part).padStart(index === 0 ? 1 : 2, '0')).join(':');
}

/** Returns "45 s", "2 min" or "1:30". */
export function formatSeconds(seconds: number): string {
  if (seconds < 60) return `${seconds} s`;
  return seconds % 60 === 0 ? formatMinutes(seconds / 60) : formatClock(seconds);
}

export function formatDistance(distanceMeters: number | null, units: UnitSystem): string {
  return formatQuantity(distanceMeters, DISTANCE_UNITS[units]);
}

/** Returns "5:32 /km", or "24.1 km/h" for a ride. */
export function formatPace(
  { durationSeconds, distanceMeters }: Pick<SetValues, 'durationSeconds' | 'distanceMeters'>,
  activity: CardioTarget['activity'] | null,
  units: UnitSystem,
): string {
  if (!durationSeconds || !distanceMeters) return MISSING_VALUE_TEXT;
  const unit = DISTANCE_UNITS[units];
  const distance = convertToDisplay(distanceMeters, unit);
  if (activity !== 'ride') return `${formatClock(durationSeconds / distance)} /${unit.symbol}`;
  return `${formatNumber(distance / (durationSeconds / 3600), 1)} ${units === 'metric' ? 'km/h' : 'mph'}`;
}

/** Returns "3 × 5 at 105 kg", "3 × 10" or "3 × 30 s". */
export function formatTarget(
  { sets, reps, weightKg, durationSeconds }: Omit<PlanItem, 'exerciseId'>,
  units: UnitSystem,
): string {
  const volumeText = `${sets} × ${durationSeconds ? formatSeconds(durationSeconds) : reps}`;
  return weightKg ? `${volumeText} at ${formatLoad(weightKg, units)}` : volumeText;
}

/** Returns "100 kg × 5", "12 reps", "45 s" or "24 kg × 40 m in 30 s". */
export function formatSet({ reps, weightKg, durationSeconds, distanceMeters }: SetValues, units: UnitSystem): string {
  const extentText = [
    ...(distanceMeters ? [`${formatNumber(distanceMeters)} m`] : []),
    ...(durationSeconds ? [formatSeconds(durationSeconds)] : []),
  ].join(' in ');
  if (weightKg > 0) return `${formatLoad(weightKg, units)} × ${extentText || reps}`;
  return extentText || `${reps} ${reps === 1 ? 'rep' : 'reps'}`;
}

/** Returns "3 × 5 at 100 kg" for identical sets, and lists any others. */
export function formatSets(sets: readonly SetValues[], units: UnitSystem): string {
  const setTexts = sets.map((set) => `${formatSet(set, units)}${set.isWarmUp ? ' (warm-up)' : ''}`);
  const [firstSet] = sets;
  const isUniform = firstSet && !firstSet.distanceMeters && new Set(setTexts).size === 1;
  return isUniform ? formatTarget({ ...firstSet, sets: sets.length }, units) : setTexts.join(', ');
}

export function formatRecordValue({ kind, value, set }: PersonalRecord, units: UnitSystem): string {
  return kind === 'one_rep_max' ? formatQuantity(value, WEIGHT_UNITS[units]) : formatSet(set, units);
}
