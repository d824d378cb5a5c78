import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { ARTIFACTS_DIRECTORY } from '@dev/server/paths';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const COLOR_SCHEMES = ['dark', 'light'] as const;
const MAX_ANIMATION_DURATION_MS = 400;
const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listAxeViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    // This rule is about scrolling with a desktop keyboard.
    .disableRules('scrollable-region-focusable')
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(node => `${id}: ${node.html.slice(0, 200)}`),
  );
}

function listSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(control => !control.closest('[aria-hidden=true]'))
          .filter(control => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
          .map(
            control =>
              `${control.ariaLabel ?? control.textContent}: ${control.offsetWidth}×${control.offsetHeight}`,
          ),
      MIN_TOUCH_TARGET_SIZE,
    );
}

/** Saves the current screen in both themes. At phone size it also audits accessibility. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  const deviceName = test.info().project.name;
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(MAX_ANIMATION_DURATION_MS);
    await page.screenshot({
      path: path.join(
        ARTIFACTS_DIRECTORY,
        'screenshots',
        `${deviceName}-${colorScheme}`,
        `${name}.png`,
      ),
    });
    if (deviceName === 'phone') {
      expect
        .soft(await listAxeViolations(page), `axe violations in ${name}, ${colorScheme}`)
        .toEqual([]);
    }
  }
  expect.soft(await listSmallControls(page), `small controls in ${name}`).toEqual([]);
}
