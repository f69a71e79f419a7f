// Cross-compiles the stage for ARM64 and runs its tests under qemu-user, which executes NEON code.
import path from 'node:path';
import { buildCMakeProject } from './toolchain/buildCMakeProject.mjs';
import { runCommand } from './toolchain/runCommand.mjs';

const testDirectory = await buildCMakeProject('stageTests', {
  CMAKE_SYSTEM_NAME: 'Linux',
  CMAKE_SYSTEM_PROCESSOR: 'aarch64',
  CMAKE_C_COMPILER: 'aarch64-linux-gnu-gcc',
  CMAKE_CXX_COMPILER: 'aarch64-linux-gnu-g++',
});
await runCommand('qemu-aarch64', [
  path.join(testDirectory, 'stage_tests'),
  ...process.argv.slice(2),
]);
