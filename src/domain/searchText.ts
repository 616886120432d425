/** Reduces `name` to lower-case ASCII words: "’67 Huracán GT-R" becomes "67 huracan gt r". */
export function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'‘’`´]/g, '')
    .replace(/×/g, 'x')
    .replace(/[^a-z0-9]+/g, ' ')
    .trim();
}

/** Returns the normalized words of `text`, which can be none. */
export function splitWords(text: string): string[] {
  return normalizeName(text).split(' ').filter(Boolean);
}
