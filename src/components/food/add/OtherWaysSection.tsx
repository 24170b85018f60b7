import { createUnmatchedItem } from '@core/nutrition/diary/draftItems';
import type { DraftItem } from '@core/records/schemas/food';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Link from 'lucide-react-native/icons/link';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Pencil from 'lucide-react-native/icons/pencil';
import Zap from 'lucide-react-native/icons/zap';
import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import type { AddFoodState } from '@/hooks/food/useAddFood';
import { createFoodChoice } from '@/lib/food/foodChoices';

import { NutrientsSheet } from '../items/NutrientsSheet';

/** The ways to log something that no list offers. */
export function OtherWaysSection({ title, state }: { title: string; state: AddFoodState }): ReactElement {
  const { canUseCamera } = useCaptureMethods();
  const [isQuickAddOpen, setIsQuickAddOpen] = useState(false);
  const name = state.typedMeal.query;

  function selectQuickAdd(item: DraftItem): void {
    setIsQuickAddOpen(false);
    state.toggleChoice({ ...createFoodChoice(item), key: randomUUID() });
  }

  return (
    <Section title={title}>
      <ListCard>
        {state.typedMeal.items.some((item) => item.kcal === null) && (
          <ListRow
            icon={MessageCircle}
            iconColor="nutrition"
            title="Have your coach estimate it"
            subtitle="You check it before it’s saved"
            onPress={state.reviewText}
          />
        )}
        <ListRow
          icon={Zap}
          title="Quick add"
          subtitle="Calories, and macros if you know them"
          onPress={() => setIsQuickAddOpen(true)}
        />
        <ListRow
          icon={Pencil}
          title="Create a food"
          subtitle="From its nutrition label"
          onPress={() => router.push({ pathname: '/food/items/new', params: { ...state.slot, name } })}
        />
        <ListRow
          icon={Link}
          title="Import a recipe"
          subtitle="From a web link"
          onPress={() => router.push('/recipes/import')}
        />
        {!canUseCamera && (
          <ListRow
            icon={Keyboard}
            title="Type a barcode"
            subtitle="No camera needed"
            onPress={() => router.push({ pathname: '/food/barcode', params: { ...state.slot } })}
          />
        )}
        <ListRow
          icon={Bookmark}
          title="My foods and meals"
          subtitle="Edit what you’ve saved"
          onPress={() => router.push('/food/library')}
        />
      </ListCard>
      {isQuickAddOpen && (
        <NutrientsSheet
          item={createUnmatchedItem(name, null)}
          onSubmit={selectQuickAdd}
          onClose={() => setIsQuickAddOpen(false)}
        />
      )}
    </Section>
  );
}
