import type { Release } from './catalog';
import type { Condition } from './sale';

export interface Amount {
  cents: number;
  currency: string;
}

/** The fields of a garage item that the user edits. */
export interface GarageItemValues {
  quantity: number;
  condition: Condition;
  /** Null when the price is unknown, which differs from a price of zero. */
  paidEachCents: number | null;
  note: string | null;
}

export interface GarageItem extends GarageItemValues {
  /** A version 4 UUID. */
  id: string;
  releaseId: string;
  /** The currency of `paidEachCents`. It never changes. */
  currency: string;
  /** Milliseconds since the epoch, like `updatedAt`. */
  addedAt: number;
  updatedAt: number;
}

/** A row of the garage list. */
export interface GarageEntry {
  item: GarageItem;
  release: Release;
  /** The quantity times the median, or null without a range for the condition. */
  worth: Amount | null;
}

export interface GaragePage {
  entries: GarageEntry[];
  /** The sum of the quantities that match the filter, on all pages. */
  matchingCarCount: number;
  totalCarCount: number;
}

export type GarageSort =
  'newest' | 'oldest' | 'name' | 'year' | 'paid' | 'worth';

export interface GarageRequest {
  filterText: string;
  sort: GarageSort;
}

const FREE_SORTS: GarageSort[] = ['newest', 'oldest', 'name', 'year', 'paid'];

/** An order by worth would reveal the worth, so only Pro has it. */
export function listSorts(isPro: boolean): GarageSort[] {
  return isPro ? [...FREE_SORTS, 'worth'] : FREE_SORTS;
}
