import type { TimeOfDay } from '@core/dates/localDate';

export type PushPermission = 'undetermined' | 'granted' | 'denied';

/** The feature that owns a notification. On Android each topic is a channel. */
export type NotificationTopic = 'doses' | 'restTimer' | 'morningMessage';

export interface LocalNotification {
  id: string;
  topic: NotificationTopic;
  title: string;
  body: string;
  /** The in-app path that a tap opens. */
  route: string;
  /** `at` is an ISO instant. */
  trigger: { type: 'date'; at: string } | { type: 'daily'; timeOfDay: TimeOfDay };
}

export interface Push {
  getPermission: () => Promise<PushPermission>;
  /** Shows the system prompt if the system still allows it. */
  requestPermission: () => Promise<PushPermission>;
  /** Replaces a pending notification that has the same `id`. */
  schedule: (notification: LocalNotification) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** Also removes delivered notifications. */
  cancelAll: () => Promise<void>;
  listScheduledIds: (topic: NotificationTopic) => Promise<string[]>;
  /** Reports each tap once, including one that launched the app. Returns the function that unsubscribes. */
  subscribeToTaps: (onTap: (route: string) => void) => () => void;
}
