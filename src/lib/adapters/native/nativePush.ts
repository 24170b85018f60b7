import { cancelAllScheduledNotificationsAsync } from 'expo-notifications';

import type { Push } from '../push';

export function createNativePush(): Push {
  return { cancelAll: cancelAllScheduledNotificationsAsync };
}
