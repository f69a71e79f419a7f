import { pressButton } from '../support/app';

function createScenario(
  name,
  buttonNames,
  billing = undefined,
  expectedText = undefined,
) {
  return {
    name,
    billing,
    async setUp(page) {
      for (const buttonName of ['Settings', ...buttonNames]) {
        await pressButton(page, buttonName);
      }
      if (expectedText) {
        await page.getByText(expectedText).waitFor();
      }
    },
  };
}

export const scenarios = [
  createScenario('settings', []),
  createScenario(
    'settings-restored',
    ['Restore purchases'],
    { isPro: true },
    'Pro is restored.',
  ),
  createScenario(
    'settings-offline',
    ['Restore purchases'],
    { isOffline: true },
    'Needs a connection.',
  ),
  createScenario('privacy', ['No data is collected']),
  createScenario('terms', ['Terms of use']),
  createScenario('licenses', ['Open source', /^pffft/i]),
];
