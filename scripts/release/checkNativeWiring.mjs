import assert from 'node:assert/strict';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { resolveProjectPath } from '../paths.mjs';
import { OUTPUT_DIRECTORY, runReactNative } from './reactNativeCli.mjs';

const ANDROID_ONLY_MODULE_NAMES = ['NativeAudioRoute'];
const ANDROID_REGISTRATION_PATHS = [
  'android/app/src/main/java/com/giusto/app/GiustoPackage.kt',
  'native/modules/ModuleFactory.h',
];

function readProjectFile(relativePath) {
  return readFileSync(resolveProjectPath(relativePath), 'utf8');
}

/** Every dependency with an Android project is linked on both platforms, and nothing else is. */
export function checkAutolinking() {
  const { dependencies } = JSON.parse(readProjectFile('package.json'));
  const expectedNames = Object.keys(dependencies).filter(name =>
    existsSync(resolveProjectPath('node_modules', name, 'android')),
  );
  const linked = JSON.parse(runReactNative('config')).dependencies;
  assert.deepEqual(Object.keys(linked).sort(), expectedNames.sort());
  for (const [name, { platforms }] of Object.entries(linked)) {
    assert.ok(
      platforms.android && platforms.ios,
      `${name} is not linked on both platforms.`,
    );
  }
  console.log(`autolinking: ${expectedNames.length} libraries`);
}

/** Codegen accepts every specification, and each platform registers an implementation of it. */
export function checkCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  rmSync(outputPath, { recursive: true, force: true });
  runReactNative('codegen', '--platform=all', `--outputPath=${outputPath}`);

  const readGenerated = name =>
    readFileSync(
      path.join(outputPath, 'build/generated/ios/ReactCodegen', name),
      'utf8',
    );
  const header = readGenerated('GiustoSpecJSI.h');
  const iosProviders = readGenerated('RCTModuleProviders.mm');
  const androidSources = ANDROID_REGISTRATION_PATHS.map(readProjectFile).join();
  const moduleNames = readdirSync(resolveProjectPath('src/specs'))
    .filter(name => name.startsWith('Native'))
    .map(name => path.basename(name, '.ts'));

  for (const name of moduleNames) {
    assert.ok(
      header.includes(`kModuleName = "${name}"`),
      `Codegen generated no module named ${name}.`,
    );
    assert.ok(
      androidSources.includes(`${name.replace(/^Native/, '')}Module`),
      `${name} is in none of ${ANDROID_REGISTRATION_PATHS.join(', ')}.`,
    );
    assert.ok(
      ANDROID_ONLY_MODULE_NAMES.includes(name) ||
        iosProviders.includes(`@"${name}"`),
      `${name} is missing from codegenConfig.ios.modulesProvider.`,
    );
  }
  console.log(`codegen: ${moduleNames.length} modules`);
}
