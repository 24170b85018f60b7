import { formatTotals, sumServings } from '@core/nutrition/diary/servingTotals';
import { repeatServing } from '@core/nutrition/diary/suggestions';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import type { AddFoodState } from '@/hooks/food/useAddFood';
import { useSavedMealChoices, useSuggestedChoices } from '@/hooks/food/useFoodChoices';
import { useFoodIndex } from '@/hooks/food/useFoodIndex';
import { usePreviousMeal } from '@/hooks/food/usePreviousMeal';
import { joinFoodNames } from '@/lib/food/describeLog';

import { UnsavedMeals } from '../review/UnsavedMeals';
import { ChoiceSection } from './ChoiceSection';
import { MethodRow } from './MethodRow';
import { OtherWaysSection } from './OtherWaysSection';

function PreviousMealCard({ state }: { state: AddFoodState }): ReactElement | null {
  const { foodsById } = useFoodIndex().index;
  const { title, entries } = usePreviousMeal(state.slot);
  if (entries.length === 0) return null;
  const items = entries.map((entry) => repeatServing(entry, foodsById));
  return (
    <ListCard>
      <ListRow
        title={title}
        subtitle={formatTotals(sumServings(items))}
        onPress={() => state.reviewChoice({ key: title, title, sourceLabel: null, items })}
        control={
          <Button isCompact label="Log again" variant="secondary" onPress={() => state.logPendingItems(items)} />
        }
      >
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {joinFoodNames(items)}
        </Text>
      </ListRow>
    </ListCard>
  );
}

/** What Add Food shows before the member types. */
export function FoodSuggestions({ state }: { state: AddFoodState }): ReactElement {
  const { meal } = state.slot;
  const { usual, recent, starters } = useSuggestedChoices(meal);
  const savedMeals = useSavedMealChoices('');
  const listedKeys = new Set([...usual, ...recent, ...starters, ...savedMeals].map(({ key }) => key));
  return (
    <>
      <MethodRow slot={state.slot} />
      <UnsavedMeals />
      <ChoiceSection title="Added" choices={state.selection.filter(({ key }) => !listedKeys.has(key))} state={state} />
      <PreviousMealCard state={state} />
      <ChoiceSection title={meal === 'snack' ? 'Usual snacks' : `Usual at ${meal}`} choices={usual} state={state} />
      <ChoiceSection title="Saved meals" choices={savedMeals} state={state} />
      <ChoiceSection title="Recent" choices={recent} state={state} />
      <ChoiceSection title="Everyday foods" choices={starters} state={state} />
      <OtherWaysSection title="More" state={state} />
    </>
  );
}
