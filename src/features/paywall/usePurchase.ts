import { useCallback, useEffect, useState } from 'react';
import type { Product } from '../../billing/BillingService';
import {
  buyPro,
  loadProduct,
  type ProductResult,
} from '../../store/billingThunks';
import { useAppDispatch } from '../../store/hooks';
import {
  PRODUCT_MESSAGES,
  PURCHASE_MESSAGES,
  type BillingMessage,
  type PurchaseStatus,
} from './billingMessages';
import { formatPrice } from './formatPrice';

export interface PurchaseControl {
  product: Product | null;
  message: BillingMessage | null;
  /** True while the store's purchase sheet is open. */
  isBuying: boolean;
  /** The main button. Without `onPress`, it is disabled. */
  action: { label: string; onPress?(): void };
}

/** Loads the price, and buys. Success shows as Pro in the store. */
export function usePurchase(): PurchaseControl {
  const dispatch = useAppDispatch();
  const [load, setLoad] = useState<ProductResult | { status: 'loading' }>({
    status: 'loading',
  });
  const [status, setStatus] = useState<PurchaseStatus>('idle');

  const requestProduct = useCallback(async () => {
    setLoad({ status: 'loading' });
    setLoad(await dispatch(loadProduct()));
  }, [dispatch]);

  useEffect(() => {
    void requestProduct();
  }, [requestProduct]);

  async function requestPurchase() {
    setStatus('buying');
    setStatus(await dispatch(buyPro()));
  }

  function getAction(): PurchaseControl['action'] {
    if (load.status === 'loading') {
      return { label: 'Loading the price…' };
    }
    if (load.status !== 'ready') {
      return { label: 'Try again', onPress: requestProduct };
    }
    switch (status) {
      case 'buying':
        return { label: 'Buying…' };
      case 'pending':
        return { label: 'Purchase pending' };
      case 'offline':
      case 'error':
        return { label: 'Try again', onPress: requestPurchase };
      default:
        return {
          label: `Buy · ${formatPrice(load.product)}`,
          onPress: requestPurchase,
        };
    }
  }

  return {
    product: load.status === 'ready' ? load.product : null,
    message: PRODUCT_MESSAGES[load.status] ?? PURCHASE_MESSAGES[status],
    isBuying: status === 'buying',
    action: getAction(),
  };
}
