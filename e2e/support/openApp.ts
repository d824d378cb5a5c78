import { randomBytes } from 'node:crypto';

import type { PhoneState } from '@dev/fakes/phoneState';
import type { Page } from '@playwright/test';

import type { components } from '@/data/remote/api.generated';

type AuthResponse = components['schemas']['AuthResponse'];

export type Credentials = { email: string; password: string };

type OpenAppOptions = PhoneState & {
  isSignedIn?: boolean;
  /** Keeps storage across `relaunchApp`. Off by default, since it is slow for large histories. */
  isPersistent?: boolean;
};

const LAUNCH_TIMEOUT_MS = 60_000;

export function getSetting(name: 'E2E_PREVIEW_URL' | 'E2E_API_URL' | 'E2E_MAIL_DIRECTORY'): string {
  const value = process.env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}

export function createCredentials(): Credentials {
  return {
    email: `coach.${randomBytes(4).toString('hex')}@example.com`,
    password: 'correct horse',
  };
}

async function waitForPreview(page: Page): Promise<void> {
  await page.waitForFunction(() => 'airmarkPreview' in window, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
}

async function launchApp(page: Page): Promise<void> {
  await page.evaluate(apiBaseUrl => {
    window.airmarkPreview.services.apiBaseUrl = apiBaseUrl;
    return window.airmarkPreview.launchApp();
  }, getSetting('E2E_API_URL'));
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/**
 * Creates an account on the server and launches the app, by default signed in and with the mat
 * connected. `records` are stored on the phone only.
 */
export async function openApp(
  page: Page,
  { isSignedIn = true, isPersistent = false, ...phoneState }: OpenAppOptions = {},
): Promise<Credentials> {
  const credentials = createCredentials();
  const response = await page.request.post(`${getSetting('E2E_API_URL')}/auth/signup`, {
    data: credentials,
    failOnStatusCode: true,
  });
  const authResponse = isSignedIn ? ((await response.json()) as AuthResponse) : null;

  await page.goto(
    `${getSetting('E2E_PREVIEW_URL')}/?automated${isPersistent ? '' : '&memoryStorage'}`,
  );
  await waitForPreview(page);
  // Playwright transfers one JSON string far faster than many small objects.
  await page.evaluate(
    ([auth, stateJson]) => {
      const { services, storePhoneState } = window.airmarkPreview;
      return storePhoneState(services, auth, JSON.parse(stateJson) as PhoneState);
    },
    [authResponse, JSON.stringify(phoneState)] as const,
  );
  await launchApp(page);
  return credentials;
}

/** Kills the app and launches it again. Requires `isPersistent`. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await waitForPreview(page);
  await launchApp(page);
}
