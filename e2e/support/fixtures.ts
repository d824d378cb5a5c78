import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

// Messages that libraries and Chromium's software renderer log in a browser only.
const IGNORED_MESSAGE_PATTERN =
  /props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|GL Driver Message|software WebGL|Failed to load resource|could not find scrollable ref/;

async function collectConsoleProblems(context: BrowserContext, problems: string[]): Promise<void> {
  // Against `npm run dev`, a saved file would otherwise reload the page during a test.
  await context.routeWebSocket(/\/(hot|message)/, () => undefined);
  context.on('weberror', webError => problems.push(webError.error().message));
  context.on('console', message => {
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_MESSAGE_PATTERN.test(message.text())) problems.push(message.text());
  });
}

export type TestOptions = {
  /** Opens the preview with its `largeText` parameter. */
  hasLargeText: boolean;
};

type Fixtures = {
  /** Fails the test if the app logs an error or a warning. */
  consoleProblems: string[];
  /** A second phone, in a separate browser profile. */
  secondPage: Page;
};

export const test = baseTest.extend<Fixtures & TestOptions>({
  hasLargeText: [false, { option: true }],
  page: async ({ page, hasLargeText }, runTest) => {
    if (hasLargeText) {
      await page.addInitScript(() => history.replaceState(null, '', `${location.href}&largeText`));
    }
    await runTest(page);
  },
  consoleProblems: [
    async ({ context }, runTest) => {
      const problems: string[] = [];
      await collectConsoleProblems(context, problems);
      await runTest(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  secondPage: async ({ browser, consoleProblems }, runTest) => {
    const context = await browser.newContext();
    await collectConsoleProblems(context, consoleProblems);
    await runTest(await context.newPage());
    await context.close();
  },
});

export { expect };
