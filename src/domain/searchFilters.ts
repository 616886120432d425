import type { ColorFamily } from './catalog';

export interface YearRange {
  firstYear: number;
  lastYear: number;
}

export interface SearchFilters {
  casting?: { id: string; name: string };
  yearRange?: YearRange;
  colorFamily?: ColorFamily;
}

export interface SearchRequest {
  text: string;
  filters: SearchFilters;
}

export function hasFilters(filters: SearchFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function isRequestEmpty({ text, filters }: SearchRequest): boolean {
  return text.trim() === '' && !hasFilters(filters);
}

/** Lists the years of a range, newest first. */
export function listYears({ firstYear, lastYear }: YearRange): number[] {
  return Array.from(
    { length: lastYear - firstYear + 1 },
    (_, index) => lastYear - index,
  );
}

/** Extends a range of one year to `year`. Any other range restarts at `year`. */
export function selectYear(
  range: YearRange | undefined,
  year: number,
): YearRange {
  const otherYear =
    range && range.firstYear === range.lastYear ? range.firstYear : year;
  return {
    firstYear: Math.min(year, otherYear),
    lastYear: Math.max(year, otherYear),
  };
}

export function formatYearRange({ firstYear, lastYear }: YearRange): string {
  return firstYear === lastYear ? `${firstYear}` : `${firstYear}–${lastYear}`;
}

export function formatColorFamily(colorFamily: ColorFamily): string {
  return colorFamily.charAt(0).toUpperCase() + colorFamily.slice(1);
}
