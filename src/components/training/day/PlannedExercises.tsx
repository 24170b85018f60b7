import type { PlanItem } from '@core/records/schemas/workout';
import type { Exercise } from '@core/training/exerciseOptions';
import { formatTarget } from '@core/training/formatTraining';
import { prescribeExercise } from '@core/training/progression/prescribeWorkout';
import { createRepeatedItem } from '@core/training/schedule/planItems';
import type { ScheduledWorkout } from '@core/training/schedule/scheduledWorkouts';
import type { ReactElement } from 'react';

import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { usePlanDayEditor } from '@/hooks/training/usePlanDayEditor';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useProfile } from '@/hooks/useProfile';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { AddExerciseButton } from '../common/AddExerciseButton';
import { type EditableExercise, ExerciseListEditor } from '../common/ExerciseListEditor';
import { getExerciseName, WorkoutExerciseRow } from '../common/WorkoutExerciseRow';

/** The targets of a workout that has started or passed. */
export function FixedExercises({ items }: { items: readonly PlanItem[] }): ReactElement {
  const { units } = useProfile();
  return (
    <ListCard>
      {items.map((item) => (
        <WorkoutExerciseRow key={item.exerciseId} exerciseId={item.exerciseId} subtitle={formatTarget(item, units)} />
      ))}
    </ListCard>
  );
}

/** The computed targets of an upcoming workout. Edits apply to its full version. */
export function EditableExercises({ workout: { day, isLighter } }: { workout: ScheduledWorkout }): ReactElement {
  const context = useTrainingContext();
  const { editDay, editRestOfPlan } = usePlanDayEditor(day);
  if (!useIsHistoryLoaded()) return <Skeleton height={320} />;

  function createRow(item: PlanItem): EditableExercise {
    const { exerciseId } = item;
    const exercise = context.findExercise(exerciseId);
    const prescribedItem = prescribeExercise(item, isLighter, context, day.isDeload);
    return {
      exercise,
      name: getExerciseName(exercise),
      target: prescribeExercise(item, false, context, day.isDeload),
      summary: formatTarget(prescribedItem, context.loadSettings.units),
      note: prescribedItem.reason,
      onUpdate: (changes) => editDay({ type: 'update', exerciseId, changes }, 'Target changed'),
      onSwap: (replacement) => editDay({ type: 'swap', exerciseId, replacement }, 'Exercise swapped'),
      onSwapRemaining: day.goalId
        ? (replacement) => editRestOfPlan({ type: 'swap', exerciseId, replacement })
        : undefined,
      onMove: (offset) => editDay({ type: 'reorder', exerciseId, offset }),
      onRemove: () => editDay({ type: 'remove', exerciseId }, 'Exercise removed'),
    };
  }

  function addExercise(exercise: Exercise): void {
    editDay({ type: 'add', item: createRepeatedItem(exercise, context.getHistory(exercise.id)[0]) }, 'Exercise added');
  }

  return (
    <>
      <ExerciseListEditor rows={day.items.map(createRow)} />
      <AddExerciseButton onAdd={addExercise} />
    </>
  );
}
