import { describeDayBalance } from '@core/nutrition/diary/dayBalance';
import { findItemProblem, listServings } from '@core/nutrition/diary/draftItems';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { Notice } from '@/components/ui/feedback/Notice';
import { Screen } from '@/components/ui/layout/Screen';
import { ScreenHeader } from '@/components/ui/layout/ScreenHeader';
import { ScreenScroll } from '@/components/ui/layout/ScreenScroll';
import { Text } from '@/components/ui/Text';
import { useCaptureMethods } from '@/hooks/capture/useCaptureMethods';
import { useDayBalance } from '@/hooks/food/useDayBalance';
import { useFoodReviews } from '@/hooks/food/useFoodDrafts';
import { useLastPresentValue } from '@/hooks/food/useLastPresentValue';
import { useLogServings } from '@/hooks/food/useLogServings';
import { useBackButton } from '@/hooks/useBackButton';
import { useToday } from '@/hooks/useNow';
import { closeFoodScreens } from '@/lib/food/closeFoodScreens';
import { describeMealSlot } from '@/lib/food/describeLog';
import type { FoodReview } from '@/lib/food/foodReview';
import { closeScreen } from '@/lib/navigation';
import { showToast } from '@/lib/toasts';

import { FoodItemList } from '../items/FoodItemList';
import { MealChip } from '../items/MealChip';
import { TotalsRow } from '../items/TotalsRow';
import { MissingFoodScreen } from '../MissingFoodScreen';
import { PendingPhraseStatus } from './PendingPhraseStatus';
import { ReviewTools } from './ReviewTools';
import { ScannedFoodRow } from './ScannedFoodRow';
import { SourceNote } from './SourceNote';

const TITLE = 'Check your meal';

function ReviewFooter({ review }: { review: FoodReview }): ReactElement {
  const { removeReview } = useFoodReviews();
  const logServings = useLogServings();
  const today = useToday();
  const { items } = review;
  const invalidItem = items.find((item) => findItemProblem(item) !== null);

  async function saveReview(): Promise<void> {
    const servings = items.flatMap((item) =>
      listServings([item]).map((serving) => ({ ...serving, method: item.method })),
    );
    if (!(await logServings(servings, review))) return;
    closeFoodScreens();
    removeReview(review.id);
  }

  return (
    <>
      <TotalsRow items={items} />
      {invalidItem && (
        <Text variant="caption" color="textTertiary" numberOfLines={2}>
          To save, fix or remove {invalidItem.name}.
        </Text>
      )}
      <Button
        label={`Save to ${describeMealSlot(review, today)}`}
        disabled={items.length === 0 || invalidItem !== undefined}
        onPress={saveReview}
      />
    </>
  );
}

function ReviewEditor({ review }: { review: FoodReview }): ReactElement {
  const { updateReview, removeReview } = useFoodReviews();
  const { canUseCamera } = useCaptureMethods();
  const { id, items, date, meal, method, note } = review;
  const balance = useDayBalance(date, items);
  const today = useToday();

  function closeReview(): void {
    // One matched food is a tap away, so it leaves no draft behind.
    const isWorthKeeping = items.length > 1 || items.some((item) => item.kcal === null);
    closeScreen();
    if (!isWorthKeeping) return removeReview(id);
    showToast({
      message: `${MEAL_LABELS[meal]} kept as a draft in your food log`,
      action: { label: 'Discard', onPress: () => removeReview(id) },
    });
  }

  useBackButton(closeReview);

  const mealChip = <MealChip value={meal} onChange={(nextMeal) => updateReview(id, () => ({ meal: nextMeal }))} />;
  return (
    <Screen
      header={<ScreenHeader isModal title={TITLE} onClose={closeReview} trailing={mealChip} />}
      footer={<ReviewFooter review={review} />}
    >
      <ScreenScroll>
        {note ? <SourceNote method={method} note={note} /> : null}
        <PendingPhraseStatus review={review} />
        <FoodItemList
          items={items}
          updateItems={(update) => updateReview(id, (current) => ({ items: update(current.items) }))}
          onScan={canUseCamera ? () => router.push({ pathname: '/food/barcode', params: { reviewId: id } }) : undefined}
          renderItemFooter={(item) => <ScannedFoodRow reviewId={id} item={item} />}
        />
        {balance && items.length > 0 && (
          <Notice message={describeDayBalance(balance, date === today ? 'today' : 'that day')} />
        )}
        <ReviewTools review={review} />
      </ScreenScroll>
    </Screen>
  );
}

export function FoodReviewScreen(): ReactElement {
  const params = useLocalSearchParams<{ id?: string }>();
  const review = useLastPresentValue(useFoodReviews().reviews.find(({ id }) => id === params.id) ?? null);
  return review ? (
    <ReviewEditor review={review} />
  ) : (
    <MissingFoodScreen title={TITLE} message="This draft was already saved or discarded." />
  );
}
