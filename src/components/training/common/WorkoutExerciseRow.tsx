import type { Exercise } from '@core/training/exerciseOptions';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import type { ComponentProps, ReactElement } from 'react';

import { IconTile } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/layout/ListRow';
import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';

import { ExerciseThumbnail } from '../demo/ExerciseThumbnail';
import { openExercise } from '../library/openExercise';

const THUMBNAIL_SIZE = 52;

interface WorkoutExerciseRowProps extends Partial<ComponentProps<typeof ListRow>> {
  exerciseId: string | null;
}

/** An id can come from a newer catalog on another phone. */
export function getExerciseName(exercise: Exercise | null): string {
  return exercise?.name ?? 'Unknown exercise';
}

/** A row with an exercise's picture and name. By default it opens the exercise's demo and records. */
export function WorkoutExerciseRow({ exerciseId, ...rowProps }: WorkoutExerciseRowProps): ReactElement {
  const findExercise = useExerciseLookup();
  const exercise = exerciseId ? findExercise(exerciseId) : null;
  if (!exercise) {
    const leading = <IconTile icon={CircleQuestionMark} color="warning" size={THUMBNAIL_SIZE} />;
    return <ListRow title={getExerciseName(null)} leading={leading} {...rowProps} />;
  }
  return (
    <ListRow
      title={exercise.name}
      leading={<ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />}
      onPress={() => openExercise(exercise)}
      {...rowProps}
    />
  );
}
