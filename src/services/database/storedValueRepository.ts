import type { z } from 'zod';

import type { SqlExecutor } from '../types/database';

/** A single JSON value in the database, such as a setting. */
export interface StoredValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Replaces an absent value and one that fails `schema`. */
  defaultValue: Value;
}

export async function loadStoredValue<Value>(
  executor: SqlExecutor,
  { key, schema, defaultValue }: StoredValue<Value>,
): Promise<Value> {
  const [row] = await executor.execute<{ value: string }>(
    'SELECT value FROM stored_values WHERE key = ?',
    [key],
  );
  return row
    ? schema.catch(defaultValue).parse(JSON.parse(row.value))
    : defaultValue;
}

export async function saveStoredValue<Value>(
  executor: SqlExecutor,
  { key }: StoredValue<Value>,
  value: Value,
): Promise<void> {
  await executor.execute(
    'INSERT OR REPLACE INTO stored_values (key, value) VALUES (?, ?)',
    [key, JSON.stringify(value)],
  );
}
