import type { Push } from '@/lib/adapters/push';

import { writeDevSetting } from '../devSettings';

export function createFakePush(): Push {
  return { cancelAll: async () => writeDevSetting('scheduledNotifications', '[]') };
}
