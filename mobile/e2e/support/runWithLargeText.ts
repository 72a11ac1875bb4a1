import type { Page } from '@playwright/test';
import type { TextProps } from 'react-native';

import { waitForLayout } from './waitForLayout';

const FONT_SCALE = 2;

/** The part of a React fiber that is read here. `type` is a string for a DOM element. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/**
 * react-native-web marks each outermost Text with `dir="auto"`. Unlike CSS, Yoga does not shrink a
 * Text in a row unless its style says so, and then shrinks it below its longest word. `:where` lets
 * that style win.
 */
const LARGE_TEXT_CSS = `
  :where([dir='auto']) { flex-shrink: 0; min-width: 0; max-width: 100%; }
  [data-scaled] {
    font-size: var(--scaled-font-size) !important;
    line-height: var(--scaled-line-height) !important;
  }`;

/** Runs in the page. Stores on each Text and TextInput the metrics that a phone would give it. */
function assignScaledMetrics(fontScale: number) {
  /** A nested Text inherits a prop that it does not set. */
  function findProp<Name extends keyof TextProps>(element: Element, name: Name): TextProps[Name] {
    const [, elementFiber] = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber$'),
    )!;
    let fiber = (elementFiber as Fiber).return;
    while (fiber && typeof fiber.type !== 'string') {
      if (fiber.memoizedProps?.[name] !== undefined) {
        return fiber.memoizedProps[name];
      }
      fiber = fiber.return;
    }
    const parentText = element.parentElement?.closest('[dir="auto"]');
    return parentText ? findProp(element.parentElement!, name) : undefined;
  }

  function getScale(element: Element) {
    if (findProp(element, 'allowFontScaling') === false) {
      return 1;
    }
    // React Native reads a `maxFontSizeMultiplier` of 0 as no limit.
    const scale = Math.min(fontScale, findProp(element, 'maxFontSizeMultiplier') || Infinity);
    if (!findProp(element, 'adjustsFontSizeToFit')) {
      return scale;
    }
    const range = new Range();
    range.selectNodeContents(element);
    const fittingScale = element.parentElement!.clientWidth / range.getBoundingClientRect().width;
    return Math.min(scale, fittingScale);
  }

  const elements = document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] *, input');
  for (const element of Array.from(elements)) {
    const scale = getScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    const scaleLength = (length: string) =>
      length === 'normal' ? length : `${parseFloat(length) * scale}px`;
    element.style.setProperty('--scaled-font-size', scaleLength(fontSize));
    element.style.setProperty('--scaled-line-height', scaleLength(lineHeight));
    element.dataset.scaled = '';
  }
}

/** Runs `action` while the page emulates the phone's 200% font scale, which a browser ignores. */
export async function runWithLargeText<Result>(page: Page, action: () => Promise<Result>) {
  await waitForLayout(page);
  await page.evaluate(assignScaledMetrics, FONT_SCALE);
  const styleTag = await page.addStyleTag({ content: LARGE_TEXT_CSS });
  await waitForLayout(page);
  const result = await action();
  await styleTag.evaluate((element: Element) => element.remove());
  return result;
}
