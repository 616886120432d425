import type { Plan } from '../domain/entitlement';

/** The product ids, which are the same in the App Store and on Google Play. */
export const STORE_PRODUCT_IDS: Record<Plan, string> = {
  annual: 'com.castmark.app.pro.annual',
  lifetime: 'com.castmark.app.pro.lifetime',
  weekly: 'com.castmark.app.pro.weekly',
};
