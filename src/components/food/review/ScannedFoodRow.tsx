import { formatNumber } from '@core/units/formatNumber';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/controls/Chip';
import { Divider } from '@/components/ui/layout/Card';
import { Row } from '@/components/ui/layout/Flex';
import { Text } from '@/components/ui/Text';
import type { ReviewItem } from '@/lib/food/foodReview';

/** Shows what a barcode matched, so that the member can compare it with the label and correct it. */
export function ScannedFoodRow({ reviewId, item }: { reviewId: string; item: ReviewItem }): ReactElement | null {
  const food = item.scannedFood;
  if (!food) return null;
  return (
    <>
      <Divider />
      <Row>
        <Text variant="caption" color="textTertiary" fill>
          {[food.brand, `${formatNumber(food.kcalPer100g)} kcal per 100 g`].filter(Boolean).join('\n')}
        </Text>
        <Chip
          icon={Pencil}
          label="Correct it"
          onPress={() => router.push({ pathname: '/food/items/new', params: { reviewId, itemId: item.id } })}
        />
      </Row>
    </>
  );
}
