import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';

import { createPhoneClipPlayer } from '@/services/clipPlayer';
import { systemClock } from '@/services/clock';
import { phoneFiles } from '@/services/files';
import { phoneHaptics } from '@/services/haptics';
import { createPhoneNetwork } from '@/services/network';
import { phoneReminders } from '@/services/reminders';
import { phoneSpeech } from '@/services/speech';
import type { AppServices } from '@/stores/AppServices';

/** The services that the phone itself provides. An entry point adds the remote ones. */
export function createDeviceServices(): Omit<
  AppServices,
  'billing' | 'crashReporter' | 'definitions'
> {
  return {
    clipPlayer: createPhoneClipPlayer(),
    clock: systemClock,
    files: phoneFiles,
    haptics: phoneHaptics,
    locale: getLocales()[0].languageTag,
    network: createPhoneNetwork(),
    random: Math.random,
    reminders: phoneReminders,
    speech: phoneSpeech,
    storage: AsyncStorage,
  };
}
