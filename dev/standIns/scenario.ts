/** The conditions that the stand-ins simulate. The first option is the default. */
export const SCENARIO_OPTIONS = {
  network: ['online', 'offline'],
  permission: ['granted', 'notDetermined', 'denied'],
  tier: ['free', 'pro', 'expired'],
  api: ['server', 'canned', 'empty', 'delay', 'error'],
  store: ['available', 'cancel', 'pending', 'failure', 'delay', 'unavailable'],
  camera: ['working', 'error'],
  recognizer: ['working', 'error'],
  disk: ['working', 'full', 'unreadable', 'delay'],
  keychain: ['working', 'unreadable'],
} as const;

export type ScenarioName = keyof typeof SCENARIO_OPTIONS;

export type ScenarioState = {
  [Name in ScenarioName]: (typeof SCENARIO_OPTIONS)[Name][number];
};

export interface Scenario {
  getState(): ScenarioState;
  updateState(changes: Partial<ScenarioState>): void;
  subscribe(listener: () => void): () => void;
}

/** Creates a scenario from `values`. An absent or unknown value takes the default. */
export function createScenario(
  values: Partial<Record<string, string>>,
): Scenario {
  let state = Object.fromEntries(
    Object.entries(SCENARIO_OPTIONS).map(([name, options]) => [
      name,
      options.find(option => option === values[name]) ?? options[0],
    ]),
  ) as ScenarioState;
  const listeners = new Set<() => void>();

  return {
    getState: () => state,
    updateState(changes) {
      state = { ...state, ...changes };
      listeners.forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
