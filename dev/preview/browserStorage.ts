import { createStore, del, entries, get, set } from 'idb-keyval';
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DeviceServices } from '../../src/device/DeviceServices';
import { createMemoryPreferenceStorage } from '../device/memoryPreferenceStorage';
import {
  MemoryFileStorage,
  type MemoryEntry,
} from '../storage/MemoryFileStorage';
import { openSqlJsDatabase } from '../storage/sqlJsDatabase';

const DATABASE_KEY = 'database';

export interface BrowserStorage extends Pick<
  DeviceServices,
  'openDatabase' | 'preferenceStorage'
> {
  files: MemoryFileStorage;
}

/** Keeps the database, preferences and documents in IndexedDB. A reload purges the cache directory. */
export async function openPersistentStorage(): Promise<BrowserStorage> {
  const fileStore = createStore('giusto-files', 'entries');
  let lastFileWrite = Promise.resolve();
  const files: MemoryFileStorage = new MemoryFileStorage(
    await entries<string, MemoryEntry>(fileStore),
    (path, entry) => {
      if (path.startsWith(files.documentsDirectory)) {
        lastFileWrite = entry
          ? set(path, entry, fileStore)
          : del(path, fileStore);
      }
    },
  );
  return {
    files,
    openDatabase: async () =>
      openSqlJsDatabase({
        wasmUrl: sqlWasmUrl,
        initialBytes: await get(DATABASE_KEY),
        async onChange(bytes) {
          // A row must not be stored before the file that it names.
          await lastFileWrite;
          await set(DATABASE_KEY, bytes);
        },
      }),
    preferenceStorage: { getItem: get, setItem: set, removeItem: del },
  };
}

export function createTemporaryStorage(): BrowserStorage {
  const database = openSqlJsDatabase({ wasmUrl: sqlWasmUrl });
  return {
    files: new MemoryFileStorage(),
    openDatabase: () => database,
    preferenceStorage: createMemoryPreferenceStorage(),
  };
}
