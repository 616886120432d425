import { useSyncExternalStore, type ReactElement } from 'react';

import {
  SCENARIO_OPTIONS,
  type Scenario,
  type ScenarioName,
} from '../standIns/scenario';

export function ScenarioControls({
  scenario,
}: {
  scenario: Scenario;
}): ReactElement {
  const state = useSyncExternalStore(scenario.subscribe, scenario.getState);
  return (
    <>
      {Object.entries(SCENARIO_OPTIONS).map(([name, options]) => (
        <label key={name}>
          {name}
          <select
            name={name}
            value={state[name as ScenarioName]}
            onChange={event =>
              scenario.updateState({ [name]: event.target.value })
            }
          >
            {options.map(option => (
              <option key={option}>{option}</option>
            ))}
          </select>
        </label>
      ))}
    </>
  );
}
