import type { Page } from '@playwright/test';

import { pressButton } from './interactions';
import type { Credentials } from './openApp';

export async function fillField(page: Page, label: string, text: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).fill(text);
}

export async function fillCredentials(page: Page, { email, password }: Credentials): Promise<void> {
  await fillField(page, 'Email', email);
  await fillField(page, 'Password', password);
}

export async function signIn(page: Page, credentials: Credentials): Promise<void> {
  await fillCredentials(page, credentials);
  await pressButton(page, 'Sign in');
}
