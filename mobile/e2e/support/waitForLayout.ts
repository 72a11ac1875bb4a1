import type { Page } from '@playwright/test';

const STABLE_FRAME_COUNT = 4;

/** Resolves once the fonts have loaded and the DOM has not changed for a few frames. */
export function waitForLayout(page: Page) {
  return page.evaluate(async (requiredFrameCount) => {
    await document.fonts.ready;
    let stableFrameCount = 0;
    const observer = new MutationObserver(() => (stableFrameCount = 0));
    observer.observe(document, {
      attributes: true,
      characterData: true,
      childList: true,
      subtree: true,
    });
    while (stableFrameCount < requiredFrameCount) {
      await new Promise(requestAnimationFrame);
      stableFrameCount += 1;
    }
    observer.disconnect();
  }, STABLE_FRAME_COUNT);
}
