import type { ReactElement } from 'react';

import { MealPhotoScreen } from '@/components/food/capture/MealPhotoScreen';

export default function MealPhotoRoute(): ReactElement {
  return <MealPhotoScreen initialMode="photo" />;
}
