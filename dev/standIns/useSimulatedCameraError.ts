import { useEffect } from 'react';

import type { Scenario } from './scenario';

/** Calls a viewfinder's `onError` when the scenario's camera is "error". */
export function useSimulatedCameraError(
  scenario: Scenario,
  onError: (error: Error) => void,
): void {
  useEffect(() => {
    function reportFailure(): void {
      if (scenario.getState().camera === 'error') {
        onError(new Error('Simulated camera failure'));
      }
    }
    reportFailure();
    return scenario.subscribe(reportFailure);
  }, [scenario, onError]);
}
