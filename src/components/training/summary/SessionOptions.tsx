import { prescribeExercise } from '@core/training/progression/prescribeWorkout';
import { createRepeatedItem } from '@core/training/schedule/planItems';
import { createSessionDeletion, createSessionEditChanges } from '@core/training/session/sessionLifecycle';
import { summarizeExercises } from '@core/training/session/summarizeSession';
import { isWorkingSet, type LoggedSet, type Session } from '@core/training/workoutRecords';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Repeat from 'lucide-react-native/icons/repeat';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { useStartSession } from '@/hooks/training/useStartSession';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { closeScreen } from '@/lib/navigation';

import { SessionDetailsSheet } from '../common/SessionDetailsSheet';

export function SessionOptions({ session, sets }: { session: Session; sets: readonly LoggedSet[] }): ReactElement {
  const saveChanges = useSaveChanges();
  const context = useTrainingContext();
  const { startSession } = useStartSession();
  const [openSheet, setOpenSheet] = useState<'actions' | 'details' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  async function saveDetails(editedSession: Session): Promise<void> {
    if (await saveChanges(createSessionEditChanges(session, editedSession, sets), 'Workout saved')) closeSheet();
  }

  async function repeatSession(): Promise<void> {
    const items = summarizeExercises(session, sets, context).flatMap(({ exerciseId }) => {
      const exercise = context.findExercise(exerciseId);
      const performance = context.getHistory(exerciseId).find((candidate) => candidate.session.id === session.id);
      return exercise && performance
        ? prescribeExercise(createRepeatedItem(exercise, performance), false, context)
        : [];
    });
    await startSession({ title: session.title, items });
  }

  async function deleteSession(): Promise<void> {
    closeScreen();
    await saveChanges(createSessionDeletion(session, sets), 'Workout deleted');
  }

  const actions: SheetAction[] = [
    {
      title: 'Edit details',
      subtitle: 'Name, date, time and note',
      icon: Pencil,
      onPress: () => setOpenSheet('details'),
    },
    ...(sets.some(isWorkingSet)
      ? [{ title: 'Do it again', subtitle: 'With today’s targets', icon: Repeat, onPress: repeatSession }]
      : []),
    { title: 'Delete workout', icon: Trash, color: 'danger', onPress: deleteSession },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="Workout options" onPress={() => setOpenSheet('actions')} />
      <ActionSheet visible={openSheet === 'actions'} title={session.title} actions={actions} onClose={closeSheet} />
      {openSheet === 'details' && (
        <SessionDetailsSheet title="Edit workout" session={session} onSave={saveDetails} onClose={closeSheet} />
      )}
    </>
  );
}
