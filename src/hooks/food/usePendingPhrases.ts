import { useEffect, useState } from 'react';

import { readData } from '@/lib/api/apiClient';
import { ApiError } from '@/lib/api/apiError';
import { createReviewItem, type FoodReview, type ReviewItem, type SourcedItem } from '@/lib/food/foodReview';
import { getDeviceLocale } from '@/lib/locale';

import { useApi } from '../useMember';
import { useToday } from '../useNow';
import { useFoodReviews } from './useFoodDrafts';

interface PhraseResolution {
  isResolving: boolean;
  error: unknown;
  retryResolution: () => void;
}

function hasPendingPhrase(item: ReviewItem): boolean {
  return item.kcal === null && item.pendingPhrase !== undefined;
}

function replacePendingItems(items: ReviewItem[], resolvedItems: SourcedItem[]): ReviewItem[] {
  const firstPendingItem = items.find(hasPendingPhrase);
  return items.flatMap((item) => {
    if (item === firstPendingItem)
      return resolvedItems.map((resolvedItem) => createReviewItem(resolvedItem, item.method));
    return hasPendingPhrase(item) ? [] : item;
  });
}

/** Sends the phrases that the phone could not match to `/coach/draft-food`, and replaces their items with the result. */
export function usePendingPhrases({ id, items }: FoodReview): PhraseResolution {
  const api = useApi();
  const today = useToday();
  const { updateReview } = useFoodReviews();
  const [failure, setFailure] = useState<{ text: string; error: unknown } | null>(null);
  const text = items
    .filter(hasPendingPhrase)
    .map((item) => item.pendingPhrase)
    .join('\n');
  const error = failure?.text === text ? failure.error : null;
  const isResolving = text !== '' && !error;

  useEffect(() => {
    if (!isResolving) return;
    let isCurrent = true;

    async function resolvePhrases(): Promise<void> {
      const body = { text, localDate: today, locale: getDeviceLocale() };
      const { items: draftItems, modelErrorCode } = await readData(api.POST('/coach/draft-food', { body }));
      if (!isCurrent) return;
      const canRetry = modelErrorCode !== null && modelErrorCode !== 'model_not_configured';
      // Without the model, each phrase yields one item, so the unmatched ones can keep their phrases for a retry.
      const keptPhrases = canRetry ? text.split('\n') : [];
      const resolvedItems = draftItems.map((item, index) => ({ ...item, pendingPhrase: keptPhrases[index] }));
      if (canRetry)
        setFailure({ text, error: new ApiError(modelErrorCode, null, 'The model left phrases unresolved') });
      updateReview(id, (review) => ({ items: replacePendingItems(review.items, resolvedItems) }));
    }

    resolvePhrases().catch((requestError: unknown) => isCurrent && setFailure({ text, error: requestError }));
    return () => {
      isCurrent = false;
    };
  }, [api, id, isResolving, text, today, updateReview]);

  return { isResolving, error, retryResolution: () => setFailure(null) };
}
