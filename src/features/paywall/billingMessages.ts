import type {
  ProductResult,
  PurchaseOutcome,
  RestoreOutcome,
} from '../../store/billingThunks';

export interface BillingMessage {
  text: string;
  isError: boolean;
}

export type ProductStatus = 'loading' | ProductResult['status'];
export type PurchaseStatus = 'idle' | 'buying' | PurchaseOutcome;
export type RestoreStatus = 'idle' | 'restoring' | RestoreOutcome;

const OFFLINE_MESSAGE = { text: 'Needs a connection.', isError: true };
const STORE_ERROR_MESSAGE = {
  text: 'The store did not answer. Try again.',
  isError: true,
};

export const RESTORE_MESSAGES: Record<RestoreStatus, BillingMessage | null> = {
  idle: null,
  cancelled: null,
  restoring: { text: 'Checking with the store…', isError: false },
  restored: { text: 'Pro is restored.', isError: false },
  nothing_to_restore: {
    text: 'Nothing to restore. This store account does not have Pro.',
    isError: false,
  },
  offline: OFFLINE_MESSAGE,
  error: STORE_ERROR_MESSAGE,
};

export const PRODUCT_MESSAGES: Record<ProductStatus, BillingMessage | null> = {
  loading: null,
  ready: null,
  cancelled: STORE_ERROR_MESSAGE,
  offline: OFFLINE_MESSAGE,
  error: STORE_ERROR_MESSAGE,
};

export const PURCHASE_MESSAGES: Record<PurchaseStatus, BillingMessage | null> =
  {
    idle: null,
    buying: null,
    success: null,
    cancelled: null,
    pending: {
      text: 'The store is confirming your purchase. You can close this page while you wait.',
      isError: false,
    },
    offline: OFFLINE_MESSAGE,
    error: { text: 'The purchase did not go through.', isError: true },
  };
