import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/createPreviewServices';
import {
  createPreviewUrl,
  type PreviewOptions,
} from '../../dev/preview/previewOptions';

/** Allows for Vite bundling the dependencies during the first load. */
const START_TIMEOUT_MS = 180_000;
const QUIET_PERIOD_MS = 150;
/** Longer than the app's longest transition; a playing track never settles. */
const MAX_SETTLE_MS = 2000;

/** Without `options.projects`, the app uses the browser's persistent storage, as `npm run dev` does. */
export async function openPreview(
  page: Page,
  options: PreviewOptions = {},
): Promise<void> {
  const timeout = START_TIMEOUT_MS;
  await page.goto(createPreviewUrl(options), { timeout });
  await page
    .locator('#root [role]')
    .first()
    .waitFor({ state: 'attached', timeout });
}

/** Resolves when the page has stopped changing; Reanimated animates by changing style attributes. */
export function waitUntilSettled(page: Page): Promise<void> {
  return page.evaluate(
    async ({ quietPeriodMs, maxSettleMs }) => {
      const startMs = performance.now();
      let lastChangeMs = startMs;
      let quietFrameCount = 0;
      const observer = new MutationObserver(() => {
        lastChangeMs = performance.now();
        quietFrameCount = 0;
      });
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      // A single frame can outlast the quiet period under software rendering, so frames count too.
      const isSettled = () =>
        quietFrameCount >= 3 &&
        performance.now() - lastChangeMs >= quietPeriodMs &&
        document
          .getAnimations()
          .every(({ playState }) => playState !== 'running');
      while (!isSettled() && performance.now() - startMs < maxSettleMs) {
        await new Promise(requestAnimationFrame);
        quietFrameCount += 1;
      }
      observer.disconnect();
    },
    { quietPeriodMs: QUIET_PERIOD_MS, maxSettleMs: MAX_SETTLE_MS },
  );
}
