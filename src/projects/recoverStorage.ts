import type { DeviceServices } from '../device/DeviceServices';
import type { FileStorage } from '../device/FileStorage';
import type { SqlDatabase } from '../device/SqlDatabase';
import {
  failUnfinishedExports,
  selectFinishedExports,
} from './exportRepository';
import { selectProjectIds } from './projectRepository';
import { removeUnusedPaths } from './removeUnusedPaths';
import { createStoragePaths } from './storagePaths';

async function removeOrphans(
  files: FileStorage,
  directory: string,
  referencedNames: string[],
): Promise<void> {
  const referenced = new Set(referencedNames);
  const entries = await files.listDirectory(directory);
  await removeUnusedPaths(
    files,
    entries
      .filter(({ name }) => !referenced.has(name))
      .map(({ name }) => `${directory}/${name}`),
  );
}

/** Removes what an interrupted import, export or delete left. No job may be running. */
export async function recoverStorage(
  database: SqlDatabase,
  { files, mediaPicker }: Pick<DeviceServices, 'files' | 'mediaPicker'>,
): Promise<void> {
  const paths = createStoragePaths(files);
  const projectIds = await selectProjectIds(database);
  const exportIds = (await selectFinishedExports(database)).map(({ id }) => id);

  // A failed cleanup must not lock the user out of the Library; the next start repeats it.
  await Promise.allSettled([
    removeOrphans(files, paths.audioDirectory, projectIds),
    removeOrphans(files, paths.pcmDirectory, projectIds),
    removeOrphans(files, paths.exportsDirectory, exportIds),
    files.removePath(paths.renderPath),
    mediaPicker.removeTemporaryCopies(),
    database.runTransaction(failUnfinishedExports),
  ]);
}
