// Imports damaged copies of the generated fixtures under AddressSanitizer and UBSan.
import path from 'node:path';
import { buildCMakeProject } from './toolchain/buildCMakeProject.mjs';
import { BUILD_DIRECTORY } from './toolchain/buildDirectory.mjs';
import { bundleCommand } from './toolchain/bundleCommand.mjs';
import { runCommand } from './toolchain/runCommand.mjs';

const fuzzerDirectory = await buildCMakeProject('fuzz');
await bundleCommand('fuzz');
await runCommand(process.execPath, [
  path.join(BUILD_DIRECTORY, 'fuzz.cjs'),
  path.join(fuzzerDirectory, 'fuzz_transcoder'),
  ...process.argv.slice(2),
]);
