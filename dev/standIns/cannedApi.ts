import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import type { Condition, Sale } from '../../src/domain/sale';
import type { Suggestion } from '../../src/domain/suggestion';
import type { Api } from '../../src/services/types/api';
import type { SqlExecutor } from '../../src/services/types/database';

const SUGGESTED_TOY_NUMBERS = ['HKL08', 'HKG87', 'JJK28'];

const SALE_PRICES: [Condition, number][] = [
  ['carded', 1200],
  ['loose', 450],
  ['loose', 600],
  ['carded', 1450],
  ['loose', 525],
  ['loose', 400],
  ['loose', 700],
];

function formatDaysAgo(dayCount: number): string {
  return formatISO(subDays(Date.now(), dayCount), { representation: 'date' });
}

function buildCannedSales(): Sale[] {
  return SALE_PRICES.map(([condition, priceCents], index) => ({
    id: `canned-${index}`,
    condition,
    soldAt: formatDaysAgo(3 + index * 11),
    priceCents,
    currency: 'USD',
    url: `https://example.com/sales/canned-${index}`,
    clean: true,
  }));
}

/** Suggests three Supras for any photo, and 2 carded and 5 loose sales for any release. */
export function createCannedApi(database: SqlExecutor): Api {
  return {
    identifyPhoto: () =>
      database.execute<Suggestion>(
        `SELECT releases.id AS releaseId,
           iif(key = 0, 'toyNumber', 'sameCasting') AS matchReason
         FROM json_each(?) JOIN releases ON toy_number = value
         GROUP BY key ORDER BY key`,
        [JSON.stringify(SUGGESTED_TOY_NUMBERS)],
      ),
    fetchSales: async () => buildCannedSales(),
    fetchSalesBatch: async releaseIds =>
      releaseIds.map(releaseId => ({ releaseId, sales: buildCannedSales() })),
    fetchCatalogDelta: async version => ({
      version,
      castings: [],
      releases: [],
      chaseEntries: [],
    }),
    fetchExchangeRates: async () => ({
      publishedOn: formatDaysAgo(1),
      rates: { EUR: 1, USD: 1.25, GBP: 0.8, CAD: 1.5, AUD: 1.6, JPY: 160 },
    }),
  };
}
