import type { DeviceServices } from '../device/DeviceServices';
import type { SqlDatabase, SqlExecutor } from '../device/SqlDatabase';
import { migrateDatabase } from './migrations';
import { recoverStorage } from './recoverStorage';

export interface LibraryDatabase {
  /** Migrates and recovers once. After a failure, the next call tries again. */
  open(): Promise<void>;
  /** Opens the database if necessary. Transactions run in call order. */
  runTransaction<Result>(
    operation: (transaction: SqlExecutor) => Promise<Result>,
  ): Promise<Result>;
}

export function createLibraryDatabase(
  device: Pick<DeviceServices, 'openDatabase' | 'files' | 'mediaPicker'>,
): LibraryDatabase {
  let connection: SqlDatabase | null = null;
  let preparation: Promise<SqlDatabase> | null = null;

  async function prepareDatabase(): Promise<SqlDatabase> {
    connection ??= await device.openDatabase();
    await connection.execute('PRAGMA foreign_keys = ON');
    await migrateDatabase(connection);
    await recoverStorage(connection, device);
    return connection;
  }

  function getDatabase(): Promise<SqlDatabase> {
    preparation ??= prepareDatabase().catch(error => {
      preparation = null;
      throw error;
    });
    return preparation;
  }

  return {
    async open() {
      await getDatabase();
    },
    async runTransaction<Result>(
      operation: (transaction: SqlExecutor) => Promise<Result>,
    ) {
      const database = await getDatabase();
      let result!: Result;
      await database.runTransaction(async transaction => {
        result = await operation(transaction);
      });
      return result;
    },
  };
}
