import { decideQuota } from '../quota';

const HOUR_MS = 3_600_000;
const now = Date.UTC(2027, 0, 9);
const freeUser = { isPro: false, usedCount: 0, lastIdentifiedAt: null, now };

test.each([0, 4])(
  'charges a free user who has used %i identifications',
  usedCount => {
    expect(decideQuota({ ...freeUser, usedCount })).toBe('charged');
  },
);

test('blocks a free user who has used 5 identifications', () => {
  expect(decideQuota({ ...freeUser, usedCount: 5 })).toBe('blocked');
});

test.each([0, 5])('does not charge a Pro user who has used %i', usedCount => {
  expect(decideQuota({ ...freeUser, isPro: true, usedCount })).toBe('free');
});

test('reopens a release within 24 hours free, even at the limit', () => {
  const lastIdentifiedAt = now - 24 * HOUR_MS + 1;

  expect(decideQuota({ ...freeUser, usedCount: 5, lastIdentifiedAt })).toBe(
    'free',
  );
});

test('charges again after 24 hours', () => {
  const lastIdentifiedAt = now - 24 * HOUR_MS;

  expect(decideQuota({ ...freeUser, lastIdentifiedAt })).toBe('charged');
});
