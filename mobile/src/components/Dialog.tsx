import type { PropsWithChildren, ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { DURATIONS_MS } from '@/theme/tokens';
import type { Tone } from '@/theme/tones';

import { AppText } from './AppText';
import { IconBadge } from './IconBadge';
import { useBottomPadding } from './Screen';

interface DialogProps extends PropsWithChildren {
  isVisible: boolean;
  icon: string;
  tone?: Tone;
  title: string;
  message?: string;
  /** The backdrop or Android back was pressed. */
  onDismiss(): void;
  /** The closing animation has ended. Navigate only from here, or iOS can leave the modal stuck. */
  onHidden?(): void;
}

/** A sheet that rises from the bottom. The children are its content and buttons. */
export function Dialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  onDismiss,
  onHidden = () => undefined,
  children,
}: DialogProps): ReactElement {
  const { top } = useSafeAreaInsets();
  const bottomPadding = useBottomPadding();
  // The library treats a duration of 0 as its default.
  const durationMs = useReducedMotion() ? 1 : DURATIONS_MS.normal;
  // The library's own backdrop is an unlabelled stop for screen readers.
  const backdrop = (
    <Pressable
      accessible={false}
      importantForAccessibility="no"
      onPress={onDismiss}
      className="flex-1 bg-scrim"
    />
  );
  return (
    <Modal
      avoidKeyboard
      useNativeDriver
      useNativeDriverForBackdrop
      isVisible={isVisible}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.6}
      onBackButtonPress={onDismiss}
      customBackdrop={backdrop}
      onModalHide={onHidden}
      style={{ margin: 0, paddingTop: top, justifyContent: 'flex-end' }}
    >
      <View
        onAccessibilityEscape={onDismiss}
        className="w-full max-w-2xl shrink self-center rounded-t-card bg-surface"
      >
        <ScrollView keyboardShouldPersistTaps="handled" bounces={false}>
          <View className="gap-3 px-5 pt-6" style={{ paddingBottom: bottomPadding }}>
            <View className="flex-row items-center gap-3">
              <IconBadge icon={icon} tone={tone} />
              <AppText role="heading" variant="heading" className="flex-1">
                {title}
              </AppText>
            </View>
            {message !== undefined && (
              <AppText color="muted" className="mb-1">
                {message}
              </AppText>
            )}
            {children}
          </View>
        </ScrollView>
      </View>
    </Modal>
  );
}
