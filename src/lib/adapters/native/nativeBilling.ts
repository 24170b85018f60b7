import Constants from 'expo-constants';
import {
  deepLinkToSubscriptions,
  ErrorCode,
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  initConnection,
  type Product,
  type ProductSubscription,
  type Purchase,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type SubscriptionOffer as StoreOffer,
} from 'expo-iap';

import type { Billing, SubscriptionOffer, SubscriptionStatus } from '../billing';

type PurchaseOutcome = Awaited<ReturnType<Billing['purchase']>>;

/** The auto-renewing products that both stores must offer. */
const PRODUCTS: Omit<SubscriptionOffer, 'priceText'>[] = [
  { id: 'quotient.yearly', period: 'year' },
  { id: 'quotient.monthly', period: 'month' },
];
const PRODUCT_IDS = PRODUCTS.map((product) => product.id);

/** Any other error code means that the store was unreachable. */
const OUTCOMES_BY_ERROR_CODE = new Map<unknown, PurchaseOutcome>([
  [ErrorCode.UserCancelled, 'cancelled'],
  [ErrorCode.Pending, 'pending'],
  [ErrorCode.DeferredPayment, 'pending'],
  [ErrorCode.PurchaseError, 'refused'],
  [ErrorCode.BillingUnavailable, 'refused'],
  [ErrorCode.UserError, 'refused'],
]);

async function fetchSubscriptions(): Promise<(Product | ProductSubscription)[]> {
  await initConnection();
  return (await fetchProducts({ skus: PRODUCT_IDS, type: 'subs' })) ?? [];
}

/** Google Play lists a product's base plan as the offer with a single pricing phase. */
function findBasePlan(product: Product | ProductSubscription | undefined): StoreOffer | undefined {
  return product?.subscriptionOffers?.find((offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1);
}

function getPurchaseStatus(purchase: Purchase): 'active' | 'pending' | 'refused' {
  if ('isSuspendedAndroid' in purchase && purchase.isSuspendedAndroid) return 'refused';
  return purchase.purchaseState === 'purchased' ? 'active' : 'pending';
}

/** The store delivers an unfinished transaction again, so a failure here is retried at the next start. */
async function finishPurchase(purchase: Purchase): Promise<void> {
  if (getPurchaseStatus(purchase) === 'active')
    await finishTransaction({ purchase, isConsumable: false }).catch(() => undefined);
}

async function getStatus(): Promise<SubscriptionStatus> {
  await initConnection();
  const allPurchases = await getAvailablePurchases({ onlyIncludeActiveItemsIOS: true, includeSuspendedAndroid: true });
  const purchases = allPurchases.filter((purchase) => PRODUCT_IDS.includes(purchase.productId));
  // Google Play refunds a purchase that stays unacknowledged for three days.
  await Promise.all(
    purchases
      .filter((purchase) => 'isAcknowledgedAndroid' in purchase && !purchase.isAcknowledgedAndroid)
      .map(finishPurchase),
  );
  const statuses = purchases.map(getPurchaseStatus);
  return statuses.includes('active') ? 'active' : (statuses[0] ?? 'none');
}

/** Google Play also answers `already-owned` for a purchase that is pending or suspended. */
async function getOwnedOutcome(): Promise<PurchaseOutcome> {
  const status = await getStatus();
  return status === 'active' || status === 'pending' ? status : 'refused';
}

/** The store reports the result through its listeners, not through the promise of `requestPurchase`. */
async function purchaseOffer(sku: string): Promise<PurchaseOutcome> {
  const offerToken = findBasePlan(
    (await fetchSubscriptions()).find((product) => product.id === sku),
  )?.offerTokenAndroid;
  const request = {
    apple: { sku },
    google: { skus: [sku], subscriptionOffers: offerToken ? [{ sku, offerToken }] : [] },
  };
  const listeners: { remove: () => void }[] = [];
  return new Promise<PurchaseOutcome>((resolve, reject) => {
    function handleError(error: { code?: unknown }): void {
      const outcome = OUTCOMES_BY_ERROR_CODE.get(error.code);
      if (outcome) resolve(outcome);
      else if (error.code === ErrorCode.AlreadyOwned) resolve(getOwnedOutcome());
      else reject(error);
    }
    listeners.push(
      // For a subscription that is already owned, iOS repeats its transaction, which listeners skip by default.
      purchaseUpdatedListener((purchase) => resolve(getPurchaseStatus(purchase)), { dedupeTransactionIOS: false }),
      purchaseErrorListener(handleError),
    );
    requestPurchase({ type: 'subs', request }).catch(handleError);
  }).finally(() => listeners.forEach((listener) => listener.remove()));
}

export function createNativeBilling(): Billing {
  // This listener lasts as long as the app, because renewals and approved purchases arrive at any time.
  purchaseUpdatedListener(finishPurchase);
  return {
    getStatus,
    purchase: purchaseOffer,
    async getOffers() {
      const storeProducts = await fetchSubscriptions();
      const offers = PRODUCTS.flatMap(({ id, period }) => {
        const product = storeProducts.find((storeProduct) => storeProduct.id === id);
        return product ? [{ id, period, priceText: (findBasePlan(product) ?? product).displayPrice }] : [];
      });
      if (offers.length === 0) throw new Error(`The store offers none of ${PRODUCT_IDS.join(', ')}`);
      return offers;
    },
    async restore() {
      await initConnection();
      await restorePurchases();
      return getStatus();
    },
    async manage() {
      await initConnection();
      const [purchase] = await getAvailablePurchases({ includeSuspendedAndroid: true });
      await deepLinkToSubscriptions({
        skuAndroid: purchase?.productId ?? PRODUCT_IDS[0],
        packageNameAndroid: Constants.expoConfig?.android?.package,
      });
    },
    subscribeToActivation(onActivate) {
      const listener = purchaseUpdatedListener((purchase) => getPurchaseStatus(purchase) === 'active' && onActivate());
      return () => listener.remove();
    },
  };
}
