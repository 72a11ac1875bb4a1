import path from 'node:path';

import type { Page } from '@playwright/test';

import { PANEL_HANDLE_LABEL } from './appActions';
import { runWithLargeText } from './runWithLargeText';
import { VIEWPORTS } from './viewports';
import { waitForLayout } from './waitForLayout';

export const SCREENSHOTS_PROJECT_NAME = 'screenshots';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../screenshots');

/** Only the word list is longer, and it renders just the rows in view. */
const MAX_CONTENT_HEIGHT = 12_000;

/** Runs in the page. Returns how far the open dialog, or else the screen, can scroll. */
function measureScrollRange() {
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const ranges = Array.from(root.querySelectorAll('div'))
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...ranges);
}

/** Runs in the page. A press may have scrolled its control into view. */
function resetScrollPositions() {
  document
    .querySelectorAll('div')
    .forEach((element) => (element.scrollTop = element.scrollLeft = 0));
}

function saveImage(page: Page, fileName: string, height: number) {
  const viewport = page.viewportSize()!;
  return page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`),
    fullPage: height > viewport.height,
    clip: { x: 0, y: 0, width: viewport.width, height },
    style: `[aria-label="${PANEL_HANDLE_LABEL}"] { opacity: 0; } * { outline: none !important; }`,
  });
}

/** Saves the viewport and, where it scrolls, the whole content as well. */
async function saveVariant(page: Page, fileName: string) {
  await waitForLayout(page);
  await saveImage(page, fileName, page.viewportSize()!.height);
  const scrollRange = await page.evaluate(measureScrollRange);
  const height = page.viewportSize()!.height + scrollRange;
  if (scrollRange === 0 || height > MAX_CONTENT_HEIGHT) {
    return;
  }
  // The document grows instead of the viewport, whose height some screens size their content by.
  // The transform makes the body the containing block of a dialog.
  const styleTag = await page.addStyleTag({
    content: `html, body { height: ${height}px !important; } body { transform: scale(1); }`,
  });
  await waitForLayout(page);
  await saveImage(page, `${fileName}.full`, height);
  await styleTag.evaluate((element: Element) => element.remove());
}

/** Saves the current state as `<width>-<scheme>/<name>.png` and `320-large-text/<name>.png`. */
export async function saveScreenshots(page: Page, name: string) {
  const initialViewport = page.viewportSize()!;
  await page.evaluate(resetScrollPositions);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of Object.values(VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveVariant(page, `${viewport.width}-${colorScheme}/${name}`);
    }
  }
  await page.setViewportSize(VIEWPORTS.small);
  await runWithLargeText(page, () =>
    saveVariant(page, `${VIEWPORTS.small.width}-large-text/${name}`),
  );
  await page.setViewportSize(initialViewport);
}
