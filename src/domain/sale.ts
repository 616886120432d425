export const CONDITIONS = ['carded', 'loose'] as const;

export type Condition = (typeof CONDITIONS)[number];

export interface Sale {
  id: string;
  condition: Condition;
  /** An ISO date without a time, so that no time zone can shift it. */
  soldAt: string;
  priceCents: number;
  currency: string;
  url: string;
  clean: boolean;
}

/** The sales of one release, as the server returned them at `fetchedAt`. */
export interface ReleaseSales {
  releaseId: string;
  sales: Sale[];
  /** Milliseconds since the epoch. */
  fetchedAt: number;
}

/** Orders sales by descending date, then id, whatever their input order. */
export function compareNewestFirst(a: Sale, b: Sale): number {
  return a.soldAt + a.id < b.soldAt + b.id ? 1 : -1;
}
