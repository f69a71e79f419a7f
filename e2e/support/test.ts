import { test as baseTest, expect } from '@playwright/test';

/** Playwright's `test`, which also fails on an uncaught error in the page. */
export const test = baseTest.extend({
  page: async ({ page }, runTest) => {
    const errors: string[] = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    await runTest(page);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
