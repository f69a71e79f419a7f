import type { Page } from '@playwright/test';
import { pressButton, SAMPLE_PROJECT } from './support/app';
import { openPreview } from './support/preview';
import { locateOnGraph, openSpeedMap } from './support/speedMap';
import { expect, test } from './support/test';

async function dragToSpeed(
  page: Page,
  timeFraction: number,
  speedPercent: number,
) {
  const start = await locateOnGraph(page, timeFraction, 100);
  const end = await locateOnGraph(page, timeFraction, speedPercent);
  await page.mouse.move(...start);
  await page.mouse.down();
  await page.mouse.move(...end, { steps: 6 });
  await page.mouse.up();
}

test.beforeEach(async ({ page }) => {
  await openPreview(page, {
    projects: [{ ...SAMPLE_PROJECT, durationMs: 60_000 }],
    billing: { isPro: true },
  });
  await openSpeedMap(page);
  await page.mouse.click(...(await locateOnGraph(page, 0.5, 100)));
  await expect(page.getByText('3 of 64 points')).toBeVisible();
});

test('acceptance check 9: dragging every point of a 60 s track up to 150% gives 40.0 s', async ({
  page,
}) => {
  for (const timeFraction of [0, 0.5, 1]) {
    await dragToSpeed(page, timeFraction, 150);
  }
  await expect(page.getByRole('status')).toContainText('40.0 s');

  await pressButton(page, 'Done');
  await expect(page.getByText('1:00 → 40.0 s · Original key')).toBeVisible();
});

test('holding a point deletes it', async ({ page }) => {
  await page.mouse.down();
  await expect(page.getByText('2 of 64 points')).toBeVisible();
});

test('a drag that starts away from every point moves the playhead', async ({
  page,
}) => {
  await page.mouse.move(...(await locateOnGraph(page, 0.1, 175)));
  await page.mouse.down();
  await page.mouse.move(...(await locateOnGraph(page, 0.75, 175)), {
    steps: 6,
  });
  await page.mouse.up();
  await expect(page.getByTestId('position').last()).toHaveText(/^4[45]\.\d s$/);
});
