import { showToast } from '@/lib/toasts';
import type { WorkoutDraft } from '@core/training/capture/workoutDraft';

import { useDraft } from '../useDraft';

/** The captured or typed workout under review. It survives a restart. */
export function useWorkoutDraft(): [WorkoutDraft | null, (draft: WorkoutDraft | null) => void] {
  return useDraft<WorkoutDraft>('workout-draft');
}

/** Returns the function that starts a new draft. It offers Undo when that overwrites an unsaved one. */
export function useReplaceWorkoutDraft(): (draft: WorkoutDraft) => void {
  const [previousDraft, setDraft] = useWorkoutDraft();
  return (draft) => {
    setDraft(draft);
    if (!previousDraft?.exercises.length) return;
    showToast({
      message: 'This replaced your earlier draft',
      action: { label: 'Undo', onPress: () => setDraft(previousDraft) },
    });
  };
}
