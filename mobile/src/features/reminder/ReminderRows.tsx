import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';

import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useServices, useStores } from '@/stores/AppContext';
import { useSettings } from '@/stores/useProgress';

import { ReminderTimeRow } from './ReminderTimeRow';
import { syncReminders } from './syncReminders';
import { useReminderPermission } from './useReminderPermission';

/** 19:00. */
const DEFAULT_MINUTE_OF_DAY = 19 * 60;

interface PermissionNoticeProps {
  isReminderOn: boolean;
  /** Omitted after a refusal, when only the phone's settings can grant the permission. */
  onRequest?(): void;
}

function PermissionNotice({ isReminderOn, onRequest }: PermissionNoticeProps): ReactElement {
  const { crashReporter } = useServices();
  return (
    <View className="px-4 pb-4">
      <Notice
        isAnnounced
        icon="bell-slash"
        tone="warning"
        title="Notifications are off for Moasori"
        message={
          isReminderOn
            ? 'Your reminder can’t reach you until you allow them.'
            : 'Allow them in your phone’s settings, then turn the reminder on.'
        }
      >
        <View className="-mb-2 flex-row flex-wrap gap-x-5">
          {onRequest && (
            <TextButton label="Allow notifications" color="warning-text" onPress={onRequest} />
          )}
          <TextButton
            label="Open Settings"
            color="warning-text"
            onPress={() => void Linking.openSettings().catch(crashReporter.reportError)}
          />
        </View>
      </Notice>
    </View>
  );
}

/** The reminder's rows, for a `RowGroup`. `useReminderSync` schedules what they store. */
export function ReminderRows(): ReactElement {
  const services = useServices();
  const { progressStore } = useStores();
  const { reminderMinuteOfDay } = useSettings();
  const { isMissing, wasRefused, requestPermission } = useReminderPermission();
  const isReminderOn = reminderMinuteOfDay !== null;

  function saveMinuteOfDay(minuteOfDay: number | null): void {
    progressStore.getState().updateSettings({ reminderMinuteOfDay: minuteOfDay });
  }

  async function toggleReminder(isOn: boolean): Promise<void> {
    if (!isOn) {
      saveMinuteOfDay(null);
    } else if (await requestPermission()) {
      saveMinuteOfDay(DEFAULT_MINUTE_OF_DAY);
    }
  }

  // After an import on a new phone, iOS lists no notification setting until the app has asked.
  async function restorePermission(): Promise<void> {
    if (await requestPermission()) {
      await syncReminders(services, progressStore);
    }
  }

  return (
    <>
      <SwitchRow
        icon="bell"
        tone="warning"
        title="Daily reminder"
        subtitle="Skipped once you’ve studied."
        isOn={isReminderOn}
        onChange={(isOn) => void toggleReminder(isOn)}
      />
      {(wasRefused || (isReminderOn && isMissing)) && (
        <PermissionNotice
          isReminderOn={isReminderOn}
          onRequest={wasRefused ? undefined : () => void restorePermission()}
        />
      )}
      {isReminderOn && (
        <ReminderTimeRow minuteOfDay={reminderMinuteOfDay} onChange={saveMinuteOfDay} />
      )}
    </>
  );
}
