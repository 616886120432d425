import { buildRelease } from '../../../dev/testing/catalogFixture';
import type { Release } from '../catalog';
import { compareReleases } from '../comparison';

function listDifferences(...overrides: Partial<Release>[]) {
  return compareReleases(overrides.map(buildRelease))
    .filter(attribute => attribute.hasDifference)
    .map(attribute => attribute.label);
}

test.each([
  ['Year', { year: 2023 }, { year: 2024 }],
  ['Color', { color: 'Red' }, { color: 'Spectraflame red' }],
  ['Wheel type', { wheelType: '5SP' }, { wheelType: 'RR5SP' }],
  ['Base codes', { baseCodes: ['S14'] }, { baseCodes: ['S21'] }],
  ['Series', { series: 'Tooned' }, { series: 'Muscle Mania' }],
])('finds a difference in %s', (label, first, second) => {
  expect(listDifferences(first, second)).toEqual([label]);
});

test.each([
  ['a missing value', { series: 'Tooned' }, { series: null }],
  ['letter case', { color: 'Dark Red' }, { color: 'Dark red' }],
  ['code order', { baseCodes: ['S14', 'S21'] }, { baseCodes: ['S21', 'S14'] }],
])('ignores %s', (_description, first, second) => {
  expect(listDifferences(first, second)).toEqual([]);
});
