import type { WorkoutDraft } from '@core/training/capture/workoutDraft';

import { useDraft } from '../useDraft';

/** The captured or typed workout under review. It survives a restart. */
export function useWorkoutDraft(): [WorkoutDraft | null, (draft: WorkoutDraft | null) => void] {
  return useDraft<WorkoutDraft>('workout-draft');
}
