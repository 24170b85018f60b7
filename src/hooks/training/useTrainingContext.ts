import type { TrainingContext } from '@core/training/progression/prescribeWorkout';
import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { combineMonthLookups, listMonthLookups } from '@/lib/training/monthLookups';

import { useMember } from '../useMember';
import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useExerciseLookup } from './library/useExerciseLookup';

/** Returns what progression reads. Its history covers only recent months until `useIsHistoryLoaded` is true. */
export function useTrainingContext(): TrainingContext {
  const monthLookups = useStore(useMember().recordStore.state, useShallow(listMonthLookups));
  const findExercise = useExerciseLookup();
  const loadSettings = useProfile();
  const today = useToday();
  return useMemo(
    () => ({ findExercise, loadSettings, today, getHistory: combineMonthLookups(monthLookups) }),
    [findExercise, loadSettings, today, monthLookups],
  );
}
