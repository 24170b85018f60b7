import type { Exercise } from '@core/training/exerciseOptions';
import { getLoadType } from '@core/training/exerciseTraits';
import type { ItemTarget } from '@core/training/schedule/editPlanDay';
import { SET_COUNT_RANGE } from '@core/training/setRanges';
import { EMPTY_SET_VALUES } from '@core/training/workoutRecords';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Stepper } from '@/components/ui/controls/Stepper';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useSetForm } from '@/hooks/training/useSetForm';

import { SetFields } from '../sets/SetFields';
import { FormSheet } from './FormSheet';

interface TargetSheetProps {
  exercise: Exercise;
  target: ItemTarget;
  /** Receives the weight, reps and time only after an edit to one of them, because they then override progression. */
  onSave: (changes: Partial<ItemTarget>) => void;
  onClose: () => void;
}

export function TargetSheet({ exercise, target, onSave, onClose }: TargetSheetProps): ReactElement {
  const [setCount, setSetCount] = useState(target.sets);
  const { reps, durationSeconds } = target;
  const prefill = { ...EMPTY_SET_VALUES, reps, durationSeconds, weightKg: target.weightKg ?? 0 };
  const { fields, values, isEdited } = useSetForm(prefill, exercise);

  function saveTarget(): void {
    if (!values) return;
    onClose();
    const weightKg = values.weightKg === 0 && getLoadType(exercise) === 'external' ? null : values.weightKg;
    onSave({
      sets: setCount,
      ...(isEdited && { weightKg, reps: values.reps, durationSeconds: values.durationSeconds }),
    });
  }

  return (
    <FormSheet
      title={exercise.name}
      isEdited={isEdited || setCount !== target.sets}
      footer={<Button label="Save target" disabled={!values} onPress={saveTarget} />}
      onClose={onClose}
    >
      <ListCard>
        <ListRow
          title="Sets"
          control={<Stepper label="sets" value={setCount} range={SET_COUNT_RANGE} onChange={setSetCount} />}
        />
      </ListCard>
      <Card>
        <SetFields fields={fields.filter(({ name }) => name !== 'distanceMeters')} />
      </Card>
    </FormSheet>
  );
}
