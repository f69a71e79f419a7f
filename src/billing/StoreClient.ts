export interface StoreProduct {
  /** Formatted by the store, in the user's currency. */
  price: string;
  /** An ISO 8601 duration with one unit, such as `P1M`. */
  billingPeriod: string;
}

export interface StorePurchase {
  productId: string;
  purchaseToken: string;
  state: 'purchased' | 'pending' | 'revoked' | 'unverified';
  isAcknowledged: boolean;
}

/** `completed` means that the store's sheet closed normally; the purchase can still be pending. */
export type PurchaseFlowOutcome = 'completed' | 'pending' | 'already_owned';

/**
 * The calls that both stores have in common. A request rejects with an AppError whose code is
 * `offline`, `cancelled` (the user closed the store's sheet) or `unexpected_error`.
 */
export interface StoreClient {
  isOnline(): Promise<boolean>;
  getProduct(productId: string): Promise<StoreProduct>;
  /** Shows the store's purchase sheet, and settles when it closes. */
  startPurchase(productId: string): Promise<PurchaseFlowOutcome>;
  /** Reads the store's cache on the device, so it also resolves offline. It omits expired purchases. */
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  /** Refreshes the store's cache. It can ask the user to sign in. */
  syncPurchases(): Promise<void>;
  /** Reports changes outside `startPurchase`. Returns the function that removes `listener`. */
  onPurchasesChange(listener: () => void): () => void;
}
