import type { ReactElement } from 'react';

import { MealPhotoScreen } from '@/components/food/capture/MealPhotoScreen';

export default function MealVideoRoute(): ReactElement {
  return <MealPhotoScreen initialMode="pan" />;
}
