import { copyFileSync, mkdirSync } from 'node:fs';
import { loadScenarios, visitScenario } from './support/scenario';
import { test } from './support/test';

const OUTPUT_DIRECTORY = 'build/screenshots';
const DOCS_DIRECTORY = 'docs/screenshots';
const DOCS_SCENARIO_NAMES = [
  'library',
  'import',
  'tempo',
  'key',
  'advanced',
  'speed-map',
  'export',
  'paywall',
  'guides',
  'settings',
];

const DEVICES = {
  standard: { viewport: { width: 390, height: 844 }, fontScale: 1 },
  small: { viewport: { width: 360, height: 640 }, fontScale: 1 },
  large: { viewport: { width: 430, height: 932 }, fontScale: 1 },
  'large-text': { viewport: { width: 390, height: 844 }, fontScale: 2 },
  'small-large-text': { viewport: { width: 360, height: 640 }, fontScale: 2 },
};

const isForDocs = process.env.SCREENSHOT_DOCS === 'true';
const deviceNames = (process.env.SCREENSHOT_DEVICES ?? 'standard').split(',');
const scenarios = loadScenarios().filter(
  ({ name }) => !isForDocs || DOCS_SCENARIO_NAMES.includes(name),
);

for (const deviceName of deviceNames) {
  if (!(deviceName in DEVICES)) {
    throw new Error(
      `Device ${deviceName} is not one of ${Object.keys(DEVICES).join(', ')}.`,
    );
  }
  const { viewport, fontScale } = DEVICES[deviceName as keyof typeof DEVICES];

  test.describe(deviceName, () => {
    test.use({ viewport, deviceScaleFactor: 2 });

    for (const scenario of scenarios) {
      test(scenario.title, async ({ page }) => {
        const getPath = (theme: string) =>
          `${OUTPUT_DIRECTORY}/${deviceName}/${scenario.name}-${theme}.png`;
        await visitScenario(
          page,
          scenario,
          async theme => {
            await page.screenshot({ path: getPath(theme) });
          },
          fontScale,
        );
        if (isForDocs && deviceName === 'standard') {
          mkdirSync(DOCS_DIRECTORY, { recursive: true });
          copyFileSync(
            getPath('light'),
            `${DOCS_DIRECTORY}/${scenario.name}.png`,
          );
        }
      });
    }
  });
}
