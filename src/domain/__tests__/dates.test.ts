import { runInTimeZone } from '../../../dev/testing/timeZone';
import {
  formatDate,
  formatDateTime,
  formatMonth,
  formatShortDate,
  formatShortMonth,
} from '../dates';

test.each([
  ['2027-01-01', 'Jan 1, 2027', formatDate],
  ['2027-01-01', 'Jan 1', formatShortDate],
  ['2027-01', 'January', formatMonth],
  ['2027-01', 'Jan', formatShortMonth],
])(
  'formats %s as %s in a time zone behind UTC',
  (value, expected, formatValue) => {
    expect(runInTimeZone('America/Los_Angeles', () => formatValue(value))).toBe(
      expected,
    );
  },
);

test.each([
  ['America/Los_Angeles', 'Dec 31, 2026 at 6:05 PM'],
  ['Asia/Tokyo', 'Jan 1, 2027 at 11:05 AM'],
])('formats a timestamp in the time zone %s', (timeZone, expected) => {
  const timestamp = Date.parse('2027-01-01T02:05:00Z');

  expect(runInTimeZone(timeZone, () => formatDateTime(timestamp))).toBe(
    expected,
  );
});
