import {
  buildRelease,
  buildSuperRelease,
  buildTreasureHuntRelease,
} from '../../../dev/testing/catalogFixture';
import type { Release } from '../catalog';
import { findSuperVersions, suggestOtherVersions } from '../superVersions';

const CARD = { collectorNumber: '167/250', series: 'HW Metro 4/10' };
const superRelease = buildSuperRelease(CARD);
const regularRelease = buildRelease(CARD);

function findRegularReleases(...siblings: Release[]) {
  return findSuperVersions([superRelease, ...siblings])?.regularReleases;
}

describe('findSuperVersions', () => {
  test('returns null without a Super', () => {
    expect(findSuperVersions([regularRelease])).toBeNull();
  });

  test.each(['collectorNumber', 'series'] as const)(
    "prefers the release with the Super's %s",
    field => {
      const expected = buildRelease({ [field]: CARD[field] });
      const unrelated = buildRelease({ series: 'Color Shifters' });
      expect(findRegularReleases(unrelated, expected)).toEqual([expected]);
    },
  );

  test("sorts the Super's color before a recolor", () => {
    const recolor = buildRelease({ ...CARD, colorFamily: 'blue' });
    expect(findRegularReleases(recolor, regularRelease)).toEqual([
      regularRelease,
      recolor,
    ]);
  });

  test('falls back to a Treasure Hunt whose card differs', () => {
    const treasureHunt = buildTreasureHuntRelease();
    expect(findRegularReleases(treasureHunt)).toEqual([treasureHunt]);
  });

  test('does not count a premium release as a regular version', () => {
    expect(findRegularReleases(buildRelease({ line: 'premium' }))).toEqual([]);
  });
});

describe('suggestOtherVersions', () => {
  const versions = { superRelease, regularReleases: [regularRelease] };

  test.each([
    ['yes', 'yes', [superRelease]],
    ['yes', 'unsure', []],
    ['no', 'yes', []],
  ] as const)(
    'on a regular with paint=%s and tires=%s',
    (paint, tires, expected) => {
      expect(
        suggestOtherVersions(regularRelease, { paint, tires }, versions),
      ).toEqual(expected);
    },
  );

  test.each([
    { line: 'premium' },
    { line: 'exclusive', wheelType: 'RR5SP' },
  ] as const)('offers no Super for a release with %j', overrides => {
    expect(
      suggestOtherVersions(
        buildRelease(overrides),
        { paint: 'yes', tires: 'yes' },
        versions,
      ),
    ).toEqual([]);
  });

  test.each([
    ['no', 'yes', [regularRelease]],
    ['unsure', 'no', [regularRelease]],
    ['unsure', 'yes', []],
    ['yes', 'yes', []],
  ] as const)(
    'on a Super with paint=%s and tires=%s',
    (paint, tires, expected) => {
      expect(
        suggestOtherVersions(superRelease, { paint, tires }, versions),
      ).toEqual(expected);
    },
  );
});
