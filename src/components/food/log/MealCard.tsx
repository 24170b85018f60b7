import { listServings } from '@core/nutrition/diary/draftItems';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import { formatTotals, sumServings } from '@core/nutrition/diary/servingTotals';
import type { FoodLogMethod } from '@core/nutrition/foodOptions';
import type { FoodEntry } from '@core/records/schemas/food';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/controls/IconButton';
import { SwipeableRow } from '@/components/ui/controls/SwipeableRow';
import { Icon } from '@/components/ui/Icon';
import { ListCard } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { useLogServings } from '@/hooks/food/useLogServings';
import { usePreviousMeal } from '@/hooks/food/usePreviousMeal';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { describeFoods } from '@/lib/food/describeLog';
import type { MealSlot } from '@/lib/food/foodReview';

import { ServingRow } from '../items/ServingRow';
import { MealActions } from './MealActions';

const SOURCE_LABELS: Partial<Record<FoodLogMethod, string>> = {
  photo: 'From a photo',
  video: 'From a video',
  import: 'Imported',
};

export function MealCard({ slot, entries }: { slot: MealSlot; entries: readonly FoodEntry[] }): ReactElement {
  const saveChanges = useSaveChanges();
  const logServings = useLogServings();
  const previousMeal = usePreviousMeal(slot);
  const label = MEAL_LABELS[slot.meal];
  const hasEntries = entries.length > 0;

  function deleteEntries(records: readonly FoodEntry[]): void {
    void saveChanges(
      records.map((record) => ({ entity: 'food-entries', record, isDeleted: true })),
      `${describeFoods(records)} deleted`,
    );
  }

  return (
    <View testID={`meal-${slot.meal}`}>
      <ListCard>
        <Row gap={0} style={styles.header}>
          <Row fill wrap gap={0} justify="space-between" style={styles.summary}>
            <Text variant="titleSmall" role="heading" style={styles.title}>
              {label}
            </Text>
            <Text variant="caption" color="textTertiary">
              {hasEntries ? formatTotals(sumServings(entries)) : 'Nothing yet'}
            </Text>
          </Row>
          {hasEntries && <MealActions slot={slot} entries={entries} onDelete={() => deleteEntries(entries)} />}
          <IconButton
            icon={Plus}
            variant="plain"
            label={`Add to ${label}`}
            onPress={() => router.push({ pathname: '/food/add', params: { ...slot } })}
          />
        </Row>
        {entries.map((entry) => (
          <SwipeableRow key={entry.id} itemName={entry.name} onDelete={() => deleteEntries([entry])}>
            <ServingRow
              serving={entry}
              sourceLabel={SOURCE_LABELS[entry.method]}
              onPress={() => router.push(`/food/entries/${entry.id}`)}
            />
          </SwipeableRow>
        ))}
        {!hasEntries && previousMeal.entries.length > 0 && (
          <ListRow
            title={previousMeal.title}
            titleColor="textTertiary"
            subtitle={`${describeFoods(previousMeal.entries)} · ${formatTotals(sumServings(previousMeal.entries))}`}
            trailing={<Icon icon={Repeat} color="textTertiary" />}
            onPress={() => logServings(listServings(previousMeal.entries), { ...slot, method: 'search' })}
          />
        )}
      </ListCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { marginRight: -11, paddingVertical: 3 },
  summary: { paddingVertical: 6 },
  title: { marginRight: 8 },
});
