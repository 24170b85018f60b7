import type { RecordChange } from '@core/records/entities';
import type { Exercise } from '@core/training/exerciseOptions';
import { isTimed } from '@core/training/exerciseTraits';
import { createSetChange, type LoggedSet, markDeleted } from '@core/training/workoutRecords';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { SwitchRow } from '@/components/ui/controls/SwitchRow';
import { Card, ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { useSetForm } from '@/hooks/training/useSetForm';
import { useRecord } from '@/hooks/useRecords';
import { useSaveChanges } from '@/hooks/useSaveChanges';

import { FormSheet } from '../common/FormSheet';
import { EffortPicker } from './EffortPicker';
import { SetFields } from './SetFields';

interface SetEditSheetProps {
  set: LoggedSet;
  exercise: Exercise;
  onClose: () => void;
}

/** Adds, edits or deletes a set. Saving a skipped set completes it. */
export function SetEditSheet({ set, exercise, onClose }: SetEditSheetProps): ReactElement {
  const saveChanges = useSaveChanges();
  const isSaved = useRecord('set-logs', set.id) !== null;
  const form = useSetForm(set, exercise);
  const [isWarmUp, setIsWarmUp] = useState(set.isWarmUp);

  async function applyChange(change: RecordChange, undoMessage: string): Promise<void> {
    if (await saveChanges([change], undoMessage)) onClose();
  }

  const deleteSet = (): Promise<void> => applyChange(markDeleted(createSetChange(set)), 'Set deleted');
  const saveSet = (): Promise<void> =>
    applyChange(createSetChange({ ...set, ...form.values, isWarmUp, done: true }), 'Set saved');

  const footer = (
    <Row>
      {isSaved && (
        <Button label="Delete" accessibilityLabel="Delete set" icon={Trash} variant="danger" onPress={deleteSet} />
      )}
      <Button label="Save set" fill disabled={!form.values} onPress={saveSet} />
    </Row>
  );
  return (
    <FormSheet
      title={exercise.name}
      isEdited={form.isEdited || isWarmUp !== set.isWarmUp}
      footer={footer}
      onClose={onClose}
    >
      <Card gap={14}>
        <SetFields fields={form.fields} />
        <EffortPicker rpe={form.rpe} isTimed={isTimed(exercise)} onChange={form.setRpe} />
      </Card>
      <ListCard>
        <SwitchRow
          title="Warm-up set"
          subtitle="Doesn’t count toward records or progress"
          value={isWarmUp}
          onChange={setIsWarmUp}
        />
      </ListCard>
    </FormSheet>
  );
}
