import { expect, type Locator, type Page } from '@playwright/test';

/** Each of `names` is the accessible name of a statistic, such as "Mean: 1.42". */
export async function expectStatistics(scope: Page | Locator, names: string[]): Promise<void> {
  for (const name of names) {
    await expect(scope.getByRole('group', { name, exact: true })).toBeVisible();
  }
}
