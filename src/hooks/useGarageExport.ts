import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { useShowToast } from '../context/ToastContext';
import { exportGarage } from '../services/garageService';
import { logRecoverableError } from '../services/logging';

const EXPORT_MUTATION_KEY = ['exportGarage'];

interface GarageExport {
  isExporting: boolean;
  /** Has no effect while an export is pending. */
  startExport: () => void;
}

export function useGarageExport(): GarageExport {
  const services = useServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { mutate, isPending } = useMutation({
    mutationKey: EXPORT_MUTATION_KEY,
    mutationFn: () => exportGarage(services),
    onError(error) {
      logRecoverableError(error);
      showToast({
        tone: 'error',
        message: "Couldn't export your garage",
        action: { label: 'Try again', onPress: startExport },
      });
    },
  });

  function startExport(): void {
    if (!queryClient.isMutating({ mutationKey: EXPORT_MUTATION_KEY })) {
      mutate();
    }
  }

  return { isExporting: isPending, startExport };
}
