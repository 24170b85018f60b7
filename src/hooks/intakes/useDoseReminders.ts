import { addDays } from '@core/dates/localDate';
import { planReminders } from '@core/doses/planReminders';
import { useCalendars } from 'expo-localization';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';

import { useAccountManager } from '@/hooks/useAccountManager';
import { useAdapters } from '@/hooks/useAdapters';
import { useForegroundEffect } from '@/hooks/useForegroundEffect';
import { useMember } from '@/hooks/useMember';
import { useToday } from '@/hooks/useNow';
import { useProfile } from '@/hooks/useProfile';
import { usePushPermission } from '@/hooks/usePushPermission';
import { useRecordsBetween } from '@/hooks/useRecords';
import { createReminderScheduler } from '@/lib/intakes/reminderScheduler';
import { showToast } from '@/lib/toasts';

import { useIntakesWithLogs } from './useIntakes';

/** Leaves room for a workout's interval prompts within the 64 notifications that iOS keeps. */
const MAX_REMINDERS_DURING_WORKOUT = 40;

/** Keeps the pending reminders current: after each change or sync, on start and foreground, and in a new day or time zone. */
export function useDoseReminders(): void {
  const { push } = useAdapters();
  const accountManager = useAccountManager();
  const member = useMember();
  const { hasDoseReminders, showsIntakeNamesInReminders: showsNames } = useProfile();
  const { permission } = usePushPermission();
  const items = useIntakesWithLogs();
  const today = useToday();
  const [{ timeZone }] = useCalendars();
  const hasWorkout = useRecordsBetween('workout-sessions', addDays(today, -1), today).some(
    ({ status }) => status === 'in_progress',
  );

  const scheduleReminders = useMemo(
    () => createReminderScheduler(push, () => accountManager.state.getState().member === member),
    [push, accountManager, member],
  );
  const refreshReminders = useCallback(() => {
    if (permission === null) return;
    const isEnabled = permission === 'granted' && hasDoseReminders;
    const reminders = isEnabled ? planReminders(items, showsNames, new Date()) : [];
    scheduleReminders(hasWorkout ? reminders.slice(0, MAX_REMINDERS_DURING_WORKOUT) : reminders).catch(() =>
      showToast({ message: 'Your dose reminders couldn’t be updated. Reopen Quotient to try again.' }),
    );
  }, [scheduleReminders, permission, hasDoseReminders, items, showsNames, hasWorkout]);

  useForegroundEffect(refreshReminders);
  const refreshAfterClockChange = useEffectEvent(refreshReminders);
  useEffect(() => refreshAfterClockChange(), [today, timeZone]);
}
