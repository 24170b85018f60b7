import type { Exercise } from '@core/training/exerciseOptions';
import type { ItemTarget } from '@core/training/schedule/editPlanDay';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { SwipeableRow } from '@/components/ui/controls/SwipeableRow';
import { Badge } from '@/components/ui/feedback/Badge';
import { ListCard } from '@/components/ui/layout/Card';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import { Text } from '@/components/ui/Text';

import { CustomExerciseSheet } from '../library/CustomExerciseSheet';
import { ExercisePicker } from '../library/ExercisePicker';
import { TargetSheet } from './TargetSheet';
import { WorkoutExerciseRow } from './WorkoutExerciseRow';

export interface EditableExercise {
  name: string;
  /** Null for a name that the library does not know. */
  exercise: Exercise | null;
  target: ItemTarget;
  summary: string;
  note?: string | null;
  onUpdate: (changes: Partial<ItemTarget>) => void;
  onSwap: (replacement: Exercise) => void;
  /** Offers a swap that also applies to the plan's later days. */
  onSwapRemaining?: (replacement: Exercise) => void;
  onMove: (offset: -1 | 1) => void;
  onRemove: () => void;
}

interface EditableRowProps extends EditableExercise {
  isFirst: boolean;
  isLast: boolean;
}

function EditableRow(props: EditableRowProps): ReactElement {
  const {
    name,
    exercise,
    target,
    summary,
    note,
    isFirst,
    isLast,
    onUpdate,
    onSwap,
    onSwapRemaining,
    onMove,
    onRemove,
  } = props;
  const [openSheet, setOpenSheet] = useState<'actions' | 'target' | 'swap' | 'swap_remaining' | 'custom' | null>(null);
  const openActions = (): void => setOpenSheet('actions');
  const closeSheet = (): void => setOpenSheet(null);

  function swapExercise(replacement: Exercise): void {
    closeSheet();
    if (openSheet === 'swap_remaining') onSwapRemaining?.(replacement);
    else onSwap(replacement);
  }

  const actions: SheetAction[] = [
    ...(exercise
      ? [
          { title: 'Change the target', icon: Pencil, onPress: () => setOpenSheet('target') },
          { title: 'Swap for this workout', icon: ArrowLeftRight, onPress: () => setOpenSheet('swap') },
        ]
      : [
          { title: 'Choose from the library', icon: Search, onPress: () => setOpenSheet('swap') },
          { title: 'Save as a custom exercise', icon: Plus, onPress: () => setOpenSheet('custom') },
        ]),
    ...(onSwapRemaining
      ? [{ title: 'Swap for the rest of the plan', icon: Repeat, onPress: () => setOpenSheet('swap_remaining') }]
      : []),
    ...(isFirst ? [] : [{ title: 'Move up', icon: ArrowUp, onPress: () => onMove(-1) }]),
    ...(isLast ? [] : [{ title: 'Move down', icon: ArrowDown, onPress: () => onMove(1) }]),
    { title: 'Remove', icon: Trash, color: 'danger', onPress: onRemove },
  ];

  return (
    <>
      <SwipeableRow itemName={name} onDelete={onRemove}>
        <WorkoutExerciseRow
          exerciseId={exercise?.id ?? null}
          title={name}
          control={<IconButton icon={Ellipsis} variant="plain" label={`Options for ${name}`} onPress={openActions} />}
          {...(!exercise && { onPress: openActions })}
        >
          <Text variant="label" color="textSecondary">
            {summary}
          </Text>
          {note ? (
            <Text variant="caption" color="textTertiary">
              {note}
            </Text>
          ) : null}
          {!exercise && <Badge label="Not in the library" color="warning" />}
        </WorkoutExerciseRow>
      </SwipeableRow>
      <ActionSheet visible={openSheet === 'actions'} title={name} actions={actions} onClose={closeSheet} />
      {openSheet === 'target' && exercise && (
        <TargetSheet exercise={exercise} target={target} onSave={onUpdate} onClose={closeSheet} />
      )}
      <ExercisePicker
        visible={openSheet === 'swap' || openSheet === 'swap_remaining'}
        title={`Swap ${name}`}
        similarToId={exercise?.id}
        onSelect={swapExercise}
        onClose={closeSheet}
      />
      <CustomExerciseSheet
        visible={openSheet === 'custom'}
        initialName={name}
        onSaved={swapExercise}
        onClose={closeSheet}
      />
    </>
  );
}

/** The exercises of a planned or captured workout, each with its edit actions. */
export function ExerciseListEditor({ rows }: { rows: readonly EditableExercise[] }): ReactElement | null {
  if (rows.length === 0) return null;
  return (
    <ListCard>
      {rows.map((row, index) => (
        <EditableRow
          key={row.exercise?.id ?? row.name}
          {...row}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        />
      ))}
    </ListCard>
  );
}
