import { AppError, getErrorCode } from '../core/AppError';
import { createSerialQueue } from '../core/serialQueue';
import type { SystemControls } from '../device/SystemControls';
import { parseBillingPeriod } from './billingPeriod';
import {
  PRO_PRODUCT_ID,
  type BillingService,
  type Entitlement,
  type PurchaseResult,
} from './BillingService';
import type { StoreClient, StorePurchase } from './StoreClient';

type EntitlementListener = (entitlement: Entitlement | null) => void;

interface ProStatus {
  entitlement: Entitlement | null;
  hasPendingPurchase: boolean;
}

function getProStatus(purchases: StorePurchase[]): ProStatus {
  const proPurchases = purchases.filter(
    ({ productId }) => productId === PRO_PRODUCT_ID,
  );
  const paidPurchase = proPurchases.find(({ state }) => state === 'purchased');
  return {
    entitlement: paidPurchase
      ? {
          productId: paidPurchase.productId,
          isPro: true,
          purchaseToken: paidPurchase.purchaseToken,
          verifiedAt: Date.now(),
        }
      : null,
    hasPendingPurchase: proPurchases.some(({ state }) => state === 'pending'),
  };
}

/** Decides, for both stores, when Pro is granted, kept and removed. */
export function createStoreBillingService(
  store: StoreClient,
  system: Pick<SystemControls, 'onForegroundChange'>,
): BillingService {
  const listeners = new Set<EntitlementListener>();
  const enqueueQuery = createSerialQueue();

  async function requireConnection() {
    if (!(await store.isOnline())) {
      throw new AppError('offline', 'The device has no network connection.');
    }
  }

  /** Google Play refunds a purchase after three days without it. The next query retries a failure. */
  function acknowledgePurchases(purchases: StorePurchase[]) {
    for (const { state, isAcknowledged, purchaseToken } of purchases) {
      if (state === 'purchased' && !isAcknowledged) {
        store.acknowledgePurchase(purchaseToken).catch(() => undefined);
      }
    }
  }

  async function queryProStatus(): Promise<ProStatus> {
    const purchases = await store.getPurchases();
    const status = getProStatus(purchases);
    if (status.entitlement === null) {
      // Offline, the store's cache lacks renewals, so a missing purchase is not an answer.
      await requireConnection();
    }
    listeners.forEach(listener => listener(status.entitlement));
    acknowledgePurchases(purchases);
    return status;
  }

  /** Queries run one at a time, so that an older answer is never reported after a newer one. */
  function refreshProStatus(): Promise<ProStatus> {
    return enqueueQuery(queryProStatus);
  }

  /** A failure reports nothing, which leaves the stored entitlement in force. */
  function refreshSilently() {
    refreshProStatus().catch(() => undefined);
  }

  async function runPurchaseFlow(productId: string): Promise<PurchaseResult> {
    if ((await store.startPurchase(productId)) === 'pending') {
      return { status: 'pending' };
    }
    const { entitlement, hasPendingPurchase } = await refreshProStatus();
    if (entitlement !== null) {
      return { status: 'success', entitlement };
    }
    return { status: hasPendingPurchase ? 'pending' : 'error' };
  }

  return {
    async getProduct() {
      await requireConnection();
      const { price, billingPeriod } = await store.getProduct(PRO_PRODUCT_ID);
      return {
        productId: PRO_PRODUCT_ID,
        price,
        period: parseBillingPeriod(billingPeriod),
      };
    },
    async buy(productId) {
      await requireConnection();
      try {
        return await runPurchaseFlow(productId);
      } catch (error) {
        const code = getErrorCode(error);
        if (code === 'offline') {
          throw error;
        }
        return { status: code === 'cancelled' ? 'cancelled' : 'error' };
      }
    },
    async restore() {
      await requireConnection();
      await store.syncPurchases();
      return (await refreshProStatus()).entitlement;
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      const removePurchasesListener = store.onPurchasesChange(refreshSilently);
      const removeForegroundListener = system.onForegroundChange(
        isInForeground => {
          if (isInForeground) {
            refreshSilently();
          }
        },
      );
      refreshSilently();
      return () => {
        listeners.delete(listener);
        removePurchasesListener();
        removeForegroundListener();
      };
    },
  };
}
