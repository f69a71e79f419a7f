import type { Page } from '@playwright/test';
import type { ErrorCode } from '../../src/core/AppError';
import { pressButton } from '../support/app';
import type { Scenario } from '../support/scenario';

const REFUSAL_CODES: ErrorCode[] = [
  'no_audio_track',
  'unsupported_format',
  'duration_limit_exceeded',
  'protected_file',
  'storage_full',
  'file_unavailable',
  'unexpected_error',
];

async function importFromFiles(page: Page): Promise<void> {
  await pressButton(page, 'Import');
  await pressButton(page, 'Files');
  await pressButton(page, /^Sample song/);
}

function createRefusalScenario(errorCode: ErrorCode): Scenario {
  return {
    name: `import-${errorCode.replace(/_/g, '-')}`,
    async setUp(page) {
      await page.evaluate(code => {
        const { transcoder, mediaPicker } = window.previewServices;
        transcoder.failNextJob('extractAudio', code);
        mediaPicker.queueFile({
          name: 'Dress rehearsal.mp4',
          byteCount: 1,
          readBytes: async () => new Uint8Array(1),
        });
      }, errorCode);
      await pressButton(page, 'Import');
      await pressButton(page, 'Files');
      await page.getByRole('alert').waitFor();
    },
  };
}

export const scenarios: Scenario[] = [
  {
    name: 'import',
    projects: [
      {
        title: 'Autumn showcase',
        settings: { targetDurationMs: 150_000, semitones: 2 },
      },
      {
        title: 'Caro mio ben',
        durationMs: 98_000,
        settings: { semitones: -3 },
      },
      {
        title: 'Rooftop clip',
        durationMs: 34_200,
        settings: { targetDurationMs: 30_000 },
      },
    ],
    setUp: page => pressButton(page, 'Import'),
  },
  {
    name: 'import-waiting',
    async setUp(page) {
      await page.evaluate(() => {
        window.previewServices.mediaPicker.pickMedia = () =>
          new Promise(() => {});
      });
      await pressButton(page, 'Import');
      await pressButton(page, 'Photos/Videos');
    },
  },
  {
    name: 'import-progress',
    async setUp(page) {
      await page.evaluate(() => {
        window.previewServices.transcoder.holdNextJob('decodeToPcm');
      });
      await importFromFiles(page);
      await page.getByText('55%').waitFor();
    },
  },
  {
    name: 'import-gallery-denied',
    async setUp(page) {
      await page.evaluate(() =>
        window.previewServices.mediaPicker.setGalleryDenied(true),
      );
      await pressButton(page, 'Import');
      await pressButton(page, 'Photos/Videos');
      await page.getByRole('alert').waitFor();
    },
  },
  ...REFUSAL_CODES.map(createRefusalScenario),
];
