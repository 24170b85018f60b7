import { MAX_WORKOUT_PHOTO_COUNT, type WorkoutDraft } from '@core/training/capture/workoutDraft';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { PhotoCaptureScreen } from '@/components/capture/PhotoCaptureScreen';
import { useReplaceWorkoutDraft } from '@/hooks/training/useWorkoutDraft';
import { useApi } from '@/hooks/useMember';
import { readData } from '@/lib/api/apiClient';

export function WorkoutCaptureScreen(): ReactElement {
  const api = useApi();
  const replaceDraft = useReplaceWorkoutDraft();

  function reviewDraft(draft: WorkoutDraft): void {
    replaceDraft(draft);
    router.replace('/workouts/draft');
  }

  return (
    <PhotoCaptureScreen
      title="Capture a workout"
      hint="A whiteboard, a notebook or another app"
      draftName="workout-photos"
      progressLabel="Reading the workout…"
      maxPhotoCount={MAX_WORKOUT_PHOTO_COUNT}
      sendRequest={(mediaIds) => readData(api.POST('/coach/workout', { body: { mediaIds } }))}
      onResult={reviewDraft}
      onTypeInstead={() => router.replace('/workouts/draft')}
      errorMessages={{ workout_not_found: 'Couldn’t find a workout in this picture. Try a closer one, or type it.' }}
    />
  );
}
