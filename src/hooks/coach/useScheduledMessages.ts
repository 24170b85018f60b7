import { getTimeOfDay } from '@core/dates/localDate';
import { usePathname } from 'expo-router';
import { useCallback, useEffect } from 'react';

import { readData } from '@/lib/api/apiClient';
import { storeCoachRecords } from '@/lib/coach/storeCoachRecords';

import { useActiveGoal } from '../plan/useGoal';
import { useAdapters } from '../useAdapters';
import { useMember } from '../useMember';
import { useCurrentMinute, useToday } from '../useNow';
import { useProfile } from '../useProfile';
import { usePushPermission } from '../usePushPermission';
import { useRecordsBetween } from '../useRecords';
import { useIsOffline } from '../useSyncStatus';

const NOTIFICATION_ID = 'morning-message';
/** A member who is still up after midnight has not had the night that the message describes. */
const EARLIEST_MORNING_TIME = '04:00';
/** Lets the health import, which also starts when the app opens, add last night's sleep first. */
const REQUEST_DELAY_MS = 4000;

/** Returns a function that fetches the messages that the coach starts today, unless they are here. It never rejects. */
function useFetchScheduledMessages(): () => Promise<void> {
  const { session, syncEngine, recordStore } = useMember();
  const today = useToday();
  const hasMorningMessage = useRecordsBetween('chat-messages', today, today).some(({ kind }) => kind === 'morning');
  const isOffline = useIsOffline();
  const isDue = useActiveGoal() !== null && !hasMorningMessage && !isOffline;

  return useCallback(async () => {
    if (!isDue || !(await syncEngine.syncNow())) return;
    try {
      const { messages, proposals } = await readData(
        session.api.POST('/coach/scheduled-messages', { body: { localDate: today } }),
      );
      await storeCoachRecords(recordStore, messages, proposals);
    } catch {
      // Home already shows the message, and `useScheduledMessages` tries again in a minute.
    }
  }, [isDue, today, session, syncEngine, recordStore]);
}

/** The notification repeats daily without the app, so its text holds none of the day's data. */
function useMorningNotification(): void {
  const { push } = useAdapters();
  const { permission } = usePushPermission();
  const timeOfDay = useProfile().morningMessageTime;
  const hasGoal = useActiveGoal() !== null;

  useEffect(() => {
    if (permission !== 'granted') return;
    if (timeOfDay === null || !hasGoal) {
      void push.cancel(NOTIFICATION_ID);
      return;
    }
    void push.schedule({
      id: NOTIFICATION_ID,
      topic: 'morningMessage',
      title: 'Good morning',
      body: 'Your coach has a note on the day ahead.',
      route: '/',
      trigger: { type: 'daily', timeOfDay },
    });
  }, [push, permission, timeOfDay, hasGoal]);
}

/** Fetches the coach's own messages once a day, and keeps the morning notification at the member's chosen time. */
export function useScheduledMessages(): void {
  const fetchMessages = useFetchScheduledMessages();
  const timeOfDay = getTimeOfDay(useCurrentMinute());
  // In the chat, a delayed message would land in the middle of the conversation.
  const delayMs = usePathname() === '/coach' ? 0 : REQUEST_DELAY_MS;
  useMorningNotification();

  useEffect(() => {
    if (timeOfDay < EARLIEST_MORNING_TIME) return;
    const timer = setTimeout(fetchMessages, delayMs);
    return () => clearTimeout(timer);
  }, [timeOfDay, delayMs, fetchMessages]);
}
