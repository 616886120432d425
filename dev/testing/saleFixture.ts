import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

import type { CurrencySettings } from '../../src/domain/currency';
import { summarizePrices } from '../../src/domain/prices';
import type { Sale } from '../../src/domain/sale';

/** Builds one sale for each price: the first sold yesterday, each next a day earlier. */
export function buildSales(
  pricesInCents: number[],
  overrides: Partial<Sale> = {},
): Sale[] {
  const idPrefix = ['sale', ...Object.values(overrides)].join('-');
  return pricesInCents.map((priceCents, index) => ({
    id: `${idPrefix}-${index}`,
    condition: 'carded',
    soldAt: formatISO(subDays(Date.now(), index + 1), {
      representation: 'date',
    }),
    priceCents,
    currency: 'USD',
    url: `https://example.com/sales/${index}`,
    clean: true,
    ...overrides,
  }));
}

/** Summarizes `sales` as fetched now, by default in USD without exchange rates. */
export function summarizeSales(
  sales: Sale[],
  settings: Partial<CurrencySettings> = {},
) {
  return summarizePrices(
    { releaseId: 'HKL08', sales, fetchedAt: Date.now() },
    { displayCurrency: 'USD', exchangeRates: null, ...settings },
  );
}
