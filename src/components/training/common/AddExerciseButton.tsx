import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/controls/Button';
import type { Exercise } from '@core/training/exerciseOptions';

import { ExercisePicker } from '../library/ExercisePicker';

export function AddExerciseButton({ onAdd }: { onAdd: (exercise: Exercise) => unknown }): ReactElement {
  const [isPicking, setIsPicking] = useState(false);

  function addExercise(exercise: Exercise): void {
    setIsPicking(false);
    onAdd(exercise);
  }

  return (
    <>
      <Button label="Add exercise" icon={Plus} variant="secondary" onPress={() => setIsPicking(true)} />
      <ExercisePicker
        visible={isPicking}
        title="Add exercise"
        onSelect={addExercise}
        onClose={() => setIsPicking(false)}
      />
    </>
  );
}
