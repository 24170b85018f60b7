import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { VoiceCaptureScreen } from '@/components/capture/VoiceCaptureScreen';
import { useMealParser } from '@/hooks/food/useMealParser';
import { useMealSlotParams } from '@/hooks/food/useMealSlotParams';
import { useOpenFoodReview } from '@/hooks/food/useOpenFoodReview';

export function MealVoiceScreen(): ReactElement {
  const slot = useMealSlotParams();
  const parseMeal = useMealParser();
  const openReview = useOpenFoodReview();

  async function reviewTranscript(transcript: string): Promise<void> {
    const { items, statedSlot } = parseMeal(transcript);
    openReview({ ...slot, ...statedSlot, items, method: 'voice', note: `“${transcript}”` }, 'replace');
  }

  return (
    <VoiceCaptureScreen
      title="Say what you ate"
      example="Two eggs, a slice of toast and a latte"
      draftName="food/voice"
      onSubmit={reviewTranscript}
      onTypeInstead={() => router.dismissTo({ pathname: '/food/add', params: { ...slot } })}
    />
  );
}
