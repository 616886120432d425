import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { prepareDatabase } from '../services/database/prepareDatabase';

/** Tells whether start-up is complete. A failure goes to the error boundary. */
export function useStartup(): boolean {
  const { database } = useServices();
  return useQuery({
    queryKey: ['startup'],
    async queryFn() {
      await prepareDatabase(database);
      return null;
    },
    throwOnError: true,
  }).isSuccess;
}
