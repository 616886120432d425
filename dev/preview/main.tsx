import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { createApi } from '../../src/services/api/client';
import type { Services } from '../../src/services/types';
import { createScenarioApi } from '../standIns/api';
import { createFakeBilling } from '../standIns/billing';
import { createCannedApi } from '../standIns/cannedApi';
import { buildNavigationState } from '../standIns/navigationState';
import { createFakeNetwork } from '../standIns/network';
import { createFakeSecureStorage } from '../standIns/secureStorage';
import {
  createBrowserDatabase,
  deleteBrowserDatabase,
} from './browserDatabase';
import {
  createCameraSourceStore,
  parseSourceName,
} from './camera/cameraSource';
import { CameraSourceControls } from './camera/CameraSourceControls';
import { createPreviewCamera } from './camera/previewCamera';
import { createTesseractRecognizer } from './camera/tesseractRecognizer';
import { downloadFileSharing } from './fileSharing';
import { ScenarioControls } from './ScenarioControls';
import { createUrlScenario } from './urlScenario';

const urlParameters = new URLSearchParams(window.location.search);
const scenario = createUrlScenario();
const cameraSourceStore = createCameraSourceStore(
  parseSourceName(urlParameters.get('sample')),
);
const database = await createBrowserDatabase(scenario);
const services: Services = {
  api: createScenarioApi(
    scenario,
    createApi('/api'),
    createCannedApi(database),
  ),
  billing: createFakeBilling(scenario),
  camera: createPreviewCamera(scenario, cameraSourceStore),
  database,
  fileSharing: downloadFileSharing,
  haptics: { playFeedback: () => {} },
  network: createFakeNetwork(scenario),
  secureStorage: createFakeSecureStorage(scenario, localStorage),
  textRecognizer: createTesseractRecognizer(scenario),
};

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
    <h2>Camera</h2>
    <CameraSourceControls store={cameraSourceStore} />
    <h2>Scenario</h2>
    <ScenarioControls scenario={scenario} />
    <h2>Storage</h2>
    <button onClick={resetAppData}>Reset app data</button>
  </>,
);
