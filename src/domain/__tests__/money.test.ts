import {
  formatDecimal,
  formatMoney,
  formatMoneyRange,
  formatShortMoney,
  parseCents,
} from '../money';

test.each([
  ['3.5', 350],
  ['19.99', 1999],
  ['100000', 10_000_000],
])('parseCents reads %s as %i cents', (decimal, expected) => {
  expect(parseCents(decimal)).toBe(expected);
});

test('formatDecimal omits the symbol and grouping', () => {
  expect(formatDecimal(128450)).toBe('1284.50');
});

test.each([
  [4400, 'USD', '$44.00'],
  [123456, 'CAD', 'CA$1,234.56'],
  [512360, 'JPY', '¥5,124'],
])('formatMoney formats %i cents of %s as %s', (cents, currency, expected) => {
  expect(formatMoney(cents, currency)).toBe(expected);
});

test.each([
  [4400, '$44'],
  [4450, '$44.50'],
])('formatShortMoney formats %i cents as %s', (cents, expected) => {
  expect(formatShortMoney(cents, 'USD')).toBe(expected);
});

test.each([
  [3400, 5200, '$34–$52'],
  [400, 750, '$4.00–$7.50'],
  [500, 500, '$5'],
])('formatMoneyRange formats %i to %i cents as %s', (low, high, expected) => {
  expect(formatMoneyRange(low, high, 'USD')).toBe(expected);
});
