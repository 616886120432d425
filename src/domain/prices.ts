import { millisecondsInDay } from 'date-fns/constants';

import { convertCents, type CurrencySettings } from './currency';
import {
  compareNewestFirst,
  CONDITIONS,
  type Condition,
  type ReleaseSales,
  type Sale,
} from './sale';

export const SALES_WINDOW_DAYS = 180;

export const MIN_SALE_COUNT = 3;

/** The number of sales of each condition that the free tier shows. */
const RECENT_SALE_COUNT = 3;

/** One sale in this many is trimmed from each end of a range. */
const TRIM_DIVISOR = 10;

export interface PriceRange {
  lowCents: number;
  medianCents: number;
  highCents: number;
  /** The count before trimming. */
  saleCount: number;
}

/** A clean, recent sale and its part in the range. */
export interface Comp extends Sale {
  /** The price in its group's currency, or null without an exchange rate. */
  convertedCents: number | null;
  isTrimmed: boolean;
}

export interface CompGroup {
  /** The currency of each comp's `convertedCents`. */
  currency: string;
  /** Newest first. */
  comps: Comp[];
}

export interface ConditionPrices extends CompGroup {
  condition: Condition;
  /** Null for fewer than `MIN_SALE_COUNT` comps with a converted price. */
  range: PriceRange | null;
}

export interface PriceSummary extends Record<Condition, ConditionPrices> {
  fetchedAt: number;
}

/** Computes each condition's range as of the time that the sales were fetched. */
export function summarizePrices(
  { sales, fetchedAt }: ReleaseSales,
  settings: CurrencySettings,
): PriceSummary {
  const windowStart = new Date(
    fetchedAt - SALES_WINDOW_DAYS * millisecondsInDay,
  );
  const earliestDate = windowStart.toISOString().slice(0, 10);
  const eligibleSales = sales
    .filter(sale => sale.clean && sale.soldAt >= earliestDate)
    .sort(compareNewestFirst);
  return {
    fetchedAt,
    carded: summarizeCondition('carded', eligibleSales, settings),
    loose: summarizeCondition('loose', eligibleSales, settings),
  };
}

export function countComps(summary: PriceSummary): number {
  return summary.carded.comps.length + summary.loose.comps.length;
}

/** Selects the latest comps of each condition, newest first. */
export function selectRecentComps(summary: PriceSummary): Comp[] {
  return CONDITIONS.flatMap(condition =>
    summary[condition].comps.slice(0, RECENT_SALE_COUNT),
  ).sort(compareNewestFirst);
}

/** Returns the converted price of each comp that has one. */
export function listConvertedCents(comps: Comp[]): number[] {
  return comps.flatMap(comp => comp.convertedCents ?? []);
}

/** Returns the median of a non-empty list, rounded to whole cents. */
export function computeMedianCents(amounts: number[]): number {
  const sorted = [...amounts].sort((a, b) => a - b);
  const middle = sorted.slice(
    Math.ceil(sorted.length / 2) - 1,
    Math.floor(sorted.length / 2) + 1,
  );
  return Math.round(middle.reduce((sum, cents) => sum + cents) / middle.length);
}

function summarizeCondition(
  condition: Condition,
  eligibleSales: Sale[],
  settings: CurrencySettings,
): ConditionPrices {
  const sales = eligibleSales.filter(sale => sale.condition === condition);
  const currency = selectRangeCurrency(sales, settings);
  const centsBySale = convertSales(sales, currency, settings);

  const saleCount = centsBySale.size;
  const trimCount = Math.floor(saleCount / TRIM_DIVISOR);
  const retained = new Map(
    [...centsBySale]
      .sort(([, a], [, b]) => a - b)
      .slice(trimCount, saleCount - trimCount),
  );

  return {
    condition,
    currency,
    range:
      saleCount < MIN_SALE_COUNT
        ? null
        : buildRange([...retained.values()], saleCount),
    comps: sales.map(sale => ({
      ...sale,
      convertedCents: centsBySale.get(sale) ?? null,
      isTrimmed: centsBySale.has(sale) && !retained.has(sale),
    })),
  };
}

function buildRange(amounts: number[], saleCount: number): PriceRange {
  return {
    lowCents: Math.min(...amounts),
    medianCents: computeMedianCents(amounts),
    highCents: Math.max(...amounts),
    saleCount,
  };
}

/** Maps each sale that has an exchange rate to its price in `currency`. */
function convertSales(
  sales: Sale[],
  currency: string,
  { exchangeRates }: CurrencySettings,
): Map<Sale, number> {
  const centsBySale = new Map<Sale, number>();
  for (const sale of sales) {
    const cents = convertCents(
      sale.priceCents,
      sale.currency,
      currency,
      exchangeRates,
    );
    if (cents !== null) {
      centsBySale.set(sale, cents);
    }
  }
  return centsBySale;
}

/** Selects the display currency, unless more sales convert to another one. */
function selectRangeCurrency(
  sales: Sale[],
  settings: CurrencySettings,
): string {
  const countConvertibleSales = (currency: string): number =>
    convertSales(sales, currency, settings).size;
  return [...new Set(sales.map(sale => sale.currency))].reduce(
    (best, currency) =>
      countConvertibleSales(currency) > countConvertibleSales(best)
        ? currency
        : best,
    settings.displayCurrency,
  );
}
