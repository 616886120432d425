import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import type { CameraPermission } from '../services/types/camera';

const QUERY_KEY = ['cameraPermission'];

interface CameraPermissionState {
  /** Undefined while loading. */
  permission: CameraPermission | undefined;
  requestPermission: () => Promise<CameraPermission>;
}

export function useCameraPermission(): CameraPermissionState {
  const { camera } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => camera.getPermission(),
    // The user changes the permission in the system settings.
    refetchOnWindowFocus: 'always',
    throwOnError: true,
  });

  async function requestPermission(): Promise<CameraPermission> {
    const result = await camera.requestPermission();
    queryClient.setQueryData(QUERY_KEY, result);
    return result;
  }

  return { permission, requestPermission };
}
