import { useDailyCatalogUpdate } from '../../hooks/useCatalogUpdate';

/** Keeps the data that comes from the server and the store current. */
export function BackgroundSync(): null {
  useDailyCatalogUpdate();
  return null;
}
