import { createNativeError, installNativeModule } from './nativeModules';

const SQLITE_FULL = 13;
const SQLITE_CONSTRAINT = 19;

/** The JSI object that op-sqlite's native code installs. */
const nativeProxy = { open: jest.fn() };
global.__OPSQLiteProxy = nativeProxy;
installNativeModule('OPSQLite', []);
const { openPhoneDatabase } = require('../phoneDatabase');

/** `answer` gives the rows of a statement, or throws its error. */
async function openDatabase(answer = () => []) {
  const statements = [];
  function executeSync(sql, parameters) {
    statements.push(sql);
    return { rows: answer(sql, parameters) };
  }
  nativeProxy.open.mockReturnValue({
    executeSync,
    execute: async (sql, parameters) => executeSync(sql, parameters),
    flushPendingReactiveQueries: async () => undefined,
  });
  const files = {
    documentsDirectory: '/documents',
    createDirectory: jest.fn(),
  };
  return { database: await openPhoneDatabase(files), statements, files };
}

function failOn(failingSql, code) {
  return sql => {
    if (sql === failingSql) {
      throw createNativeError(code);
    }
    return [];
  };
}

test('opens the file in a directory that is excluded from backups', async () => {
  const { files } = await openDatabase();

  expect(files.createDirectory).toHaveBeenCalledWith('/documents');
  expect(nativeProxy.open.mock.lastCall[0].location).toBe('/documents');
});

test('returns a BLOB as a Uint8Array and other values unchanged', async () => {
  const { database } = await openDatabase((_, [peaks]) => [
    { peaks: peaks.buffer, title: 'Aria', loopEndMs: null },
  ]);

  const rows = await database.execute('SELECT', [Uint8Array.of(1, 2)]);

  expect(rows).toEqual([
    { peaks: Uint8Array.of(1, 2), title: 'Aria', loopEndMs: null },
  ]);
});

test('rolls back a transaction whose operation rejects', async () => {
  const { database, statements } = await openDatabase(
    failOn('INSERT', SQLITE_CONSTRAINT),
  );

  await expect(
    database.runTransaction(transaction => transaction.execute('INSERT')),
  ).rejects.toMatchObject({ code: SQLITE_CONSTRAINT });
  expect(statements).toEqual(['BEGIN TRANSACTION;', 'INSERT', 'ROLLBACK;']);
});

test('keeps a lone statement out of an open transaction', async () => {
  const { database, statements } = await openDatabase();

  await Promise.all([
    database.runTransaction(transaction => transaction.execute('DELETE')),
    database.execute('UPDATE'),
  ]);

  expect(statements).toEqual([
    'BEGIN TRANSACTION;',
    'DELETE',
    'COMMIT;',
    'UPDATE',
  ]);
});

test.each(['INSERT', 'COMMIT;'])(
  'a full disk at %s is storage_full',
  async failingSql => {
    const { database } = await openDatabase(failOn(failingSql, SQLITE_FULL));

    await expect(
      database.runTransaction(transaction => transaction.execute('INSERT')),
    ).rejects.toMatchObject({ code: 'storage_full' });
  },
);
