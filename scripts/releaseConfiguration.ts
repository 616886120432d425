import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import initSqlJs from 'sql.js';
import { z } from 'zod';

export const MIN_RELEASE_COUNT = 18_000;

const EXPORT_INSTRUCTION =
  'Set DATABASE_URL to the production database and run ' +
  '`server/.venv/bin/castmark catalog export build/catalog`.';

const apiUrlSchema = z.url().startsWith('https://');

/** Returns the reason why a release build cannot use `apiUrl`, or null. */
export function validateApiUrl(apiUrl: string | undefined): string | null {
  if (apiUrlSchema.safeParse(apiUrl).success) {
    return null;
  }
  const actualValue = apiUrl ? `"${apiUrl}"` : 'unset';
  return `EXPO_PUBLIC_API_URL must be an https URL in a release build, but it is ${actualValue}.`;
}

/** Returns the reason why a release build cannot bundle `directory`, or null. */
export async function validateCatalog(
  directory: string,
): Promise<string | null> {
  const databasePath = path.join(directory, 'catalog.sqlite');
  const manifestPath = path.join(directory, 'catalog.json');
  const missingPath = [databasePath, manifestPath].find(
    filePath => !existsSync(filePath),
  );
  if (missingPath !== undefined) {
    return `${missingPath} does not exist. ${EXPORT_INSTRUCTION}`;
  }
  const reason = await readReleaseSeries(databasePath).then(
    validateReleaseSeries,
    (error: Error) => `is not a catalog: ${error.message}`,
  );
  return reason && `${databasePath} ${reason}. ${EXPORT_INSTRUCTION}`;
}

function validateReleaseSeries(releaseSeries: unknown[]): string | null {
  if (releaseSeries.includes('Sample')) {
    return 'is a development catalog: it has a release of the series "Sample"';
  }
  if (releaseSeries.length < MIN_RELEASE_COUNT) {
    return `has ${releaseSeries.length} releases, but a full catalog has at least ${MIN_RELEASE_COUNT}`;
  }
  return null;
}

/** Returns the `series` column, with one value for each release. */
async function readReleaseSeries(databasePath: string): Promise<unknown[]> {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(databasePath));
  try {
    const [result] = database.exec('SELECT series FROM releases');
    return result?.values.flat() ?? [];
  } finally {
    database.close();
  }
}
