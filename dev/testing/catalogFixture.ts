import type { Release } from '../../src/domain/catalog';

/** Builds a release whose id defaults to its toy number. */
export function buildRelease(overrides: Partial<Release> = {}): Release {
  const { toyNumber = 'HKG87', castingName = "'82 Toyota Supra" } = overrides;
  return {
    id: toyNumber ?? castingName,
    castingId: castingName,
    castingName,
    year: 2023,
    toyNumber,
    collectorNumber: null,
    series: null,
    line: 'mainline',
    color: 'Red',
    colorFamily: 'red',
    wheelType: '5SP',
    baseCodes: [],
    imageUrl: null,
    chaseKind: null,
    ...overrides,
  };
}

export function buildSuperRelease(overrides: Partial<Release> = {}) {
  return buildRelease({
    toyNumber: 'HKL08',
    line: 'superTreasureHunt',
    chaseKind: 'STH',
    color: 'Spectraflame red',
    wheelType: 'RR10SP',
    ...overrides,
  });
}

export function buildTreasureHuntRelease(overrides: Partial<Release> = {}) {
  return buildRelease({ line: 'treasureHunt', chaseKind: 'TH', ...overrides });
}

const SUPRA_CARD = { series: "HW: The '80s 10/10", collectorNumber: '167/250' };

export const DEFAULT_RELEASES = [
  buildSuperRelease({ ...SUPRA_CARD, baseCodes: ['S21', 'S22'] }),
  buildRelease({ ...SUPRA_CARD, baseCodes: ['S14'] }),
  buildRelease({
    toyNumber: 'JJK28',
    year: 2026,
    color: 'White',
    colorFamily: 'white',
  }),
  buildRelease({
    toyNumber: 'HKG12',
    castingName: 'Sample Coupe',
    series: 'Sample',
    color: 'Blue',
    colorFamily: 'blue',
  }),
  buildRelease({
    toyNumber: 'HKG27',
    castingName: 'Volvo P1800 Gasser',
    color: 'Forest green',
    colorFamily: 'green',
  }),
  buildTreasureHuntRelease({
    toyNumber: '13351',
    castingName: "'67 Camaro",
    year: 1995,
    color: 'White',
    colorFamily: 'white',
    wheelType: 'RR',
  }),
];
