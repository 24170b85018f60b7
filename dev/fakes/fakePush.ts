import { Platform } from 'react-native';

import type { LocalNotification, Push, PushPermission } from '@/lib/adapters/push';

import { readDevSetting, writeDevSetting } from '../devSettings';

const MAX_RECORDED_CALLS = 200;
/** Dispatch this window event with a notification's id as its `detail` to tap that notification. */
const TAP_EVENT_NAME = 'quotient-dev:tapNotification';

function readPermission(settingName: string): PushPermission | null {
  const value = readDevSetting(settingName);
  return value === 'granted' || value === 'denied' ? value : null;
}

/**
 * Delivers nothing. It reads the dev settings `pushPermission` and `pushPromptAnswer`, and publishes
 * `scheduledNotifications` and `pushCalls`.
 */
export function createFakePush(): Push {
  const calls: string[] = [];
  let promptAnswer: PushPermission | null = null;
  let notifications: LocalNotification[] = JSON.parse(readDevSetting('scheduledNotifications') ?? '[]');

  function recordCall(call: string, nextNotifications = notifications): void {
    calls.push(call);
    notifications = nextNotifications;
    writeDevSetting('pushCalls', JSON.stringify(calls.slice(-MAX_RECORDED_CALLS)));
    writeDevSetting('scheduledNotifications', JSON.stringify(notifications));
  }

  const omitNotification = (id: string): LocalNotification[] => notifications.filter((pending) => pending.id !== id);

  return {
    getPermission: async () => readPermission('pushPermission') ?? promptAnswer ?? 'undetermined',
    async requestPermission() {
      recordCall('requestPermission');
      promptAnswer = readPermission('pushPermission') ?? readPermission('pushPromptAnswer') ?? 'granted';
      writeDevSetting('pushPermission', promptAnswer);
      return promptAnswer;
    },
    schedule: async (notification) =>
      recordCall(`schedule ${notification.id}`, [...omitNotification(notification.id), notification]),
    cancel: async (id) => recordCall(`cancel ${id}`, omitNotification(id)),
    cancelAll: async () => recordCall('cancelAll', []),
    listScheduledIds: async (topic) => notifications.filter((pending) => pending.topic === topic).map(({ id }) => id),
    subscribeToTaps(onTap) {
      function handleTapEvent(event: Event): void {
        const notification = notifications.find(({ id }) => event instanceof CustomEvent && id === event.detail);
        if (notification) onTap(notification.route);
      }

      const eventTarget = Platform.OS === 'web' ? window : null;
      eventTarget?.addEventListener(TAP_EVENT_NAME, handleTapEvent);
      return () => eventTarget?.removeEventListener(TAP_EVENT_NAME, handleTapEvent);
    },
  };
}
