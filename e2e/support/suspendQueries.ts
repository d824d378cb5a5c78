import type { Page } from '@playwright/test';

/**
 * Keeps every deferred query loading, by dropping the timer of `waitForNextTask` once `sliceCount`
 * slices have started. Pausing Playwright's clock would also stop layout, sheets and axe.
 */
export async function suspendQueries(page: Page, { sliceCount = 0 } = {}): Promise<void> {
  await page.evaluate(remainingCount => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout(callback: () => void, delayMs?: number, ...args: unknown[]): number {
        const isPromiseResolver = !callback.name && String(callback).includes('[native code]');
        if (isPromiseResolver && delayMs === 0) {
          if (remainingCount === 0) return 0;
          remainingCount -= 1;
        }
        return startTimer(callback, delayMs, ...args);
      },
    });
  }, sliceCount);
}

/** Adds 1 ms to `performance.now` per storage read, so that a slice ends early on any computer. */
export async function simulateSlowStorage(page: Page): Promise<void> {
  await page.evaluate(() => {
    const { storage } = window.airmarkPreview.services;
    const getRealTimeMs = performance.now.bind(performance);
    storage.resetAccessCounts();
    performance.now = () => getRealTimeMs() + storage.getAccessCounts().readCount;
  });
}
