import { generateSampleSong } from '../dev/media/sampleSong';
import { encodeWav } from '../dev/media/wav';
import { pressButton } from './support/app';
import { openPreview } from './support/preview';
import { expect, test } from './support/test';

test('a file from disk becomes a project', async ({ page }) => {
  await openPreview(page);
  await pressButton(page, /^Import/);
  await pressButton(page, /^Files/);
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, /^From this computer/),
  ]);
  await chooser.setFiles({
    name: 'Warm-up.wav',
    mimeType: 'audio/wav',
    buffer: Buffer.from(encodeWav(generateSampleSong(4200))),
  });

  await expect(page.getByRole('button', { name: /^Rename/ })).toContainText(
    'Warm-up',
  );
  await expect(page.getByText('4.2 s', { exact: true }).last()).toBeVisible();
});

test('the panel beside the phone frame denies gallery access', async ({
  page,
}) => {
  await openPreview(page);
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.reload();
  const phone = page.frameLocator('iframe');

  await pressButton(page, 'Denied');
  await phone.getByRole('button', { name: /^Import/ }).click();
  await phone.getByRole('button', { name: /^Photos/ }).click();

  await expect(
    phone.getByRole('button', { name: /^Open settings/i }),
  ).toBeVisible();
});
