import {
  PRO_PRODUCT_ID,
  type Product,
  type PurchaseResult,
} from '../billing/BillingService';
import { getErrorCode } from '../core/AppError';
import { applyEntitlement } from './entitlementSlice';
import type { AppThunk } from './types';

export type BillingFailure = 'offline' | 'cancelled' | 'error';

export type ProductResult =
  { status: 'ready'; product: Product } | { status: BillingFailure };
export type PurchaseOutcome = PurchaseResult['status'] | BillingFailure;
export type RestoreOutcome = 'restored' | 'nothing_to_restore' | BillingFailure;

function getBillingFailure(error: unknown): BillingFailure {
  const code = getErrorCode(error);
  return code === 'offline' || code === 'cancelled' ? code : 'error';
}

export function loadProduct(): AppThunk<Promise<ProductResult>> {
  return async (_, __, { device }) => {
    try {
      return { status: 'ready', product: await device.billing.getProduct() };
    } catch (error) {
      return { status: getBillingFailure(error) };
    }
  };
}

/** A pending purchase that completes later arrives through watchEntitlement. */
export function buyPro(): AppThunk<Promise<PurchaseOutcome>> {
  return async (dispatch, _, { device }) => {
    try {
      const result = await device.billing.buy(PRO_PRODUCT_ID);
      if (result.status === 'success') {
        await dispatch(applyEntitlement(result.entitlement));
      }
      return result.status;
    } catch (error) {
      return getBillingFailure(error);
    }
  };
}

/** Only an answer of the store changes the entitlement; a failed request keeps it. */
export function restorePurchases(): AppThunk<Promise<RestoreOutcome>> {
  return async (dispatch, _, { device }) => {
    try {
      const entitlement = await device.billing.restore();
      await dispatch(applyEntitlement(entitlement));
      return entitlement?.isPro ? 'restored' : 'nothing_to_restore';
    } catch (error) {
      return getBillingFailure(error);
    }
  };
}
