import type { Page } from '@playwright/test';
import type { SongSeed } from '../../dev/preview/previewOptions';
import {
  getButton,
  openProject,
  pressButton,
  SAMPLE_PROJECT,
} from '../support/app';
import type { Scenario } from '../support/scenario';

/** Short, because these scenarios render and encode it. */
const SHORT_PROJECT: SongSeed = {
  ...SAMPLE_PROJECT,
  durationMs: 12_000,
  settings: { mode: 'target', targetDurationMs: 10_000, tempoPercent: 120 },
};

async function openExportSheet(page: Page): Promise<void> {
  await openProject(page);
  await pressButton(page, 'Export');
}

async function finishExport(page: Page): Promise<void> {
  await pressButton(page, 'Start export');
  await getButton(page, 'Share').waitFor();
}

async function startHeldExport(page: Page): Promise<void> {
  await page.evaluate(() => {
    window.previewServices.transcoder.holdNextJob('encodeAac');
  });
  await openExportSheet(page);
  await pressButton(page, 'Start export');
  await page.getByText('72%').waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'export',
    projects: [
      {
        ...SAMPLE_PROJECT,
        settings: {
          mode: 'target',
          targetDurationMs: 150_000,
          tempoPercent: 120,
          semitones: 2,
          normalize: true,
        },
      },
    ],
    setUp: openExportSheet,
  },
  {
    name: 'export-progress',
    projects: [SHORT_PROJECT],
    setUp: startHeldExport,
  },
  {
    name: 'export-confirm-close',
    projects: [SHORT_PROJECT],
    async setUp(page) {
      await startHeldExport(page);
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'export-ready',
    projects: [SHORT_PROJECT],
    async setUp(page) {
      await openExportSheet(page);
      await finishExport(page);
    },
  },
  {
    name: 'export-earlier',
    projects: [SHORT_PROJECT],
    async setUp(page) {
      await openExportSheet(page);
      for (const bitrate of ['128 kbps', '256 kbps']) {
        await page.getByRole('radio', { name: bitrate }).click();
        await finishExport(page);
        await pressButton(page, 'Change name or bitrate');
      }
      await page.getByLabel('File name').fill('AC/DC medley');
    },
  },
  {
    name: 'export-storage-full',
    projects: [SHORT_PROJECT],
    async setUp(page) {
      await page.evaluate(() =>
        window.previewServices.transcoder.failNextJob(
          'encodeAac',
          'storage_full',
        ),
      );
      await openExportSheet(page);
      await pressButton(page, 'Start export');
      await getButton(page, 'Retry').waitFor();
    },
  },
];
