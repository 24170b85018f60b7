import {
  createDraftExercise,
  type DraftExercise,
  getDraftTarget,
  swapDraftExercise,
  updateDraftSets,
} from '@core/training/capture/workoutDraft';
import type { Exercise } from '@core/training/exerciseOptions';
import { formatSets } from '@core/training/formatTraining';
import { findAdditionProblem } from '@core/training/schedule/editPlanDay';
import { moveItem } from '@core/training/schedule/planItems';
import type { ReactElement } from 'react';

import { useExerciseLookup } from '@/hooks/training/library/useExerciseLookup';
import { useProfile } from '@/hooks/useProfile';
import { showToast } from '@/lib/toasts';

import { AddExerciseButton } from '../common/AddExerciseButton';
import { type EditableExercise, ExerciseListEditor } from '../common/ExerciseListEditor';

interface DraftExercisesProps {
  exercises: DraftExercise[];
  onChange: (exercises: DraftExercise[]) => void;
}

export function DraftExercises({ exercises, onChange }: DraftExercisesProps): ReactElement {
  const { units } = useProfile();
  const findExercise = useExerciseLookup();

  /** Applies `nextExercises`, which add `exercise`, unless it is a duplicate or the draft is full. */
  function applyAddition(exercise: Exercise, nextExercises: DraftExercise[]): void {
    const problem = findAdditionProblem(exercises, exercise.id);
    if (problem) showToast({ message: problem });
    else onChange(nextExercises);
  }

  function createRow(entry: DraftExercise, index: number): EditableExercise {
    const exercise = entry.exerciseId ? findExercise(entry.exerciseId) : null;
    const name = exercise?.name ?? entry.name;
    const replaceEntry = (newEntry: DraftExercise): DraftExercise[] =>
      exercises.map((other) => (other === entry ? newEntry : other));
    return {
      name,
      exercise,
      target: getDraftTarget(entry.sets),
      summary: formatSets(entry.sets, units),
      note: name.toLowerCase() === entry.name.toLowerCase() ? null : `From “${entry.name}”`,
      onUpdate: (changes) => onChange(replaceEntry({ ...entry, sets: updateDraftSets(entry.sets, changes) })),
      onSwap: (replacement) => applyAddition(replacement, replaceEntry(swapDraftExercise(entry, replacement))),
      onMove: (offset) => onChange(moveItem(exercises, index, offset)),
      onRemove() {
        onChange(exercises.filter((other) => other !== entry));
        showToast({ message: `${name} removed`, action: { label: 'Undo', onPress: () => onChange(exercises) } });
      },
    };
  }

  return (
    <>
      <ExerciseListEditor rows={exercises.map(createRow)} />
      <AddExerciseButton onAdd={(exercise) => applyAddition(exercise, [...exercises, createDraftExercise(exercise)])} />
    </>
  );
}
