import { type TurboModule, TurboModuleRegistry } from 'react-native';

export type StoreProduct = {
  productId: string;
  localizedPrice: string;
};

export type StorePurchase = {
  productId: string;
  /**
   * Milliseconds since the epoch, including a billing grace period. Absent for
   * a one-time product, and for every product on Google Play.
   */
  expiresAt?: number;
};

export type StorePurchaseResult = {
  status: 'purchased' | 'pending' | 'cancelled';
  /** As in `StorePurchase`. */
  expiresAt?: number;
};

/** Codegen derives the Objective-C and Java interfaces from this one. */
export interface Spec extends TurboModule {
  /** Queries the store's servers and omits the ids that they do not sell. */
  getProducts(productIds: string[]): Promise<StoreProduct[]>;
  /** Shows the payment sheet, then finishes or acknowledges the purchase. */
  purchaseProduct(productId: string): Promise<StorePurchaseResult>;
  /**
   * Reads the store's cache on the device. Omits pending, expired and refunded
   * purchases.
   */
  getActivePurchases(): Promise<StorePurchase[]>;
  /** Refreshes that cache. On iOS, this asks the user to sign in. */
  syncPurchases(): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('CastmarkBilling');
