import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const MIN_TOUCH_SIZE_DP = 48;
const MIN_CONTRAST_RATIO = 4.5;

const CONTROL_SELECTOR = [
  'input',
  'textarea',
  ...[
    'button',
    'checkbox',
    'link',
    'radio',
    'slider',
    'spinbutton',
    'switch',
    'tab',
  ].map(role => `[role=${role}]`),
].join(',');

const AXE_OPTIONS = {
  runOnly: [
    'aria-command-name',
    'aria-input-field-name',
    'aria-progressbar-name',
    'aria-tab-name',
    'aria-toggle-field-name',
    'button-name',
    'color-contrast',
    'label',
    'link-name',
  ],
  checks: {
    'color-contrast': {
      options: {
        // By default axe skips one-character text and allows 3:1 for large text.
        ignoreLength: true,
        contrastRatio: {
          normal: { expected: MIN_CONTRAST_RATIO },
          large: { expected: MIN_CONTRAST_RATIO },
        },
      },
    },
  },
};

/** An open sheet or dialog hides everything behind it, so only the last one is checked. */
async function getScopeSelector(page: Page): Promise<string> {
  const isModalOpen =
    (await page.locator('[aria-modal][role=dialog]').count()) > 0;
  return isModalOpen ? '[aria-modal][role=dialog]' : '#root';
}

async function findAxeDefects(page: Page, scope: string): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .include(scope)
    .options(AXE_OPTIONS)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ any, html }) => `${id}: ${any[0]?.message}: ${html}`),
  );
}

/** The controls that axe's rules miss: those that are too small, lack a role, or have only an icon as their name. */
function findControlDefects(page: Page, scope: string): Promise<string[]> {
  return page.locator(scope).evaluate(
    (root, { controlSelector, minSize }) => {
      const defects: string[] = [];
      const selector = `${controlSelector},[tabindex="0"]:not([role])`;
      for (const element of root.querySelectorAll<HTMLElement>(selector)) {
        if (
          element.closest('[aria-hidden=true]') ||
          !element.checkVisibility()
        ) {
          continue;
        }
        const { width, height } = element.getBoundingClientRect();
        const name = element.ariaLabel ?? element.innerText;
        if (Math.round(Math.min(width, height)) < minSize) {
          defects.push(`touch-size: "${name}" is ${width} x ${height}`);
        }
        if (!element.matches(controlSelector)) {
          defects.push(`role: "${name}" has no role`);
        }
        if (/^[\p{Private_Use}\s]+$/u.test(name)) {
          defects.push(`icon-name: ${element.outerHTML}`);
        }
      }
      return defects;
    },
    { controlSelector: CONTROL_SELECTOR, minSize: MIN_TOUCH_SIZE_DP },
  );
}

export async function findAccessibilityDefects(page: Page): Promise<string[]> {
  const scope = await getScopeSelector(page);
  return [
    ...(await findAxeDefects(page, scope)),
    ...(await findControlDefects(page, scope)),
  ];
}
