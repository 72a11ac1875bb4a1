import * as ExpoHaptics from 'expo-haptics';
import { Platform } from 'react-native';

export type HapticKind = 'selection' | 'success' | 'error';

export interface Haptics {
  playHaptic(kind: HapticKind): void;
}

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => ExpoHaptics.selectionAsync(),
  success: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Success),
  error: () => ExpoHaptics.notificationAsync(ExpoHaptics.NotificationFeedbackType.Error),
};

/** On Android, `HAPTIC_PLAYERS` drive the motor directly; these are the system's own effects. */
const ANDROID_EFFECTS: Record<HapticKind, ExpoHaptics.AndroidHaptics> = {
  selection: ExpoHaptics.AndroidHaptics.Virtual_Key,
  success: ExpoHaptics.AndroidHaptics.Confirm,
  error: ExpoHaptics.AndroidHaptics.Reject,
};

function startHaptic(kind: HapticKind): Promise<void> {
  if (Platform.OS !== 'android') {
    return HAPTIC_PLAYERS[kind]();
  }
  // It rejects `Confirm` and `Reject` before Android 11.
  return ExpoHaptics.performAndroidHapticsAsync(ANDROID_EFFECTS[kind]).catch(HAPTIC_PLAYERS[kind]);
}

export const phoneHaptics: Haptics = {
  playHaptic(kind) {
    // Haptic feedback is optional, so a failure needs no handling.
    startHaptic(kind).catch(() => undefined);
  },
};
