import type { SqlExecutor, SqlValue } from '../types/database';

/**
 * Inserts or replaces `rows` with one statement. Each row has the same keys,
 * which are column names of `table`.
 */
export async function upsertRows(
  executor: SqlExecutor,
  table: string,
  rows: Record<string, SqlValue>[],
): Promise<void> {
  const [firstRow] = rows;
  if (!firstRow) {
    return;
  }
  const columns = Object.keys(firstRow);
  const selections = columns.map((_, index) => `value ->> ${index}`);
  await executor.execute(
    `INSERT OR REPLACE INTO ${table} (${columns.join(', ')})
     SELECT ${selections.join(', ')} FROM json_each(?)`,
    [JSON.stringify(rows.map(row => columns.map(column => row[column])))],
  );
}
