import type { ExchangeRates } from '../../domain/currency';
import type { Sale } from '../../domain/sale';
import type { ScanMode, Suggestion } from '../../domain/suggestion';
import type { components } from '../api/schema';
import type { Photo } from './camera';

export type CatalogDelta = components['schemas']['CatalogDelta'];

export const MAX_PRICE_BATCH_SIZE = 100;

/** The Castmark server. Each method rejects with an `ApiError`. */
export interface Api {
  identifyPhoto(
    photo: Photo,
    mode: ScanMode,
    signal: AbortSignal,
  ): Promise<Suggestion[]>;
  fetchSales(releaseId: string): Promise<Sale[]>;
  /** Takes at most `MAX_PRICE_BATCH_SIZE` ids and omits the unknown ones. */
  fetchSalesBatch(
    releaseIds: string[],
  ): Promise<{ releaseId: string; sales: Sale[] }[]>;
  fetchCatalogDelta(fromVersion: number): Promise<CatalogDelta>;
  fetchExchangeRates(): Promise<ExchangeRates>;
}
