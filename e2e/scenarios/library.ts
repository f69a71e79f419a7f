import type { Page } from '@playwright/test';
import type { PreviewServices } from '../../dev/preview/createPreviewServices';
import type { SongSeed } from '../../dev/preview/previewOptions';
import { pressButton } from '../support/app';
import { openPreview, waitUntilSettled } from '../support/preview';
import type { Scenario } from '../support/scenario';

const SWIPE_DISTANCE = 200;

const PROJECTS: SongSeed[] = [
  {
    title: 'Autumn showcase',
    settings: { targetDurationMs: 150_000, semitones: 2 },
  },
  {
    title: 'Free skate, second cut',
    durationMs: 131_000,
    settings: { targetDurationMs: 120_000 },
  },
  { title: 'Caro mio ben', durationMs: 98_000, settings: { semitones: -3 } },
  {
    title: 'Rooftop clip',
    durationMs: 34_200,
    settings: { targetDurationMs: 30_000 },
  },
  {
    title: 'Year 4 warm-up',
    durationMs: 64_000,
    settings: { tempoPercent: 80, semitones: -1, keyInputUnit: 'percent' },
  },
];
const SHORT_PROJECTS = PROJECTS.map(({ title }) => ({
  title,
  durationMs: 20_000,
  settings: { tempoPercent: 114 },
}));

/** Starts the app again. `changeServices` runs in the page, just before the app mounts. */
async function restartPreview(
  page: Page,
  projects: SongSeed[],
  changeServices: (services: PreviewServices) => void,
): Promise<void> {
  await page.addInitScript(
    `Object.defineProperty(window, 'previewServices', { set: ${changeServices} })`,
  );
  await openPreview(page, { projects });
}

async function swipeRow(page: Page, title: string): Promise<void> {
  const box = (await page.getByRole('button', { name: title }).boundingBox())!;
  const startX = box.x + box.width - 40;
  const y = box.y + box.height / 2;
  await page.mouse.move(startX, y);
  await page.mouse.down();
  await page.mouse.move(startX - SWIPE_DISTANCE, y, { steps: 8 });
  await page.mouse.up();
  await page.getByRole('button', { name: 'Delete' }).waitFor();
  await waitUntilSettled(page);
}

export const scenarios: Scenario[] = [
  {
    name: 'library',
    async setUp(page) {
      await restartPreview(page, PROJECTS, services => {
        const { openDatabase } = services;
        services.openDatabase = async () => {
          const database = await openDatabase();
          // Ages the five projects by 0, 1, 4, 9 and 16 days.
          await database.execute(
            'UPDATE projects SET updated_at = updated_at - (5 - rowid) * (5 - rowid) * 86400000',
          );
          return database;
        };
      });
      await page.getByText('5 projects').waitFor();
    },
  },
  {
    name: 'library-empty',
    setUp: page => page.getByText('Import a song to start').waitFor(),
  },
  {
    name: 'library-loading',
    setUp: page =>
      restartPreview(page, [], services => {
        services.openDatabase = () => new Promise(() => {});
      }),
  },
  {
    name: 'library-failed',
    async setUp(page) {
      await restartPreview(page, [], services => {
        services.openDatabase = () => Promise.reject(new Error('corrupt'));
      });
      await page.getByText('Your projects could not be opened').waitFor();
    },
  },
  {
    name: 'library-titles',
    projects: [
      'Piano Concerto No. 2 in C minor, Op. 18: II. Adagio sostenuto, rehearsal version',
      'AC/DC "live" at 100%',
      'שיר ערש לסתיו',
    ].map(title => ({ title, durationMs: 20_000 })),
    setUp: page => page.getByText('3 projects').waitFor(),
  },
  {
    name: 'library-swipe',
    projects: SHORT_PROJECTS,
    setUp: page => swipeRow(page, 'Free skate, second cut'),
  },
  {
    name: 'library-rename',
    projects: SHORT_PROJECTS,
    async setUp(page) {
      await swipeRow(page, 'Autumn showcase');
      await pressButton(page, 'Rename');
      await page.getByLabel('Title').fill('Winter showcase');
    },
  },
  {
    name: 'library-delete',
    projects: SHORT_PROJECTS,
    async setUp(page) {
      await swipeRow(page, 'Autumn showcase');
      await pressButton(page, 'Delete');
      await page.getByText('Delete this project?').waitFor();
    },
  },
];
