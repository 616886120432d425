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

/** Formats both ends with the same decimals: "$34–$52", "$4.00–$7.50". */
export function formatMoneyRange(
  lowCents: number,
  highCents: number,
  currency: string,
): string {
  const isWhole = [lowCents, highCents].every(
    cents => cents % CENTS_PER_UNIT === 0,
  );
  const formatAmount = isWhole ? formatShortMoney : formatMoney;
  const low = formatAmount(lowCents, currency);
  const high = formatAmount(highCents, currency);
  return low === high ? low : `${low}–${high}`;
}
