import type { FileStorage } from '../device/FileStorage';

/** Never rejects: start-up recovery removes any path that remains. */
export async function removeUnusedPaths(
  files: FileStorage,
  paths: string[],
): Promise<void> {
  await Promise.allSettled(paths.map(path => files.removePath(path)));
}
