import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

export const BROWSER_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;
