import type { Page } from '@playwright/test';

/** Under the app's 8-second limit on a request, and over the length of any animation. */
const MIN_SUSPENDED_DELAY_MS = 5000;

/** Keeps a loading state on the screen for the rest of the test, because no timeout ends it. */
export async function suspendLongTimeouts(page: Page) {
  await page.evaluate((minDelayMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs < minDelayMs ? startTimer(handler, delayMs, ...args) : 0,
    });
  }, MIN_SUSPENDED_DELAY_MS);
}
