import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MemoryFileStorage } from '../MemoryFileStorage';
import { createNodeFileStorage } from '../nodeFileStorage';

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'giusto-storage-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

const IMPLEMENTATIONS = {
  MemoryFileStorage() {
    const files = new MemoryFileStorage();
    return { files, writeFile: (path, bytes) => files.writeFile(path, bytes) };
  },
  nodeFileStorage() {
    const rootDirectory = mkdtempSync(join(temporaryDirectory, 'test-'));
    return {
      files: createNodeFileStorage(rootDirectory),
      writeFile: writeFileSync,
    };
  },
};

describe.each(Object.entries(IMPLEMENTATIONS))(
  'FileStorage contract: %s',
  (_name, createStorage) => {
    let files, writeFile, root;

    async function listNames(path) {
      return (await files.listDirectory(path)).map(({ name }) => name).sort();
    }

    beforeEach(() => {
      ({ files, writeFile } = createStorage());
      root = files.documentsDirectory;
    });

    test('createDirectory creates missing parents', async () => {
      await files.createDirectory(`${root}/a/b`);
      expect(await listNames(`${root}/a`)).toEqual(['b']);
    });

    test('createDirectory keeps the content of an existing directory', async () => {
      writeFile(`${root}/file`, new Uint8Array(1));
      await files.createDirectory(root);
      expect(await listNames(root)).toEqual(['file']);
    });

    test('listDirectory gives direct children only', async () => {
      await files.createDirectory(`${root}/a/b`);
      writeFile(`${root}/file`, new Uint8Array(1));
      expect(await listNames(root)).toEqual(['a', 'file']);
    });

    test('listDirectory is empty for a missing path', async () => {
      expect(await files.listDirectory(`${root}/missing`)).toEqual([]);
    });

    test('listDirectory and getByteCount give the size of a file', async () => {
      writeFile(`${root}/Mix #1 50%`, new Uint8Array(3));
      expect(await files.getByteCount(`${root}/Mix #1 50%`)).toBe(3);
      expect(await files.listDirectory(root)).toMatchObject([{ byteCount: 3 }]);
    });

    test('getByteCount is null for a missing path', async () => {
      expect(await files.getByteCount(`${root}/missing`)).toBeNull();
    });

    test('moveFile moves a file from the cache to the documents', async () => {
      writeFile(`${files.cacheDirectory}/source`, new Uint8Array(3));
      await files.moveFile(`${files.cacheDirectory}/source`, `${root}/moved`);
      expect(await files.getByteCount(`${root}/moved`)).toBe(3);
      expect(await listNames(files.cacheDirectory)).toEqual([]);
    });

    test('moveFile into a missing directory rejects and keeps the source', async () => {
      writeFile(`${root}/source`, new Uint8Array(3));
      await expect(
        files.moveFile(`${root}/source`, `${root}/missing/moved`),
      ).rejects.toBeDefined();
      expect(await listNames(root)).toEqual(['source']);
    });

    test('removePath removes a directory and keeps a sibling with the same prefix', async () => {
      await files.createDirectory(`${root}/a/b`);
      writeFile(`${root}/a/b/file`, new Uint8Array(1));
      writeFile(`${root}/ab`, new Uint8Array(1));
      await files.removePath(`${root}/a`);
      expect(await listNames(root)).toEqual(['ab']);
      expect(await files.getByteCount(`${root}/a/b/file`)).toBeNull();
    });

    test('removePath succeeds for a missing path', async () => {
      await expect(
        files.removePath(`${root}/missing`),
      ).resolves.toBeUndefined();
    });

    test('touchFile sets the modification time to now', async () => {
      const now = Date.UTC(2040, 0, 1);
      writeFile(`${root}/file`, new Uint8Array(1));
      const clock = jest.spyOn(Date, 'now').mockReturnValue(now);
      await files.touchFile(`${root}/file`);
      clock.mockRestore();
      expect(await files.listDirectory(root)).toMatchObject([
        { modifiedAt: now },
      ]);
    });
  },
);

describe('MemoryFileStorage capacity', () => {
  function createSmallStorage() {
    const files = new MemoryFileStorage();
    files.capacityBytes = 10;
    files.writeFile('/cache/first', new Uint8Array(6));
    return files;
  }

  test('free space is the capacity less the stored bytes', async () => {
    expect(await createSmallStorage().getFreeByteCount()).toBe(4);
  });

  test('a write above the capacity fails with storage_full and leaves no file', () => {
    const files = createSmallStorage();
    expect(() => files.writeFile('/cache/second', new Uint8Array(5))).toThrow(
      expect.objectContaining({ code: 'storage_full' }),
    );
    expect(files.listFilePaths()).toEqual(['/cache/first']);
  });

  test('a replaced file releases its bytes', () => {
    const files = createSmallStorage();
    files.writeFile('/cache/first', new Uint8Array(10));
    expect(files.getUsedByteCount()).toBe(10);
  });
});
