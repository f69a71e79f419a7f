// Compiles native/ with the phones' toolchain settings, then runs its tests under ThreadSanitizer.
import path from 'node:path';
import { buildCMakeProject } from './toolchain/buildCMakeProject.mjs';
import { runCommand } from './toolchain/runCommand.mjs';

await buildCMakeProject('strictBuild', {
  CMAKE_C_COMPILER: 'clang',
  CMAKE_CXX_COMPILER: 'clang++',
});
const testDirectory = await buildCMakeProject('nativeTests');
await runCommand(
  path.join(testDirectory, 'native_tests'),
  process.argv.slice(2),
);
