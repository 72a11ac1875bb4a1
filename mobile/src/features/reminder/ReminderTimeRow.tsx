import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { Button } from '@/components/Button';
import { Dialog } from '@/components/Dialog';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { useServices } from '@/stores/AppContext';

import { formatMinuteOfDay } from '../formatting/formatDates';

const MINUTES_PER_HOUR = 60;
/** A fixed date in a zone without daylight saving, on which every time of day exists once. */
const PICKER_YEAR = 2026;
const PICKER_OPTIONS = { mode: 'time', timeZoneName: 'GMT' } as const;

function toPickerDate(minuteOfDay: number): Date {
  return new Date(Date.UTC(PICKER_YEAR, 0, 1, 0, minuteOfDay));
}

function toMinuteOfDay(date: Date): number {
  return date.getUTCHours() * MINUTES_PER_HOUR + date.getUTCMinutes();
}

interface ReminderTimeRowProps {
  minuteOfDay: number;
  onChange(minuteOfDay: number): void;
}

/** Android has its own time dialog. The iOS picker is a view, shown here in a sheet. */
export function ReminderTimeRow({ minuteOfDay, onChange }: ReminderTimeRowProps): ReactElement {
  const { locale, crashReporter } = useServices();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [draftMinuteOfDay, setDraftMinuteOfDay] = useState(minuteOfDay);
  const closeSheet = (): void => setIsSheetVisible(false);

  function openPicker(): void {
    if (Platform.OS === 'android') {
      DateTimePickerAndroid.open({
        ...PICKER_OPTIONS,
        value: toPickerDate(minuteOfDay),
        onValueChange: (_event, date) => onChange(toMinuteOfDay(date)),
        onError: crashReporter.reportError,
      });
    } else {
      setDraftMinuteOfDay(minuteOfDay);
      setIsSheetVisible(true);
    }
  }

  function saveDraft(): void {
    onChange(draftMinuteOfDay);
    closeSheet();
  }

  return (
    <>
      <Row
        icon="clock"
        tone="warning"
        title="Reminder time"
        value={formatMinuteOfDay(minuteOfDay, locale)}
        onPress={openPicker}
      />
      <Dialog
        isVisible={isSheetVisible}
        icon="clock"
        tone="warning"
        title={`Remind me at ${formatMinuteOfDay(draftMinuteOfDay, locale)}`}
        onDismiss={closeSheet}
      >
        <View className="items-center">
          <DateTimePicker
            {...PICKER_OPTIONS}
            display="spinner"
            value={toPickerDate(draftMinuteOfDay)}
            onValueChange={(_event, date) => setDraftMinuteOfDay(toMinuteOfDay(date))}
          />
        </View>
        <Button label="Save" onPress={saveDraft} />
        <TextButton label="Cancel" onPress={closeSheet} />
      </Dialog>
    </>
  );
}
