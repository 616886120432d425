import { millisecondsInHour } from 'date-fns/constants';

import { buildCsvFileName, formatGarageCsv } from '../domain/garageCsv';
import { loadExportRows } from './database/garageRepository';
import { loadStaleReleaseIds } from './database/garageValueRepository';
import { cacheSales } from './database/priceRepository';
import type { Services } from './types';
import { MAX_PRICE_BATCH_SIZE } from './types/api';
import type { SqlExecutor } from './types/database';

export const GARAGE_PRICES_STALE_TIME_MS = 12 * millisecondsInHour;

export async function hasStalePrices(executor: SqlExecutor): Promise<boolean> {
  return (await loadStaleBatch(executor, Date.now())).length > 0;
}

/**
 * Fetches the sales of each owned release whose cache is stale. Every batch is
 * cached as it arrives, so a later call resumes after a failure or an abort.
 */
export async function refreshGaragePrices(
  { api, database }: Pick<Services, 'api' | 'database'>,
  signal?: AbortSignal,
): Promise<void> {
  const fetchedAt = Date.now();
  let releaseIds = await loadStaleBatch(database, fetchedAt);
  while (releaseIds.length > 0 && !signal?.aborted) {
    const replies = await api.fetchSalesBatch(releaseIds);
    const salesById = new Map(
      replies.map(reply => [reply.releaseId, reply.sales]),
    );
    // A release that the server omits is cached too, or it would stay stale.
    const entries = releaseIds.map(releaseId => ({
      releaseId,
      sales: salesById.get(releaseId) ?? [],
      fetchedAt,
    }));
    await cacheSales(database, entries);
    releaseIds = await loadStaleBatch(database, fetchedAt);
  }
}

/** Opens the share sheet with the whole garage as a CSV file. */
export async function exportGarage({
  database,
  fileSharing,
}: Pick<Services, 'database' | 'fileSharing'>): Promise<void> {
  await fileSharing.shareTextFile({
    name: buildCsvFileName(Date.now()),
    mimeType: 'text/csv',
    content: formatGarageCsv(await loadExportRows(database)),
  });
}

function loadStaleBatch(executor: SqlExecutor, now: number): Promise<string[]> {
  const staleBefore = now - GARAGE_PRICES_STALE_TIME_MS;
  return loadStaleReleaseIds(executor, staleBefore, MAX_PRICE_BATCH_SIZE);
}
