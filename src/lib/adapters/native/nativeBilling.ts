import { hasActiveSubscriptions, initConnection } from 'expo-iap';

import type { Billing } from '../billing';

export function createNativeBilling(): Billing {
  return {
    async getStatus() {
      await initConnection();
      return (await hasActiveSubscriptions()) ? 'active' : 'none';
    },
  };
}
