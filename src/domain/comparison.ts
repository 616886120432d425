import type { Release } from './catalog';
import { describeWheelType } from './wheelType';

export const MIN_COMPARED_COUNT = 2;

export const MAX_COMPARED_COUNT = 4;

export interface ComparedAttribute {
  label: string;
  isCode: boolean;
  /** One value for each release, or null where the catalog has none. */
  values: (string | null)[];
  /** A missing value is no evidence of a difference. */
  hasDifference: boolean;
}

interface AttributeDefinition {
  label: string;
  isCode?: boolean;
  getValue: (release: Release) => string | null;
}

const ATTRIBUTES: AttributeDefinition[] = [
  { label: 'Year', getValue: ({ year }) => String(year) },
  { label: 'Color', getValue: ({ color }) => color },
  {
    label: 'Wheel type',
    getValue: ({ wheelType }) => wheelType && describeWheelType(wheelType),
  },
  {
    label: 'Base codes',
    isCode: true,
    getValue: ({ baseCodes }) => [...baseCodes].sort().join(' ') || null,
  },
  { label: 'Series', getValue: ({ series }) => series },
];

export function compareReleases(releases: Release[]): ComparedAttribute[] {
  return ATTRIBUTES.map(({ label, isCode = false, getValue }) => {
    const values = releases.map(getValue);
    const knownValues = values.flatMap(value => value?.toLowerCase() ?? []);
    return {
      label,
      isCode,
      values,
      hasDifference: new Set(knownValues).size > 1,
    };
  });
}

/** Removes `release` from `selection`, or adds it unless the selection is full. */
export function toggleSelection(
  selection: Release[],
  release: Release,
): Release[] {
  return selection.some(({ id }) => id === release.id)
    ? selection.filter(({ id }) => id !== release.id)
    : [...selection, release].slice(0, MAX_COMPARED_COUNT);
}
