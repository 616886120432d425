import {
  buildRelease,
  buildSuperRelease,
} from '../../../dev/testing/catalogFixture';
import type { Release } from '../catalog';
import { getTellListing } from '../superListing';

function buildVersions(overrides: Partial<Release>) {
  return {
    superRelease: buildSuperRelease(overrides),
    regularReleases: [buildRelease()],
  };
}

test.each(['Spectraflame', 'Spetraflame', 'Spectaflame', 'Spectraflane'])(
  'reads "%s" as spectral paint',
  spelling => {
    expect(
      getTellListing('paint', buildVersions({ color: `${spelling} blue` })),
    ).toEqual({
      superValue: 'Spectraflame blue',
      regularValue: 'Red',
      isException: false,
    });
  },
);

test.each([
  ['paint', { color: 'Flat black & Spectraflame yellow' }, false],
  ['paint', { color: 'Metalflake blue' }, true],
  ['tires', { wheelType: 'CGW & RR5SP' }, false],
  ['tires', { wheelType: 'DISH' }, true],
] as const)('the %s of %j has isException=%s', (tell, overrides, expected) => {
  expect(getTellListing(tell, buildVersions(overrides))?.isException).toBe(
    expected,
  );
});

test.each(['paint', 'tires'] as const)('unrecorded %s has no listing', tell => {
  expect(
    getTellListing(tell, buildVersions({ color: null, wheelType: null })),
  ).toBeNull();
});
