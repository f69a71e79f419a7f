import type {
  PurchaseFlowOutcome,
  StoreClient,
  StorePurchase,
} from '../billing/StoreClient';
import { AppError } from '../core/AppError';
import NativeStoreBilling from '../specs/NativeStoreBilling';
import { getNativeErrorCode } from './nativeError';

function rethrowStoreError(error: unknown): never {
  const code = getNativeErrorCode(error);
  throw new AppError(
    code === 'offline' || code === 'cancelled' ? code : 'unexpected_error',
    `The store request failed: ${error}`,
  );
}

export const nativeStoreClient: StoreClient = {
  isOnline: () => NativeStoreBilling.isOnline(),
  getProduct: productId =>
    NativeStoreBilling.getProduct(productId).catch(rethrowStoreError),
  startPurchase: productId =>
    NativeStoreBilling.startPurchase(productId).then(
      outcome => outcome as PurchaseFlowOutcome,
      rethrowStoreError,
    ),
  getPurchases: () =>
    NativeStoreBilling.getPurchases().then(
      purchases => purchases as StorePurchase[],
      rethrowStoreError,
    ),
  acknowledgePurchase: purchaseToken =>
    NativeStoreBilling.acknowledgePurchase(purchaseToken).catch(
      rethrowStoreError,
    ),
  syncPurchases: () =>
    NativeStoreBilling.syncPurchases().catch(rethrowStoreError),
  onPurchasesChange(listener) {
    const subscription = NativeStoreBilling.onPurchasesChange(listener);
    return () => subscription.remove();
  },
};
