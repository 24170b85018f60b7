import type { TrainingContext } from '@core/training/progression/prescribeWorkout';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { createTableHistoryLookup } from '@/lib/training/createTableHistoryLookup';

import { useMember } from '../useMember';
import { useProfile } from '../useProfile';
import { useExerciseLookup } from './library/useExerciseLookup';

/** Returns what progression reads. Its history covers only recent months until `useIsHistoryLoaded` is true. */
export function useTrainingContext(): TrainingContext {
  const { state } = useMember().recordStore;
  const sessionTable = useStore(state, ({ tables }) => tables['workout-sessions']);
  const setTable = useStore(state, ({ tables }) => tables['set-logs']);
  const findExercise = useExerciseLookup();
  const loadSettings = useProfile();
  return useMemo(
    () => ({ findExercise, loadSettings, getHistory: createTableHistoryLookup(sessionTable, setTable) }),
    [findExercise, loadSettings, sessionTable, setTable],
  );
}
