import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { shallow } from 'zustand/shallow';

import { useRecords } from '@/hooks/useRecords';
import { useSaveChanges } from '@/hooks/useSaveChanges';
import { playSuccessHaptic } from '@/lib/haptics';
import {
  type CustomExerciseErrors,
  type CustomExerciseInput,
  parseCustomExercise,
} from '@core/training/catalog/customExerciseInput';
import type { Exercise } from '@core/training/exerciseOptions';

interface CustomExerciseForm {
  input: CustomExerciseInput;
  /** Empty until the first attempt to save. */
  errors: CustomExerciseErrors;
  hasUnsavedInput: boolean;
  updateInput: (changes: Partial<CustomExerciseInput>) => void;
  /** Resolves with null if the input is invalid or the save failed. */
  saveExercise: () => Promise<Exercise | null>;
}

export function useCustomExerciseForm(editedExercise: Exercise | undefined, initialName: string): CustomExerciseForm {
  const customExercises = useRecords('exercises');
  const saveChanges = useSaveChanges();
  const initialInput: CustomExerciseInput = {
    name: editedExercise?.name ?? initialName,
    primaryMuscle: editedExercise?.primaryMuscle ?? null,
    equipment: editedExercise?.equipment ?? null,
    measure: editedExercise?.measure ?? null,
    videoLink: editedExercise?.demoUrl ?? '',
  };
  const [id] = useState(() => editedExercise?.id ?? randomUUID());
  const [input, setInput] = useState(initialInput);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const otherExercises = customExercises.filter((exercise) => exercise.id !== id);
  const { fields, errors } = parseCustomExercise(input, otherExercises);

  async function saveExercise(): Promise<Exercise | null> {
    setIsSubmitted(true);
    if (!fields) return null;

    const record = { ...fields, id, secondaryMuscles: editedExercise?.secondaryMuscles ?? [], custom: true as const };
    if (!(await saveChanges([{ entity: 'exercises', record }]))) return null;
    playSuccessHaptic();
    return record;
  }

  return {
    input,
    errors: isSubmitted ? errors : {},
    hasUnsavedInput: !shallow(input, initialInput),
    updateInput: (changes) => setInput((current) => ({ ...current, ...changes })),
    saveExercise,
  };
}
