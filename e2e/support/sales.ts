import type { Page } from '@playwright/test';

import { formatDecimal } from '../../src/domain/money';
import type { Sale } from '../../src/domain/sale';

/** Makes the server reply with `sales` for every release. */
export function stubSales(page: Page, sales: Sale[]) {
  const json = {
    sales: sales.map(({ priceCents, ...sale }) => ({
      ...sale,
      price: formatDecimal(priceCents),
    })),
  };
  return page.route('**/api/prices/*', route => route.fulfill({ json }));
}

/** Without exchange rates, each range has the currency of its sales. */
export function blockExchangeRates(page: Page) {
  return page.route('**/api/exchange-rates', route => route.abort());
}
