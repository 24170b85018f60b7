import { createFoodItemInput, EMPTY_FOOD_ITEM_INPUT } from '@core/nutrition/diary/foodItemInput';
import { createItemName } from '@core/nutrition/diary/draftItems';
import { useLocalSearchParams } from 'expo-router';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { useReviewDestination } from '@/hooks/food/useReviewDestination';
import { useRecord } from '@/hooks/useRecords';
import { closeScreen } from '@/lib/navigation';

import { CustomFoodForm } from './CustomFoodForm';

/** Creates a food or corrects a scanned one. With a `meal` or `reviewId` parameter, the saved food goes to the review sheet. */
export function NewFoodScreen(): ReactElement {
  const {
    name = '',
    barcode = '',
    meal,
    reviewId,
  } = useLocalSearchParams<{ name?: string; barcode?: string; meal?: string; reviewId?: string }>();
  const { foodToCorrect, reviewFood } = useReviewDestination();
  const foodItem = useRecord('food-items', foodToCorrect?.id);

  if (foodToCorrect) {
    return (
      <CustomFoodForm
        title="Correct this food"
        initialInput={createFoodItemInput(foodToCorrect)}
        foodItem={foodItem}
        allergens={foodToCorrect.allergens}
        onSaved={reviewFood}
      >
        <Notice icon={ScanBarcode} message="Your version is used whenever you scan this barcode." />
      </CustomFoodForm>
    );
  }
  return (
    <CustomFoodForm
      title="New food"
      initialInput={{ ...EMPTY_FOOD_ITEM_INPUT, name: createItemName(name), barcode }}
      foodItem={null}
      allergens={null}
      onSaved={meal || reviewId ? reviewFood : closeScreen}
    >
      {barcode !== '' && (
        <Notice icon={ScanBarcode} message="Enter this product once, and its barcode finds it from then on." />
      )}
    </CustomFoodForm>
  );
}
