import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import type { PropsWithChildren } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { DOUBLE_TAP_TIMEOUT_MS } from '@/components/DoubleTapGuard';
import { AppProviders } from '@/features/shell/AppProviders';
import { useStores } from '@/stores/AppContext';
import type { AppServices } from '@/stores/AppServices';
import type { AppStores } from '@/stores/createStores';

import { launchStores, waitForWrites } from './stores';

/** Runs timers for `durationMs`, with the promises and renders that follow from them. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the real routes, stores and content. Call `unmount`, then this again, to restart. */
export async function renderApp(services: AppServices, initialUrl = '/') {
  const captureStores = jest.fn<void, [AppStores]>();
  function StoreProbe() {
    captureStores(useStores());
    return null;
  }
  function Wrapper({ children }: PropsWithChildren) {
    return (
      <AppProviders services={services}>
        <StoreProbe />
        {children}
      </AppProviders>
    );
  }
  const app = renderRouter(path.join(__dirname, '../app'), { initialUrl, wrapper: Wrapper });
  await advanceTimers();
  const stores = captureStores.mock.calls[0]![0];
  return { stores, getPathname: app.getPathname, unmount: app.unmount };
}

/** Stores a learner who is past Welcome, changed by `arrange`, for a later `renderApp`. */
export async function seedLearner(
  services: AppServices,
  arrange: (stores: AppStores) => unknown = () => undefined,
) {
  const stores = await launchStores(services);
  stores.progressStore.getState().updateSettings({ hasSeenWelcome: true, courseSkipped: true });
  await arrange(stores);
  await waitForWrites(stores);
}

type Element = ReturnType<typeof screen.getByRole>;

function isIgnoringTouches(element: Element | null): boolean {
  return (
    element !== null &&
    (element.props.style?.pointerEvents === 'none' || isIgnoringTouches(element.parent))
  );
}

/** Waits out the double-tap timeout of a footer that has just appeared. */
export async function pressElement(element: Element) {
  if (isIgnoringTouches(element)) {
    await advanceTimers(DOUBLE_TAP_TIMEOUT_MS);
  }
  fireEvent.press(element);
  await advanceTimers();
}

export function pressButton(name: string | RegExp) {
  return pressElement(screen.getByRole('button', { name }));
}

export async function setAppState(state: AppStateStatus) {
  const subscribeMock = jest.mocked(AppState.addEventListener).mock;
  const listeners = subscribeMock.calls.filter(
    (_call, index) => subscribeMock.results[index]!.value.remove.mock.calls.length === 0,
  );
  act(() => listeners.forEach(([, listener]) => listener(state)));
  await advanceTimers();
}
