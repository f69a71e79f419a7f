import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { openPreview, waitUntilSettled } from './preview';

const SCENARIO_DIRECTORY = join(__dirname, '../scenarios');

/** One state of one screen. Each file in e2e/scenarios exports a list of them as `scenarios`. */
export interface Scenario extends Pick<PreviewOptions, 'projects' | 'billing'> {
  /** The screenshot's file name: lower case with hyphens, and unique across all files. */
  name: string;
  /** Starts in the Library, and resolves when the state is visible. */
  setUp(page: Page): Promise<void>;
}

/** `title` is `<file name>/<scenario name>`. */
export function loadScenarios(): Array<Scenario & { title: string }> {
  return readdirSync(SCENARIO_DIRECTORY).flatMap(fileName => {
    const scenarios: Scenario[] = require(
      join(SCENARIO_DIRECTORY, fileName),
    ).scenarios;
    return scenarios.map(scenario => ({
      ...scenario,
      title: `${basename(fileName, '.ts')}/${scenario.name}`,
    }));
  });
}

/** Sets the state up once, and calls `inspect` in each theme; the app follows the system's live. */
export async function visitScenario(
  page: Page,
  { projects = [], billing, setUp }: Scenario,
  inspect: (theme: 'light' | 'dark') => Promise<void>,
  fontScale?: number,
): Promise<void> {
  await openPreview(page, { projects, billing, fontScale });
  await setUp(page);
  for (const theme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme: theme });
    await waitUntilSettled(page);
    await inspect(theme);
  }
}
