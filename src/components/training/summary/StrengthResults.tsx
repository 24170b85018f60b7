import type { Exercise } from '@core/training/exerciseOptions';
import { createDefaultItem } from '@core/training/schedule/planItems';
import { getNextSetIndex } from '@core/training/session/exerciseLogs';
import { summarizeExercises } from '@core/training/session/summarizeSession';
import { createSetLog, isWorkingSet, type LoggedSet, type Session } from '@core/training/workoutRecords';
import { randomUUID } from 'expo-crypto';
import Trophy from 'lucide-react-native/icons/trophy';
import { type ReactElement, useState } from 'react';

import { Skeleton } from '@/components/ui/feedback/Skeleton';
import { ListCard } from '@/components/ui/layout/Card';
import { ListRow } from '@/components/ui/layout/ListRow';
import { Section } from '@/components/ui/layout/Section';
import { useTrainingContext } from '@/hooks/training/useTrainingContext';
import { useIsHistoryLoaded } from '@/hooks/useRecords';

import { AddExerciseButton } from '../common/AddExerciseButton';
import { getExerciseName } from '../common/WorkoutExerciseRow';
import { SetEditSheet } from '../sets/SetEditSheet';
import { ExerciseResultCard } from './ExerciseResultCard';
import { WorkedMuscles } from './WorkedMuscles';

export function StrengthResults({ session, sets }: { session: Session; sets: readonly LoggedSet[] }): ReactElement {
  const context = useTrainingContext();
  const [editedSet, setEditedSet] = useState<LoggedSet | null>(null);
  if (!useIsHistoryLoaded()) return <Skeleton height={240} />;

  const summaries = summarizeExercises(session, sets, context);
  const recordNames = summaries
    .filter(({ newRecords }) => newRecords.length > 0)
    .map(({ exerciseId }) => getExerciseName(context.findExercise(exerciseId)));
  const editedExercise = editedSet && context.findExercise(editedSet.exerciseId);

  /** Opens an unsaved set that repeats the exercise's last one. */
  function addSet(exercise: Exercise | null): void {
    if (!exercise) return;
    const exerciseSets = summaries.find(({ exerciseId }) => exerciseId === exercise.id)?.sets ?? [];
    const { exerciseId, reps, durationSeconds } = createDefaultItem(exercise);
    const template = exerciseSets.filter(isWorkingSet).at(-1) ?? { exerciseId, reps, durationSeconds };
    setEditedSet(createSetLog(session, { ...template, id: randomUUID(), setIndex: getNextSetIndex(exerciseSets) }));
  }

  return (
    <>
      {recordNames.length > 0 && (
        <ListCard>
          <ListRow
            icon={Trophy}
            iconColor="intake"
            title={recordNames.length === 1 ? 'New record' : 'New records'}
            subtitle={recordNames.join(', ')}
          />
        </ListCard>
      )}
      <WorkedMuscles sets={sets} />
      <Section title="Exercises">
        {summaries.map((summary) => (
          <ExerciseResultCard
            key={summary.exerciseId}
            summary={summary}
            onEditSet={setEditedSet}
            onAddSet={() => addSet(context.findExercise(summary.exerciseId))}
          />
        ))}
        <AddExerciseButton onAdd={addSet} />
      </Section>
      {editedSet && editedExercise && (
        <SetEditSheet set={editedSet} exercise={editedExercise} onClose={() => setEditedSet(null)} />
      )}
    </>
  );
}
