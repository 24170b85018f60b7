import type { ReactElement } from 'react';

import { ErrorNotice } from '@/components/ui/feedback/ErrorNotice';
import { Notice } from '@/components/ui/feedback/Notice';
import { usePendingPhrases } from '@/hooks/food/usePendingPhrases';
import type { FoodReview } from '@/lib/food/foodReview';

const ERROR_MESSAGES = {
  network_error: 'Your coach can estimate the rest when you’re back online. This draft stays on your phone.',
};

/** Resolves the review's unmatched phrases on the server, and shows the progress or the failure. */
export function PendingPhraseStatus({ review }: { review: FoodReview }): ReactElement {
  const { isResolving, error, retryResolution } = usePendingPhrases(review);
  if (isResolving) return <Notice message="Looking up the foods that didn’t match…" />;
  return <ErrorNotice error={error} messages={ERROR_MESSAGES} onRetry={retryResolution} />;
}
