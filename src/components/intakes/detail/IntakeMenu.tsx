import type { IntakeWithLogs } from '@core/doses/intakeSummary';
import { isIntakeActive } from '@core/doses/scheduleHistory';
import { formatCount } from '@core/units/formatNumber';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pause from 'lucide-react-native/icons/pause';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { ConfirmSheet } from '@/components/ui/overlays/ConfirmSheet';
import { useIntakeActions } from '@/hooks/intakes/useIntakeActions';
import { closeScreen } from '@/lib/navigation';

/** The header button that edits, pauses, archives or deletes an intake. */
export function IntakeMenu({ item }: { item: IntakeWithLogs }): ReactElement {
  const { intake, logs } = item;
  const { pauseIntake, archiveIntake, deleteIntake } = useIntakeActions(item);
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete' | null>(null);

  async function deleteAndClose(): Promise<void> {
    setOpenSheet(null);
    if (await deleteIntake()) closeScreen();
  }

  const actions: (SheetAction | false)[] = [
    {
      title: 'Edit',
      subtitle: 'Name, dose, schedule and reminders',
      icon: Pencil,
      onPress: () => router.navigate({ pathname: '/intakes/edit', params: { id: intake.id } }),
    },
    isIntakeActive(intake) && {
      title: 'Pause',
      subtitle: 'No reminders until you resume',
      icon: Pause,
      onPress: pauseIntake,
    },
    !intake.archivedAt && {
      title: 'Archive',
      subtitle: 'Off your list, with its history kept',
      icon: Archive,
      onPress: archiveIntake,
    },
    {
      title: 'Delete',
      icon: Trash,
      color: 'danger',
      onPress: logs.length > 0 ? () => setOpenSheet('delete') : deleteAndClose,
    },
  ];
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('menu')} />
      <ActionSheet
        visible={openSheet === 'menu'}
        title={intake.name}
        actions={actions.filter((action) => action !== false)}
        onClose={() => setOpenSheet(null)}
      />
      <ConfirmSheet
        isDestructive
        visible={openSheet === 'delete'}
        title={`Delete ${intake.name}?`}
        message={`This also deletes ${formatCount(logs.length, 'logged dose')}. To keep the history, archive it instead.`}
        confirmLabel="Delete"
        onConfirm={deleteAndClose}
        onCancel={() => setOpenSheet(null)}
      />
    </>
  );
}
