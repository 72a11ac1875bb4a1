import type { Page } from '@playwright/test';

/** Under the app's 8-second limit on a request, and over the length of any animation. */
const DEFAULT_MIN_DELAY_MS = 5000;

/** Keeps a loading state on the screen for the rest of the test, because no timeout ends it. */
export async function suspendLongTimeouts(page: Page, minDelayMs = DEFAULT_MIN_DELAY_MS) {
  await page.evaluate((minSuspendedDelayMs) => {
    const startTimer = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (handler: TimerHandler, delayMs = 0, ...args: unknown[]) =>
        delayMs < minSuspendedDelayMs ? startTimer(handler, delayMs, ...args) : 0,
    });
  }, minDelayMs);
}
