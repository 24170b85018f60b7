import { useMemo } from 'react';

import { useRecords } from '@/hooks/useRecords';
import { findAlternatives } from '@core/training/catalog/findAlternatives';
import { type ExerciseSearch, searchExercises } from '@core/training/catalog/searchExercises';
import type { Exercise } from '@core/training/exerciseOptions';
import { formatCount } from '@core/units/formatNumber';

const SUGGESTION_COUNT = 6;

export type ExerciseListItem =
  | { type: 'heading'; key: string; title: string }
  | { type: 'exercise'; key: string; exercise: Exercise; isFirst: boolean; isLast: boolean };

function createSection(sectionKey: string, title: string, exercises: Exercise[]): ExerciseListItem[] {
  if (exercises.length === 0) return [];
  const rows = exercises.map((exercise, index): ExerciseListItem => ({
    type: 'exercise',
    key: exercise.id,
    exercise,
    isFirst: index === 0,
    isLast: index === exercises.length - 1,
  }));
  return [{ type: 'heading', key: sectionKey, title }, ...rows];
}

/** Returns the rows for `search`. Until the member searches or filters, the alternatives to `similarTo` come first. */
export function useExerciseListItems(search: ExerciseSearch, similarTo: Exercise | null): ExerciseListItem[] {
  const customExercises = useRecords('exercises');

  return useMemo(() => {
    const isSearching = Boolean(search.query.trim() || search.muscle || search.equipment);
    const suggestions: Exercise[] = similarTo && !isSearching ? findAlternatives(similarTo, SUGGESTION_COUNT) : [];
    const results = searchExercises(search, customExercises).filter(
      (exercise) => exercise.id !== similarTo?.id && !suggestions.includes(exercise),
    );
    const resultsTitle = suggestions.length > 0 ? 'Everything else' : formatCount(results.length, 'exercise');
    return [
      ...createSection('suggestions', `Similar to ${similarTo?.name}`, suggestions),
      ...createSection('results', resultsTitle, results),
    ];
  }, [search, similarTo, customExercises]);
}
