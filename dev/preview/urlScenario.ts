import { focusManager } from '@tanstack/react-query';

import {
  createScenario,
  SCENARIO_OPTIONS,
  type Scenario,
  type ScenarioName,
  type ScenarioState,
} from '../standIns/scenario';

function writeUrlParameters(state: ScenarioState): void {
  const url = new URL(window.location.href);
  for (const [name, value] of Object.entries(state)) {
    if (value === SCENARIO_OPTIONS[name as ScenarioName][0]) {
      url.searchParams.delete(name);
    } else {
      url.searchParams.set(name, value);
    }
  }
  window.history.replaceState(null, '', url);
}

/** Creates a scenario that is read from the URL and written back to it. */
export function createUrlScenario(): Scenario {
  const scenario = createScenario(
    Object.fromEntries(new URLSearchParams(window.location.search)),
  );
  scenario.subscribe(() => {
    writeUrlParameters(scenario.getState());
    // A phone's permission and plan change while the app is in the background,
    // so each change also simulates a return to the foreground.
    focusManager.onFocus();
  });
  return scenario;
}
