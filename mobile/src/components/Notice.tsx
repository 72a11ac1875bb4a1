import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { TONES, type Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { LetterText } from './LetterText';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps extends PropsWithChildren {
  icon: string;
  title: string;
  message?: string;
  tone?: Tone;
  /** Set on the result of an action, so that a screen reader speaks it when it appears. */
  isAnnounced?: boolean;
  /** Set in a bar that does not scroll, where large text would cover the content. */
  isCompact?: boolean;
}

/** A tinted note inside a screen. The children follow the message. */
export function Notice({
  icon,
  title,
  message,
  tone = 'brand',
  isAnnounced = false,
  isCompact = false,
  children,
}: NoticeProps): ReactElement {
  const { tintClassName, textColor } = TONES[tone];
  useAnnouncement(isAnnounced ? `${title}. ${message ?? ''}` : undefined);
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      className={`gap-1 rounded-tile px-4 py-3 ${tintClassName}`}
    >
      <View className="flex-row items-center gap-2">
        <Icon name={icon} size={14} color={textColor} />
        <AppText
          isCompact={isCompact}
          variant="caption"
          weight="heavy"
          color={textColor}
          className="shrink"
        >
          {title}
        </AppText>
      </View>
      {message !== undefined && (
        <LetterText isCompact={isCompact} variant="caption">
          {message}
        </LetterText>
      )}
      {children}
    </View>
  );
}
