import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

/**
 * An ISO date or month, which reads the same in every time zone, or
 * milliseconds since the epoch, which read in the device's time zone.
 */
type DateValue = string | number;

function formatPattern(value: DateValue, pattern: string): string {
  return format(typeof value === 'string' ? parseISO(value) : value, pattern);
}

/** "Jan 6, 2027" */
export function formatDate(value: DateValue): string {
  return formatPattern(value, 'MMM d, yyyy');
}

/** "Jan 6" */
export function formatShortDate(value: DateValue): string {
  return formatPattern(value, 'MMM d');
}

/** "Jan 6, 2027 at 3:04 PM" */
export function formatDateTime(value: DateValue): string {
  return formatPattern(value, "MMM d, yyyy 'at' h:mm a");
}

/** "January" */
export function formatMonth(value: DateValue): string {
  return formatPattern(value, 'MMMM');
}

/** "Jan" */
export function formatShortMonth(value: DateValue): string {
  return formatPattern(value, 'MMM');
}
