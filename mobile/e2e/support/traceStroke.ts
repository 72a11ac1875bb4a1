import type { Page } from '@playwright/test';

import type { Stroke } from '@/domain/strokes/stroke';

/** Drags the mouse along `stroke`, whose coordinates are fractions of the tracing pad. */
export async function traceStroke(page: Page, stroke: Stroke) {
  const pad = page.getByRole('img', { name: /^Tracing pad/ });
  const box = (await pad.boundingBox())!;
  const [start, ...points] = stroke.map(({ x, y }) => ({
    x: box.x + x * box.width,
    y: box.y + y * box.height,
  }));
  await page.mouse.move(start!.x, start!.y);
  await page.mouse.down();
  for (const { x, y } of points) {
    await page.mouse.move(x, y, { steps: 4 });
  }
  await page.mouse.up();
}
