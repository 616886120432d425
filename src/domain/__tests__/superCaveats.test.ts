import { buildRelease } from '../../../dev/testing/catalogFixture';
import { listCaveats } from '../superCaveats';
import { UNCHECKED_ANSWERS } from '../superCheck';

test.each([
  [{ year: 2006 }, ['beforeSupers']],
  [{ year: 2006, chaseKind: 'TH' }, ['beforeSupers', 'earlyTreasureHunt']],
  [{ year: 2007 }, []],
  [{ year: 2007, chaseKind: 'TH' }, ['sharedNumber', 'regularTreasureHunt']],
  [{ year: 2008, chaseKind: 'STH' }, ['sharedNumber']],
  [{ year: 2009, chaseKind: 'STH' }, []],
  [{ line: 'premium' }, ['premiumLine']],
] as const)('a release with %j has the caveats %j', (overrides, expected) => {
  expect(
    listCaveats(buildRelease(overrides), UNCHECKED_ANSWERS, false),
  ).toEqual(expected);
});

test('rubber tires on a mainline release add the premium caveat', () => {
  expect(
    listCaveats(buildRelease(), { paint: 'no', tires: 'yes' }, false),
  ).toEqual(['premiumLine']);
});

test('an incomplete list is no caveat for a release that is on it', () => {
  expect(
    listCaveats(buildRelease({ chaseKind: 'STH' }), UNCHECKED_ANSWERS, true),
  ).toEqual([]);
});
