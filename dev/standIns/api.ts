import { AxiosError } from 'axios';

import { createApi } from '../../src/services/api/client';
import type { Api } from '../../src/services/types/api';
import type { Scenario, ScenarioState } from './scenario';

const failingApi = createApi('', () =>
  Promise.reject(new AxiosError('Simulated failure', AxiosError.ERR_NETWORK)),
);

const unresponsiveApi = createApi(
  '',
  ({ timeout }) =>
    new Promise((_, reject) => {
      const error = new AxiosError('Simulated timeout', AxiosError.ETIMEDOUT);
      setTimeout(() => reject(error), timeout);
    }),
);

/** Sends each call to the implementation that the scenario currently selects. */
export function createScenarioApi(
  scenario: Scenario,
  serverApi: Api,
  cannedApi: Api,
): Api {
  const apis: Record<ScenarioState['api'], Api> = {
    server: serverApi,
    canned: cannedApi,
    empty: {
      ...cannedApi,
      identifyPhoto: async () => [],
      fetchSales: async () => [],
      fetchSalesBatch: async releaseIds =>
        releaseIds.map(releaseId => ({ releaseId, sales: [] })),
    },
    delay: unresponsiveApi,
    error: failingApi,
  };

  function selectApi(): Api {
    const { api, network } = scenario.getState();
    return network === 'offline' ? failingApi : apis[api];
  }

  return {
    identifyPhoto: (...args) => selectApi().identifyPhoto(...args),
    fetchSales: releaseId => selectApi().fetchSales(releaseId),
    fetchSalesBatch: releaseIds => selectApi().fetchSalesBatch(releaseIds),
    fetchCatalogDelta: version => selectApi().fetchCatalogDelta(version),
    fetchExchangeRates: () => selectApi().fetchExchangeRates(),
  };
}
