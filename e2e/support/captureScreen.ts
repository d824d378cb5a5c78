import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { ARTIFACTS_DIRECTORY } from '@dev/server/paths';
import type { Page } from '@playwright/test';

import { expect, test } from './fixtures';

const MAX_ANIMATION_DURATION_MS = 400;
const MIN_TOUCH_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

async function listAxeViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` twice per audit, so a page that has axe gets an empty statement.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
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
  // The current theme comes first, which saves one render of every mounted screen.
  const isDark = await page.evaluate(() => matchMedia('(prefers-color-scheme: dark)').matches);
  const colorSchemes = isDark ? (['dark', 'light'] as const) : (['light', 'dark'] as const);
  for (const colorScheme of colorSchemes) {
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

/** Waits until `text` is visible, then captures the screen. */
export async function captureOnText(
  page: Page,
  text: string | RegExp,
  name: string,
): Promise<void> {
  await page.getByText(text).filter({ visible: true }).last().waitFor();
  await captureScreen(page, name);
}
