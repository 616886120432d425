import { useDailyCatalogUpdate } from '../../hooks/useCatalogUpdate';
import { useExchangeRateSync } from '../../hooks/useCurrency';
import { useEntitlementSync } from '../../hooks/useEntitlement';

/** Keeps the data that comes from the server and the store current. */
export function BackgroundSync(): null {
  useDailyCatalogUpdate();
  useEntitlementSync();
  useExchangeRateSync();
  return null;
}
