import { expect, test as baseTest } from '@playwright/test';

import { expectText } from './appActions';
import { findTextFaults } from './findTextFaults';
import { runWithLargeText } from './runWithLargeText';
import { saveScreenshots, SCREENSHOTS_PROJECT_NAME } from './saveScreenshots';

/** Fails on any uncaught error or unhandled rejection in the page. */
export const test = baseTest.extend({
  async page({ page }, provide) {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await provide(page);
    expect(pageErrors, 'uncaught page errors').toEqual([]);
  },
});

export type InspectState = (name: string, expectedText: string | RegExp) => Promise<void>;

/**
 * For the files in `states/`. `inspectState` waits for `expectedText`. Under `npm run screenshots`
 * it then saves the screen; under `npm run e2e`, which runs the tests tagged `@large-text`, it
 * asserts that the screen holds its text at 200% font scale.
 */
export const stateTest = test.extend<{ inspectState: InspectState }>({
  contextOptions: { reducedMotion: 'reduce' },
  async inspectState({ page }, provide, { project }) {
    await provide(async (name, expectedText) => {
      await expectText(page, expectedText);
      if (project.name === SCREENSHOTS_PROJECT_NAME) {
        await saveScreenshots(page, name);
      } else {
        const faults = await runWithLargeText(page, () => page.evaluate(findTextFaults));
        expect.soft(faults, `text faults in ${name}`).toEqual([]);
      }
    });
  },
});
