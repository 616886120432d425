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
