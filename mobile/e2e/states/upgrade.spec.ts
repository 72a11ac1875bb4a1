import type { Page } from '@playwright/test';

import { launchApp, pressButton, pressPanelButton } from '../support/appActions';
import { createNewLearner, createYearlyPlan, LIFETIME_PLAN } from '../support/learners';
import { suspendLongTimeouts } from '../support/suspendLongTimeouts';
import { stateTest as test } from '../support/test';

const PLAN_CASES = [
  { name: 'active', entitlement: createYearlyPlan(200), text: 'Buy lifetime' },
  { name: 'expired', entitlement: createYearlyPlan(-30), text: 'Yearly plan ended' },
  { name: 'lifetime', entitlement: LIFETIME_PLAN, text: 'Lifetime plan' },
];

const PENDING_CASES = [
  { name: 'purchasing', buttonLabel: 'Buy yearly', text: 'Purchasing…' },
  { name: 'restoring', buttonLabel: 'Restore', text: 'Restoring…' },
];

/** `failureLabel` is a store failure mode of the developer panel. */
async function openSettingsWithFailingStore(page: Page, failureLabel: string) {
  await launchApp(page, '/settings', { learner: createNewLearner() });
  await pressPanelButton(page, failureLabel);
}

test('the offers @large-text', async ({ page, inspectState }) => {
  await launchApp(page, '/upgrade', { learner: createNewLearner() });
  await inspectState('upgrade', 'Buy yearly');
  await pressButton(page, 'Restore');
  await inspectState('upgrade-nothing-to-restore', 'Nothing to restore');
  await pressPanelButton(page, 'Refuses');
  await pressButton(page, 'Buy yearly');
  await inspectState('upgrade-purchase-failed', 'Store not available');
});

test('prices that are loading', async ({ page, inspectState }) => {
  await openSettingsWithFailingStore(page, 'Slow');
  await suspendLongTimeouts(page);
  await pressButton(page, 'Free plan');
  await inspectState('upgrade-loading', 'Loading prices…');
});

test('an unreachable store', async ({ page, inspectState }) => {
  await openSettingsWithFailingStore(page, 'Unreachable');
  await pressButton(page, 'Free plan');
  await inspectState('upgrade-unavailable', 'Store not available');
});

test('the grace period', async ({ page, inspectState }) => {
  const learner = { ...createNewLearner(), entitlement: createYearlyPlan(0.5) };
  await launchApp(page, '/upgrade', { learner });
  await pressPanelButton(page, '+1 day');
  await inspectState('upgrade-grace', /^We couldn’t confirm your renewal/);
});

for (const { name, buttonLabel, text } of PENDING_CASES) {
  test(`a slow store while ${name}`, async ({ page, inspectState }) => {
    await launchApp(page, '/upgrade', { learner: createNewLearner() });
    await pressPanelButton(page, 'Slow');
    await suspendLongTimeouts(page);
    await pressButton(page, buttonLabel);
    await inspectState(`upgrade-${name}`, text);
  });
}

for (const { name, entitlement, text } of PLAN_CASES) {
  test(`a plan that is ${name}`, async ({ page, inspectState }) => {
    await launchApp(page, '/upgrade', { learner: { ...createNewLearner(), entitlement } });
    await inspectState(`upgrade-${name}`, text);
  });
}
