import {
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
  existsSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import lockfile from 'proper-lockfile';

const LOCK_RETRY_INTERVAL_MS = 500;
/** A lock that its process has not refreshed for this long belongs to a killed build. */
const LOCK_STALE_MS = 30_000;

export const PROJECT_DIRECTORY = fileURLToPath(
  new URL('../../..', import.meta.url),
);

export const BUILD_DIRECTORY = path.resolve(
  PROJECT_DIRECTORY,
  process.env.GIUSTO_HOST_BUILD_DIRECTORY ?? 'build/host',
);

/** Runs `build` on a subdirectory of BUILD_DIRECTORY, one process at a time, and returns its path. */
export async function buildSubdirectory(name, build) {
  const directory = path.join(BUILD_DIRECTORY, name);
  mkdirSync(directory, { recursive: true });
  const releaseLock = await lockfile.lock(directory, {
    stale: LOCK_STALE_MS,
    retries: { forever: true, factor: 1, minTimeout: LOCK_RETRY_INTERVAL_MS },
  });
  try {
    await build(directory);
  } finally {
    await releaseLock();
  }
  return directory;
}

/** Replaces the file atomically. An unchanged file keeps its modification time. */
export function updateFile(filePath, content) {
  if (
    existsSync(filePath) &&
    readFileSync(filePath).equals(Buffer.from(content))
  ) {
    return;
  }
  const partialPath = `${filePath}.${process.pid}.partial`;
  writeFileSync(partialPath, content);
  renameSync(partialPath, filePath);
}
