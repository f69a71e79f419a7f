import type { Page } from '@playwright/test';
import { FULL_VIEWPORT } from '../../src/core/viewport';
import {
  createGraphPlot,
  getCanvasPosition,
} from '../../src/features/speedMap/plot';
import { openProject, pressButton, selectTab } from './app';

/** From the Library, with Pro. */
export async function openSpeedMap(page: Page): Promise<void> {
  await openProject(page);
  await selectTab(page, 'Advanced');
  await pressButton(page, 'Speed Map');
  await page.getByText(/of 64 points/).waitFor();
}

/** The page coordinates of a time, as a fraction of the track, and a speed on the unzoomed graph. */
export async function locateOnGraph(
  page: Page,
  timeFraction: number,
  speedPercent: number,
): Promise<[number, number]> {
  const bounds = (await page.getByLabel(/^Point \d+ of/).boundingBox())!;
  const { x, y } = getCanvasPosition(
    createGraphPlot(bounds, 1, FULL_VIEWPORT),
    { sourceTimeMs: timeFraction, speedPercent },
  );
  return [bounds.x + x, bounds.y + y];
}
