import { createNativeError, installNativeModule } from './nativeModules';

const nativeFs = installNativeModule('ReactNativeFs', [
  'exists',
  'getFSInfo',
  'mkdir',
  'moveFile',
  'readDir',
  'stat',
  'touch',
  'unlink',
]);
const { phoneFileStorage } = require('../phoneFileStorage');

test('excludes a new directory from iCloud backup', async () => {
  await phoneFileStorage.createDirectory('/documents/audio');

  expect(nativeFs.mkdir).toHaveBeenCalledWith('/documents/audio', {
    NSURLIsExcludedFromBackupKey: true,
  });
});

test('lists sizes, and modification times in milliseconds', async () => {
  nativeFs.readDir.mockResolvedValue([{ name: 'a', size: 7, mtime: 1.5 }]);

  await expect(phoneFileStorage.listDirectory('/pcm')).resolves.toEqual([
    { name: 'a', byteCount: 7, modifiedAt: 1500 },
  ]);
});

test('gives an empty file 0 bytes, not null', async () => {
  nativeFs.stat.mockResolvedValue({ size: 0 });

  await expect(phoneFileStorage.getByteCount('/empty')).resolves.toBe(0);
});

test('reports the free space of internal storage', async () => {
  nativeFs.getFSInfo.mockResolvedValue({ freeSpace: 5, freeSpaceEx: 9 });

  await expect(phoneFileStorage.getFreeByteCount()).resolves.toBe(5);
});

test('touchFile passes the time that Android requires', async () => {
  const startedAt = Date.now();

  await phoneFileStorage.touchFile('/pcm/a');

  expect(nativeFs.touch.mock.lastCall[1].mtime).toBeGreaterThanOrEqual(
    startedAt,
  );
});

describe.each([
  ['listDirectory', 'readDir', []],
  ['getByteCount', 'stat', null],
  ['removePath', 'unlink', undefined],
])('%s', (methodName, nativeMethodName, missingValue) => {
  beforeEach(() => {
    nativeFs[nativeMethodName].mockRejectedValue(createNativeError('RNFS'));
  });

  test('succeeds for a missing path', async () => {
    nativeFs.exists.mockResolvedValue(false);

    expect(await phoneFileStorage[methodName]('/a')).toEqual(missingValue);
  });

  test('passes on a failure for an existing path', async () => {
    nativeFs.exists.mockResolvedValue(true);

    await expect(phoneFileStorage[methodName]('/a')).rejects.toMatchObject({
      code: 'RNFS',
    });
  });
});

test.each([
  ['Android', 'RNFS', 'write failed: ENOSPC (No space left on device)'],
  ['iOS in German', 'NSCocoaErrorDomain:640', 'Das Volume ist voll.'],
])('a full disk on %s is storage_full', async (_, code, message) => {
  nativeFs.moveFile.mockRejectedValue(createNativeError(code, message));

  await expect(phoneFileStorage.moveFile('/a', '/b')).rejects.toMatchObject({
    code: 'storage_full',
  });
});
