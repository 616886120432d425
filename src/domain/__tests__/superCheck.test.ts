import { decideSuperResult } from '../superCheck';

test.each([
  [true, 'yes', 'yes', 'yes'],
  [true, 'yes', 'no', 'no'],
  [true, 'yes', 'unsure', 'cantTell'],
  [true, 'no', 'yes', 'no'],
  [true, 'no', 'no', 'no'],
  [true, 'no', 'unsure', 'no'],
  [true, 'unsure', 'yes', 'cantTell'],
  [true, 'unsure', 'no', 'no'],
  [true, 'unsure', 'unsure', 'cantTell'],
  [false, 'yes', 'yes', 'no'],
  [false, 'yes', 'no', 'no'],
  [false, 'yes', 'unsure', 'no'],
  [false, 'no', 'yes', 'no'],
  [false, 'no', 'no', 'no'],
  [false, 'no', 'unsure', 'no'],
  [false, 'unsure', 'yes', 'no'],
  [false, 'unsure', 'no', 'no'],
  [false, 'unsure', 'unsure', 'no'],
] as const)(
  'isOnList=%s, paint=%s and tires=%s give %s',
  (isOnList, paint, tires, expected) => {
    expect(decideSuperResult(isOnList, { paint, tires })).toBe(expected);
  },
);
