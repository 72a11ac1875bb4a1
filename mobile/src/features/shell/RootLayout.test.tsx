import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '../../../test/fakes/createFakeServices';
import {
  advanceTimers,
  pressButton,
  renderApp,
  seedLearner,
  setAppState,
} from '../../../test/renderApp';
import {
  completeSession,
  getProgress,
  grantLifetime,
  launchStores,
  readReviews,
} from '../../../test/stores';

async function createServicesAfterSession() {
  const services = createFakeServices();
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    completeSession(stores);
  });
  return services;
}

describe('Welcome', () => {
  it('marks the course skipped and opens Home on "I can already read"', async () => {
    const { stores, getPathname } = await renderApp(createFakeServices());

    await pressButton('I can already read');

    expect(getPathname()).toBe('/');
    expect(getProgress(stores).settings.courseSkipped).toBe(true);
  });

  it('leaves nothing behind Home when a link opened it', async () => {
    await renderApp(await createServicesAfterSession(), '/welcome');

    await pressButton('I can already read');

    expect(router.canGoBack()).toBe(false);
  });
});

describe('Home across 04:00', () => {
  it('refreshes its counts while open', async () => {
    const services = await createServicesAfterSession();
    services.clock.setTime('2027-03-03T03:59:30+09:00');
    await renderApp(services);
    expect(screen.getByLabelText('0 due for review')).toBeOnTheScreen();

    services.clock.advanceTime(30_000);
    await advanceTimers(30_000);

    expect(screen.getByLabelText('10 due for review')).toBeOnTheScreen();
  });

  it('refreshes its counts on return from the background', async () => {
    const services = await createServicesAfterSession();
    await renderApp(services);

    await setAppState('background');
    services.clock.advanceDays(1);
    await setAppState('active');

    expect(screen.getByLabelText('10 new words left')).toBeOnTheScreen();
  });
});

describe('storage', () => {
  it('shows no screen until slow storage has loaded', async () => {
    const services = await createServicesAfterSession();
    services.storage.beforeCall = () => new Promise((resolve) => setTimeout(resolve, 500));
    await renderApp(services);
    expect(screen.queryByRole('button')).toBeNull();

    await advanceTimers(10_000);

    expect(screen.getByText('10 of 735 words')).toBeOnTheScreen();
  });

  it('opens the saved progress when a failed read is retried', async () => {
    const services = await createServicesAfterSession();
    services.storage.beforeCall = () => Promise.reject(new Error('Disk I/O error'));
    await renderApp(services);
    expect(screen.getByText('Couldn’t open your progress')).toBeOnTheScreen();

    services.storage.restoreWrites();
    await pressButton('Try again');

    expect(screen.getByText('10 of 735 words')).toBeOnTheScreen();
  });

  it('shows a failed save until Retry stores it', async () => {
    const services = createFakeServices();
    await seedLearner(services, grantLifetime);
    await renderApp(services, '/session');
    await pressButton('Show answer');
    services.storage.failWritesAfter(0);
    await pressButton(/^Good/);
    expect(screen.getByText('Your progress isn’t saved yet')).toBeOnTheScreen();

    services.storage.restoreWrites();
    await pressButton('Retry');

    expect(screen.queryByText('Your progress isn’t saved yet')).toBeNull();
    expect(await readReviews(await launchStores(services))).toHaveLength(1);
  });

  it('tells the learner about a corrupt value', async () => {
    const services = await createServicesAfterSession();
    services.storage.values.set('moasori:0:cards:9', '?');

    await renderApp(services);

    expect(screen.getByText('Some saved data was damaged')).toBeOnTheScreen();
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Some saved data was damaged'),
    );
  });
});

it('leads from an unknown link to Home', async () => {
  const { getPathname } = await renderApp(await createServicesAfterSession(), '/no/such/page');

  await pressButton('Go to Home');

  expect(getPathname()).toBe('/');
});

it('announces a screen that cannot be shown', async () => {
  await renderApp(createFakeServices(), '/no/such/page');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Nothing here');
});

describe('a rendering error', () => {
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    // React logs each error that a boundary catches.
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  });
  afterEach(() => consoleError.mockRestore());

  it('is reported and explained', async () => {
    const services = await createServicesAfterSession();

    await renderApp({ ...services, locale: 'not a locale' });

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(expect.any(RangeError));
  });

  it('returns to the app with its unsaved progress on "Try again"', async () => {
    const services = await createServicesAfterSession();
    const { locale } = services;
    const { stores } = await renderApp(services);
    services.storage.failWritesAfter(0);
    services.locale = 'not a locale';
    act(() => stores.progressStore.getState().markWordsKnown(['735']));
    await advanceTimers();
    services.locale = locale;

    await pressButton('Try again');

    expect(screen.getByText('11 of 735 words')).toBeOnTheScreen();
  });
});
