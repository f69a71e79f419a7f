import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Entitlement } from '../billing/BillingService';
import { noticeRaised } from './noticeSlice';
import type { AppThunk, RootState } from './types';

export const entitlementSlice = createSlice({
  name: 'entitlement',
  initialState: { isPro: false },
  reducers: {
    entitlementChanged(state, action: PayloadAction<Entitlement | null>) {
      state.isPro = action.payload?.isPro ?? false;
    },
  },
});

export const { entitlementChanged } = entitlementSlice.actions;

export function selectIsPro(state: RootState): boolean {
  return state.entitlement.isPro;
}

/** Applies and stores an answer of the store. */
export function applyEntitlement(
  entitlement: Entitlement | null,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { projects }) => {
    const wasPro = selectIsPro(getState());
    dispatch(entitlementChanged(entitlement));
    if (wasPro && !selectIsPro(getState())) {
      dispatch(noticeRaised('pro_lost'));
    }
    // The store repeats its answer at the next start, which stores it again.
    await projects.saveEntitlement(entitlement).catch(() => undefined);
  };
}

/** Returns the function that stops watching. */
export function watchEntitlement(): AppThunk<() => void> {
  return (dispatch, _, { device }) =>
    device.billing.onEntitlementChange(entitlement =>
      dispatch(applyEntitlement(entitlement)),
    );
}
