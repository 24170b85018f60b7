import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Row } from '@/components/ui/layout/Flex';
import { useRecord } from '@/hooks/useRecords';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { closeScreen } from '@/lib/navigation';
import type { CustomExercise } from '@core/records/schemas/exercise';

import { CustomExerciseSheet } from './CustomExerciseSheet';

export function CustomExerciseActions({ exerciseId }: { exerciseId: string }): ReactElement {
  const exercise = useRecord('exercises', exerciseId);
  const saveChanges = useSaveChanges();
  const [isEditing, setIsEditing] = useState(false);

  async function deleteExercise(record: CustomExercise): Promise<void> {
    if (await saveChanges([{ entity: 'exercises', record, isDeleted: true }], 'Exercise deleted')) closeScreen();
  }

  if (!exercise) {
    return (
      <Notice icon={Trash} color="textTertiary" message="You deleted this exercise. Its sets stay in your history." />
    );
  }

  return (
    <Row>
      <Button label="Edit" variant="secondary" icon={Pencil} onPress={() => setIsEditing(true)} fill />
      <Button label="Delete" variant="danger" icon={Trash} onPress={() => deleteExercise(exercise)} fill />
      <CustomExerciseSheet
        visible={isEditing}
        exercise={exercise}
        onSaved={() => setIsEditing(false)}
        onClose={() => setIsEditing(false)}
      />
    </Row>
  );
}
