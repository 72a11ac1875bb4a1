import { expect } from '@playwright/test';

import { expectText, launchApp, pressButton, pressRadio } from '../support/appActions';
import { expectCard, FIRST_WORDS, passCard } from '../support/sessionActions';
import { test } from '../support/test';

test('asks for an upgrade after the free session, and goes on after a yearly purchase', async ({
  page,
}) => {
  await launchApp(page, '/');
  await pressButton(page, 'I can already read');
  await pressButton(page, 'Start session');
  await pressButton(page, 'Start my free session');
  await passCard(page, FIRST_WORDS[0]!);
  await pressButton(page, 'End session');
  await expectText(page, 'That was your free session');
  await pressButton(page, 'Back to Home');

  await pressButton(page, 'Start session');
  await expect(page.getByRole('radio')).toHaveCount(3);
  await pressRadio(page, 'Yearly, $29.99 per year');
  await pressButton(page, 'Buy yearly');

  await expectCard(page, FIRST_WORDS[1]!);
  await pressButton(page, 'End session');
  await pressButton(page, 'Settings');
  await page.reload();
  await expectText(page, 'Yearly plan');
});
