import { scaleItem } from '@core/nutrition/diary/draftItems';
import { formatServing } from '@core/nutrition/diary/formatServing';
import { MEAL_LABELS } from '@core/nutrition/diary/meals';
import { formatTotals } from '@core/nutrition/diary/servingTotals';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactElement, useState } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { DateChip } from '@/components/ui/controls/DateTimeChips';
import { Row } from '@/components/ui/layout/Flex';
import { useFoodReviews } from '@/hooks/food/useFoodDrafts';
import { useItemWarnings } from '@/hooks/food/useItemWarnings';
import { openCoach } from '@/lib/coach/openCoach';
import { describeFoods } from '@/lib/food/describeLog';
import type { FoodReview } from '@/lib/food/foodReview';

/** The controls that apply to the whole meal. */
export function ReviewTools({ review }: { review: FoodReview }): ReactElement {
  const { updateReview } = useFoodReviews();
  const listWarnings = useItemWarnings();
  // Switching off doubles only the items that were halved, not those added since.
  const [halvedIds, setHalvedIds] = useState<string[] | null>(null);

  function toggleHalf(): void {
    const itemIds = halvedIds ?? review.items.map(({ id }) => id);
    const factor = halvedIds ? 2 : 0.5;
    updateReview(review.id, ({ items }) => ({
      items: items.map((item) => (itemIds.includes(item.id) ? scaleItem(item, factor) : item)),
    }));
    setHalvedIds(halvedIds ? null : itemIds);
  }

  function askCoach(): void {
    const lines = review.items.map((item) => {
      const facts = [formatServing(item), formatTotals(item), ...listWarnings([item]).conflicts];
      return `${item.name}: ${facts.filter(Boolean).join(', ')}`;
    });
    const title = `${MEAL_LABELS[review.meal]} · ${describeFoods(review.items)}`;
    openCoach({ screen: 'review', title, details: lines.join('\n') });
  }

  return (
    <Row gap={6} wrap>
      <DateChip label="Day" value={review.date} onChange={(date) => updateReview(review.id, () => ({ date }))} />
      <Chip label="Half" isSelected={halvedIds !== null} onPress={toggleHalf} />
      <Chip icon={MessageCircle} label="Ask your coach" onPress={askCoach} />
    </Row>
  );
}
