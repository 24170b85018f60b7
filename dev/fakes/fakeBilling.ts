import {
  type Billing,
  SUBSCRIPTION_STATUSES,
  type SubscriptionOffer,
  type SubscriptionStatus,
} from '@/lib/adapters/billing';
import { showToast } from '@/lib/toasts';

import { readDevSetting, writeDevSetting } from '../devSettings';

const PURCHASE_OUTCOMES = ['active', 'pending', 'refused', 'cancelled'] as const;
const SAMPLE_OFFERS: SubscriptionOffer[] = [
  { id: 'sample.yearly', period: 'year', priceText: '$79.99' },
  { id: 'sample.monthly', period: 'month', priceText: '$9.99' },
];

async function getStatus(): Promise<SubscriptionStatus> {
  const setting = readDevSetting('billing');
  if (setting === 'unreachable') throw new Error('The fake store is unreachable');
  return SUBSCRIPTION_STATUSES.find((status) => status === setting) ?? 'active';
}

/** Settings: `billing` (a status, or `unreachable`) and `purchaseOutcome`. Both default to `active`. */
export function createFakeBilling(): Billing {
  return {
    getStatus,
    restore: getStatus,
    getOffers: () => getStatus().then(() => SAMPLE_OFFERS),
    async purchase() {
      const outcome =
        PURCHASE_OUTCOMES.find((candidate) => candidate === readDevSetting('purchaseOutcome')) ?? 'active';
      if (outcome !== 'cancelled') writeDevSetting('billing', outcome);
      return outcome;
    },
    manage: async () => showToast({ message: 'Sample store: on a phone this opens your subscriptions.' }),
    subscribeToActivation: () => () => undefined,
  };
}
