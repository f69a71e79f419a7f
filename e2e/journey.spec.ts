import { basename } from 'node:path';
import {
  getButton,
  importSample,
  openProject,
  pressButton,
} from './support/app';
import { exportAndProbe } from './support/download';
import { enterTargetDuration } from './support/editor';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';

test('a 3:00 song is fitted to 2:30, plays, and downloads as 2:30 of AAC', async ({
  page,
}) => {
  await openPreview(page);
  await importSample(page, 'Sample song');
  await enterTargetDuration(page, '2', '30');
  await expect(page.getByLabel('Tempo percentage')).toHaveValue(/^120/);

  await pressButton(page, 'Play');
  await expect(
    page.getByRole('slider', { name: 'Playback position' }),
  ).toHaveAttribute('aria-valuetext', /^[1-9]/);
  await pressButton(page, 'Pause');

  expect(await exportAndProbe(page)).toEqual({
    fileName: expect.stringMatching(/^Sample song.*\.m4a$/),
    durationSeconds: 150,
    codecs: ['aac'],
  });
});

test('a project and its edit survive a reload', async ({ page }) => {
  await openPreview(page);
  await importSample(page, 'Sample song');
  await enterTargetDuration(page, '2', '30');
  await pressButton(page, /Library/);
  await page.getByText('3:00 → 2:30').waitFor();

  await page.reload();
  await openProject(page, 'Sample song');

  await expect(page.getByLabel('Tempo percentage')).toHaveValue(/^120/);
  await expect(getButton(page, 'Play')).toBeEnabled();
});

test('acceptance check 12: import, edit and export work offline, and Restore needs a connection', async ({
  page,
  context,
  baseURL,
}) => {
  const requestUrls: string[] = [];
  context.on('request', request => requestUrls.push(request.url()));
  await openPreview(page, { projects: [], billing: { isOffline: true } });
  // Skia loads its font on demand; on a phone that file is in the bundle.
  await context.route(`${baseURL}/**/assets/fonts/*.ttf`, route =>
    route.fulfill({ path: `assets/fonts/${basename(route.request().url())}` }),
  );
  await context.setOffline(true);

  await importSample(page, 'Sample video');
  await enterTargetDuration(page, '0', '25');
  const { durationSeconds } = await exportAndProbe(page);
  await pressButton(page, 'Close');
  await pressButton(page, /Library/);
  await pressButton(page, 'Settings');
  await pressButton(page, /^Restore/);

  expect(durationSeconds).toBe(25);
  await expect(page.getByText('Needs a connection.')).toBeVisible();
  // The preview's own server stands in for the app bundle.
  const networkUrls = requestUrls.filter(
    url => url.startsWith('http') && !url.startsWith(`${baseURL}/`),
  );
  expect(networkUrls).toEqual([]);
});
