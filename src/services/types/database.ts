export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement with positional `?` parameters and returns its rows. */
  execute<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

/**
 * The app's SQLite database. Statements and transactions run one at a time, so
 * a call to `execute` on the database from inside a transaction deadlocks.
 */
export interface Database extends SqlExecutor {
  /** Opens the file, creating it if absent. A second call has no effect. */
  open(): Promise<void>;
  /** Commits when `operation` resolves and rolls back when it rejects. */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
  /** Reads the version from the manifest that ships beside the catalog. */
  getBundledCatalogVersion(): Promise<number>;
  /** Runs `operation` while the bundled catalog is attached as `bundled`. */
  runWithBundledCatalog(operation: () => Promise<void>): Promise<void>;
}
