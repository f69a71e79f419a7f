import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  readDir,
  stat,
  touch,
  unlink,
} from '@dr.pogodin/react-native-fs';
import type { FileStorage } from '../device/FileStorage';
import { rethrowFileError } from './nativeError';

/**
 * Resolves with `missingValue` when `operation` failed because `path` does not exist.
 * The library has no common error code for that, and checking first would race with a removal.
 */
async function tolerateMissingPath<Result>(
  path: string,
  operation: Promise<Result>,
  missingValue: Result,
): Promise<Result> {
  try {
    return await operation;
  } catch (error) {
    if (await exists(path)) {
      throw error;
    }
    return missingValue;
  }
}

export const phoneFileStorage: FileStorage = {
  documentsDirectory: DocumentDirectoryPath,
  cacheDirectory: CachesDirectoryPath,
  createDirectory: path =>
    mkdir(path, { NSURLIsExcludedFromBackupKey: true }).catch(rethrowFileError),
  async listDirectory(path) {
    const entries = await tolerateMissingPath(path, readDir(path), []);
    return entries.map(({ name, size, mtime }) => ({
      name,
      byteCount: size,
      modifiedAt: mtime?.getTime() ?? 0,
    }));
  },
  async getByteCount(path) {
    const attributes = await tolerateMissingPath(path, stat(path), null);
    return attributes?.size ?? null;
  },
  moveFile: (sourcePath, destinationPath) =>
    moveFile(sourcePath, destinationPath).catch(rethrowFileError),
  removePath: path => tolerateMissingPath(path, unlink(path), undefined),
  touchFile: path => touch(path, new Date()).catch(rethrowFileError),
  getFreeByteCount: async () => (await getFSInfo()).freeSpace,
};
