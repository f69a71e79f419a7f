export const PRO_PRODUCT_ID = 'giusto.pro';

export interface SubscriptionPeriod {
  unit: 'day' | 'week' | 'month' | 'year';
  count: number;
}

export interface Product {
  productId: string;
  /** Formatted by the store, in the user's currency. */
  price: string;
  period: SubscriptionPeriod;
}

export interface Entitlement {
  productId: string;
  isPro: boolean;
  purchaseToken: string;
  /** Milliseconds since the Unix epoch. */
  verifiedAt: number;
}

export type PurchaseResult =
  | { status: 'success'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' }
  | { status: 'error' };

/** Without a connection, the three requests reject with an AppError whose code is `offline`. */
export interface BillingService {
  getProduct(): Promise<Product>;
  buy(productId: string): Promise<PurchaseResult>;
  /**
   * Null only when the store answers that there is no entitlement.
   * Rejects with `cancelled` when the user closes the store's sign-in sheet.
   */
  restore(): Promise<Entitlement | null>;
  /**
   * Reports each answer of the store: at subscription, on return to the foreground, and when a
   * purchase completes, expires or is refunded. Null is never reported while the device is offline.
   * Returns the function that removes `listener`.
   */
  onEntitlementChange(
    listener: (entitlement: Entitlement | null) => void,
  ): () => void;
}
