import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Dialog } from '@/components/Dialog';
import { Icon } from '@/components/Icon';
import { RaisedPressable } from '@/components/RaisedPressable';
import { Row } from '@/components/Row';
import { TextButton } from '@/components/TextButton';
import { TONES } from '@/theme/tones';

import type { SettingOption } from './settingOptions';

interface OptionCardProps {
  option: SettingOption<unknown>;
  isSelected: boolean;
  onPress(): void;
}

function OptionCard({ option, isSelected, onPress }: OptionCardProps): ReactElement {
  const { outlineClassName, textColor } = TONES[isSelected ? 'brand' : 'neutral'];
  return (
    <RaisedPressable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={`${option.label}. ${option.description}`}
      onPress={onPress}
      faceClassName={`flex-row items-center gap-3 rounded-tile px-4 py-2 ${outlineClassName}`}
    >
      <View className="flex-1">
        <AppText isCompact weight="heavy" color={textColor}>
          {option.label}
        </AppText>
        <AppText isCompact variant="caption" color="muted">
          {option.description}
        </AppText>
      </View>
      {isSelected && <Icon name="circle-check" size={20} color={textColor} />}
    </RaisedPressable>
  );
}

interface OptionRowProps<Value> {
  icon: string;
  title: string;
  explanation: string;
  options: readonly SettingOption<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Shows the selected option, and opens a sheet of all of them. */
export function OptionRow<Value>({
  icon,
  title,
  explanation,
  options,
  value,
  onChange,
}: OptionRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  const selectedOption = options.find((option) => option.value === value);

  return (
    <>
      <Row
        icon={icon}
        title={title}
        subtitle={selectedOption?.description}
        value={selectedOption?.label}
        onPress={() => setIsOpen(true)}
      />
      <Dialog
        isVisible={isOpen}
        icon={icon}
        title={title}
        message={explanation}
        onDismiss={closeDialog}
      >
        <View role="radiogroup" accessibilityLabel={title} className="gap-2">
          {options.map((option) => (
            <OptionCard
              key={option.label}
              option={option}
              isSelected={option === selectedOption}
              onPress={() => {
                onChange(option.value);
                closeDialog();
              }}
            />
          ))}
        </View>
        <TextButton label="Cancel" onPress={closeDialog} />
      </Dialog>
    </>
  );
}
