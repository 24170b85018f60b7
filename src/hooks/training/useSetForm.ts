import { clampValue } from '@core/math/rounding';
import type { Exercise } from '@core/training/exerciseOptions';
import { stepLoad } from '@core/training/progression/loads';
import type { SetValues } from '@core/training/workoutRecords';
import { useState } from 'react';

import {
  formatFieldValue,
  listSetFields,
  readSetField,
  type SetField,
  type SetFieldName,
} from '@/lib/training/setFields';

import { useProfile } from '../useProfile';

export interface SetFormField extends SetField {
  text: string;
  /** Null while `text` is invalid. */
  value: number | null;
  error: string | null;
  setText: (text: string) => void;
  /** Takes the stored unit. */
  setValue: (value: number) => void;
  stepValue: (direction: -1 | 1) => void;
}

export interface SetForm {
  fields: SetFormField[];
  rpe: number | null;
  setRpe: (rpe: number | null) => void;
  isEdited: boolean;
  /** Null while any field is invalid. */
  values: SetValues | null;
}

type Edits = Partial<Record<SetFieldName, string>> & { rpe?: number | null };

/** Layers the member's edits over `prefill`. An untouched field keeps its exact value. A new `formKey` drops the edits. */
export function useSetForm(prefill: SetValues, exercise: Exercise, formKey = ''): SetForm {
  const profile = useProfile();
  const [state, setState] = useState<{ formKey: string; edits: Edits }>({ formKey, edits: {} });
  if (state.formKey !== formKey) setState({ formKey, edits: {} });
  const { edits } = state;
  const addEdits = (newEdits: Edits): void => setState({ formKey, edits: { ...edits, ...newEdits } });

  function createField(field: SetField): SetFormField {
    const { name, unit, range, step } = field;
    const editedText = edits[name];
    const { value, error } =
      editedText === undefined ? { value: prefill[name], error: null } : readSetField(editedText, field);
    const setText = (text: string): void => addEdits({ [name]: text });
    const setValue = (nextValue: number): void =>
      setText(formatFieldValue(clampValue(nextValue, range.min, range.max), unit));

    function stepValue(direction: -1 | 1): void {
      const currentValue = value ?? prefill[name] ?? 0;
      setValue(
        name === 'weightKg' ? stepLoad(currentValue, direction, exercise, profile) : currentValue + direction * step,
      );
    }

    return { ...field, text: editedText ?? formatFieldValue(value, unit), value, error, setText, setValue, stepValue };
  }

  const fields = listSetFields(exercise, profile.units).map(createField);
  const { rpe = prefill.rpe } = edits;
  const fieldValues = Object.fromEntries(fields.map(({ name, value }) => [name, value]));
  return {
    fields,
    rpe,
    setRpe: (nextRpe) => addEdits({ rpe: nextRpe }),
    isEdited: Object.keys(edits).length > 0,
    values: fields.some(({ error }) => error) ? null : { ...prefill, ...fieldValues, rpe },
  };
}
