import { useCallback } from 'react';

import type { FoodChoice } from '@/lib/food/foodChoices';
import type { FoodReview } from '@/lib/food/foodReview';

import { useDraft } from '../useDraft';
import { useMember } from '../useMember';

type UpdateList<Item> = (update: (items: Item[]) => Item[]) => void;

/** The updater reads the latest list, so that it is also correct after an `await`. */
function useDraftList<Item>(name: string): [Item[], UpdateList<Item>] {
  const { draftStore } = useMember();
  const [items, setItems] = useDraft<Item[]>(name);
  const updateItems = useCallback<UpdateList<Item>>(
    (update) => {
      const nextItems = update((draftStore.state.getState()[name] ?? []) as Item[]);
      setItems(nextItems.length > 0 ? nextItems : null);
    },
    [draftStore, name, setItems],
  );
  return [items ?? [], updateItems];
}

/** The rows that are checked on Add Food. They move to the next review that opens. */
export function useFoodSelection(): [FoodChoice[], UpdateList<FoodChoice>] {
  return useDraftList('food/selection');
}

interface FoodReviews {
  reviews: FoodReview[];
  addReview: (review: FoodReview) => void;
  updateReview: (id: string, getChanges: (review: FoodReview) => Partial<FoodReview>) => void;
  removeReview: (id: string) => void;
}

/** Unsaved meals. Each stays, across restarts, until it is saved or discarded. */
export function useFoodReviews(): FoodReviews {
  const [reviews, updateReviews] = useDraftList<FoodReview>('food/reviews');
  const updateReview = useCallback<FoodReviews['updateReview']>(
    (id, getChanges) =>
      updateReviews((list) => list.map((review) => (review.id === id ? { ...review, ...getChanges(review) } : review))),
    [updateReviews],
  );
  return {
    reviews,
    updateReview,
    addReview: (review) => updateReviews((list) => [...list, review]),
    removeReview: (id) => updateReviews((list) => list.filter((review) => review.id !== id)),
  };
}
