/** Logs, on the device only, a failure that the app continues without. */
export function logRecoverableError(error: unknown): void {
  console.warn(error);
}
