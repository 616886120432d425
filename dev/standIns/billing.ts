import { millisecondsInDay } from 'date-fns/constants';

import {
  FREE_ENTITLEMENT,
  type Entitlement,
  type Plan,
} from '../../src/domain/entitlement';
import type { Billing, Product } from '../../src/services/types/billing';
import type { Scenario } from './scenario';

const STORE_DELAY_MS = 20_000;

const PRODUCTS: Product[] = [
  { plan: 'annual', localizedPrice: '$29.99' },
  { plan: 'lifetime', localizedPrice: '$69.99' },
  { plan: 'weekly', localizedPrice: '$3.99' },
];

const PERIOD_DAYS = { annual: 365, weekly: 7 };

/** A store whose account is the scenario's `tier` and whose behavior is its `store`. */
export function createFakeBilling(scenario: Scenario): Billing {
  let activePlan: Plan = 'annual';

  async function connectToStore(): Promise<void> {
    const { network, store } = scenario.getState();
    if (store === 'delay') {
      await new Promise<void>(resolve => setTimeout(resolve, STORE_DELAY_MS));
    }
    if (store === 'unavailable' || network === 'offline') {
      throw new Error('The store is unreachable.');
    }
  }

  async function getEntitlement(): Promise<Entitlement> {
    const { store, tier } = scenario.getState();
    // Both real stores report an active plan from the device, without a network.
    if (tier === 'pro' && store !== 'unavailable') {
      const expiresAt =
        activePlan === 'lifetime'
          ? null
          : Date.now() + PERIOD_DAYS[activePlan] * millisecondsInDay;
      return { tier, plan: activePlan, expiresAt };
    }
    await connectToStore();
    return FREE_ENTITLEMENT;
  }

  return {
    async getProducts() {
      await connectToStore();
      return PRODUCTS;
    },
    async purchase(plan) {
      await connectToStore();
      switch (scenario.getState().store) {
        case 'cancel':
          return { status: 'cancelled' };
        case 'pending':
          return { status: 'pending' };
        case 'failure':
          throw new Error(`The purchase of the ${plan} plan failed.`);
        default:
          activePlan = plan;
          scenario.updateState({ tier: 'pro' });
          return { status: 'purchased', entitlement: await getEntitlement() };
      }
    },
    async restore() {
      await connectToStore();
      return getEntitlement();
    },
    currentEntitlement: getEntitlement,
  };
}
