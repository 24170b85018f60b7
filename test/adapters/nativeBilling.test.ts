import * as store from 'expo-iap';

import { createNativeBilling } from '@/lib/adapters/native/nativeBilling';

jest.mock('expo-iap', () => ({
  ErrorCode: {
    AlreadyOwned: 'already-owned',
    UserCancelled: 'user-cancelled',
    DeferredPayment: 'deferred-payment',
    PurchaseError: 'purchase-error',
  },
  initConnection: jest.fn(),
  fetchProducts: jest.fn(),
  getAvailablePurchases: jest.fn(),
  requestPurchase: jest.fn(),
  finishTransaction: jest.fn(),
  restorePurchases: jest.fn(),
  deepLinkToSubscriptions: jest.fn(),
  purchaseUpdatedListener: jest.fn(),
  purchaseErrorListener: jest.fn(),
}));

const mockedStore = jest.mocked(store);
const SKU = 'quotient.monthly';
const playProduct = {
  id: SKU,
  displayPrice: 'Free',
  subscriptionOffers: [
    { displayPrice: 'Free', offerTokenAndroid: 'trial', pricingPhasesAndroid: { pricingPhaseList: [{}, {}] } },
    { displayPrice: '9,99 €', offerTokenAndroid: 'base', pricingPhasesAndroid: { pricingPhaseList: [{}] } },
  ],
} as store.ProductSubscription;

const createPurchase = (fields: object = {}) =>
  ({ productId: SKU, purchaseState: 'purchased', ...fields }) as store.Purchase;

function answerPurchaseRequest(listener: 'purchaseUpdatedListener' | 'purchaseErrorListener', event: object) {
  mockedStore.requestPurchase.mockImplementation(async () => {
    for (const [callback] of mockedStore[listener].mock.calls) callback(event as never);
    return [];
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockedStore.fetchProducts.mockResolvedValue([playProduct]);
  mockedStore.finishTransaction.mockResolvedValue();
  mockedStore.purchaseUpdatedListener.mockReturnValue({ remove: jest.fn() });
  mockedStore.purchaseErrorListener.mockReturnValue({ remove: jest.fn() });
});

test.each([
  ['none', []],
  ['none', [createPurchase({ productId: 'other' })]],
  ['active', [createPurchase()]],
  ['pending', [createPurchase({ purchaseState: 'pending' })]],
  ['refused', [createPurchase({ isSuspendedAndroid: true })]],
])('the status is %s for purchases %j', async (expected, purchases) => {
  mockedStore.getAvailablePurchases.mockResolvedValue(purchases);
  expect(await createNativeBilling().getStatus()).toBe(expected);
});

test('a status check acknowledges a purchase that completed while the app was closed', async () => {
  const purchase = createPurchase({ isAcknowledgedAndroid: false });
  mockedStore.getAvailablePurchases.mockResolvedValue([purchase]);
  await createNativeBilling().getStatus();
  expect(mockedStore.finishTransaction).toHaveBeenCalledWith({ purchase, isConsumable: false });
});

test("an offer shows the store's localized recurring price", async () => {
  expect(await createNativeBilling().getOffers()).toEqual([{ id: SKU, period: 'month', priceText: '9,99 €' }]);
});

test('a purchase names the base plan whose price was shown', async () => {
  answerPurchaseRequest('purchaseUpdatedListener', createPurchase());
  await createNativeBilling().purchase(SKU);
  expect(mockedStore.requestPurchase.mock.calls).toMatchObject([
    [{ request: { google: { subscriptionOffers: [{ offerToken: 'base' }] } } }],
  ]);
});

test.each([
  ['purchased', 1],
  ['pending', 0],
])('a %s transaction is finished %i times', async (purchaseState, expected) => {
  answerPurchaseRequest('purchaseUpdatedListener', createPurchase({ purchaseState }));
  await createNativeBilling().purchase(SKU);
  expect(mockedStore.finishTransaction).toHaveBeenCalledTimes(expected);
});

test.each([
  ['user-cancelled', 'cancelled'],
  ['deferred-payment', 'pending'],
  ['purchase-error', 'refused'],
])('the store error %s is the outcome %s', async (code, expected) => {
  answerPurchaseRequest('purchaseErrorListener', { code });
  expect(await createNativeBilling().purchase(SKU)).toBe(expected);
});

test('buying a subscription that is already owned activates it', async () => {
  mockedStore.getAvailablePurchases.mockResolvedValue([createPurchase()]);
  answerPurchaseRequest('purchaseErrorListener', { code: 'already-owned' });
  expect(await createNativeBilling().purchase(SKU)).toBe('active');
});

test('a network error rejects the purchase', async () => {
  answerPurchaseRequest('purchaseErrorListener', { code: 'network-error' });
  await expect(createNativeBilling().purchase(SKU)).rejects.toEqual({ code: 'network-error' });
});

test('restoring reports the purchases that the store then has', async () => {
  mockedStore.restorePurchases.mockImplementation(async () => {
    mockedStore.getAvailablePurchases.mockResolvedValue([createPurchase()]);
  });
  expect(await createNativeBilling().restore()).toBe('active');
});

test("managing opens the member's own product", async () => {
  mockedStore.getAvailablePurchases.mockResolvedValue([createPurchase()]);
  await createNativeBilling().manage();
  expect(mockedStore.deepLinkToSubscriptions.mock.calls).toMatchObject([[{ skuAndroid: SKU }]]);
});
