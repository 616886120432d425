import type { GarageItem } from '../../src/domain/garage';
import type { Sale } from '../../src/domain/sale';
import { loadGaragePage } from '../../src/services/database/garageListRepository';
import { saveGarageItem } from '../../src/services/database/garageRepository';
import { prepareDatabase } from '../../src/services/database/prepareDatabase';
import { cacheSales } from '../../src/services/database/priceRepository';
import type { Database } from '../../src/services/types/database';
import { buildSales } from './saleFixture';
import { createTestServices, type TestServiceOptions } from './testServices';

export function buildGarageItem(
  overrides: Partial<GarageItem> = {},
): GarageItem {
  return {
    id: 'item-0',
    releaseId: 'HKG12',
    quantity: 1,
    condition: 'carded',
    paidEachCents: 100,
    currency: 'USD',
    note: null,
    addedAt: 0,
    updatedAt: 0,
    ...overrides,
  };
}

/** Creates services whose garage holds `items`, added in order as "item-0", "item-1"... */
export async function createGarageServices(
  items: Partial<GarageItem>[],
  options?: TestServiceOptions,
) {
  const services = await createTestServices(options);
  await prepareDatabase(services.database);
  for (const [index, item] of items.entries()) {
    await saveGarageItem(
      services.database,
      buildGarageItem({ id: `item-${index}`, addedAt: index, ...item }),
    );
  }
  return services;
}

/** Loads the first page of items, oldest first. */
export async function loadStoredItems(database: Database) {
  const { entries } = await loadGaragePage(
    database,
    { filterText: '', sort: 'oldest' },
    0,
  );
  return entries.map(entry => entry.item);
}

/** Caches three sales, by default carded and in USD, whose median is `medianCents`. */
export function cacheMedian(
  database: Database,
  releaseId: string,
  medianCents: number,
  {
    fetchedAt = Date.now(),
    ...overrides
  }: Partial<Sale> & { fetchedAt?: number } = {},
) {
  const prices = [medianCents - 50, medianCents, medianCents + 500];
  const sales = buildSales(prices, overrides);
  return cacheSales(database, [{ releaseId, sales, fetchedAt }]);
}
