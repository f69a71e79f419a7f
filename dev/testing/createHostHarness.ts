import { readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { createHostServices } from '../host/createHostServices';
import { createServiceHarness } from './createServiceHarness';

/** The service harness on the real C++, with its files in `rootDirectory`. */
export function createHostHarness(rootDirectory: string) {
  const { files, mediaPicker, transcoder, renderer } =
    createHostServices(rootDirectory).device;
  const harness = createServiceHarness({
    files,
    mediaPicker,
    transcoder,
    renderer,
  });

  function startApp() {
    const app = harness.startApp();

    function importBytes(bytes: Uint8Array) {
      const path = join(rootDirectory, 'input');
      writeFileSync(path, bytes);
      const media = {
        uri: path,
        name: 'Track',
        byteCount: bytes.length,
        getLocalPath: async () => path,
      };
      return app.importer.importMedia({ media, normalize: false }, () => {})
        .result;
    }

    return { ...app, importBytes };
  }

  /** The app's files, without directories, in sorted order. */
  function listFilePaths(): string[] {
    return [files.documentsDirectory, files.cacheDirectory]
      .flatMap(directory =>
        readdirSync(directory, { recursive: true, encoding: 'utf8' }).map(
          name => join(directory, name),
        ),
      )
      .filter(path => !statSync(path).isDirectory())
      .sort();
  }

  return { ...harness, startApp, listFilePaths };
}
