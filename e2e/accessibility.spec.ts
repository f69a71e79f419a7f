import { findAccessibilityDefects } from './support/findAccessibilityDefects';
import { loadScenarios, visitScenario } from './support/scenario';
import { expect, test } from './support/test';

test.describe('controls are labelled and 48 dp, and text has 4.5:1 contrast', () => {
  for (const scenario of loadScenarios()) {
    test(scenario.title, ({ page }) =>
      visitScenario(page, scenario, async theme => {
        expect(await findAccessibilityDefects(page), theme).toEqual([]);
      }),
    );
  }
});

test.describe('the accessibility check', () => {
  const SIZE = 'width: 48px; height: 48px';
  const DEFECTS = {
    'button-name': `<button role="button" style="${SIZE}"></button>`,
    'aria-input-field-name': `<div role="slider" style="${SIZE}"></div>`,
    'icon-name': `<button role="button" style="${SIZE}">\u{F040A}</button>`,
    role: `<div tabindex="0" style="${SIZE}">Play</div>`,
    'touch-size':
      '<button role="button" style="width: 48px; height: 44px">Play</button>',
    'color-contrast': '<p style="color: #888; font-size: 60px">2:30</p>',
  };

  for (const [ruleId, html] of Object.entries(DEFECTS)) {
    test(`reports ${ruleId}`, async ({ page }) => {
      await page.setContent(`<div id="root">${html}</div>`);
      expect(await findAccessibilityDefects(page)).toEqual([
        expect.stringMatching(`^${ruleId}:`),
      ]);
    });
  }
});
