// Runs every step of a phone release build that needs no platform SDK.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { statSync } from 'node:fs';
import { checkLicenses } from './licenses/licenseList.mjs';
import { resolveProjectPath } from './paths.mjs';
import {
  checkAutolinking,
  checkCodegen,
} from './release/checkNativeWiring.mjs';
import { createReleaseBundle, PLATFORMS } from './release/reactNativeCli.mjs';

const HERMES_COMPILER_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const DEVELOPMENT_SOURCE_PATTERN =
  /^(dev|e2e|scripts)\/|^src\/.*__tests__\/|^node_modules\/(react-native-web|sql\.js|canvaskit-wasm|signalsmith-stretch-source)\//;
const BYTES_PER_MIB = 1024 * 1024;

function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = resolveProjectPath(
    'node_modules/hermes-compiler/hermesc',
    HERMES_COMPILER_PATHS[process.platform],
  );
  execFileSync(
    compilerPath,
    ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath],
    { stdio: 'inherit' },
  );
  return statSync(bytecodePath).size;
}

function checkSources(platform, sourcePaths) {
  assert.ok(
    sourcePaths.includes('src/App.tsx'),
    `The ${platform} source map does not list src/App.tsx.`,
  );
  assert.deepEqual(
    sourcePaths.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

checkAutolinking();
checkCodegen();
const shippedSourcePaths = PLATFORMS.flatMap(platform => {
  const { bundlePath, sourcePaths } = createReleaseBundle(platform);
  checkSources(platform, sourcePaths);
  const sizeMib = compileBytecode(bundlePath) / BYTES_PER_MIB;
  console.log(
    `${platform}: ${sourcePaths.length} sources, none from dev/, ${sizeMib.toFixed(1)} MiB of bytecode`,
  );
  return sourcePaths;
});
checkLicenses(shippedSourcePaths);
