import { expect } from '@playwright/test';

import { expectText, getButton, getControl, launchApp, pressButton } from '../support/appActions';
import { createLearnerWithDueWord } from '../support/learners';
import { SCHOOL } from '../support/school';
import { expectCard } from '../support/sessionActions';
import { test } from '../support/test';

test("opens the sound guide from a card's explanation and returns to the card", async ({
  page,
}) => {
  await launchApp(page, '/', { learner: createLearnerWithDueWord(SCHOOL.id) });
  await pressButton(page, 'Start session');
  await pressButton(page, 'Show answer');
  await expectText(page, '[학꾜]');

  await getControl(page, 'link', /ㄲ/).click();
  await expect(getControl(page, 'heading', 'Tense sounds')).toBeVisible();
  await expect(getButton(page, /, level 1$/).first()).toBeVisible();

  await pressButton(page, 'Back');
  await expectCard(page, SCHOOL);
  await expect(getButton(page, /^Good, next in/)).toBeVisible();
});
