import { findItemProblem } from '@core/nutrition/diary/draftItems';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { Text } from '@/components/ui/Text';
import type { AddFoodState } from '@/hooks/food/useAddFood';
import { useSavedMealChoices, useSearchChoices } from '@/hooks/food/useFoodChoices';
import { useFoodIndex } from '@/hooks/food/useFoodIndex';

import { ItemBadges } from '../items/ItemBadges';
import { ItemProblemText } from '../items/ItemProblemText';
import { SearchStatus } from '../items/SearchStatus';
import { ServingRow } from '../items/ServingRow';
import { ChoiceSection } from './ChoiceSection';
import { OtherWaysSection } from './OtherWaysSection';

function TypedMealPreview({ state }: { state: AddFoodState }): ReactElement {
  const { items, query, namesSeveralMeals } = state.typedMeal;
  return (
    <Section title="What you typed">
      <ListCard>
        {items.map((item, index) => (
          <ServingRow key={index} serving={item} onPress={state.reviewText}>
            <ItemProblemText problem={findItemProblem(item)} />
            <ItemBadges items={[item]} />
          </ServingRow>
        ))}
      </ListCard>
      {namesSeveralMeals && (
        <Text variant="caption" color="warning">
          These all go to {MEAL_LABELS[state.slot.meal]}. To keep meals apart, log one at a time.
        </Text>
      )}
      <Text variant="caption" color="textTertiary">
        {query === ''
          ? 'You can also type “pizza 450 kcal 20p 50c 18f”.'
          : 'Tap a food to change its amount or swap it.'}
      </Text>
    </Section>
  );
}

function SearchResults({ state }: { state: AddFoodState }): ReactElement {
  const { items, query, isLoggable } = state.typedMeal;
  const isSingleFood = items.length <= 1;
  const typedItem = isLoggable && isSingleFood ? items[0] : undefined;
  const search = useSearchChoices(query, typedItem);
  const savedMeals = useSavedMealChoices(query);
  const choices = search.choices.filter(({ key }) => key !== typedItem?.foodItemId);
  const hasNoMatch = !search.isSearching && search.choices.length + savedMeals.length === 0 && !typedItem?.foodItemId;
  return (
    <>
      <ChoiceSection title="Saved meals" choices={savedMeals} state={state} />
      <ChoiceSection title={isLoggable ? 'Or did you mean' : 'Foods'} choices={choices} state={state} />
      {isSingleFood && (
        <>
          <SearchStatus search={search} />
          <OtherWaysSection title={hasNoMatch ? 'No food by that name' : 'Not what you ate?'} state={state} />
        </>
      )}
    </>
  );
}

/** What Add Food shows for the field's text: how it reads as a meal, and what it finds as a search. */
export function TypedResults({ state }: { state: AddFoodState }): ReactElement {
  const { isLoading } = useFoodIndex();
  const { isLoggable, query } = state.typedMeal;
  if (isLoading && query !== '') return <Skeleton height={180} />;
  return (
    <>
      {isLoggable && <TypedMealPreview state={state} />}
      {query !== '' && <SearchResults state={state} />}
    </>
  );
}
