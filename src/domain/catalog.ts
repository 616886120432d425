export const LINES = [
  'mainline',
  'treasureHunt',
  'superTreasureHunt',
  'premium',
  'multipack',
  'exclusive',
] as const;

export type Line = (typeof LINES)[number];

export const CHASE_KINDS = ['STH', 'TH'] as const;

export type ChaseKind = (typeof CHASE_KINDS)[number];

export const COLOR_FAMILIES = [
  'red',
  'orange',
  'yellow',
  'gold',
  'green',
  'teal',
  'blue',
  'purple',
  'pink',
  'brown',
  'black',
  'gray',
  'silver',
  'white',
  'other',
] as const;

export type ColorFamily = (typeof COLOR_FAMILIES)[number];

/** A release with its casting's name and its chase entry. */
export interface Release {
  id: string;
  castingId: string;
  castingName: string;
  year: number;
  toyNumber: string | null;
  collectorNumber: string | null;
  series: string | null;
  line: Line;
  color: string | null;
  colorFamily: ColorFamily;
  /** The wiki's wheel code, such as "RR10SP". */
  wheelType: string | null;
  baseCodes: string[];
  imageUrl: string | null;
  /** The list of `year` that holds this release, if any. */
  chaseKind: ChaseKind | null;
}
