import { PRO_PRODUCT_ID } from '../../../src/billing/BillingService';
import { createFakeBillingService } from '../FakeBillingService';

test.each([
  ['success', true],
  ['pending', false],
  ['cancelled', false],
  ['error', false],
])('the outcome %s leaves isPro %s', async (purchaseOutcome, isPro) => {
  const billing = createFakeBillingService({ purchaseOutcome });

  const { status } = await billing.buy(PRO_PRODUCT_ID);

  expect([status, billing.getState().isPro]).toEqual([purchaseOutcome, isPro]);
});

test('completing a pending purchase reports Pro', async () => {
  const billing = createFakeBillingService({ purchaseOutcome: 'pending' });
  const listener = jest.fn();
  billing.onEntitlementChange(listener);
  await billing.buy(PRO_PRODUCT_ID);

  billing.completePendingPurchase();

  expect(listener.mock.lastCall[0].isPro).toBe(true);
});

test('a refund while offline is reported only after reconnecting', () => {
  const billing = createFakeBillingService({ isPro: true, isOffline: true });
  const listener = jest.fn();
  billing.onEntitlementChange(listener);

  billing.refund();
  expect(listener).not.toHaveBeenCalled();

  billing.setOffline(false);
  expect(listener).toHaveBeenCalledWith(null);
});

test.each(['getProduct', 'buy', 'restore'])('%s rejects offline', request =>
  expect(
    createFakeBillingService({ isOffline: true })[request](PRO_PRODUCT_ID),
  ).rejects.toMatchObject({ code: 'offline', message: 'Needs a connection.' }),
);

test('a held purchase completes only after its release', async () => {
  const billing = createFakeBillingService();
  const releaseRequests = billing.holdRequests();
  const purchase = billing.buy(PRO_PRODUCT_ID);
  await new Promise(resolve => setImmediate(resolve));
  expect(billing.getState().isPro).toBe(false);

  releaseRequests();

  expect((await purchase).status).toBe('success');
});
