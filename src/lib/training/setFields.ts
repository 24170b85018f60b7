import type { Exercise } from '@core/training/exerciseOptions';
import { getLoadType, isCardioMachine, isTimed, type LoadType } from '@core/training/exerciseTraits';
import { getLoadUnit } from '@core/training/formatTraining';
import { DISTANCE_METERS_RANGE, DURATION_SECONDS_RANGE, LOAD_KG_RANGE, REPS_RANGE } from '@core/training/setRanges';
import { convertToDisplay, type DisplayUnit, type UnitSystem } from '@core/units/conversions';
import { formatInputNumber } from '@core/units/formatNumber';
import type { NumberRange } from '@core/units/ranges';

import { createPlainUnit, type NumberInputResult, readNumberInput } from '../numberInput';
import { readWholeNumber } from '../readWholeNumber';

export type SetFieldName = 'weightKg' | 'reps' | 'durationSeconds' | 'distanceMeters';

export interface SetField {
  name: SetFieldName;
  label: string;
  unit: DisplayUnit;
  range: NumberRange;
  /** The step of the plus and minus buttons. A weight's step depends on the equipment instead. */
  step: number;
}

const LOAD_LABELS: Record<LoadType, string | null> = {
  external: 'Weight',
  added: 'Added weight',
  assistance: 'Assistance',
  none: null,
};

const REPS_FIELD: SetField = { name: 'reps', label: 'Reps', unit: createPlainUnit(''), range: REPS_RANGE, step: 1 };
const SECONDS_FIELD: SetField = {
  name: 'durationSeconds',
  label: 'Seconds',
  unit: createPlainUnit(''),
  range: { ...DURATION_SECONDS_RANGE, min: 1 },
  step: 5,
};
const MINUTES_FIELD: SetField = {
  ...SECONDS_FIELD,
  label: 'Minutes',
  unit: { symbol: '', storedPerUnit: 60, decimalCount: 2 },
  step: 60,
};
const DISTANCE_FIELD: SetField = {
  name: 'distanceMeters',
  label: 'Distance',
  unit: createPlainUnit('m'),
  range: DISTANCE_METERS_RANGE,
  step: 10,
};

export function listSetFields(exercise: Exercise, units: UnitSystem): SetField[] {
  const fields: SetField[] = [];
  const label = LOAD_LABELS[getLoadType(exercise)];
  if (label) fields.push({ name: 'weightKg', label, unit: getLoadUnit(units), range: LOAD_KG_RANGE, step: 0 });
  if (isTimed(exercise)) fields.push(isCardioMachine(exercise) ? MINUTES_FIELD : SECONDS_FIELD);
  else fields.push(REPS_FIELD);
  if (exercise.measure === 'distance') fields.push(DISTANCE_FIELD);
  return fields;
}

export function formatFieldValue(value: number | null, unit: DisplayUnit): string {
  return formatInputNumber(value === null ? null : convertToDisplay(value, unit), unit.decimalCount);
}

/** An empty weight or distance is 0. Every value but the weight is stored as an integer. */
export function readSetField(text: string, { name, range, unit }: SetField): NumberInputResult {
  const isOptional = name === 'weightKg' || name === 'distanceMeters';
  const numberText = isOptional && text.trim() === '' ? '0' : text;
  if (unit.decimalCount === 0) return readWholeNumber(numberText, range);
  const result = readNumberInput(numberText, range, unit);
  return result.value === null || name === 'weightKg' ? result : { value: Math.round(result.value), error: null };
}
