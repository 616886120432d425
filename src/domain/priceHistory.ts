import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { endOfMonth } from 'date-fns/endOfMonth';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import {
  computeMedianCents,
  listConvertedCents,
  MIN_SALE_COUNT,
  type Comp,
  type CompGroup,
  type PriceSummary,
} from './prices';
import { compareNewestFirst, CONDITIONS, type Condition } from './sale';

export interface MonthlyMedian {
  medianCents: number;
  saleCount: number;
}

export interface HistoryMonth {
  /** An ISO month, such as "2026-12". */
  month: string;
  /** Null for a condition without sales in this month. */
  medians: Record<Condition, MonthlyMedian | null>;
  /** Newest first. */
  comps: Comp[];
}

export interface PriceHistory extends CompGroup {
  /** Every month from the oldest sale to the newest, in ascending order. */
  months: HistoryMonth[];
}

/**
 * Computes each condition's median by month. Trimming applies only to ranges,
 * so a month's median is that of all its sales.
 */
export function buildPriceHistory({
  carded,
  loose,
}: PriceSummary): PriceHistory {
  const { currency } =
    loose.comps.length > carded.comps.length ? loose : carded;
  const comps = [carded, loose]
    .flatMap(group => restateComps(group, currency))
    .map(comp => ({ ...comp, isTrimmed: false }))
    .sort(compareNewestFirst);
  return {
    currency,
    comps,
    months: listMonths(comps).map(month => summarizeMonth(month, comps)),
  };
}

/** Returns every median of `history`, of both conditions. */
export function listMedians({ months }: PriceHistory): MonthlyMedian[] {
  return months.flatMap(({ medians }) =>
    CONDITIONS.flatMap(condition => medians[condition] ?? []),
  );
}

/** Tells whether a median is computed from fewer sales than a range requires. */
export function isSmallSample({ saleCount }: MonthlyMedian): boolean {
  return saleCount < MIN_SALE_COUNT;
}

/**
 * Both series share one axis and so one `currency`. A group has another one
 * only for lack of an exchange rate, so none of its comps can be converted.
 */
function restateComps(group: CompGroup, currency: string): Comp[] {
  if (group.currency === currency) {
    return group.comps;
  }
  return group.comps.map(comp => ({
    ...comp,
    convertedCents: comp.currency === currency ? comp.priceCents : null,
  }));
}

function listMonths(newestFirstComps: Comp[]): string[] {
  const newest = newestFirstComps.at(0);
  const oldest = newestFirstComps.at(-1);
  if (!newest || !oldest) {
    return [];
  }
  return eachMonthOfInterval({
    start: parseISO(oldest.soldAt),
    end: endOfMonth(parseISO(newest.soldAt)),
  }).map(date => lightFormat(date, 'yyyy-MM'));
}

function summarizeMonth(month: string, allComps: Comp[]): HistoryMonth {
  const comps = allComps.filter(comp => comp.soldAt.startsWith(month));
  return {
    month,
    medians: {
      carded: computeMonthlyMedian(comps, 'carded'),
      loose: computeMonthlyMedian(comps, 'loose'),
    },
    comps,
  };
}

function computeMonthlyMedian(
  comps: Comp[],
  condition: Condition,
): MonthlyMedian | null {
  const amounts = listConvertedCents(
    comps.filter(comp => comp.condition === condition),
  );
  return amounts.length === 0
    ? null
    : { medianCents: computeMedianCents(amounts), saleCount: amounts.length };
}
