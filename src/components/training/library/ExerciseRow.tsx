import type { ReactElement } from 'react';

import { ExerciseThumbnail } from '@/components/training/demo/ExerciseThumbnail';
import { ListRow } from '@/components/ui/layout/ListRow';
import { EQUIPMENT_LABELS, type Exercise, MUSCLE_LABELS } from '@core/training/exerciseOptions';

const THUMBNAIL_SIZE = 56;

interface ExerciseRowProps {
  exercise: Exercise;
  onPress: (exercise: Exercise) => void;
}

export function ExerciseRow({ exercise, onPress }: ExerciseRowProps): ReactElement {
  const details = [MUSCLE_LABELS[exercise.primaryMuscle], EQUIPMENT_LABELS[exercise.equipment]];
  return (
    <ListRow
      title={exercise.name}
      subtitle={(exercise.custom ? [...details, 'Custom'] : details).join(' · ')}
      leading={<ExerciseThumbnail exercise={exercise} size={THUMBNAIL_SIZE} />}
      onPress={() => onPress(exercise)}
    />
  );
}
