import { fireEvent, screen } from '@testing-library/react-native';

import { getLessonProgress } from '@/domain/course/lessonProgress';
import { createEmptySnapshot } from '@/storage/snapshot';

import { advanceTimers, pressButton } from '../renderApp';
import { pressControls } from '../pressControls';
import { getConfirmationField, openSettings, typeConfirmation } from '../settingsScreen';
import { getProgress, launchStores, readSnapshot } from '../stores';

it('makes every card new and resets the lessons, and keeps the entitlement', async () => {
  const { services, stores, unmount } = await openSettings();
  const { settings } = getProgress(stores);

  await typeConfirmation('ERASE');
  await pressControls('Erase');

  unmount();
  const restartedStores = await launchStores(services);
  expect(await readSnapshot(restartedStores)).toEqual(createEmptySnapshot(settings));
  expect(getLessonProgress(getProgress(restartedStores).course, 2).state).toBe('locked');
  expect(restartedStores.entitlementStore.getState().entitlement).toMatchObject({
    product: 'lifetime',
    active: true,
  });
});

it('enables Erase only for the word ERASE', async () => {
  await openSettings();
  await pressControls('Erase all progress');

  const acceptedTexts = ['', 'ERAS', 'erase', 'ERASED', 'ERASE', 'ERASE '].filter((text) => {
    fireEvent.changeText(getConfirmationField(), text);
    return !screen.getByLabelText('Erase').props.accessibilityState.disabled;
  });

  expect(acceptedTexts).toEqual(['ERASE', 'ERASE ']);
});

it('clears the field and keeps the progress when cancelled and reopened', async () => {
  const { stores, getPathname } = await openSettings();
  await typeConfirmation('ERASE');

  await pressControls('Cancel');
  expect(screen.queryByText('Erase all progress?')).toBeNull();
  await pressControls('Erase all progress');

  expect(getConfirmationField()).toHaveDisplayValue('');
  expect((await readSnapshot(stores)).cards).toHaveLength(10);
  expect(getPathname()).toBe('/settings');
});

it('returns to Home only after the reopened dialog has closed', async () => {
  const { stores, getPathname } = await openSettings();
  await pressControls('Erase all progress');
  await pressControls('Cancel');
  await typeConfirmation('ERASE');

  await pressButton('Erase');
  expect(getProgress(stores).dailyTotals).toEqual([]);
  expect(getPathname()).toBe('/settings');
  await advanceTimers(1000);

  expect(getPathname()).toBe('/');
});

it('shows a failed erase, keeps the progress, and succeeds on a retry', async () => {
  const { services, stores } = await openSettings();
  await typeConfirmation('ERASE');
  services.storage.failWritesAfter(0);

  await pressControls('Erase');
  services.storage.restoreWrites();
  expect(screen.getByText('Couldn’t erase')).toBeOnTheScreen();
  expect((await readSnapshot(stores)).cards).toHaveLength(10);
  await pressControls('Erase');

  expect((await readSnapshot(stores)).cards).toEqual([]);
});
