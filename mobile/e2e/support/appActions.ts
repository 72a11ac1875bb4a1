import { expect, type Page } from '@playwright/test';

import { createSeededRandom } from '@/domain/random';

import { CLOCK_OFFSET_KEY } from '../../dev/createDevEnvironment';
import { serializeLearner, START_TIME, type Learner } from './learners';

export const PANEL_HANDLE_LABEL = 'Developer panel';

interface LaunchOptions {
  /** A fresh install by default. */
  learner?: Learner;
  /** Stored over the learner's own values. */
  storageOverrides?: Record<string, string>;
  voiceLanguage?: string;
}

/** Runs in the page. Headless Chromium has no voices. */
function installSilentVoice(language: string) {
  const voice = { voiceURI: language, name: language, lang: language } as SpeechSynthesisVoice;
  speechSynthesis.getVoices = () => [voice];
  speechSynthesis.speak = () => undefined;
  // The native setter accepts only a native voice.
  Object.defineProperty(SpeechSynthesisUtterance.prototype, 'voice', { set: () => undefined });
}

/** Runs in the page. A reload keeps what the app has stored since. */
function seedEmptyStorage(values: Record<string, string>) {
  if (localStorage.length === 0) {
    Object.entries(values).forEach(([key, value]) => localStorage.setItem(key, value));
  }
}

/** Runs in the page. A phone detaches an inactive tab, which the browser only stacks behind. */
function hideInactiveTabs() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync('[style*="z-index: -1"] > [aria-hidden] { display: none !important; }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Opens `path` at `START_TIME` with seeded shuffles. Call it once a test. */
export async function launchApp(
  page: Page,
  path: string,
  { learner, storageOverrides, voiceLanguage = 'ko-KR' }: LaunchOptions = {},
) {
  await page.addInitScript(`Math.random = (${createSeededRandom})(1);`);
  await page.addInitScript(hideInactiveTabs);
  await page.addInitScript(installSilentVoice, voiceLanguage);
  await page.addInitScript(seedEmptyStorage, {
    ...(learner && (await serializeLearner(learner))),
    ...storageOverrides,
    [CLOCK_OFFSET_KEY]: String(START_TIME - Date.now()),
  });
  await page.goto(path);
}

/** A string `name` must match the whole label. */
export function getControl(
  page: Page,
  role: Parameters<Page['getByRole']>[0],
  name: string | RegExp,
) {
  return page.getByRole(role, { name, exact: true });
}

export function getButton(page: Page, name: string | RegExp) {
  return getControl(page, 'button', name);
}

export function getDialog(page: Page) {
  return page.getByRole('dialog');
}

/** Ignores the screens that stay mounted under the current one. */
export function getText(page: Page, text: string | RegExp) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function expectText(page: Page, text: string | RegExp) {
  await expect(getText(page, text).first()).toBeVisible();
}

/**
 * A study footer ignores presses for a moment after it appears. `click` would wait for that too,
 * but its polling interval doubles the length of a lesson.
 */
export async function pressButton(page: Page, name: string | RegExp) {
  const button = getButton(page, name);
  await button.evaluate(async (element) => {
    while (getComputedStyle(element).pointerEvents === 'none') {
      await new Promise(requestAnimationFrame);
    }
  });
  await button.click();
}

/** Presses one tile for each of `glyphs`, in order. */
export async function pressTiles(page: Page, glyphs: Iterable<string>) {
  for (const glyph of glyphs) {
    await getButton(page, glyph).first().click();
  }
}

export async function pressRadio(page: Page, name: string | RegExp) {
  await getControl(page, 'radio', name).click();
}

export async function openTab(page: Page, name: string) {
  await getControl(page, 'tab', name).click();
}

/** Presses the button `name` of the open dialog, and waits until the dialog has gone. */
export async function closeDialog(page: Page, name: string) {
  await getDialog(page).getByRole('button', { name, exact: true }).click();
  await expect(getDialog(page)).toHaveCount(0);
}

export async function pressPanelButton(page: Page, name: string) {
  await pressButton(page, PANEL_HANDLE_LABEL);
  await getDialog(page).getByRole('button', { name, exact: true }).click();
  await closeDialog(page, 'Close panel');
}
