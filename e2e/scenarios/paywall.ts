import type { Page } from '@playwright/test';
import { pressButton } from '../support/app';
import type { Scenario } from '../support/scenario';

async function openPaywall(page: Page) {
  await pressButton(page, 'Settings');
  await pressButton(page, /^Not active/);
}

function createScenario(
  name: string,
  billing: Scenario['billing'],
  buttonName: string | RegExp | null,
  expectedText: string | RegExp,
): Scenario {
  return {
    name,
    billing,
    async setUp(page) {
      await openPaywall(page);
      if (buttonName) {
        await pressButton(page, buttonName);
      }
      await page.getByText(expectedText).scrollIntoViewIfNeeded();
    },
  };
}

export const scenarios: Scenario[] = [
  createScenario('paywall', {}, null, /^Buy/),
  createScenario('paywall-loading', { delayMs: 600_000 }, null, /^Loading/),
  createScenario(
    'paywall-pending',
    { purchaseOutcome: 'pending' },
    /^Buy/,
    'Purchase pending',
  ),
  createScenario('paywall-success', {}, /^Buy/, /^Thank you/),
  createScenario(
    'paywall-error',
    { purchaseOutcome: 'error' },
    /^Buy/,
    'Try again',
  ),
  createScenario('paywall-nothing-to-restore', {}, 'Restore', /^Nothing to/),
  createScenario('paywall-offline', { isOffline: true }, null, 'Try again'),
];
