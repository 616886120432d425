import { USAGE_COUNTER_KEY } from '../../src/services/quotaService';
import type { Api } from '../../src/services/types/api';
import { createScenarioApi } from '../standIns/api';
import { createFakeBilling } from '../standIns/billing';
import { createCannedApi } from '../standIns/cannedApi';
import { createFakeNetwork } from '../standIns/network';
import { createScenario, type ScenarioState } from '../standIns/scenario';
import { createFakeSecureStorage } from '../standIns/secureStorage';
import { createTestCamera } from './testCamera';
import {
  buildBundledCatalog,
  createEmptyDatabase,
  type CatalogEntry,
} from './testDatabase';

export interface TestServiceOptions {
  scenario?: Partial<ScenarioState>;
  /** Replaces `DEFAULT_RELEASES` as the bundled catalog. */
  releases?: CatalogEntry[];
  /** Replaces methods of the canned API. */
  api?: Partial<Api>;
  /** The number of free identifications already used. */
  usedCount?: number;
}

export type TestServices = Awaited<ReturnType<typeof createTestServices>>;

/** Creates the services of a fresh install, and the scenario that controls them. */
export async function createTestServices({
  scenario: scenarioValues = {},
  releases,
  api,
  usedCount,
}: TestServiceOptions = {}) {
  const scenario = createScenario(scenarioValues);
  const database = await createEmptyDatabase(
    buildBundledCatalog(releases),
    scenario,
  );
  const cannedApi = createCannedApi(database);
  return {
    scenario,
    api: createScenarioApi(scenario, { ...cannedApi, ...api }, cannedApi),
    billing: createFakeBilling(scenario),
    camera: createTestCamera(scenario),
    database,
    fileSharing: { shareTextFile: jest.fn().mockResolvedValue(undefined) },
    haptics: { playFeedback: jest.fn() },
    network: createFakeNetwork(scenario),
    secureStorage: createFakeSecureStorage(
      scenario,
      usedCount ? { [USAGE_COUNTER_KEY]: String(usedCount) } : {},
    ),
    textRecognizer: { recognizeLines: jest.fn().mockResolvedValue([]) },
  };
}
