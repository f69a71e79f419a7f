import initSqlJs, { type SqlJsStatic } from 'sql.js';
import { AppError } from '../../src/core/AppError';
import { createSerialQueue } from '../../src/core/serialQueue';
import type {
  SqlDatabase,
  SqlRow,
  SqlValue,
} from '../../src/device/SqlDatabase';

const DISK_FULL_MESSAGE = 'database or disk is full';

export interface SqlJsOptions {
  /** The content of a SQLite file. */
  initialBytes?: Uint8Array;
  /** Receives the whole file after each committed change. The write resolves after it. */
  onChange?: (bytes: Uint8Array) => void | Promise<void>;
  /** The URL of sql.js's WebAssembly file; required in a browser only. */
  wasmUrl?: string;
}

let sqlJsModule: Promise<SqlJsStatic> | undefined;

/** Real SQLite in memory, for Node and the browser. */
export async function openSqlJsDatabase({
  initialBytes,
  onChange,
  wasmUrl,
}: SqlJsOptions = {}): Promise<SqlDatabase> {
  sqlJsModule ??= initSqlJs(wasmUrl ? { locateFile: () => wasmUrl } : {});
  // sql.js writes into the array that it is given.
  const database = new (await sqlJsModule).Database(initialBytes?.slice());
  const runInOrder = createSerialQueue();

  function runStatement(sql: string, parameters: SqlValue[] = []): SqlRow[] {
    try {
      const [{ columns, values } = { columns: [], values: [] }] = database.exec(
        sql,
        parameters,
      );
      return values.map(row =>
        Object.fromEntries(columns.map((name, index) => [name, row[index]])),
      );
    } catch (error) {
      throw String(error).includes(DISK_FULL_MESSAGE)
        ? new AppError('storage_full', DISK_FULL_MESSAGE)
        : error;
    }
  }

  /** Changes when a statement writes rows or a migration runs. */
  function getRevision(): string {
    return JSON.stringify(
      runStatement('SELECT total_changes(), * FROM pragma_user_version'),
    );
  }

  function exportBytes(): Uint8Array {
    // export() reopens the connection, which resets its pragmas.
    const [pragmas] = runStatement('PRAGMA foreign_keys');
    const bytes = database.export();
    runStatement(`PRAGMA foreign_keys = ${pragmas.foreign_keys}`);
    return bytes;
  }

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result> {
    return runInOrder(async () => {
      const revision = getRevision();
      const value = await operation();
      if (onChange && getRevision() !== revision) {
        await onChange(exportBytes());
      }
      return value;
    });
  }

  async function execute(sql: string, parameters?: SqlValue[]) {
    return runStatement(sql, parameters);
  }

  return {
    execute: (sql, parameters) => enqueue(() => execute(sql, parameters)),
    runTransaction: operation =>
      enqueue(async () => {
        runStatement('BEGIN');
        try {
          await operation({ execute });
          runStatement('COMMIT');
        } catch (error) {
          // After some errors SQLite has rolled back already, and ROLLBACK fails.
          await execute('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
  };
}
