import { createHash } from 'node:crypto';
import { existsSync, readFileSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';
import { buildSubdirectory } from './buildDirectory.mjs';
import { runCommand } from './runCommand.mjs';

// The package's peer range excludes this React Native version, so it cannot be a dependency.
const PACKAGE_NAME = 'react-native-windows';
const PACKAGE_VERSION = '0.84.0';
const PACKAGE_SHA512 =
  'VmtJqtIRTYNo5jx+qrQJCT/mvNk3fONPssxWQham8OsaDl2VH4QUhBpifaK9HTbKpWMK5qLcBwh8YDSrFQA5zQ==';
const SOURCE_DIRECTORY_NAME = 'Microsoft.ReactNative.Cxx';
const VERSIONED_NAME = `${PACKAGE_NAME}-${PACKAGE_VERSION}`;

async function downloadSources(directory) {
  const options = { cwd: directory };
  await runCommand(
    'npm',
    ['pack', '--loglevel=error', `${PACKAGE_NAME}@${PACKAGE_VERSION}`],
    options,
  );
  const archivePath = path.join(directory, `${VERSIONED_NAME}.tgz`);
  const sha512 = createHash('sha512')
    .update(readFileSync(archivePath))
    .digest('base64');
  if (sha512 !== PACKAGE_SHA512) {
    throw new Error(
      `${archivePath} has sha512=${sha512}, expected ${PACKAGE_SHA512}`,
    );
  }
  const memberPath = `package/${SOURCE_DIRECTORY_NAME}`;
  await runCommand('tar', ['-xzf', archivePath, memberPath], options);
  renameSync(
    path.join(directory, memberPath),
    path.join(directory, SOURCE_DIRECTORY_NAME),
  );
  rmSync(archivePath);
}

/** Returns the directory of Microsoft's JSI runtime for Node-API (MIT), downloading it once. */
export async function fetchNodeApiJsi() {
  const packageDirectory = await buildSubdirectory(
    VERSIONED_NAME,
    async directory => {
      if (!existsSync(path.join(directory, SOURCE_DIRECTORY_NAME))) {
        await downloadSources(directory);
      }
    },
  );
  return path.join(packageDirectory, SOURCE_DIRECTORY_NAME);
}
