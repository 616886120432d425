import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { createApi } from '../../src/services/api/client';
import type { Services } from '../../src/services/types';
import { createScenarioApi } from '../standIns/api';
import { createFakeBilling } from '../standIns/billing';
import { createFakeCameraPermission } from '../standIns/cameraPermission';
import { createCannedApi } from '../standIns/cannedApi';
import { buildNavigationState } from '../standIns/navigationState';
import { createFakeNetwork } from '../standIns/network';
import { createFakeSecureStorage } from '../standIns/secureStorage';
import {
  createBrowserDatabase,
  deleteBrowserDatabase,
} from './browserDatabase';
import { downloadFileSharing } from './fileSharing';
import { ScenarioControls } from './ScenarioControls';
import { createUrlScenario } from './urlScenario';

const scenario = createUrlScenario();
const database = await createBrowserDatabase(scenario);
const services: Services = {
  api: createScenarioApi(
    scenario,
    createApi('/api'),
    createCannedApi(database),
  ),
  billing: createFakeBilling(scenario),
  camera: {
    ...createFakeCameraPermission(scenario),
    Viewfinder: () => null,
    deletePhoto: async () => {},
  },
  database,
  fileSharing: downloadFileSharing,
  haptics: { playFeedback: () => {} },
  network: createFakeNetwork(scenario),
  secureStorage: createFakeSecureStorage(scenario, localStorage),
  textRecognizer: { recognizeLines: async () => [] },
};

const urlParameters = new URLSearchParams(window.location.search);
const navigationState = buildNavigationState(
  urlParameters.get('screen') ?? 'Scan',
  JSON.parse(urlParameters.get('params') ?? '{}'),
);

async function resetAppData(): Promise<void> {
  await deleteBrowserDatabase();
  localStorage.clear();
  window.location.assign('/');
}

createRoot(document.getElementById('app')!).render(
  <App services={services} initialNavigationState={navigationState} />,
);

createRoot(document.getElementById('controls')!).render(
  <>
    <h1>Castmark preview</h1>
    <p>
      The phone app with stand-ins for its camera, store and storage. Sales that
      link to example.com are samples, not real sales.
    </p>
    <h2>Scenario</h2>
    <ScenarioControls scenario={scenario} />
    <h2>Storage</h2>
    <button onClick={resetAppData}>Reset app data</button>
  </>,
);
