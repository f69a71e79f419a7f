import { mkdirSync } from 'node:fs';
import fs from 'node:fs/promises';
import { join } from 'node:path';
import { AppError } from '../../src/core/AppError';
import type { FileStorage } from '../../src/device/FileStorage';

function getSystemErrorCode(error: unknown): string | undefined {
  return (error as NodeJS.ErrnoException).code;
}

export function rethrowWriteError(error: unknown): never {
  throw getSystemErrorCode(error) === 'ENOSPC'
    ? new AppError('storage_full', String(error))
    : error;
}

/** Resolves with null when the path of `operation` does not exist. */
function allowMissingPath<Result>(
  operation: Promise<Result>,
): Promise<Result | null> {
  return operation.catch(error => {
    if (getSystemErrorCode(error) === 'ENOENT') {
      return null;
    }
    throw error;
  });
}

/** Creates `documents` and `cache` under `rootDirectory`. */
export function createNodeFileStorage(rootDirectory: string): FileStorage {
  const documentsDirectory = join(rootDirectory, 'documents');
  const cacheDirectory = join(rootDirectory, 'cache');
  mkdirSync(documentsDirectory, { recursive: true });
  mkdirSync(cacheDirectory, { recursive: true });

  return {
    documentsDirectory,
    cacheDirectory,
    async createDirectory(path) {
      await fs.mkdir(path, { recursive: true }).catch(rethrowWriteError);
    },
    async listDirectory(path) {
      const names = (await allowMissingPath(fs.readdir(path))) ?? [];
      return Promise.all(
        names.map(async name => {
          const { size, mtimeMs } = await fs.stat(join(path, name));
          return { name, byteCount: size, modifiedAt: mtimeMs };
        }),
      );
    },
    async getByteCount(path) {
      return (await allowMissingPath(fs.stat(path)))?.size ?? null;
    },
    moveFile: (sourcePath, destinationPath) =>
      fs.rename(sourcePath, destinationPath).catch(rethrowWriteError),
    removePath: path => fs.rm(path, { recursive: true, force: true }),
    touchFile(path) {
      const nowSeconds = Date.now() / 1000;
      return fs.utimes(path, nowSeconds, nowSeconds);
    },
    async getFreeByteCount() {
      const { bavail, bsize } = await fs.statfs(documentsDirectory);
      return bavail * bsize;
    },
  };
}
