export const DEFAULT_CURRENCY = 'USD';

export interface ExchangeRates {
  /** An ISO date. */
  publishedOn: string;
  /** The units of each currency that one euro bought. */
  rates: Record<string, number>;
}

export interface CurrencySettings {
  displayCurrency: string;
  /** Null until the first download. */
  exchangeRates: ExchangeRates | null;
}

/** Returns null when `exchangeRates` lacks one of two different currencies. */
export function convertCents(
  cents: number,
  sourceCurrency: string,
  targetCurrency: string,
  exchangeRates: ExchangeRates | null,
): number | null {
  if (sourceCurrency === targetCurrency) {
    return cents;
  }
  const sourceRate = exchangeRates?.rates[sourceCurrency];
  const targetRate = exchangeRates?.rates[targetCurrency];
  return sourceRate && targetRate
    ? Math.round((cents * targetRate) / sourceRate)
    : null;
}
