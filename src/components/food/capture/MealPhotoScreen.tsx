import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoCaptureScreen } from '@/components/capture/PhotoCaptureScreen';
import { useMealSlotParams } from '@/hooks/food/useMealSlotParams';
import { useOpenFoodReview } from '@/hooks/food/useOpenFoodReview';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';

const ERROR_MESSAGES = {
  no_food_found: 'Your coach couldn’t see any food there. Get closer and try again, or type it.',
};
const SOURCES = {
  photo: { method: 'photo', note: 'From your photo. Amounts are hard to see, so check them.' },
  pan: { method: 'video', note: 'From your video scan. Amounts are hard to see, so check them.' },
} as const;

export function MealPhotoScreen({ initialMode }: { initialMode: keyof typeof SOURCES }): ReactElement {
  const api = useApi();
  const slot = useMealSlotParams();
  const openReview = useOpenFoodReview();
  return (
    <PhotoCaptureScreen
      canPan
      initialMode={initialMode}
      title="Show your meal"
      hint="Fit the whole plate in"
      draftName="food/photo"
      progressLabel="Looking at your meal…"
      errorMessages={ERROR_MESSAGES}
      sendRequest={(mediaIds) => readData(api.POST('/coach/draft-food', { body: { mediaIds, localDate: slot.date } }))}
      onResult={({ items }, { mode }) => openReview({ ...slot, ...SOURCES[mode], items }, 'replace')}
      onTypeInstead={() => router.dismissTo({ pathname: '/food/add', params: { ...slot } })}
    />
  );
}
