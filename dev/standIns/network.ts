import type { Network } from '../../src/services/types/device';
import type { Scenario } from './scenario';

export function createFakeNetwork(scenario: Scenario): Network {
  return {
    subscribe(listener) {
      const reportState = (): void =>
        listener(scenario.getState().network === 'online');
      reportState();
      return scenario.subscribe(reportState);
    },
  };
}
