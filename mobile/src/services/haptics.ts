import * as ExpoHaptics from 'expo-haptics';

export type HapticKind = 'selection' | 'success' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

export const phoneHaptics: Haptics = {
  playHaptic(kind) {
    // It rejects on a device with no vibration motor, where there is nothing else to do.
    HAPTIC_PLAYERS[kind]().catch(() => undefined);
  },
};
