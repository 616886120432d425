import { z } from 'zod';

import {
  DEFAULT_CURRENCY,
  type CurrencySettings,
  type ExchangeRates,
} from '../../domain/currency';
import type { SqlExecutor } from '../types/database';
import { loadStoredValue, type StoredValue } from './storedValueRepository';

export const DISPLAY_CURRENCY: StoredValue<string> = {
  key: 'displayCurrency',
  schema: z.string().length(3),
  defaultValue: DEFAULT_CURRENCY,
};

export const EXCHANGE_RATES: StoredValue<ExchangeRates | null> = {
  key: 'exchangeRates',
  schema: z.object({
    publishedOn: z.iso.date(),
    rates: z.record(z.string(), z.number()),
  }),
  defaultValue: null,
};

export async function loadCurrencySettings(
  executor: SqlExecutor,
): Promise<CurrencySettings> {
  return {
    displayCurrency: await loadStoredValue(executor, DISPLAY_CURRENCY),
    exchangeRates: await loadStoredValue(executor, EXCHANGE_RATES),
  };
}
