import { composeMorningMessage, MORNING_LOOKBACK_DAYS } from '@core/coach/scheduled/composeMorningMessage';
import { addDays } from '@core/dates/localDate';
import { useMemo } from 'react';

import { useTrainingContext } from '../training/useTrainingContext';
import { useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { useRecords, useRecordsBetween } from '../useRecords';

/** Composes today's message from the phone's own records, so it needs no connection. Null without an active goal. */
export function useMorningMessage(): string | null {
  const today = useToday();
  const startDate = addDays(today, -MORNING_LOOKBACK_DAYS);
  const profile = useProfile();
  const goals = useRecords('goals');
  const chapters = useRecords('chapters');
  const foodEntries = useRecordsBetween('food-entries', startDate, addDays(today, -1));
  const metrics = useRecordsBetween('metrics', startDate, today);
  const planDays = useRecordsBetween('workout-plan-days', today, today);
  const sessions = useRecordsBetween('workout-sessions', today, today);
  const trainingContext = useTrainingContext();
  return useMemo(
    () =>
      composeMorningMessage(
        { today, profile, goals, chapters, foodEntries, metrics, planDays, sessions },
        trainingContext,
      ),
    [today, profile, goals, chapters, foodEntries, metrics, planDays, sessions, trainingContext],
  );
}
