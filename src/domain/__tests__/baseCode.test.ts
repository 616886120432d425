import { getBaseCodeStatus, parseBaseCode } from '../baseCode';

test.each(['S21', 's21', ' s 21 ', 'S21A', 's21-mal', 'S21 N1'])(
  'parses "%s" as week 21 of 2023',
  text => {
    expect(parseBaseCode(text)).toEqual({ code: 'S21', week: 21, year: 2023 });
  },
);

test.each([
  ['A01', 2008],
  ['H53', 2015],
  ['J01', 2016],
  ['N01', 2020],
  ['P01', 2021],
  ['R01', 2022],
  ['V01', 2026],
])('dates %s to %i', (text, expected) => {
  expect(parseBaseCode(text)?.year).toBe(expected);
});

test('does not guess the year of an unconfirmed letter', () => {
  expect(parseBaseCode('W03')).toEqual({ code: 'W03', week: 3, year: null });
});

test.each(['', 'S2', 'S00', 'S54', '21S', 'HKL08', 'P2361'])(
  'rejects "%s"',
  text => {
    expect(parseBaseCode(text)).toBeNull();
  },
);

test.each([
  [['S20', 'S21'], 'known'],
  [['S21A'], 'known'],
  [['S20'], 'unknown'],
  [[], 'noRecordedCodes'],
])('S21 among %j is %s', (knownCodes, expected) => {
  expect(getBaseCodeStatus(parseBaseCode('S21')!, knownCodes)).toBe(expected);
});
