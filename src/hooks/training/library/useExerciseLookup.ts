import { useMemo } from 'react';

import { useMember } from '@/hooks/useMember';
import { useRecords } from '@/hooks/useRecords';
import { findBuiltInExercise } from '@core/training/catalog/builtInExercises';
import type { Exercise } from '@core/training/exerciseOptions';

/** Resolves a built-in or custom exercise id. A deleted custom exercise still resolves, so logged sets keep its name. */
export function useExerciseLookup(): (id: string) => Exercise | null {
  const { recordStore } = useMember();
  const customExercises = useRecords('exercises');

  return useMemo(() => {
    const customExercisesById = new Map(customExercises.map((exercise) => [exercise.id, exercise]));
    return (id) => customExercisesById.get(id) ?? findBuiltInExercise(id) ?? recordStore.getRecord('exercises', id);
  }, [customExercises, recordStore]);
}
