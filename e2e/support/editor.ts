import type { Page } from '@playwright/test';

export function getField(page: Page, name: string) {
  return page.getByRole('textbox', { name, exact: true });
}

export async function enterValue(
  page: Page,
  fieldName: string,
  text: string,
): Promise<void> {
  await getField(page, fieldName).fill(text);
  await getField(page, fieldName).press('Enter');
}

export async function enterTargetDuration(
  page: Page,
  minutes: string,
  seconds: string,
): Promise<void> {
  await enterValue(page, 'Target duration, minutes', minutes);
  await enterValue(page, 'Target duration, seconds', seconds);
}

/** `fraction` is the position across the slider, from 0 to 1. */
export async function tapSlider(
  page: Page,
  name: string,
  fraction: number,
): Promise<void> {
  const slider = page.getByRole('slider', { name, exact: true });
  const { width, height } = (await slider.boundingBox())!;
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
}

/** Drags horizontally from the slider's centre, and keeps the pointer down. */
export async function holdSliderDrag(
  page: Page,
  name: string,
  distance: number,
): Promise<void> {
  const { x, y, width, height } = (await page
    .getByRole('slider', { name, exact: true })
    .boundingBox())!;
  await page.mouse.move(x + width / 2, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width / 2 + distance, y + height / 2, {
    steps: 12,
  });
}
