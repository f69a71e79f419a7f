import { spawnSync } from 'node:child_process';
import { readFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_DIRECTORY, resolveProjectPath } from '../paths.mjs';

export const PLATFORMS = ['android', 'ios'];
export const OUTPUT_DIRECTORY = resolveProjectPath('build/release');

const CLI_PATH = resolveProjectPath('node_modules/react-native/cli.js');
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

/** Returns the command's standard output, and throws when it fails. */
export function runReactNative(...commandArguments) {
  const { status, stdout } = spawnSync(
    process.execPath,
    [CLI_PATH, ...commandArguments],
    {
      cwd: PROJECT_DIRECTORY,
      encoding: 'utf8',
      maxBuffer: MAX_OUTPUT_BYTES,
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  if (status !== 0) {
    throw new Error(
      `react-native ${commandArguments[0]} exited with status ${status}.\n${stdout}`,
    );
  }
  return stdout;
}

/** Bundles index.js as a release build does. `sourcePaths` are relative to the project. */
export function createReleaseBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  mkdirSync(directory, { recursive: true });
  runReactNative(
    'bundle',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${directory}`,
  );
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  const sourcePaths = sources.map(source =>
    path.relative(PROJECT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  return { bundlePath, sourcePaths };
}
