import { spawnSync } from 'node:child_process';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import {
  BUILD_DIRECTORY,
  buildSubdirectory,
  PROJECT_DIRECTORY,
} from './buildDirectory.mjs';
import { fetchNodeApiJsi } from './fetchNodeApiJsi.mjs';
import { generateSpecHeader } from './generateSpecHeader.mjs';
import { runCommand } from './runCommand.mjs';

const JOB_COUNT =
  process.env.CMAKE_BUILD_PARALLEL_LEVEL ?? String(availableParallelism());

/**
 * Builds the CMake project in dev/host/`projectName` and returns its binary directory.
 * `variables` are added to CMake's cache, and can override the defaults.
 */
export async function buildCMakeProject(projectName, variables = {}) {
  const compilerLauncher = spawnSync('ccache', ['--version']).error
    ? ''
    : 'ccache';
  const definitions = Object.entries({
    CMAKE_BUILD_TYPE: 'Release',
    CMAKE_C_COMPILER_LAUNCHER: compilerLauncher,
    CMAKE_CXX_COMPILER_LAUNCHER: compilerLauncher,
    CMAKE_TARGET_MESSAGES: 'OFF',
    ADDON_DIRECTORY: BUILD_DIRECTORY,
    CODEGEN_DIRECTORY: await generateSpecHeader(),
    NODE_API_JSI_DIRECTORY: await fetchNodeApiJsi(),
    ...variables,
  }).map(([name, value]) => `-D${name}=${value}`);
  const sourceDirectory = path.join(PROJECT_DIRECTORY, 'dev/host', projectName);

  return buildSubdirectory(projectName, async directory => {
    await runCommand(
      'cmake',
      [
        '-S',
        sourceDirectory,
        '-B',
        directory,
        '--no-warn-unused-cli',
        ...definitions,
      ],
      { stdio: ['ignore', 'ignore', 'inherit'] },
    );
    await runCommand('cmake', ['--build', directory, '--parallel', JOB_COUNT]);
  });
}
