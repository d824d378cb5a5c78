import { defineConfig } from '@playwright/test';

import { BROWSER_LAUNCH_OPTIONS, PHONE_CONTEXT_OPTIONS } from './e2e/support/browser';

const SCREENSHOT_VIEWPORTS = {
  'small-phone': { width: 320, height: 568 },
  phone: PHONE_CONTEXT_OPTIONS.viewport,
  tablet: { width: 1180, height: 820 },
};

export default defineConfig({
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
    ...Object.entries(SCREENSHOT_VIEWPORTS).map(([name, viewport]) => ({
      name,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: name === 'tablet' ? 1 : 2 },
    })),
  ],
});
