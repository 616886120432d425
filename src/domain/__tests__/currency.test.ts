import { convertCents } from '../currency';

const RATES = { publishedOn: '2027-01-08', rates: { USD: 1.25, GBP: 0.8 } };

test('converts between two currencies through their euro rates', () => {
  expect(convertCents(1000, 'GBP', 'USD', RATES)).toBe(1563);
});

test('needs no rates for the same currency', () => {
  expect(convertCents(1000, 'CAD', 'CAD', null)).toBe(1000);
});

test.each([
  ['CAD', 'USD'],
  ['USD', 'CAD'],
])('returns null from %s to %s when one rate is missing', (source, target) => {
  expect(convertCents(1000, source, target, RATES)).toBeNull();
});
