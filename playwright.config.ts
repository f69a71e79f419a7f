import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/findChromium';

const port = process.env.E2E_PORT ?? '5180';
const baseURL = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `build/e2e/${port}`,
  fullyParallel: true,
  workers: '50%',
  reporter: 'list',
  // The first page load waits for Vite to bundle the dependencies, and an export renders real audio.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      // Skia draws with WebGL, which needs this flag on a machine without a GPU.
      args: ['--enable-unsafe-swiftshader', '--disable-quic'],
    },
  },
  webServer: {
    command: 'vite',
    url: baseURL,
    env: { PREVIEW_PORT: port, PREVIEW_WATCH: 'false' },
    // The first start compiles the stage to WebAssembly.
    timeout: 300_000,
  },
});
