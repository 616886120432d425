/** Says what `action`, such as "Opening a release", costs on the free tier. */
export function describeQuotaCost(
  action: string,
  remainingCount: number,
): string {
  if (remainingCount <= 0) {
    return `No free identifications left. ${action} needs Pro.`;
  }
  return remainingCount === 1
    ? `${action} uses your last free identification.`
    : `${action} uses 1 of your ${remainingCount} free identifications.`;
}
