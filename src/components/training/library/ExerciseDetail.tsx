import { type ReactElement, useMemo } from 'react';

import { ExerciseProgress } from '@/components/training/ExerciseProgress';
import { ListCard } from '@/components/ui/layout/Card';
import { Section } from '@/components/ui/layout/Section';
import { findBuiltInExercise } from '@core/training/catalog/builtInExercises';
import { findAlternatives } from '@core/training/catalog/findAlternatives';
import type { Exercise } from '@core/training/exerciseOptions';

import { CustomExerciseActions } from './CustomExerciseActions';
import { ExerciseDemoCard } from './ExerciseDemoCard';
import { ExerciseFacts } from './ExerciseFacts';
import { ExerciseInstructions } from './ExerciseInstructions';
import { ExerciseRow } from './ExerciseRow';
import { ExerciseVideo } from './ExerciseVideo';
import { openExercise } from './openExercise';

const ALTERNATIVE_COUNT = 5;

export function ExerciseDetail({ exercise }: { exercise: Exercise }): ReactElement {
  const builtInExercise = findBuiltInExercise(exercise.id);
  const alternatives = useMemo(() => findAlternatives(exercise, ALTERNATIVE_COUNT), [exercise]);

  return (
    <>
      {builtInExercise && <ExerciseDemoCard exercise={builtInExercise} />}
      {exercise.demoUrl ? <ExerciseVideo key={exercise.demoUrl} url={exercise.demoUrl} /> : null}
      <ExerciseFacts exercise={exercise} />
      {builtInExercise ? (
        <ExerciseInstructions exercise={builtInExercise} />
      ) : (
        <CustomExerciseActions exerciseId={exercise.id} />
      )}
      <ExerciseProgress exerciseId={exercise.id} />
      <Section title="Alternatives">
        <ListCard>
          {alternatives.map((alternative) => (
            <ExerciseRow key={alternative.id} exercise={alternative} onPress={openExercise} />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
