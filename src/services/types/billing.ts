import type { Entitlement, Plan } from '../../domain/entitlement';

export interface Product {
  plan: Plan;
  /** The price as the store formats it for the user's storefront. */
  localizedPrice: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'pending' }
  | { status: 'cancelled' };

/** The store's billing. Each method rejects when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(plan: Plan): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  currentEntitlement(): Promise<Entitlement>;
}
