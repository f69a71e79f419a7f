import { AppError } from '../../core/AppError';
import { PRO_PRODUCT_ID } from '../BillingService';
import { createStoreBillingService } from '../storeBillingService';

const PRO_PURCHASE = {
  productId: PRO_PRODUCT_ID,
  purchaseToken: 'token',
  state: 'purchased',
  isAcknowledged: true,
};
const PRO_ENTITLEMENT = {
  productId: PRO_PRODUCT_ID,
  purchaseToken: 'token',
  isPro: true,
  verifiedAt: expect.any(Number),
};

function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

function setUpBilling({ purchases = [], isOnline = true } = {}) {
  const removeListener = jest.fn();
  const store = {
    isOnline: jest.fn().mockResolvedValue(isOnline),
    getProduct: jest
      .fn()
      .mockResolvedValue({ price: '4,99 €', billingPeriod: 'P1M' }),
    startPurchase: jest.fn().mockResolvedValue('completed'),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    acknowledgePurchase: jest.fn().mockResolvedValue(undefined),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    onPurchasesChange: jest.fn(() => removeListener),
  };
  const system = { onForegroundChange: jest.fn(() => removeListener) };
  const billing = createStoreBillingService(store, system);
  const reports = [];

  return {
    store,
    billing,
    reports,
    removeListener,
    async subscribe() {
      const unsubscribe = billing.onEntitlementChange(e => reports.push(e));
      await flushPromises();
      return unsubscribe;
    },
    emitPurchasesChange(nextPurchases) {
      store.getPurchases.mockResolvedValue(nextPurchases);
      store.onPurchasesChange.mock.calls[0][0]();
      return flushPromises();
    },
    emitForegroundChange(isInForeground) {
      system.onForegroundChange.mock.calls[0][0](isInForeground);
      return flushPromises();
    },
  };
}

test("getProduct gives the store's price and period", async () => {
  await expect(setUpBilling().billing.getProduct()).resolves.toEqual({
    productId: PRO_PRODUCT_ID,
    price: '4,99 €',
    period: { unit: 'month', count: 1 },
  });
});

describe('buy', () => {
  test.each(['completed', 'already_owned'])(
    'grants Pro after the outcome %s',
    async outcome => {
      const { billing, store } = setUpBilling({ purchases: [PRO_PURCHASE] });
      store.startPurchase.mockResolvedValue(outcome);

      await expect(billing.buy(PRO_PRODUCT_ID)).resolves.toEqual({
        status: 'success',
        entitlement: PRO_ENTITLEMENT,
      });
    },
  );

  test.each([
    ['pending', 'App Store awaits approval', 'pending', []],
    [
      'pending',
      'Google Play awaits payment',
      'completed',
      [{ ...PRO_PURCHASE, state: 'pending' }],
    ],
    ['error', 'subscription is owned but on hold', 'already_owned', []],
    [
      'error',
      'signature is invalid',
      'completed',
      [{ ...PRO_PURCHASE, state: 'unverified' }],
    ],
  ])('answers %s when the %s', async (status, _, outcome, purchases) => {
    const { billing, store } = setUpBilling({ purchases });
    store.startPurchase.mockResolvedValue(outcome);

    await expect(billing.buy(PRO_PRODUCT_ID)).resolves.toEqual({ status });
  });

  test.each([
    ['cancelled', 'cancelled'],
    ['error', 'unexpected_error'],
  ])('answers %s when the store rejects with %s', async (status, code) => {
    const { billing, store } = setUpBilling();
    store.startPurchase.mockRejectedValue(new AppError(code, code));

    await expect(billing.buy(PRO_PRODUCT_ID)).resolves.toEqual({ status });
  });

  test('rejects when the connection drops during the purchase', async () => {
    const { billing, store } = setUpBilling();
    store.startPurchase.mockRejectedValue(new AppError('offline', 'dropped'));

    await expect(billing.buy(PRO_PRODUCT_ID)).rejects.toMatchObject({
      code: 'offline',
    });
  });
});

describe('restore', () => {
  test('finds a purchase that only a sync brings to the device', async () => {
    const { billing, store } = setUpBilling();
    store.syncPurchases.mockImplementation(async () =>
      store.getPurchases.mockResolvedValue([PRO_PURCHASE]),
    );

    await expect(billing.restore()).resolves.toEqual(PRO_ENTITLEMENT);
  });

  test('answers null when the account owns only another product', async () => {
    const { billing } = setUpBilling({
      purchases: [{ ...PRO_PURCHASE, productId: 'other' }],
    });

    await expect(billing.restore()).resolves.toBeNull();
  });

  test('rejects, and does not answer null, when sign-in is closed', async () => {
    const { billing, store } = setUpBilling();
    store.syncPurchases.mockRejectedValue(new AppError('cancelled', 'closed'));

    await expect(billing.restore()).rejects.toMatchObject({
      code: 'cancelled',
    });
  });
});

describe('offline', () => {
  test.each(['getProduct', 'buy', 'restore'])('%s rejects', async request => {
    const { billing } = setUpBilling({ isOnline: false });

    await expect(billing[request](PRO_PRODUCT_ID)).rejects.toMatchObject({
      code: 'offline',
    });
  });

  test("a start with an empty store cache doesn't remove Pro", async () => {
    const { subscribe, reports } = setUpBilling({ isOnline: false });

    await subscribe();

    expect(reports).toEqual([]);
  });
});

describe('onEntitlementChange', () => {
  test('reports Pro at start without a sign-in prompt', async () => {
    const { subscribe, reports, store } = setUpBilling({
      purchases: [PRO_PURCHASE],
    });

    await subscribe();

    expect(reports).toEqual([PRO_ENTITLEMENT]);
    expect(store.syncPurchases).not.toHaveBeenCalled();
  });

  test('reports nothing when the store fails', async () => {
    const { subscribe, reports, store } = setUpBilling();
    store.getPurchases.mockRejectedValue(new Error('disconnected'));

    await subscribe();

    expect(reports).toEqual([]);
  });

  test('reports Pro when a pending purchase completes', async () => {
    const { subscribe, reports, emitPurchasesChange } = setUpBilling({
      purchases: [{ ...PRO_PURCHASE, state: 'pending' }],
    });
    await subscribe();

    await emitPurchasesChange([PRO_PURCHASE]);

    expect(reports).toEqual([null, PRO_ENTITLEMENT]);
  });

  test('reports a refund', async () => {
    const { subscribe, reports, emitPurchasesChange } = setUpBilling({
      purchases: [PRO_PURCHASE],
    });
    await subscribe();

    await emitPurchasesChange([{ ...PRO_PURCHASE, state: 'revoked' }]);

    expect(reports).toEqual([PRO_ENTITLEMENT, null]);
  });

  test('reports an expiry on return to the foreground', async () => {
    const { subscribe, reports, store, emitForegroundChange } = setUpBilling({
      purchases: [PRO_PURCHASE],
    });
    await subscribe();
    await emitForegroundChange(false);
    store.getPurchases.mockResolvedValue([]);

    await emitForegroundChange(true);

    expect(reports).toEqual([PRO_ENTITLEMENT, null]);
  });

  test('never reports a slow, older answer after a newer one', async () => {
    const { subscribe, reports, store, emitPurchasesChange } = setUpBilling();
    let answerFirstQuery;
    store.getPurchases.mockReturnValueOnce(
      new Promise(resolve => (answerFirstQuery = resolve)),
    );
    await subscribe();
    await emitPurchasesChange([PRO_PURCHASE]);

    answerFirstQuery([]);
    await flushPromises();

    expect(reports).toEqual([null, PRO_ENTITLEMENT]);
  });

  test('removes its store and foreground listeners', async () => {
    const { subscribe, removeListener } = setUpBilling();
    const unsubscribe = await subscribe();

    unsubscribe();

    expect(removeListener).toHaveBeenCalledTimes(2);
  });
});

describe('acknowledgement', () => {
  const NEW_PURCHASE = { ...PRO_PURCHASE, isAcknowledged: false };

  test('covers only paid purchases that lack it', async () => {
    const { subscribe, store } = setUpBilling({
      purchases: [
        { ...NEW_PURCHASE, purchaseToken: 'paid' },
        { ...NEW_PURCHASE, purchaseToken: 'unpaid', state: 'pending' },
        PRO_PURCHASE,
      ],
    });

    await subscribe();

    expect(store.acknowledgePurchase.mock.calls).toEqual([['paid']]);
  });

  test('does not withhold Pro when it fails', async () => {
    const { billing, store } = setUpBilling({ purchases: [NEW_PURCHASE] });
    store.acknowledgePurchase.mockRejectedValue(new Error('timeout'));

    expect((await billing.buy(PRO_PRODUCT_ID)).status).toBe('success');
  });

  test('is retried on return to the foreground', async () => {
    const { subscribe, store, emitForegroundChange } = setUpBilling({
      purchases: [NEW_PURCHASE],
    });
    store.acknowledgePurchase.mockRejectedValueOnce(new Error('timeout'));
    await subscribe();

    await emitForegroundChange(true);

    expect(store.acknowledgePurchase).toHaveBeenCalledTimes(2);
  });
});
