import type { ExerciseMeasure } from '@core/training/exerciseOptions';
import { getLoadUnit } from '@core/training/formatTraining';
import { DISTANCE_METERS_RANGE, DURATION_SECONDS_RANGE, LOAD_KG_RANGE, REPS_RANGE } from '@core/training/setRanges';
import { convertToDisplay, type DisplayUnit, type UnitSystem } from '@core/units/conversions';
import { formatInputNumber } from '@core/units/formatNumber';
import type { NumberRange } from '@core/units/ranges';

import { createPlainUnit, type NumberInputResult, readNumberInput } from '../numberInput';

export type SetFieldName = 'weightKg' | 'reps' | 'durationSeconds' | 'distanceMeters';

export interface SetField {
  name: SetFieldName;
  label: string;
  unit: DisplayUnit;
  range: NumberRange;
  /** The step of the plus and minus buttons. A weight's step depends on the equipment instead. */
  step: number;
}

const FIELD_NAMES: Record<ExerciseMeasure, SetFieldName[]> = {
  weight_reps: ['weightKg', 'reps'],
  reps: ['weightKg', 'reps'],
  duration: ['weightKg', 'durationSeconds'],
  distance: ['weightKg', 'durationSeconds', 'distanceMeters'],
};

export function listSetFields(measure: ExerciseMeasure, units: UnitSystem): SetField[] {
  const weightLabel = measure === 'weight_reps' ? 'Weight' : 'Added weight';
  const fields: Record<SetFieldName, Omit<SetField, 'name'>> = {
    weightKg: { label: weightLabel, unit: getLoadUnit(units), range: LOAD_KG_RANGE, step: 0 },
    reps: { label: 'Reps', unit: createPlainUnit(''), range: REPS_RANGE, step: 1 },
    durationSeconds: {
      label: 'Seconds',
      unit: createPlainUnit(''),
      range: { ...DURATION_SECONDS_RANGE, min: 1 },
      step: 5,
    },
    distanceMeters: { label: 'Distance', unit: createPlainUnit('m'), range: DISTANCE_METERS_RANGE, step: 10 },
  };
  return FIELD_NAMES[measure].map((name) => ({ name, ...fields[name] }));
}

export function formatFieldValue(value: number | null, unit: DisplayUnit): string {
  return formatInputNumber(value === null ? null : convertToDisplay(value, unit), unit.decimalCount);
}

/** An empty weight or distance is 0. A field without decimals accepts only whole numbers. */
export function readSetField(text: string, { name, range, unit }: SetField): NumberInputResult {
  const isOptional = name === 'weightKg' || name === 'distanceMeters';
  const result = readNumberInput(isOptional && text.trim() === '' ? '0' : text, range, unit);
  const isFractional = result.value !== null && unit.decimalCount === 0 && !Number.isInteger(result.value);
  return isFractional ? { value: null, error: 'Enter a whole number.' } : result;
}
