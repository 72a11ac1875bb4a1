import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { TextButton } from '@/components/TextButton';
import { useAnnouncement } from '@/components/useAnnouncement';
import { useStores } from '@/stores/AppContext';
import { TONES, type Tone } from '@/theme/tones';

interface AlertBannerProps {
  tone: Tone;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

function AlertBanner({
  tone,
  title,
  message,
  actionLabel,
  onAction,
}: AlertBannerProps): ReactElement {
  const { textColor } = TONES[tone];
  useAnnouncement(`${title}. ${message}`);
  return (
    <Panel tone={tone} className="flex-row items-center gap-3 px-4 py-2.5">
      <View accessible role="alert" className="flex-1">
        <AppText weight="heavy" color={textColor} isCompact>
          {title}
        </AppText>
        <AppText variant="caption" isCompact>
          {message}
        </AppText>
      </View>
      <TextButton label={actionLabel} color={textColor} onPress={onAction} />
    </Panel>
  );
}

/** Sits above every screen while storage needs the learner's attention. */
export function StorageAlerts(): ReactElement | null {
  const { storageStore } = useStores();
  const hasUnsavedChanges = useStore(storageStore, (state) => state.hasUnsavedChanges);
  const hasCorruptData = useStore(storageStore, (state) => state.hasCorruptData);
  const { top } = useSafeAreaInsets();
  const { retryWrites, dismissCorruptionNotice } = storageStore.getState();

  if (!hasUnsavedChanges && !hasCorruptData) {
    return null;
  }
  return (
    // The negative margin cancels the status-bar padding that the screen below adds for itself.
    <View className="z-10 gap-2 px-3" style={{ paddingTop: top + 8, marginBottom: -top }}>
      {hasUnsavedChanges && (
        <AlertBanner
          tone="danger"
          title="Your progress isn’t saved yet"
          message="Free up some space on your phone, then retry. Keep the app open until then."
          actionLabel="Retry"
          onAction={() => void retryWrites()}
        />
      )}
      {hasCorruptData && (
        <AlertBanner
          tone="warning"
          title="Some saved data was damaged"
          message="We set that part aside and loaded the rest. A backup can restore it from Settings."
          actionLabel="OK"
          onAction={dismissCorruptionNotice}
        />
      )}
    </View>
  );
}
