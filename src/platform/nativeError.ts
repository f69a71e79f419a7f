import { AppError } from '../core/AppError';

/** The errno text on Android, and NSFileWriteOutOfSpaceError or the POSIX code on iOS. */
const STORAGE_FULL_PATTERN =
  /ENOSPC|No space left on device|NSCocoaErrorDomain:640|NSPOSIXErrorDomain:28\b/;

/** The `code` that a native module gave its rejection, if any. */
export function getNativeErrorCode(error: unknown): unknown {
  return (error as { code?: unknown } | null | undefined)?.code;
}

export function isStorageFullMessage(message: string): boolean {
  return STORAGE_FULL_PATTERN.test(message);
}

/** Rethrows a file operation's `error`, as `storage_full` when the disk has no space. */
export function rethrowFileError(error: unknown): never {
  const message = `${getNativeErrorCode(error)}: ${error}`;
  throw isStorageFullMessage(message)
    ? new AppError('storage_full', message)
    : error;
}
