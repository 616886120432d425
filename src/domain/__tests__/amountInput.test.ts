import fc from 'fast-check';

import { parseAmountInput } from '../amountInput';

test.each([
  ['3,50', 350],
  ['$3.50', 350],
  ['3.5', 350],
  ['3.50 usd', 350],
  ['US$ 3.50', 350],
  ['３．５', 350],
  ['.99', 99],
  ['3.', 300],
  ['0', 0],
  ['1,284.50', 128450],
  ['1.284,50', 128450],
  ['1 284,50', 128450],
  ["1'284.50", 128450],
  ['1 284', 128400],
])('parses %p as %p cents', (text, cents) => {
  expect(parseAmountInput(text, 'USD')).toEqual({ cents });
});

test.each([
  ['1,234', 'ambiguous'],
  ['1.234', 'ambiguous'],
  ['$12,500', 'ambiguous'],
  ['€3.50', 'otherCurrency'],
  ['3,50 EUR', 'otherCurrency'],
  ['CA$3.50', 'otherCurrency'],
  ['0.125', 'tooPrecise'],
  ['1,284.505', 'tooPrecise'],
  ['-3', 'negative'],
  ['-$3', 'negative'],
  ['1,28,4', 'malformed'],
  ['12,34.50', 'malformed'],
  ['3 50', 'malformed'],
  ['1e3', 'malformed'],
  ['2k', 'malformed'],
  ['99¢', 'malformed'],
  ['.', 'malformed'],
  ['$', 'malformed'],
])('rejects %p as %s', (text, error) => {
  expect(parseAmountInput(text, 'USD')).toEqual({ error });
});

test('accepts a dollar sign for another dollar currency', () => {
  expect(parseAmountInput('$3.50', 'CAD')).toEqual({ cents: 350 });
});

test('rejects a dollar sign for euros', () => {
  expect(parseAmountInput('$3.50', 'EUR')).toEqual({ error: 'otherCurrency' });
});

test.each([
  ['en-US', 'USD'],
  ['de-DE', 'EUR'],
  ['fr-FR', 'EUR'],
  ['de-CH', 'CHF'],
  ['pt-BR', 'BRL'],
])('parses any amount in the %s format of %s', (locale, currency) => {
  const formatter = new Intl.NumberFormat(locale, {
    style: 'currency',
    currency,
  });
  fc.assert(
    fc.property(fc.nat(100_000_00), cents => {
      const text = formatter.format(cents / 100);
      expect(parseAmountInput(text, currency)).toEqual({ cents });
    }),
  );
});
