import type { CodegenTypes, TurboModule } from 'react-native';
import { TurboModuleRegistry } from 'react-native';

export type NativeProduct = {
  price: string;
  billingPeriod: string;
};

export type NativePurchase = {
  productId: string;
  purchaseToken: string;
  state: string;
  isAcknowledged: boolean;
};

/**
 * StoreKit 2 on iOS and Play Billing on Android. StoreClient describes each call.
 * A rejection has the code `offline`, `cancelled` or `store_error`.
 */
export interface Spec extends TurboModule {
  isOnline(): Promise<boolean>;
  getProduct(productId: string): Promise<NativeProduct>;
  startPurchase(productId: string): Promise<string>;
  getPurchases(): Promise<NativePurchase[]>;
  acknowledgePurchase(purchaseToken: string): Promise<void>;
  syncPurchases(): Promise<void>;
  readonly onPurchasesChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeStoreBilling');
