import {
  FREE_ENTITLEMENT,
  type Entitlement,
} from '../../src/domain/entitlement';
import type { Billing } from '../../src/services/types/billing';
import type { Scenario } from './scenario';

export function createFakeBilling(scenario: Scenario): Billing {
  async function getEntitlement(): Promise<Entitlement> {
    return scenario.getState().tier === 'pro'
      ? { tier: 'pro', plan: 'lifetime', expiresAt: null }
      : FREE_ENTITLEMENT;
  }

  return {
    getProducts: async () => [
      { plan: 'annual', localizedPrice: '$29.99' },
      { plan: 'lifetime', localizedPrice: '$69.99' },
      { plan: 'weekly', localizedPrice: '$3.99' },
    ],
    async purchase() {
      scenario.updateState({ tier: 'pro' });
      return { status: 'purchased', entitlement: await getEntitlement() };
    },
    restore: getEntitlement,
    currentEntitlement: getEntitlement,
  };
}
