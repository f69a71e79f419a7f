import type { Page } from '@playwright/test';
import type { SongSeed } from '../../dev/preview/previewOptions';

/** The 3:00 sample song, with its key already analysed. */
export const SAMPLE_PROJECT: SongSeed = {
  title: 'Autumn showcase',
  keyEstimate: { tonic: 2, mode: 'major' },
};

/** A string `name` must equal the button's whole label. Of several, the last is the one in front. */
export function getButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).last();
}

export async function pressButton(
  page: Page,
  name: string | RegExp,
): Promise<void> {
  await getButton(page, name).click();
}

export async function selectTab(
  page: Page,
  name: 'Tempo' | 'Key' | 'Advanced',
): Promise<void> {
  await page.getByRole('tab', { name }).click();
}

async function waitForEditor(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Tempo' }).waitFor();
}

/** From the Library. */
export async function openProject(
  page: Page,
  title = SAMPLE_PROJECT.title,
): Promise<void> {
  await page.getByText(title, { exact: true }).click();
  await waitForEditor(page);
}

/** From the Library, through the Import sheet and the preview's picker, to the Editor. */
export async function importSample(
  page: Page,
  sample: 'Sample song' | 'Sample video',
): Promise<void> {
  await pressButton(page, /^Import/);
  await pressButton(page, sample === 'Sample song' ? /^Files/ : /^Photos/);
  await pressButton(page, new RegExp(`^${sample}`));
  await waitForEditor(page);
}
