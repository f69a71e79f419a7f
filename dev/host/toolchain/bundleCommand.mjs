import { readFileSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import {
  BUILD_DIRECTORY,
  PROJECT_DIRECTORY,
  updateFile,
} from './buildDirectory.mjs';

/** sql.js loads this file from the directory of the script that contains it. */
const SQLITE_WASM_PATH = path.join(
  PROJECT_DIRECTORY,
  'node_modules/sql.js/dist/sql-wasm.wasm',
);

/** Bundles dev/host/`name`/main.ts to `name`.cjs, which starts without a TypeScript loader. */
export async function bundleCommand(name) {
  const { outputFiles } = await build({
    entryPoints: [path.join(PROJECT_DIRECTORY, 'dev/host', name, 'main.ts')],
    bundle: true,
    platform: 'node',
    target: 'node20',
    write: false,
  });
  updateFile(
    path.join(BUILD_DIRECTORY, path.basename(SQLITE_WASM_PATH)),
    readFileSync(SQLITE_WASM_PATH),
  );
  updateFile(
    path.join(BUILD_DIRECTORY, `${name}.cjs`),
    outputFiles[0].contents,
  );
}
