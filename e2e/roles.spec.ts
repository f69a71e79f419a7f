// Each role's job, from an empty Library to a downloaded file. The performer's is in journey.spec.ts.
import { getButton, importSample, pressButton, selectTab } from './support/app';
import { exportAndProbe } from './support/download';
import {
  enterTargetDuration,
  enterValue,
  getField,
  holdSliderDrag,
  tapSlider,
} from './support/editor';
import { openPreview } from './support/preview';
import { locateOnGraph } from './support/speedMap';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await openPreview(page, { projects: [] });
  await importSample(page, 'Sample video');
});

test('a singer picks a lower key by name, slows down, loops a passage and exports', async ({
  page,
}) => {
  await selectTab(page, 'Key');
  await pressButton(page, 'Key: D major');
  await page.getByRole('radio', { name: 'C major', exact: true }).click();
  await expect(getField(page, 'Semitones')).toHaveValue('−2.0');

  await selectTab(page, 'Tempo');
  await enterValue(page, 'Tempo percentage', '80');
  await tapSlider(page, 'Playback position', 0.2);
  await page.getByRole('switch', { name: 'Loop' }).click();
  await holdSliderDrag(page, 'Loop end', 60);
  await page.mouse.up();
  await expect(page.getByRole('slider', { name: 'Loop end' })).toHaveAttribute(
    'aria-valuetext',
    /^2[12]/,
  );
  await pressButton(page, 'Play');
  await expect(getButton(page, 'Pause')).toBeVisible();

  expect(await exportAndProbe(page)).toMatchObject({ durationSeconds: 37.5 });
});

test('a teacher shortens a track with the ruler, retunes it, renames it and shares it', async ({
  page,
}) => {
  await holdSliderDrag(page, 'Duration ruler', 150);
  await page.mouse.up();
  await expect(getField(page, 'Target duration, seconds')).not.toHaveValue(
    '30.0',
  );
  const seconds = Number(
    await getField(page, 'Target duration, seconds').inputValue(),
  );
  await selectTab(page, 'Key');
  await enterValue(page, 'Pitch percentage', '-5,6');
  await pressButton(page, /^Rename/);
  await enterValue(page, 'Title', 'Year 4: warm-up');
  await pressButton(page, 'One semitone down');

  expect(await exportAndProbe(page)).toMatchObject({
    durationSeconds: expect.closeTo(seconds, 2),
    fileName: expect.stringMatching(/^Year 4.+warm-up\.m4a$/),
  });
});

test('a video creator fits a clip’s sound to 15.5 s, normalizes it and exports', async ({
  page,
}) => {
  await enterTargetDuration(page, '0', '15.5');
  await selectTab(page, 'Advanced');
  await page.getByRole('switch', { name: 'Normalize' }).click();

  expect(await exportAndProbe(page)).toMatchObject({ durationSeconds: 15.5 });
});

test('a new Pro user buys, draws a map, fits it to 25 s and exports', async ({
  page,
}) => {
  await selectTab(page, 'Advanced');
  await pressButton(page, /^Speed Map/);
  await pressButton(page, /^Buy/);
  await page.getByText('2 of 64 points').waitFor();
  await page.mouse.click(...(await locateOnGraph(page, 0.5, 150)));
  await enterValue(page, 'Fit target, seconds', '25');
  await pressButton(page, 'Fit to target');
  await pressButton(page, 'Done');

  expect(await exportAndProbe(page)).toMatchObject({ durationSeconds: 25 });
});
