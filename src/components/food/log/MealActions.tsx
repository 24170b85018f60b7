import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import type { FoodEntry } from '@core/records/schemas/food';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ActionSheet, type SheetAction } from '@/components/ui/overlays/ActionSheet';
import type { MealSlot } from '@/lib/food/foodReview';

import { TransferSheet } from './TransferSheet';

interface MealActionsProps {
  slot: MealSlot;
  entries: readonly FoodEntry[];
  onDelete: () => void;
}

/** The menu of a logged meal. */
export function MealActions({ slot, entries, onDelete }: MealActionsProps): ReactElement {
  const [openSheet, setOpenSheet] = useState<'menu' | 'copy' | 'move' | null>(null);
  const label = MEAL_LABELS[slot.meal];
  const actions: SheetAction[] = [
    { title: 'Copy', subtitle: 'To another day or meal', icon: Copy, onPress: () => setOpenSheet('copy') },
    {
      title: 'Move',
      subtitle: 'If it’s on the wrong day or meal',
      icon: ArrowRight,
      onPress: () => setOpenSheet('move'),
    },
    {
      title: 'Save as a meal',
      subtitle: 'Add it with one tap next time',
      icon: Bookmark,
      onPress: () => router.push({ pathname: '/food/saved-meals/new', params: { ...slot } }),
    },
    { title: 'Delete all', icon: Trash, color: 'danger', onPress: onDelete },
  ];
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant="plain"
        color="textTertiary"
        label={`${label} options`}
        onPress={() => setOpenSheet('menu')}
      />
      <ActionSheet visible={openSheet === 'menu'} title={label} actions={actions} onClose={() => setOpenSheet(null)} />
      {(openSheet === 'copy' || openSheet === 'move') && (
        <TransferSheet operation={openSheet} entries={entries} meal={slot.meal} onClose={() => setOpenSheet(null)} />
      )}
    </>
  );
}
