import { sortItems } from '@core/collections/lists';
import { convertServingToDraftItem, createDraftItem } from '@core/nutrition/diary/draftItems';
import { convertFoodItemToFood } from '@core/nutrition/diary/memberFoods';
import { normalizeText } from '@core/text/normalizeText';
import { router } from 'expo-router';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { TabSegments } from '@/components/shell/TabSegments';
import { Button } from '@/components/ui/controls/Button';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { useRecords } from '@/hooks/useRecords';
import { useSegment } from '@/hooks/useSegment';
import { describeFoodChoice, type FoodChoice } from '@/lib/food/foodChoices';
import { GUTTER } from '@/theme/tokens';

const SEGMENTS = ['foods', 'meals'] as const;
const SEGMENT_CONTENT = {
  foods: {
    editorPath: '/food/items',
    createLabel: 'Create a food',
    emptyState: {
      icon: Pencil,
      title: 'No foods of your own yet',
      message: 'Enter a label once, and that food comes first in search and on every scan.',
    },
  },
  meals: {
    editorPath: '/food/saved-meals',
    createLabel: 'Create a meal',
    emptyState: {
      icon: Bookmark,
      title: 'No saved meals yet',
      message: 'Save foods that you often eat together, and add them all with one tap.',
    },
  },
};

function useLibraryRows(segment: (typeof SEGMENTS)[number]): FoodChoice[] {
  const foodItems = useRecords('food-items');
  const savedMeals = useRecords('saved-meals');
  const rows =
    segment === 'foods'
      ? foodItems.map((item) => ({
          key: item.id,
          title: item.name,
          sourceLabel: item.brand,
          items: [createDraftItem(convertFoodItemToFood(item))],
        }))
      : savedMeals.map((meal) => ({
          key: meal.id,
          title: meal.name,
          sourceLabel: null,
          items: meal.items.map((serving) => convertServingToDraftItem(serving)),
        }));
  return sortItems<FoodChoice>(rows, (row) => normalizeText(row.title));
}

export function FoodLibraryScreen(): ReactElement {
  const [segment, setSegment] = useSegment(SEGMENTS);
  const rows = useLibraryRows(segment);
  const refreshProps = usePullToRefresh();
  const { editorPath, createLabel, emptyState } = SEGMENT_CONTENT[segment];
  return (
    <Screen
      header={<ScreenHeader title="My foods and meals" />}
      footer={<Button icon={Plus} label={createLabel} onPress={() => router.push(`${editorPath}/new`)} />}
    >
      <TabSegments segments={SEGMENTS} value={segment} onChange={setSegment} />
      <FlatList
        key={segment}
        {...refreshProps}
        data={rows}
        keyExtractor={({ key }) => key}
        ListEmptyComponent={<EmptyState color="nutrition" {...emptyState} />}
        contentContainerStyle={styles.list}
        renderItem={({ item }) => (
          <View style={styles.row}>
            <ListCard>
              <ListRow
                title={item.title}
                subtitle={describeFoodChoice(item)}
                onPress={() => router.push(`${editorPath}/${item.key}`)}
              />
            </ListCard>
          </View>
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { paddingHorizontal: GUTTER }, row: { paddingBottom: 8 } });
