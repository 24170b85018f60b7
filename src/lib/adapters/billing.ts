/** `none`: the store knows no subscription. `pending`: a purchase awaits approval. `refused`: the payment was declined. */
export const SUBSCRIPTION_STATUSES = ['none', 'pending', 'active', 'expired', 'refused'] as const;
export type SubscriptionStatus = (typeof SUBSCRIPTION_STATUSES)[number];

export interface SubscriptionOffer {
  id: string;
  period: 'month' | 'year';
  /** The store's own localized price. */
  priceText: string;
}

/** Each request rejects when the store is unreachable. */
export interface Billing {
  getStatus: () => Promise<SubscriptionStatus>;
  getOffers: () => Promise<SubscriptionOffer[]>;
  purchase: (offerId: string) => Promise<'active' | 'pending' | 'refused' | 'cancelled'>;
  restore: () => Promise<SubscriptionStatus>;
  /** Opens the store's subscription page, where the member changes or cancels it. */
  manage: () => Promise<void>;
  /** Reports a purchase or renewal that completes while the app is open. Returns the unsubscribe function. */
  subscribeToActivation: (onActivate: () => void) => () => void;
}
