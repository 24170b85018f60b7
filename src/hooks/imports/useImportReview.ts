import { sortItems } from '@core/collections/lists';
import { applyExerciseMatches, type ExerciseMatch, listExerciseMatches } from '@core/imports/exerciseMatches';
import type { ImportItem } from '@core/imports/importItems';
import { applyFileUnits, type FileUnits, listUnitlessExamples, type UnitlessExample } from '@core/imports/importUnits';
import type { SkippedRow } from '@core/records/schemas/importPreview';
import { useMemo, useState } from 'react';

import { useRecords } from '@/hooks/useRecords';
import type { FileContent } from '@/lib/imports/readImportFile';

export interface ImportReview {
  /** What Import would save, given the member's answers so far. */
  items: ImportItem[];
  unitlessExamples: UnitlessExample[];
  fileUnits: FileUnits;
  matches: ExerciseMatch[];
  skippedRows: SkippedRow[];
  skippedRowCount: number;
  chooseUnits: (answer: FileUnits) => void;
  chooseExercise: (name: string, exerciseId: string) => void;
}

export function useImportReview({ newItems, skippedRows, skippedRowCount }: FileContent): ImportReview {
  const customExercises = useRecords('exercises');
  const [fileUnits, setFileUnits] = useState<FileUnits>({});
  const [chosenIdsByName, setChosenIdsByName] = useState(new Map<string, string>());

  const unitlessExamples = useMemo(() => listUnitlessExamples(newItems), [newItems]);
  const converted = useMemo(() => applyFileUnits(newItems, fileUnits), [newItems, fileUnits]);
  const matches = useMemo(
    () => listExerciseMatches(converted.items, customExercises, chosenIdsByName),
    [converted, customExercises, chosenIdsByName],
  );
  const items = useMemo(() => applyExerciseMatches(converted.items, matches), [converted, matches]);

  return {
    items,
    unitlessExamples,
    fileUnits,
    matches,
    skippedRows: sortItems([...skippedRows, ...converted.skippedRows], ({ line }) => line),
    skippedRowCount: skippedRowCount + converted.skippedRows.length,
    chooseUnits: (answer) => setFileUnits((current) => ({ ...current, ...answer })),
    chooseExercise: (name, exerciseId) => setChosenIdsByName((current) => new Map(current).set(name, exerciseId)),
  };
}
