import { STORE_PRODUCT_IDS } from '../../constants/config';
import {
  type Entitlement,
  FREE_ENTITLEMENT,
  type Plan,
  PLANS,
} from '../../domain/entitlement';
import type { Billing, Product, PurchaseResult } from '../types/billing';
import NativeBilling from './specs/NativeBilling';

const PLANS_BY_PRECEDENCE: Plan[] = ['lifetime', 'annual', 'weekly'];

export const billing: Billing = {
  getProducts,
  purchase: purchasePlan,
  restore: restorePurchases,
  currentEntitlement: getCurrentEntitlement,
};

async function getProducts(): Promise<Product[]> {
  const productIds = Object.values(STORE_PRODUCT_IDS);
  const storeProducts = await NativeBilling.getProducts(productIds);
  if (storeProducts.length === 0) {
    throw new Error(`The store returned none of ${productIds.join(', ')}.`);
  }
  return PLANS.flatMap(plan =>
    storeProducts
      .filter(({ productId }) => productId === STORE_PRODUCT_IDS[plan])
      .map(({ localizedPrice }) => ({ plan, localizedPrice })),
  );
}

async function purchasePlan(plan: Plan): Promise<PurchaseResult> {
  const { status, expiresAt } = await NativeBilling.purchaseProduct(
    STORE_PRODUCT_IDS[plan],
  );
  return status === 'purchased'
    ? { status, entitlement: createProEntitlement(plan, expiresAt) }
    : { status };
}

async function restorePurchases(): Promise<Entitlement> {
  await NativeBilling.syncPurchases();
  return getCurrentEntitlement();
}

async function getCurrentEntitlement(): Promise<Entitlement> {
  const purchases = await NativeBilling.getActivePurchases();
  for (const plan of PLANS_BY_PRECEDENCE) {
    const purchase = purchases.find(
      ({ productId }) => productId === STORE_PRODUCT_IDS[plan],
    );
    if (purchase !== undefined) {
      return createProEntitlement(plan, purchase.expiresAt);
    }
  }
  // The store's cache is also empty when the device missed a renewal offline.
  // The product query rejects in that case, which prevents a false downgrade.
  await getProducts();
  return FREE_ENTITLEMENT;
}

function createProEntitlement(plan: Plan, expiresAt?: number): Entitlement {
  return { tier: 'pro', plan, expiresAt: expiresAt ?? null };
}
