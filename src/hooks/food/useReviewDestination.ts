import { createDraftItem, swapFood } from '@core/nutrition/diary/draftItems';
import type { Food } from '@core/nutrition/food';
import { useLocalSearchParams } from 'expo-router';

import { createReviewItem, type MealSlot } from '@/lib/food/foodReview';
import { closeScreen } from '@/lib/navigation';

import { useFoodReviews } from './useFoodDrafts';
import { useMealSlotParams } from './useMealSlotParams';
import { useOpenFoodReview } from './useOpenFoodReview';

interface ReviewDestination {
  /** The route parameters that pass this destination to the next screen. */
  params: MealSlot & { reviewId?: string };
  /** The scanned food of the review item that the `itemId` parameter names. */
  foodToCorrect: Food | null;
  /** Leaves the current screen for the review sheet, with `food` on it. */
  reviewFood: (food: Food) => void;
}

/** Sends a scanned or newly created food to the review named by the `reviewId` parameter, or else to a new review. */
export function useReviewDestination(): ReviewDestination {
  const slot = useMealSlotParams();
  const { reviewId, itemId } = useLocalSearchParams<{ reviewId?: string; itemId?: string }>();
  const { reviews, updateReview } = useFoodReviews();
  const openReview = useOpenFoodReview();
  const review = reviews.find(({ id }) => id === reviewId);
  const replacedItem = review?.items.find(({ id }) => id === itemId);

  function reviewFood(food: Food): void {
    const draftItem = replacedItem ? swapFood(replacedItem, food) : createDraftItem(food);
    const item = food.barcode
      ? createReviewItem({ ...draftItem, scannedFood: food }, 'barcode')
      : createReviewItem(draftItem, 'search');
    if (!review) return openReview({ ...slot, items: [item], method: item.method }, 'replace');
    updateReview(review.id, ({ items }) => ({
      items: replacedItem ? items.map((other) => (other.id === itemId ? item : other)) : [...items, item],
    }));
    closeScreen();
  }

  return { params: { ...slot, reviewId }, foodToCorrect: replacedItem?.scannedFood ?? null, reviewFood };
}
