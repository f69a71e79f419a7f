import { openSqlJsDatabase } from '../sqlJsDatabase';

async function openNotesDatabase(options = {}) {
  const database = await openSqlJsDatabase(options);
  await database.runTransaction(async transaction => {
    await transaction.execute('CREATE TABLE notes (value)');
  });
  return database;
}

function insertNote(executor, value) {
  return executor.execute('INSERT INTO notes VALUES (?)', [value]);
}

test('a rejected transaction is rolled back', async () => {
  const database = await openNotesDatabase();
  const failure = database.runTransaction(async transaction => {
    await insertNote(transaction, 1);
    throw new Error('rejected');
  });
  await expect(failure).rejects.toThrow('rejected');
  expect(await database.execute('SELECT * FROM notes')).toEqual([]);
});

test('concurrent transactions run in call order', async () => {
  const database = await openNotesDatabase();
  await Promise.all(
    [1, 3].map(value =>
      database.runTransaction(async transaction => {
        await insertNote(transaction, value);
        await insertNote(transaction, value + 1);
      }),
    ),
  );
  const rows = await database.execute('SELECT value FROM notes');
  expect(rows.map(row => row.value)).toEqual([1, 2, 3, 4]);
});

test('onChange receives a file that reopens with the committed rows', async () => {
  let initialBytes;
  const database = await openNotesDatabase({
    onChange: bytes => (initialBytes = bytes),
  });
  await insertNote(database, 'kept');
  const reopened = await openSqlJsDatabase({ initialBytes });
  expect(await reopened.execute('SELECT * FROM notes')).toEqual([
    { value: 'kept' },
  ]);
});

test('foreign keys stay on after a change is reported', async () => {
  const database = await openNotesDatabase({ onChange() {} });
  await database.execute('PRAGMA foreign_keys = ON');
  await insertNote(database, 1);
  expect(await database.execute('PRAGMA foreign_keys')).toEqual([
    { foreign_keys: 1 },
  ]);
});

test('a full database rejects with storage_full', async () => {
  const database = await openNotesDatabase();
  await database.execute('PRAGMA max_page_count = 2');
  const write = database.runTransaction(transaction =>
    insertNote(transaction, new Uint8Array(100_000)),
  );
  await expect(write).rejects.toMatchObject({ code: 'storage_full' });
});
