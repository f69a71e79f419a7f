export type SqlValue = string | number | null | Uint8Array;
export type SqlRow = Record<string, SqlValue>;

export interface SqlExecutor {
  /** Runs one statement with `?` parameters. A full disk rejects with `storage_full`. */
  execute(sql: string, parameters?: SqlValue[]): Promise<SqlRow[]>;
}

export interface SqlDatabase extends SqlExecutor {
  /** Commits when `operation` resolves and rolls back when it rejects. Transactions run in call order. */
  runTransaction(
    operation: (transaction: SqlExecutor) => Promise<void>,
  ): Promise<void>;
}
