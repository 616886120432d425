import type { Camera } from '../../src/services/types/camera';
import type { Scenario } from './scenario';

type PermissionMethods = Omit<Camera, 'Viewfinder' | 'deletePhoto'>;

/** Simulates a user who allows the camera in the prompt and in the system settings. */
export function createFakeCameraPermission(
  scenario: Scenario,
): PermissionMethods {
  return {
    getPermission: async () => scenario.getState().permission,
    async requestPermission() {
      if (scenario.getState().permission === 'notDetermined') {
        scenario.updateState({ permission: 'granted' });
      }
      return scenario.getState().permission;
    },
    async openPermissionSettings() {
      scenario.updateState({ permission: 'granted' });
    },
  };
}
