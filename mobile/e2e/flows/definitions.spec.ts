import { expect } from '@playwright/test';

import { API_URL } from '../support/addresses';
import { expectText, getButton, launchApp, pressButton } from '../support/appActions';
import { createNewLearner } from '../support/learners';
import { SCHOOL, SCHOOL_DEFINITIONS } from '../support/school';
import { test } from '../support/test';

test('shows definitions from the server, and still shows them offline after a reload', async ({
  page,
  context,
}) => {
  const { text } = SCHOOL_DEFINITIONS[0]!;
  await launchApp(page, `/word/${SCHOOL.id}`, { learner: createNewLearner() });

  const responsePromise = page.waitForResponse(`${API_URL}/definitions?wordId=${SCHOOL.id}`);
  await pressButton(page, /^More definitions/);
  expect((await responsePromise).status()).toBe(200);
  await expectText(page, text);

  await page.reload();
  await expect(getButton(page, /^More definitions/)).toBeEnabled();
  await context.setOffline(true);

  await expect(getButton(page, 'More definitions. Needs a connection')).toBeDisabled();
  await expectText(page, text);
  await expectText(page, /^Saved on /);
});
