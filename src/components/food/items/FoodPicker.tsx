import { createDraftItem } from '@core/nutrition/diary/draftItems';
import { findLatestEntries } from '@core/nutrition/diary/suggestions';
import type { Food } from '@core/nutrition/food';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { TextField } from '@/components/ui/controls/TextField';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { ListCard } from '@/components/ui/layout/Card';
import { Column } from '@/components/ui/layout/Flex';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { Sheet } from '@/components/ui/overlays/Sheet';
import { useFoodIndex } from '@/hooks/food/useFoodIndex';
import { useFoodSearch } from '@/hooks/food/useFoodSearch';
import { useRecentEntries } from '@/hooks/food/useRecentEntries';
import { createFoodChoice, describeFoodChoice } from '@/lib/food/foodChoices';

import { ItemBadges } from './ItemBadges';
import { SearchStatus } from './SearchStatus';

const RECENT_FOOD_COUNT = 10;
/** A fixed minimum height keeps the search field still while the results change. */
const MIN_HEIGHT_FRACTION = 0.8;

interface FoodPickerProps {
  visible: boolean;
  title: string;
  initialQuery?: string;
  onSelect: (food: Food) => void;
  onClose: () => void;
}

function FoodList({ foods, onSelect }: Pick<FoodPickerProps, 'onSelect'> & { foods: Food[] }): ReactElement {
  return (
    <ListCard>
      {foods.map((food) => {
        const choice = createFoodChoice(createDraftItem(food), food);
        return (
          <ListRow key={food.id} title={food.name} subtitle={describeFoodChoice(choice)} onPress={() => onSelect(food)}>
            <ItemBadges items={choice.items} />
          </ListRow>
        );
      })}
    </ListCard>
  );
}

function RecentFoods({ onSelect }: Pick<FoodPickerProps, 'onSelect'>): ReactElement {
  const { foodsById } = useFoodIndex().index;
  const foods = [...findLatestEntries(useRecentEntries()).keys()].flatMap((id) => foodsById.get(id) ?? []);
  if (foods.length === 0) return <EmptyState icon={Search} title="Find a food" message="Search by name or by brand." />;
  return (
    <Section title="Recent">
      <FoodList foods={foods.slice(0, RECENT_FOOD_COUNT)} onSelect={onSelect} />
    </Section>
  );
}

function MatchingFoods({ query, onSelect }: Pick<FoodPickerProps, 'onSelect'> & { query: string }): ReactElement {
  const search = useFoodSearch(query);
  return (
    <>
      {search.foods.length > 0 && <FoodList foods={search.foods} onSelect={onSelect} />}
      {search.foods.length === 0 && !search.isSearching && (
        <EmptyState icon={SearchX} title="No match" message="Try a shorter or more general name." />
      )}
      <SearchStatus search={search} />
    </>
  );
}

function PickerContent({
  initialQuery = '',
  onSelect,
}: Pick<FoodPickerProps, 'initialQuery' | 'onSelect'>): ReactElement {
  const [query, setQuery] = useState(initialQuery);
  const { height } = useWindowDimensions();
  return (
    <Column gap={10} style={{ minHeight: height * MIN_HEIGHT_FRACTION }}>
      <TextField
        autoFocus
        selectTextOnFocus
        isLabelHidden
        label="Search foods"
        placeholder="Search foods"
        variant="round"
        icon={Search}
        autoCorrect={false}
        returnKeyType="search"
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? <RecentFoods onSelect={onSelect} /> : <MatchingFoods query={query} onSelect={onSelect} />}
    </Column>
  );
}

/** A sheet that searches every food. The caller closes it in `onSelect`. */
export function FoodPicker({ initialQuery, onSelect, ...sheetProps }: FoodPickerProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      <PickerContent initialQuery={initialQuery} onSelect={onSelect} />
    </Sheet>
  );
}
