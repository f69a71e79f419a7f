import { transformAsync } from '@babel/core';
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import workletsPackage from 'react-native-worklets/package.json' with { type: 'json' };
import type { Plugin } from 'vite';

const CACHE_DIRECTORY = 'build/worklets';
const WORKLET_SOURCE_PATTERN =
  /worklet|reanimated|gesture-handler|useAnimated|useDerivedValue/;

/** Babel takes most of the preview's start-up time, so its output is cached by content. */
async function transformWorklets(source: string, filename: string) {
  const options = {
    filename,
    configFile: false,
    sourceMaps: true,
    parserOpts: {
      plugins: filename.endsWith('.ts')
        ? ['typescript']
        : ['typescript', 'jsx'],
    },
    plugins: [['react-native-worklets/plugin', { disableSourceMaps: true }]],
  } satisfies Parameters<typeof transformAsync>[1];
  const hash = createHash('sha256')
    .update(JSON.stringify([workletsPackage.version, options, source]))
    .digest('hex');
  const cachePath = `${CACHE_DIRECTORY}/${hash}.json`;
  if (!existsSync(cachePath)) {
    const { code, map } = (await transformAsync(source, options))!;
    // The rename keeps another server from reading a partial file.
    const temporaryPath = `${cachePath}.${process.pid}`;
    mkdirSync(CACHE_DIRECTORY, { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify({ code, map }));
    renameSync(temporaryPath, cachePath);
  }
  return JSON.parse(readFileSync(cachePath, 'utf8'));
}

/** Runs the Babel plugin that babel.config.js runs for the phone, on the files that match `pathPattern`. */
export function createWorkletsPlugin(pathPattern: RegExp): Plugin {
  return {
    name: 'worklets',
    enforce: 'pre',
    transform: {
      filter: { id: pathPattern, code: WORKLET_SOURCE_PATTERN },
      handler: transformWorklets,
    },
  };
}
