import { router } from 'expo-router';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';

import { IconButton } from '@/components/ui/controls/IconButton';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Text } from '@/components/ui/Text';
import { useFoodReviews } from '@/hooks/food/useFoodDrafts';
import { useToday } from '@/hooks/useNow';
import { describeMealSlot, joinFoodNames } from '@/lib/food/describeLog';
import type { FoodReview } from '@/lib/food/foodReview';
import { showToast } from '@/lib/toasts';

/** The drafts that were left on the review sheet, to finish or discard. */
export function UnsavedMeals(): ReactElement | null {
  const { reviews, addReview, removeReview } = useFoodReviews();
  const today = useToday();
  if (reviews.length === 0) return null;

  function discardReview(review: FoodReview): void {
    removeReview(review.id);
    showToast({ message: 'Draft discarded', action: { label: 'Undo', onPress: () => addReview(review) } });
  }

  return (
    <ListCard>
      {reviews.map((review) => (
        <ListRow
          key={review.id}
          icon={Clock}
          iconColor="warning"
          title={`Not saved: ${describeMealSlot(review, today)}`}
          onPress={() => router.push({ pathname: '/food/review', params: { id: review.id } })}
          control={
            <IconButton
              icon={X}
              variant="plain"
              color="textTertiary"
              label="Discard this draft"
              onPress={() => discardReview(review)}
            />
          }
        >
          <Text variant="caption" color="textTertiary" numberOfLines={1}>
            {joinFoodNames(review.items)}
          </Text>
        </ListRow>
      ))}
    </ListCard>
  );
}
