import { getWeekStart, type LocalDate } from '@core/dates/localDate';
import {
  formatGroceryList,
  type GrocerySection,
  isStillNeeded,
  parseGroceryText,
} from '@core/meals/groceries/groceryList';
import { listRemainingDates } from '@core/meals/plan/plannedMeals';
import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import type { ReactElement } from 'react';

import { SyncedScroll } from '@/components/shell/SyncedScroll';
import { IconButton } from '@/components/ui/controls/IconButton';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { Section } from '@/components/ui/layout/Section';
import { useDateParam } from '@/hooks/food/useMealSlotParams';
import { useGroceryList } from '@/hooks/meals/useGroceryList';
import { useMealCatalog } from '@/hooks/meals/useMealCatalog';
import { useAdapters } from '@/hooks/useAdapters';
import { useDraft } from '@/hooks/useDraft';
import { useToday } from '@/hooks/useNow';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { showToast } from '@/lib/toasts';

import { AddItemField } from '../AddItemField';
import { GroceryRow } from './GroceryRow';
import { GroceryWeekCard } from './GroceryWeekCard';

function AisleSections({ sections, weekStart }: { sections: GrocerySection[]; weekStart: LocalDate }): ReactElement {
  const canPlan = listRemainingDates(weekStart, useToday()).length > 0;
  if (sections.length === 0) {
    return (
      <EmptyState
        icon={ShoppingBasket}
        color="nutrition"
        title="Nothing to buy yet"
        message="Plan some meals and their ingredients appear here, added up and sorted by aisle."
        action={
          canPlan
            ? { label: 'Plan my week', onPress: () => router.push(`/meal-plan/draft?date=${weekStart}`) }
            : undefined
        }
      />
    );
  }
  return (
    <>
      {sections.map(({ title, lines }) => (
        <Section key={title} title={title}>
          <ListCard>
            {lines.map((line) => (
              <GroceryRow key={line.item.id} line={line} />
            ))}
          </ListCard>
        </Section>
      ))}
    </>
  );
}

export function GroceriesScreen(): ReactElement {
  const { fileStore } = useAdapters();
  const saveChanges = useSaveChanges();
  const catalog = useMealCatalog();
  const weekStart = getWeekStart(useDateParam());
  const sections = useGroceryList(catalog, weekStart);
  const [typedText, setTypedText] = useDraft<string>('groceries/typed-item');
  const lines = sections.flatMap((section) => section.lines);
  const neededCount = lines.filter(isStillNeeded).length;

  async function addItem(text: string): Promise<void> {
    setTypedText(null);
    const record = {
      ...parseGroceryText(catalog.index, text),
      id: randomUUID(),
      date: weekStart,
      checked: false,
      isFromPlan: false,
      checkedGrams: null,
    };
    if (!(await saveChanges([{ entity: 'grocery-items', record }], `${text} added`))) setTypedText(text);
  }

  function shareList(): void {
    fileStore
      .shareText(formatGroceryList(sections, weekStart))
      .catch(() => showToast({ message: 'Sharing didn’t open. Try again.' }));
  }

  const shareButton = (
    <IconButton icon={Share} label="Share the list" disabled={neededCount === 0} onPress={shareList} />
  );
  return (
    <Screen
      header={<ScreenHeader title="Groceries" trailing={shareButton} />}
      footer={
        <AddItemField placeholder="Add an item" value={typedText ?? ''} onChangeText={setTypedText} onAdd={addItem} />
      }
    >
      <SyncedScroll>
        <GroceryWeekCard weekStart={weekStart} lineCount={lines.length} neededCount={neededCount} />
        {catalog.isLoading ? <Skeleton height={320} /> : <AisleSections sections={sections} weekStart={weekStart} />}
      </SyncedScroll>
    </Screen>
  );
}
