import { open, type Scalar, type Transaction } from '@op-engineering/op-sqlite';
import { AppError } from '../core/AppError';
import { createSerialQueue } from '../core/serialQueue';
import type { FileStorage } from '../device/FileStorage';
import type {
  SqlDatabase,
  SqlExecutor,
  SqlRow,
  SqlValue,
} from '../device/SqlDatabase';
import { getNativeErrorCode } from './nativeError';

const DATABASE_FILE_NAME = 'giusto.sqlite';
const SQLITE_FULL = 13;

function rethrowDatabaseError(error: unknown): never {
  throw getNativeErrorCode(error) === SQLITE_FULL
    ? new AppError('storage_full', String(error))
    : error;
}

/** op-sqlite returns a BLOB as an ArrayBuffer. */
function convertRow(row: Record<string, Scalar>): SqlRow {
  return Object.fromEntries(
    Object.entries(row).map(([column, value]) => [
      column,
      value instanceof ArrayBuffer
        ? new Uint8Array(value)
        : (value as SqlValue),
    ]),
  );
}

function createExecutor(connection: Pick<Transaction, 'execute'>): SqlExecutor {
  return {
    async execute(sql, parameters) {
      const { rows } = await connection
        .execute(sql, parameters)
        .catch(rethrowDatabaseError);
      return rows.map(convertRow);
    },
  };
}

export async function openPhoneDatabase(
  files: FileStorage,
): Promise<SqlDatabase> {
  // On iOS this excludes the directory from backups, so that no restored project lacks its audio.
  await files.createDirectory(files.documentsDirectory);
  const connection = open({
    name: DATABASE_FILE_NAME,
    location: files.documentsDirectory,
  });
  const executor = createExecutor(connection);
  // op-sqlite would run a lone statement inside whichever transaction is open.
  const enqueue = createSerialQueue();
  return {
    execute: (sql, parameters) =>
      enqueue(() => executor.execute(sql, parameters)),
    runTransaction: operation =>
      enqueue(() =>
        connection
          .transaction(transaction => operation(createExecutor(transaction)))
          .catch(rethrowDatabaseError),
      ),
  };
}
