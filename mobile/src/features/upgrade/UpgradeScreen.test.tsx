import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import type { Product } from '@/domain/entitlement/entitlement';
import { MINUTE_MS } from '@/domain/time/studyDay';
import { STORE_TIMEOUT_MS } from '@/services/billing';

import { SLOW_RESPONSE_MS } from '../../../dev/FakeBilling';
import { createBillingServices, getEntitlement } from '../../../test/billingServices';
import {
  advanceTimers,
  pressButton,
  renderApp,
  seedLearner,
  setAppState,
} from '../../../test/renderApp';
import { completeSession, getToday } from '../../../test/stores';

const UNAVAILABLE_TEXT = 'Store not available';

let services: ReturnType<typeof createBillingServices>;

beforeEach(async () => {
  services = createBillingServices();
  await seedLearner(services, completeSession);
  services.clock.advanceDays(3);
});

async function openUpgrade(session?: string) {
  const app = await renderApp(services);
  act(() => router.push({ pathname: '/upgrade', params: session ? { session } : {} }));
  await advanceTimers(1);
  return app;
}

function seedPurchase(product: Product) {
  return seedLearner(services, ({ entitlementStore }) =>
    entitlementStore.getState().purchaseProduct(product),
  );
}

describe('prices', () => {
  it('shows the store’s own price strings', async () => {
    jest
      .spyOn(services.billing, 'getProducts')
      .mockResolvedValue([{ product: 'yearly', price: '₩39,000' }]);

    await openUpgrade();

    expect(screen.getByLabelText('Yearly, ₩39,000 per year')).toBeChecked();
  });

  it('loads for 8 seconds on a slow store, then offers a retry', async () => {
    services.billing.failureMode = 'slow';
    await openUpgrade();
    expect(screen.getByText('Loading prices…')).toBeOnTheScreen();
    expect(screen.getByLabelText('Buy')).toBeDisabled();

    await advanceTimers(STORE_TIMEOUT_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

    services.billing.failureMode = 'none';
    await pressButton('Try again');
    expect(await screen.findByText('$29.99')).toBeOnTheScreen();
  });

  it('tells a screen reader that they failed to load', async () => {
    services.billing.failureMode = 'offline';

    await openUpgrade();

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringContaining(UNAVAILABLE_TEXT),
    );
  });
});

describe('buying', () => {
  it('buys the selected plan and returns to the opening screen', async () => {
    const app = await openUpgrade();
    fireEvent.press(screen.getByText('Monthly'));
    expect(screen.getByText('$4.99 per month. Renews until you cancel.')).toBeOnTheScreen();

    await pressButton('Buy monthly');

    expect(getEntitlement(app.stores)).toMatchObject({ product: 'monthly', active: true });
    expect(app.getPathname()).toBe('/');
  });

  it('replaces Upgrade with the session mode that was asked for', async () => {
    const app = await openUpgrade('reviews');

    await pressButton('Buy yearly');

    expect(app.getPathname()).toBe('/session');
    const { current, upcoming } = app.stores.sessionStore.getState().session!.queue;
    expect([current, ...upcoming]).toHaveLength(getToday(app.stores).dueCount);
    act(() => router.back());
    expect(app.getPathname()).toBe('/');
  });

  it('shows nothing after a cancelled purchase', async () => {
    const app = await openUpgrade();
    services.billing.failureMode = 'cancel';

    await pressButton('Buy yearly');
    await advanceTimers(STORE_TIMEOUT_MS);

    expect(screen.queryByText(UNAVAILABLE_TEXT)).toBeNull();
    expect(screen.getByLabelText('Buy yearly')).toBeEnabled();
    expect(getEntitlement(app.stores).active).toBe(false);
  });

  it('retries a refused purchase', async () => {
    const app = await openUpgrade();
    services.billing.failureMode = 'refuse';
    await pressButton('Buy yearly');
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

    services.billing.failureMode = 'none';
    await pressButton('Buy yearly');

    expect(getEntitlement(app.stores)).toMatchObject({ product: 'yearly', active: true });
  });

  it('reports a slow store, and still starts the session when the purchase completes', async () => {
    const app = await openUpgrade('all');
    services.billing.failureMode = 'slow';

    await pressButton('Buy yearly');
    expect(screen.getByLabelText('Purchasing…')).toBeDisabled();
    expect(screen.getByLabelText('Restore')).toBeDisabled();

    await advanceTimers(STORE_TIMEOUT_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();

    await advanceTimers(SLOW_RESPONSE_MS);
    expect(app.getPathname()).toBe('/session');
  });

  it('does not count time in the store’s sheet toward the timeout', async () => {
    await openUpgrade();
    jest.spyOn(services.billing, 'purchase').mockReturnValue(new Promise(() => undefined));
    await pressButton('Buy yearly');

    await setAppState('inactive');
    await advanceTimers(5 * MINUTE_MS);
    await setAppState('active');
    expect(screen.getByText('Purchasing…')).toBeOnTheScreen();

    await advanceTimers(STORE_TIMEOUT_MS);
    expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  });

  it('keeps a purchase that completes after the screen has closed, without navigating', async () => {
    const app = await openUpgrade('all');
    services.billing.failureMode = 'slow';
    await pressButton('Buy yearly');
    await pressButton('Close');

    await advanceTimers(SLOW_RESPONSE_MS);

    expect(getEntitlement(app.stores)).toMatchObject({ product: 'yearly', active: true });
    expect(app.getPathname()).toBe('/');
  });
});

it('says when there is nothing to restore', async () => {
  await openUpgrade();

  await pressButton('Restore');

  expect(screen.getByText('Nothing to restore')).toBeOnTheScreen();
});

it('keeps the plan on sale after a failed restore', async () => {
  await openUpgrade();
  services.billing.failureMode = 'refuse';

  await pressButton('Restore');

  expect(screen.getByText(UNAVAILABLE_TEXT)).toBeOnTheScreen();
  expect(screen.getByLabelText('Buy yearly')).toBeEnabled();
});

describe('with an earlier purchase', () => {
  it('offers a subscriber only lifetime, and says to cancel the subscription', async () => {
    await seedPurchase('yearly');
    const app = await openUpgrade();
    expect(screen.getAllByRole('radio')).toHaveLength(1);
    expect(screen.getByText(/^Cancel your subscription/)).toBeOnTheScreen();

    await pressButton('Buy lifetime');

    expect(getEntitlement(app.stores).product).toBe('lifetime');
  });

  it('offers a lifetime owner nothing', async () => {
    await seedPurchase('lifetime');

    await openUpgrade();

    expect(screen.getByText('Lifetime plan')).toBeOnTheScreen();
    expect(screen.queryByText(/^Buy/)).toBeNull();
  });

  it('says that a plan has ended and offers all three', async () => {
    await seedPurchase('monthly');
    services.clock.advanceDays(31);

    await openUpgrade();

    expect(screen.getByText('Monthly plan ended')).toBeOnTheScreen();
    expect(screen.getAllByRole('radio')).toHaveLength(3);
  });

  it('starts a session in the grace period without waiting for a slow store', async () => {
    await seedPurchase('monthly');
    services.clock.advanceDays(32);
    services.billing.failureMode = 'slow';
    const app = await renderApp(services);

    await pressButton('Start session');

    expect(app.getPathname()).toBe('/session');
  });

  it('continues into the session when a foreground refresh finds a renewal', async () => {
    const app = await openUpgrade('all');
    services.billing.setPurchase('monthly');

    await setAppState('active');

    expect(app.getPathname()).toBe('/session');
  });
});
