import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { Dialog } from '@/components/Dialog';
import { IconButton } from '@/components/IconButton';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useChangeAnnouncement } from '@/components/useAnnouncement';
import { MAX_NEW_PER_DAY } from '@/domain/progress/settings';

import { formatCount } from '../formatting/formatText';
import { describeDailyLimit } from './describeDailyLimit';

const TITLE = 'New words a day';
const ICON = 'seedling';

/** With the stepper, these put any limit within three taps. */
const PRESET_ROWS = [
  [5, 10, 15, 20, 25],
  [30, 35, 40, 45, MAX_NEW_PER_DAY],
];

interface DailyLimitRowProps {
  newPerDay: number;
  paceMs: number;
  onChange(newPerDay: number): void;
}

export function DailyLimitRow({ newPerDay, paceMs, onChange }: DailyLimitRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const cost = describeDailyLimit(newPerDay, paceMs);
  const limitLabel = `${formatCount(newPerDay, 'new word')} a day`;
  useChangeAnnouncement(limitLabel);

  return (
    <>
      <Row
        icon={ICON}
        title={TITLE}
        subtitle={`${cost.title}.`}
        value={String(newPerDay)}
        onPress={() => setIsOpen(true)}
      />
      <Dialog isVisible={isOpen} icon={ICON} title={TITLE} onDismiss={closeDialog}>
        <View className="flex-row items-center justify-center gap-4">
          <IconButton
            icon="minus"
            accessibilityLabel="One word fewer"
            isDisabled={newPerDay === 0}
            onPress={() => onChange(newPerDay - 1)}
          />
          <AppText
            accessibilityLabel={limitLabel}
            weight="heavy"
            size={48}
            className="w-20 text-center"
          >
            {newPerDay}
          </AppText>
          <IconButton
            icon="plus"
            accessibilityLabel="One word more"
            isDisabled={newPerDay === MAX_NEW_PER_DAY}
            onPress={() => onChange(newPerDay + 1)}
          />
        </View>
        <View role="radiogroup" accessibilityLabel={TITLE} className="gap-2">
          {PRESET_ROWS.map((presets) => (
            <View key={presets[0]} className="flex-row gap-2">
              {presets.map((preset) => (
                <Choice
                  key={preset}
                  label={String(preset)}
                  accessibilityLabel={`${preset} a day`}
                  isSelected={preset === newPerDay}
                  onPress={() => onChange(preset)}
                  className="flex-1"
                />
              ))}
            </View>
          ))}
          <Choice label="No new words" isSelected={newPerDay === 0} onPress={() => onChange(0)} />
        </View>
        <Notice icon="clock" title={cost.title} message={cost.detail} />
        <Button label="Done" onPress={closeDialog} />
      </Dialog>
    </>
  );
}
