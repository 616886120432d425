/** Amounts are integer hundredths of a unit ("cents"), in every currency. */
const CENTS_PER_UNIT = 100;

// Creating an Intl.NumberFormat on Hermes is too slow to repeat for each row.
const formatters = new Map<string, Intl.NumberFormat>();

function getFormatter(
  currency: string,
  fractionDigits?: number,
): Intl.NumberFormat {
  const key = `${currency}:${fractionDigits}`;
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
  formatters.set(key, formatter);
  return formatter;
}

/** Converts a decimal string with a point, such as "3.50", to cents. */
export function parseCents(decimal: string): number {
  return Math.round(Number(decimal) * CENTS_PER_UNIT);
}

/** Formats cents without symbol or grouping: "1284.50". */
export function formatDecimal(cents: number): string {
  return (cents / CENTS_PER_UNIT).toFixed(2);
}

/** Formats cents with the currency's usual decimals: "$44.00". */
export function formatMoney(cents: number, currency: string): string {
  return getFormatter(currency).format(cents / CENTS_PER_UNIT);
}

/** Like `formatMoney`, but a whole amount has no decimals: "$44". */
export function formatShortMoney(cents: number, currency: string): string {
  const fractionDigits = cents % CENTS_PER_UNIT === 0 ? 0 : undefined;
  return getFormatter(currency, fractionDigits).format(cents / CENTS_PER_UNIT);
}

/** Returns a function that formats each of `amounts` with the same decimals. */
export function createUniformFormatter(
  amounts: number[],
  currency: string,
): (cents: number) => string {
  const areWhole = amounts.every(cents => cents % CENTS_PER_UNIT === 0);
  return cents =>
    areWhole ? formatShortMoney(cents, currency) : formatMoney(cents, currency);
}

/** "$34–$52" or "$4.00–$7.50". Equal ends give a single amount. */
export function formatMoneyRange(
  lowCents: number,
  highCents: number,
  currency: string,
): string {
  const formatAmount = createUniformFormatter([lowCents, highCents], currency);
  const low = formatAmount(lowCents);
  const high = formatAmount(highCents);
  return low === high ? low : `${low}–${high}`;
}
