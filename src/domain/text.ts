/** Joins the parts that are present: "2023 · Red". */
export function joinParts(
  parts: (string | number | null | undefined)[],
  separator = ' · ',
): string {
  return parts.filter(Boolean).join(separator);
}

/** Formats a count with its regular noun: "1 sale", "1,200 sales". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}
