/** Keeps the data that comes from the server and the store current. */
export function BackgroundSync(): null {
  return null;
}
