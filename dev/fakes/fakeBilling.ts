import type { Billing } from '@/lib/adapters/billing';

export function createFakeBilling(): Billing {
  return { getStatus: async () => 'active' };
}
