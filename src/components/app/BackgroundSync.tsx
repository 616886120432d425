import { useDailyCatalogUpdate } from '../../hooks/useCatalogUpdate';
import { useExchangeRateSync } from '../../hooks/useCurrency';

/** Keeps the data that comes from the server and the store current. */
export function BackgroundSync(): null {
  useDailyCatalogUpdate();
  useExchangeRateSync();
  return null;
}
