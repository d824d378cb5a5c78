import { defineConfig } from '@playwright/test';

import { BROWSER_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';
import type { TestOptions } from './e2e/support/fixtures';

const SCREENSHOT_DEVICES = {
  'small-phone': { viewport: { width: 320, height: 568 }, deviceScaleFactor: 2 },
  phone: { deviceScaleFactor: 2 },
  'large-text': { deviceScaleFactor: 2, hasLargeText: true },
  tablet: { viewport: { width: 1180, height: 820 } },
};

export default defineConfig<TestOptions>({
  globalSetup: './e2e/support/globalSetup.ts',
  outputDir: '.artifacts/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    launchOptions: BROWSER_LAUNCH_OPTIONS,
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: 'screenshots/**' },
    ...Object.entries(SCREENSHOT_DEVICES).map(([name, device]) => ({
      name,
      testDir: 'e2e/screenshots',
      use: device,
    })),
  ],
});
