import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import {
  CANNED_DEFINITIONS,
  FakeDefinitionsClient,
} from '../../../../test/fakes/FakeDefinitionsClient';
import { advanceTimers, renderApp, seedLearner } from '../../../../test/renderApp';
import { launchStores } from '../../../../test/stores';
import { pressControls, SETTLE_DURATION_MS } from '../../../../test/pressControls';

const WORD_ID = '1';
const BUTTON_LABEL = /^More definitions/;
const FAILURE_TEXT = "Couldn't load, try again";
const SERVER_TEXT = CANNED_DEFINITIONS[0]!.text;
const CACHED_TEXT = 'A cached sense.';

async function openWord({ isCached = false } = {}) {
  const client = new FakeDefinitionsClient();
  const services = createFakeServices({ definitions: client });
  await seedLearner(services, async ({ storageStore }) => {
    if (isCached) {
      await storageStore.getState().repository.saveDefinitions({
        wordId: WORD_ID,
        fetchedAt: services.clock.getTime(),
        definitions: [{ pos: 'noun', text: CACHED_TEXT }],
      });
    }
  });
  const { stores } = await renderApp(services, `/word/${WORD_ID}`);
  await advanceTimers(100);
  async function readCache() {
    const { storageStore } = await launchStores(services);
    return storageStore.getState().repository.readDefinitions(WORD_ID);
  }
  return { client, services, stores, readCache };
}

it('requests definitions on a press only, and replaces the cached entry', async () => {
  const { client, readCache } = await openWord({ isCached: true });
  expect(client.requestedWordIds).toEqual([]);

  await pressControls(BUTTON_LABEL);

  expect(screen.getByText(SERVER_TEXT)).toBeOnTheScreen();
  expect(screen.queryByText(CACHED_TEXT)).toBeNull();
  expect((await readCache())?.definitions).toEqual(CANNED_DEFINITIONS);
});

it('tells a screen reader that the definitions have loaded', async () => {
  await openWord();

  await pressControls(BUTTON_LABEL);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Definitions loaded');
});

it('is busy for 8 seconds, then fails without a retry', async () => {
  const { client } = await openWord();
  client.delayMs = 9000;
  await pressControls(BUTTON_LABEL);

  await advanceTimers(7900 - SETTLE_DURATION_MS);
  expect(screen.getByLabelText(BUTTON_LABEL)).toBeBusy();
  await advanceTimers(200);
  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  await advanceTimers(30_000);

  expect(client.requestedWordIds).toEqual([WORD_ID]);
});

it('keeps the cached entry after a failure, and reports no crash', async () => {
  const { client, services } = await openWord({ isCached: true });
  client.error = new Error('Network Error');

  await pressControls(BUTTON_LABEL);

  expect(screen.getByText(FAILURE_TEXT)).toBeOnTheScreen();
  expect(screen.getByText(CACHED_TEXT)).toBeOnTheScreen();
  expect(services.crashReporter.reportError).not.toHaveBeenCalled();
});

it('loads on a second press after a failure', async () => {
  const { client } = await openWord();
  client.error = new Error('Network Error');
  await pressControls(BUTTON_LABEL);
  client.error = null;

  await pressControls(BUTTON_LABEL);

  expect(screen.getByText(SERVER_TEXT)).toBeOnTheScreen();
});

it('shows the cached entry offline, and enables the button on reconnecting', async () => {
  const { services } = await openWord({ isCached: true });

  act(() => services.network.setOnline(false));
  expect(screen.getByLabelText(BUTTON_LABEL)).toBeDisabled();
  expect(screen.getByText(CACHED_TEXT)).toBeOnTheScreen();
  act(() => services.network.setOnline(true));

  expect(screen.getByLabelText(BUTTON_LABEL)).toBeEnabled();
});

it.each([
  ['a finished', 0],
  ['a pending', 2000],
])('shows and stores nothing of %s request after an erase', async (_name, delayMs) => {
  const { client, stores, readCache } = await openWord({ isCached: true });
  client.delayMs = delayMs;
  await pressControls(BUTTON_LABEL);

  await act(() => stores.progressStore.getState().eraseProgress());
  await advanceTimers(3000);

  expect(screen.queryByText(/sense\.$/)).toBeNull();
  expect(await readCache()).toBeUndefined();
});

it('shows definitions that cannot be stored, and reports no storage key', async () => {
  const { services, stores } = await openWord();
  services.storage.beforeCall = ({ keys }) => {
    throw new Error(`Cannot write ${keys.join()}.`);
  };

  await pressControls(BUTTON_LABEL);

  expect(screen.getByText(SERVER_TEXT)).toBeOnTheScreen();
  expect(stores.storageStore.getState().hasUnsavedChanges).toBe(true);
  expect(services.crashReporter.reportError.mock.calls).toEqual([
    [new Error('Writing the definition cache failed.')],
  ]);
});
