import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import type { Tone } from '@/theme/tones';
import { useColors } from '@/theme/useColors';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconBadge } from './IconBadge';
import { LetterText } from './LetterText';

const BADGE_SIZE = 40;

interface RowContentProps {
  icon?: string;
  tone?: Tone;
  title: string;
  subtitle?: string;
  /** Short text at the trailing edge. */
  value?: string;
}

/** The children are the trailing control. */
function RowContent({
  icon,
  tone,
  title,
  subtitle,
  value,
  children,
}: PropsWithChildren<RowContentProps>): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-4 py-3">
      {icon !== undefined && <IconBadge icon={icon} tone={tone} size={BADGE_SIZE} />}
      <View className="flex-1">
        {/* With large text the value wraps under the title. */}
        <View className="flex-row flex-wrap items-center justify-between gap-x-3">
          <AppText isCompact weight="bold" color={tone === 'danger' ? 'danger-text' : 'ink'}>
            {title}
          </AppText>
          {value !== undefined && (
            <AppText isCompact weight="bold" color="brand-text">
              {value}
            </AppText>
          )}
        </View>
        {subtitle !== undefined && (
          <LetterText isCompact variant="caption" color="muted">
            {subtitle}
          </LetterText>
        )}
      </View>
      {children}
    </View>
  );
}

interface RowProps extends PropsWithChildren<RowContentProps> {
  /** Makes the row a button with a chevron. */
  onPress?(): void;
}

/** One row of a `RowGroup`. The children are controls or text under its title. */
export function Row({ onPress, children, ...content }: RowProps): ReactElement {
  return (
    <View className="border-t border-border">
      {onPress ? (
        <Pressable
          role="button"
          accessibilityLabel={content.title}
          accessibilityValue={{ text: content.value }}
          accessibilityHint={content.subtitle}
          onPress={onPress}
          className="active:bg-border"
        >
          <RowContent {...content}>
            <Icon name="chevron-right" size={14} />
          </RowContent>
        </Pressable>
      ) : (
        <View accessible>
          <RowContent {...content} />
        </View>
      )}
      {children ? <View className="gap-3 px-4 pb-4">{children}</View> : null}
    </View>
  );
}

interface SwitchRowProps extends Omit<RowContentProps, 'value'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch's target. */
export function SwitchRow({ isOn, onChange, ...content }: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Pressable
      role="switch"
      aria-checked={isOn}
      accessibilityLabel={content.title}
      accessibilityHint={content.subtitle}
      onPress={() => onChange(!isOn)}
      className="border-t border-border active:bg-border"
    >
      <RowContent {...content}>
        <View aria-hidden className="pointer-events-none">
          <Switch
            value={isOn}
            ios_backgroundColor={colors.muted}
            thumbColor={colors.paper}
            trackColor={{ false: colors.muted, true: colors['success-edge'] }}
          />
        </View>
      </RowContent>
    </Pressable>
  );
}
