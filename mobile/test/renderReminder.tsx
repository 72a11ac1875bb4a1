import { render } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { ReminderRows } from '@/features/reminder/ReminderRows';
import { useReminderSync } from '@/features/reminder/useReminderSync';
import { AppProviders } from '@/features/shell/AppProviders';
import { useHydration } from '@/features/shell/useHydration';
import { useStores } from '@/stores/AppContext';
import type { AppStores } from '@/stores/createStores';

import { createFakeServices } from './fakes/createFakeServices';
import { advanceTimers, seedLearner } from './renderApp';
import { grantLifetime } from './stores';

export const EVENING_MINUTE_OF_DAY = 19 * 60;

function SyncedRows() {
  useReminderSync();
  return <ReminderRows />;
}

/** Renders the reminder's rows and its sync hook over the real stores, without the router. */
export async function renderReminder(reminderMinuteOfDay: number | null, hasPermission = true) {
  jest.useFakeTimers();
  const services = createFakeServices();
  const { reminders } = services;
  reminders.hasPermission.mockResolvedValue(hasPermission);
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    stores.progressStore.getState().updateSettings({ reminderMinuteOfDay });
  });

  const captureStores = jest.fn<void, [AppStores]>();
  function HydratedRows() {
    captureStores(useStores());
    return useHydration().status === 'ready' ? <SyncedRows /> : null;
  }
  render(
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <AppProviders services={services}>
        <HydratedRows />
      </AppProviders>
    </SafeAreaInsetsContext>,
  );
  await advanceTimers();

  return {
    ...services,
    stores: captureStores.mock.calls[0]![0],
    /** Returns undefined when no reminder is scheduled. */
    getNextReminderTime: () => reminders.replaceReminders.mock.lastCall[0][0]?.timestamp,
  };
}
