import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { getButton, pressButton } from './app';

/** Allows for rendering and encoding three minutes of audio on a loaded machine. */
const EXPORT_TIMEOUT_MS = 240_000;

/** From the Editor: exports with the default choices, shares, and reads the download with ffprobe. */
export async function exportAndProbe(page: Page) {
  await pressButton(page, 'Export');
  await pressButton(page, 'Start export');
  await getButton(page, 'Share').waitFor({ timeout: EXPORT_TIMEOUT_MS });
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, 'Share'),
  ]);
  const options = [
    '-v',
    'error',
    '-show_format',
    '-show_streams',
    '-of',
    'json',
  ];
  const { format, streams } = JSON.parse(
    execFileSync('ffprobe', [...options, await download.path()], {
      encoding: 'utf8',
    }),
  );
  return {
    fileName: download.suggestedFilename(),
    durationSeconds: Number(format.duration),
    codecs: streams.map((stream: { codec_name: string }) => stream.codec_name),
  };
}
