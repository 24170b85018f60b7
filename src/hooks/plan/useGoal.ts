import { sortItems } from '@core/collections/lists';
import type { LocalDate } from '@core/dates/localDate';
import { findActiveGoal, getTargetsOnDate } from '@core/plan/goalHistory';
import type { Chapter, Goal, Targets } from '@core/records/schemas/goal';
import { useMemo } from 'react';

import { useRecords } from '../useRecords';

export function useActiveGoal(): Goal | null {
  return findActiveGoal(useRecords('goals'));
}

/** Returns the chapters of `goal` in order. */
export function useChapters(goal: Goal | null): Chapter[] {
  const chapters = useRecords('chapters');
  const goalId = goal?.id;
  return useMemo(
    () =>
      sortItems(
        chapters.filter((chapter) => chapter.goalId === goalId),
        (chapter) => chapter.index,
      ),
    [chapters, goalId],
  );
}

/** Returns the targets that apply on `date`, or null before the first goal. */
export function useTargets(date: LocalDate): Targets | null {
  const goals = useRecords('goals');
  return useMemo(() => getTargetsOnDate(goals, date), [goals, date]);
}
