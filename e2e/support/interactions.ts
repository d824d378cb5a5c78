import type { Page } from '@playwright/test';

type Role = Parameters<Page['getByRole']>[0];
type Name = string | RegExp;

export async function pressControl(page: Page, role: Role, name: Name): Promise<void> {
  await page.getByRole(role, { name, exact: true }).click();
}

export async function pressButton(page: Page, name: Name): Promise<void> {
  await pressControl(page, 'button', name);
}

export async function setOnline(page: Page, isOnline: boolean): Promise<void> {
  await page.evaluate(
    value => window.airmarkPreview.services.connectivity.setOnline(value),
    isOnline,
  );
}
