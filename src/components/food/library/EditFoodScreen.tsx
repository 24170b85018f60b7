import { createFoodItemInput } from '@core/nutrition/diary/foodItemInput';
import { useLocalSearchParams } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/feedback/Notice';
import { useLastPresentValue } from '@/hooks/food/useLastPresentValue';
import { useRecord } from '@/hooks/useRecords';
import { closeScreen } from '@/lib/navigation';

import { MissingFoodScreen } from '../MissingFoodScreen';
import { CustomFoodForm } from './CustomFoodForm';

const TITLE = 'Edit food';

export function EditFoodScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const foodItem = useLastPresentValue(useRecord('food-items', id));
  if (!foodItem) return <MissingFoodScreen title={TITLE} message="This food was deleted." />;
  return (
    <CustomFoodForm
      title={TITLE}
      initialInput={createFoodItemInput(foodItem)}
      foodItem={foodItem}
      allergens={foodItem.allergens}
      onSaved={closeScreen}
    >
      <Notice icon={Info} message="Changes apply from now on. What you’ve already logged stays as it is." />
    </CustomFoodForm>
  );
}
