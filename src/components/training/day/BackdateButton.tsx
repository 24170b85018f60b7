import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { Button } from '@/components/ui/controls/Button';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useReplaceWorkoutDraft } from '@/hooks/training/useWorkoutDraft';
import { advanceToRoute } from '@/lib/training/trainingRoutes';
import { createDraftSets } from '@core/training/capture/workoutDraft';
import { prescribeWorkout } from '@core/training/progression/prescribeWorkout';
import type { PlanDay } from '@core/training/workoutRecords';

import { getExerciseName } from '../common/WorkoutExerciseRow';

/** Opens a past day's targets as a draft, to be corrected and saved on that date. */
export function BackdateButton({ day }: { day: PlanDay }): ReactElement {
  const context = useTrainingContext();
  const replaceDraft = useReplaceWorkoutDraft();

  function openDraft(): void {
    const exercises = prescribeWorkout({ day, isLighter: false }, context).items.map((item) => ({
      exerciseId: item.exerciseId,
      name: getExerciseName(context.findExercise(item.exerciseId)),
      sets: createDraftSets(item),
    }));
    replaceDraft({
      title: day.title,
      exercises,
      cardio: null,
      planDay: { id: day.id, date: day.date, isDeload: day.isDeload },
    });
    advanceToRoute('/workouts/draft');
  }

  return <Button label="I already did it" icon={Check} variant="secondary" onPress={openDraft} />;
}
