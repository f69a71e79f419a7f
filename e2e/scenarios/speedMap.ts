import type { Page } from '@playwright/test';
import type { EditSettings } from '../../src/core/editSettings';
import type { SpeedPoint } from '../../src/core/timeMap';
import {
  openProject,
  pressButton,
  SAMPLE_PROJECT,
  selectTab,
} from '../support/app';
import type { Scenario } from '../support/scenario';
import { locateOnGraph, openSpeedMap } from '../support/speedMap';

const FIVE_POINTS: SpeedPoint[] = [
  { id: '1', sourceTimeMs: 0, speedPercent: 100, curve: 'linear' },
  { id: '2', sourceTimeMs: 38_000, speedPercent: 100, curve: 'linear' },
  { id: '3', sourceTimeMs: 86_000, speedPercent: 150, curve: 'hold' },
  { id: '4', sourceTimeMs: 131_000, speedPercent: 120, curve: 'linear' },
  { id: '5', sourceTimeMs: 180_000, speedPercent: 80, curve: 'linear' },
];
const SIXTY_FOUR_POINTS = Array.from(
  { length: 64 },
  (_, index): SpeedPoint => ({
    id: `${index}`,
    sourceTimeMs: Math.round((index * 180_000) / 63),
    speedPercent: Math.round(125 + 70 * Math.sin(index / 4)),
    curve: index % 3 === 0 ? 'hold' : 'linear',
  }),
);

const DRAWN_MAP: Partial<EditSettings> = {
  mode: 'speedMap',
  speedPoints: FIVE_POINTS,
  targetDurationMs: 150_000,
  tempoPercent: 120,
};
const FULL_MAP = { ...DRAWN_MAP, speedPoints: SIXTY_FOUR_POINTS };

function createScenario(
  name: string,
  settings: Partial<EditSettings>,
  setUp: Scenario['setUp'],
  isPro = true,
): Scenario {
  const projects = [{ ...SAMPLE_PROJECT, settings }];
  return { name, projects, billing: { isPro }, setUp };
}

async function selectThirdPoint(page: Page) {
  await openSpeedMap(page);
  // A speed under 50% is on the time axis, where a tap seeks.
  await page.mouse.click(...(await locateOnGraph(page, 0.35, 40)));
  await pressButton(page, 'Next point');
  await pressButton(page, 'Next point');
}

async function openAdvancedTab(page: Page) {
  await openProject(page);
  await selectTab(page, 'Advanced');
}

export const scenarios: Scenario[] = [
  createScenario('speed-map', DRAWN_MAP, selectThirdPoint),
  createScenario('speed-map-new', {}, openSpeedMap),
  createScenario('speed-map-full', FULL_MAP, openSpeedMap),
  createScenario(
    'speed-map-zoomed',
    { ...FULL_MAP, loopOn: true, loopStartMs: 2000, loopEndMs: 10_000 },
    async page => {
      await selectThirdPoint(page);
      await pressButton(page, 'Zoom to point');
    },
  ),
  createScenario('speed-map-invalid', DRAWN_MAP, async page => {
    await selectThirdPoint(page);
    await page.getByLabel('Point time, minutes').fill('3');
    await page.getByLabel('Point speed').fill('250');
    await page.getByLabel('Fit target, minutes').fill('9');
    await page.getByText(/^This map can last/).scrollIntoViewIfNeeded();
  }),
  createScenario('speed-map-discard', DRAWN_MAP, async page => {
    await openSpeedMap(page);
    await pressButton(page, 'Fit to target');
    await pressButton(page, 'Cancel');
    await page.getByText('Discard your changes?').waitFor();
  }),
  createScenario('speed-map-pro-ended', DRAWN_MAP, async page => {
    await openSpeedMap(page);
    await page.evaluate(() => window.previewServices.billing.refund());
    await page.getByText(/tracks play at a steady/).waitFor();
    await page
      .getByText(/tracks play at a steady/)
      .waitFor({ state: 'hidden' });
  }),
  createScenario('tempo-map-active', DRAWN_MAP, openProject),
  createScenario(
    'tempo-map-off',
    { ...DRAWN_MAP, mode: 'target' },
    openProject,
  ),
  createScenario('tempo-map-disabled', DRAWN_MAP, openProject, false),
  createScenario('advanced-map-active', DRAWN_MAP, openAdvancedTab),
  createScenario('advanced-map-disabled', DRAWN_MAP, openAdvancedTab, false),
];
