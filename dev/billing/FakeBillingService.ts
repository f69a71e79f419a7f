import {
  PRO_PRODUCT_ID,
  type BillingService,
  type Entitlement,
  type Product,
  type PurchaseResult,
} from '../../src/billing/BillingService';
import { AppError } from '../../src/core/AppError';

export const FAKE_PRODUCT: Product = {
  productId: PRO_PRODUCT_ID,
  price: '$9.99',
  period: { unit: 'year', count: 1 },
};

export type PurchaseOutcome = PurchaseResult['status'];

export interface FakeBillingState {
  /** Whether the store account owns Pro. */
  isPro: boolean;
  /** What `buy` answers while the account does not own Pro. */
  purchaseOutcome: PurchaseOutcome;
  hasPendingPurchase: boolean;
  isOffline: boolean;
  /** Makes `getProduct`, `buy` and `restore` reject with an unexpected error. */
  isFailing: boolean;
  /** Time that each request takes. */
  delayMs: number;
}

export interface FakeBillingService extends BillingService {
  getState(): FakeBillingState;
  setPurchaseOutcome(purchaseOutcome: PurchaseOutcome): void;
  /** Going online reports the current entitlement. */
  setOffline(isOffline: boolean): void;
  setFailing(isFailing: boolean): void;
  setDelayMs(delayMs: number): void;
  /** Keeps every request unanswered until the returned function is called. */
  holdRequests(): () => void;
  /** Changes the account without a report, as a purchase on another device does. */
  setOwned(isPro: boolean): void;
  /** Approves the pending purchase, if there is one, and reports Pro. */
  completePendingPurchase(): void;
  /** Removes Pro and reports its loss, as a refund or an expiry does. */
  refund(): void;
}

const DEFAULT_STATE: FakeBillingState = {
  isPro: false,
  purchaseOutcome: 'success',
  hasPendingPurchase: false,
  isOffline: false,
  isFailing: false,
  delayMs: 0,
};

function createEntitlement(): Entitlement {
  return {
    productId: PRO_PRODUCT_ID,
    isPro: true,
    purchaseToken: 'fake-purchase-token',
    verifiedAt: Date.now(),
  };
}

/** An in-memory store account with a switch for each billing state. */
export function createFakeBillingService(
  initialState: Partial<FakeBillingState> = {},
): FakeBillingService {
  const state = { ...DEFAULT_STATE, ...initialState };
  const listeners = new Set<(entitlement: Entitlement | null) => void>();
  let requestsReleased = Promise.resolve();

  function getEntitlement() {
    return state.isPro ? createEntitlement() : null;
  }

  function reportEntitlement() {
    if (!state.isOffline) {
      listeners.forEach(listener => listener(getEntitlement()));
    }
  }

  function grantPro() {
    state.isPro = true;
    state.hasPendingPurchase = false;
    reportEntitlement();
  }

  async function waitForStore() {
    await requestsReleased;
    if (state.delayMs > 0) {
      await new Promise<void>(resolve => setTimeout(resolve, state.delayMs));
    }
    if (state.isOffline) {
      throw new AppError('offline', 'Needs a connection.');
    }
    if (state.isFailing) {
      throw new Error('The store request failed because isFailing is true.');
    }
  }

  return {
    async getProduct() {
      await waitForStore();
      return FAKE_PRODUCT;
    },
    async buy() {
      await waitForStore();
      const status = state.isPro ? 'success' : state.purchaseOutcome;
      if (status === 'success') {
        grantPro();
        return { status, entitlement: createEntitlement() };
      }
      state.hasPendingPurchase ||= status === 'pending';
      return { status };
    },
    async restore() {
      await waitForStore();
      reportEntitlement();
      return getEntitlement();
    },
    onEntitlementChange(listener) {
      listeners.add(listener);
      // A real store never answers synchronously.
      void Promise.resolve().then(() => {
        if (!state.isOffline && listeners.has(listener)) {
          listener(getEntitlement());
        }
      });
      return () => {
        listeners.delete(listener);
      };
    },

    getState: () => ({ ...state }),
    setPurchaseOutcome(purchaseOutcome) {
      state.purchaseOutcome = purchaseOutcome;
    },
    setOffline(isOffline) {
      state.isOffline = isOffline;
      reportEntitlement();
    },
    setFailing(isFailing) {
      state.isFailing = isFailing;
    },
    setDelayMs(delayMs) {
      state.delayMs = delayMs;
    },
    holdRequests() {
      let releaseRequests!: () => void;
      requestsReleased = new Promise(resolve => {
        releaseRequests = resolve;
      });
      return releaseRequests;
    },
    setOwned(isPro) {
      state.isPro = isPro;
    },
    completePendingPurchase() {
      if (state.hasPendingPurchase) {
        grantPro();
      }
    },
    refund() {
      state.isPro = false;
      reportEntitlement();
    },
  };
}
