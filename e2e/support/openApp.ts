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

async function configurePreview(page: Page): Promise<void> {
  await page.waitForFunction(() => 'airmarkPreview' in window, null, {
    timeout: LAUNCH_TIMEOUT_MS,
  });
  await page.evaluate(apiBaseUrl => {
    window.airmarkPreview.services.apiBaseUrl = apiBaseUrl;
  }, getSetting('E2E_API_URL'));
}

export async function launchApp(page: Page): Promise<void> {
  await page.evaluate(() => window.airmarkPreview.launchApp());
  await page.getByRole('heading').first().waitFor({ timeout: LAUNCH_TIMEOUT_MS });
}

/** Creates an account on the server and fills the phone's storage. `records` stay on the phone. */
export async function preparePhone(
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
  await configurePreview(page);
  // Playwright transfers one JSON string far faster than many small objects.
  await page.evaluate(
    ([auth, stateJson]) => {
      const { services, storePhoneState } = window.airmarkPreview;
      return storePhoneState(services, auth, JSON.parse(stateJson) as PhoneState);
    },
    [authResponse, JSON.stringify(phoneState)] as const,
  );
  return credentials;
}

/** Launches the app on a new account, by default signed in and with the mat connected. */
export async function openApp(page: Page, options?: OpenAppOptions): Promise<Credentials> {
  const credentials = await preparePhone(page, options);
  await launchApp(page);
  return credentials;
}

/** Kills the app and launches it again. Requires `isPersistent`. */
export async function relaunchApp(page: Page): Promise<void> {
  await page.reload();
  await configurePreview(page);
  await launchApp(page);
}
