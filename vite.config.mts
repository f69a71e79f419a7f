import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { defineConfig, type Plugin } from 'vite';
import { createWorkletsPlugin } from './dev/preview/workletsPlugin.mts';
import { buildStage } from './dev/wasm/buildStage.mjs';

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const cacheDirectory = process.env.PREVIEW_CACHE_DIR ?? `build/vite/${port}`;

const EXTENSIONS = ['.mjs', '.js', '.ts', '.jsx', '.tsx', '.json'];
/** The libraries' own .web files come first; the app has none. */
const extensions = [...EXTENSIONS.map(name => `.web${name}`), ...EXTENSIONS];
const alias = [{ find: /^react-native$/, replacement: 'react-native-web' }];
const define = { global: 'globalThis', __DEV__: 'true' };

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler|actions-sheet|keyboard-controller)|@shopify\/react-native-skia)\/.*\.[jt]sx?$/;
const APP_SOURCE_PATTERN = /^(?!.*node_modules).*\/src\/.*\.tsx?$/;

/** Skia requires this file only for Metro's numeric asset ids. Here an asset is a URL. */
const assetRegistryPlugin: Plugin = {
  name: 'external-asset-registry',
  resolveId: {
    order: 'pre',
    filter: { id: /^react-native\/Libraries\/Image\/AssetRegistry$/ },
    handler: id => ({ id, external: true }),
  },
};

function createStagePlugin(stagePath: string): Plugin {
  return {
    name: 'stage',
    configureServer(server) {
      server.middlewares.use('/stage.wasm', (_request, response) => {
        response.setHeader('Content-Type', 'application/wasm');
        response.end(readFileSync(stagePath));
      });
    },
  };
}

export default defineConfig(async () => ({
  root: 'dev/preview',
  cacheDir: resolve(cacheDirectory),
  define,
  resolve: { alias, extensions },
  plugins: [
    createWorkletsPlugin(APP_SOURCE_PATTERN),
    createStagePlugin(await buildStage()),
  ],
  oxc: { jsx: { runtime: 'automatic' as const } },
  optimizeDeps: {
    rolldownOptions: {
      resolve: { extensions },
      transform: { define, jsx: { runtime: 'automatic' as const } },
      moduleTypes: { '.js': 'jsx' as const },
      plugins: [
        assetRegistryPlugin,
        createWorkletsPlugin(WORKLET_LIBRARY_PATTERN),
      ],
    },
  },
  server: {
    host: '127.0.0.1',
    port,
    strictPort: true,
    // A test run must not reload when a file is saved.
    ...(process.env.PREVIEW_WATCH === 'false' && { watch: null }),
  },
}));
