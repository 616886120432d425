import { convertCents, type CurrencySettings } from './currency';
import { formatDate } from './dates';
import type { Amount } from './garage';
import { formatMoney } from './money';

/** The sums of the whole garage, with one amount for each currency. */
export interface GarageSums {
  /** Quantity times median, over the items that have a range. */
  worthAmounts: Amount[];
  /** Quantity times price paid, over the items that have one. */
  paidAmounts: Amount[];
  /** The number of items without a range, whatever their quantity. */
  unpricedCount: number;
  /** The number of items without a price paid. */
  unknownPaidCount: number;
  /** When the oldest range was fetched, or null when no item has one. */
  pricedAt: number | null;
}

interface ConvertedTotal {
  cents: number;
  /** False when `cents` includes no amount, so that 0 means unknown. */
  isKnown: boolean;
  /** Whether `cents` includes an amount of another currency. */
  hasConversion: boolean;
  /** The amounts that `cents` excludes for lack of an exchange rate. */
  omittedAmounts: Amount[];
}

export interface GarageTotals extends Omit<
  GarageSums,
  'worthAmounts' | 'paidAmounts'
> {
  settings: CurrencySettings;
  worth: ConvertedTotal;
  paid: ConvertedTotal;
  differenceCents: number;
}

/** Converts the sums to the display currency. */
export function computeGarageTotals(
  { worthAmounts, paidAmounts, ...details }: GarageSums,
  settings: CurrencySettings,
): GarageTotals {
  const worth = sumAmounts(worthAmounts, settings);
  const paid = sumAmounts(paidAmounts, settings);
  const differenceCents = worth.cents - paid.cents;
  return { ...details, settings, worth, paid, differenceCents };
}

/** "+$8.50", "−$8.50" or "$0.00". */
export function formatDifference(cents: number, currency: string): string {
  const amount = formatMoney(Math.abs(cents), currency);
  if (cents === 0) {
    return amount;
  }
  return `${cents > 0 ? '+' : '−'}${amount}`;
}

/** Returns one sentence for each thing that the totals exclude or convert. */
export function describeTotals({
  settings: { exchangeRates },
  worth,
  paid,
  unpricedCount,
  unknownPaidCount,
}: GarageTotals): string[] {
  const omissions = [
    ...worth.omittedAmounts.map(amount => `${formatAmount(amount)} of worth`),
    ...paid.omittedAmounts.map(amount => `${formatAmount(amount)} paid`),
  ];

  const sentences: string[] = [];
  if (omissions.length > 0) {
    sentences.push(
      `Left out for lack of an exchange rate: ${omissions.join(', ')}.`,
    );
  }
  if (unpricedCount > 0) {
    sentences.push('Unpriced cars count in paid, not in worth.');
  }
  if (unknownPaidCount > 0) {
    sentences.push('Paid leaves out cars with no amount entered.');
  }
  if (exchangeRates && (worth.hasConversion || paid.hasConversion)) {
    const date = formatDate(exchangeRates.publishedOn);
    sentences.push(`Converted at ${date} exchange rates.`);
  }
  return sentences;
}

function formatAmount({ cents, currency }: Amount): string {
  return formatMoney(cents, currency);
}

function sumAmounts(
  amounts: Amount[],
  { displayCurrency, exchangeRates }: CurrencySettings,
): ConvertedTotal {
  const total: ConvertedTotal = {
    cents: 0,
    isKnown: false,
    hasConversion: false,
    omittedAmounts: [],
  };
  for (const amount of amounts) {
    const cents = convertCents(
      amount.cents,
      amount.currency,
      displayCurrency,
      exchangeRates,
    );
    if (cents === null) {
      total.omittedAmounts.push(amount);
    } else {
      total.cents += cents;
      total.isKnown = true;
      total.hasConversion ||= amount.currency !== displayCurrency;
    }
  }
  return total;
}
