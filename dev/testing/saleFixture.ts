import { formatISO } from 'date-fns/formatISO';
import { subDays } from 'date-fns/subDays';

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
