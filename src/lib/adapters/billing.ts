/** `none`: never subscribed. `refused`: the store declined the payment. */
export type SubscriptionStatus = 'none' | 'active' | 'expired' | 'refused';

export interface Billing {
  /** Rejects when the store is unreachable. */
  getStatus: () => Promise<SubscriptionStatus>;
}
