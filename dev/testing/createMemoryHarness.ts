import type { ProgressListener } from '../../src/device/AudioJob';
import type { MediaFile } from '../device/standInMediaPicker';
import { createServiceHarness } from './createServiceHarness';
import { createTestServices } from './createTestServices';
import { generateTrack, type TrackOptions } from './generateTrack';

const DEFAULT_DURATION_MS = 500;

/** The service harness on in-memory stand-ins. */
export function createMemoryHarness() {
  const { files, mediaPicker, transcoder, renderer } = createTestServices();
  const harness = createServiceHarness({
    files,
    mediaPicker,
    transcoder,
    renderer,
  });

  function startApp() {
    const app = harness.startApp();

    async function startImport(
      file: MediaFile,
      onProgress: ProgressListener = () => {},
    ) {
      mediaPicker.queueFile(file);
      const media = (await mediaPicker.pickMedia('files'))!;
      return app.importer.importMedia({ media, normalize: false }, onProgress);
    }

    return {
      ...app,
      startImport,
      async importTrack(options: Partial<TrackOptions> = {}) {
        const durationMs = DEFAULT_DURATION_MS;
        const job = await startImport(
          generateTrack({ durationMs, ...options }),
        );
        return job.result;
      },
    };
  }

  /** Every row and file, for comparing the storage before and after an operation. */
  async function captureStorage() {
    const tables = await harness.query(
      "SELECT name FROM sqlite_master WHERE type = 'table'",
    );
    const rows = await Promise.all(
      tables.map(({ name }) => harness.query(`SELECT * FROM ${name}`)),
    );
    const fileSizes = files
      .listFilePaths()
      .map(path => [path, files.readFile(path).length]);
    return { rows, fileSizes };
  }

  return {
    ...harness,
    startApp,
    captureStorage,
  };
}
