import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { LocalNotification, NotificationTopic, Push, PushPermission } from '../push';

const CHANNELS: Record<NotificationTopic, Notifications.NotificationChannelInput> = {
  doses: { name: 'Dose reminders', importance: Notifications.AndroidImportance.HIGH },
  restTimer: { name: 'Workout timers', importance: Notifications.AndroidImportance.HIGH },
  morningMessage: { name: 'Morning message', importance: Notifications.AndroidImportance.DEFAULT },
};

async function createChannel(topic: NotificationTopic): Promise<void> {
  if (Platform.OS === 'android') await Notifications.setNotificationChannelAsync(topic, CHANNELS[topic]);
}

function convertPermission({ status }: Notifications.NotificationPermissionsStatus): PushPermission {
  if (status === Notifications.PermissionStatus.GRANTED) return 'granted';
  return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'undetermined';
}

function convertTrigger({ trigger, topic }: LocalNotification): Notifications.SchedulableNotificationTriggerInput {
  const { DATE, DAILY } = Notifications.SchedulableTriggerInputTypes;
  if (trigger.type === 'date') return { type: DATE, date: new Date(trigger.at), channelId: topic };
  const [hour = 0, minute = 0] = trigger.timeOfDay.split(':').map(Number);
  return { type: DAILY, hour, minute, channelId: topic };
}

/** In the foreground, the workout screen announces the end of a rest itself. */
async function getForegroundBehavior({
  request,
}: Notifications.Notification): Promise<Notifications.NotificationBehavior> {
  const isShown = request.content.data?.topic !== 'restTimer';
  return { shouldShowBanner: isShown, shouldShowList: isShown, shouldPlaySound: isShown, shouldSetBadge: false };
}

function subscribeToTaps(onTap: (route: string) => void): () => void {
  function handleResponse(response: Notifications.NotificationResponse | null): void {
    const route = response?.notification.request.content.data?.route;
    if (typeof route !== 'string') return;
    Notifications.clearLastNotificationResponse();
    onTap(route);
  }

  handleResponse(Notifications.getLastNotificationResponse());
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}

export function createNativePush(): Push {
  Notifications.setNotificationHandler({ handleNotification: getForegroundBehavior });
  return {
    async getPermission() {
      const response = await Notifications.getPermissionsAsync();
      // Android 13 reports `denied` before the first prompt, so only `canAskAgain` identifies a final refusal.
      return !response.granted && response.canAskAgain ? 'undetermined' : convertPermission(response);
    },
    async requestPermission() {
      // Android 13 shows its prompt only after a channel exists.
      await createChannel('doses');
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    async schedule(notification) {
      const { id, topic, title, body, route } = notification;
      await createChannel(topic);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true, data: { topic, route } },
        trigger: convertTrigger(notification),
      });
    },
    cancel: Notifications.cancelScheduledNotificationAsync,
    async cancelAll() {
      await Notifications.cancelAllScheduledNotificationsAsync();
      await Notifications.dismissAllNotificationsAsync();
    },
    async listScheduledIds(topic) {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.filter(({ content }) => content.data?.topic === topic).map(({ identifier }) => identifier);
    },
    subscribeToTaps,
  };
}
