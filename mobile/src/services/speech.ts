import * as ExpoSpeech from 'expo-speech';
import { Platform } from 'react-native';

import { configureAudioSession } from './audioSession';

const SPEECH_RATE = 0.85;
export const VOICE_PROBE_TIMEOUT_MS = 2000;

export interface Speech {
  /** Returns the best Korean voice that works offline, or undefined if the phone has none. */
  findKoreanVoiceId(): Promise<string | undefined>;
  /** Queues `text` after the current utterance. `voiceId` comes from `findKoreanVoiceId`. */
  speakText(text: string, voiceId: string): void;
  stopSpeaking(): Promise<void>;
}

/** expo-speech omits Android's network flag. Google's engine repeats it in the identifier. */
function isOfflineKoreanVoice({ language, identifier }: ExpoSpeech.Voice): boolean {
  return /^kor?([-_]|$)/i.test(language) && !identifier.endsWith('-network');
}

/** On iOS, expo-speech reports both premium and robotic Eloquence voices as `Default`. */
function getQualityScore({ identifier, quality }: ExpoSpeech.Voice): number {
  if (identifier.includes('.premium.')) {
    return 3;
  }
  if (identifier.includes('.eloquence.')) {
    return 0;
  }
  return quality === ExpoSpeech.VoiceQuality.Enhanced ? 2 : 1;
}

/** Without both `language` and `voice`, Android falls back to the device language. */
function getSpeechOptions(voiceId: string): ExpoSpeech.SpeechOptions {
  return { language: 'ko', voice: voiceId, rate: SPEECH_RATE };
}

/**
 * Android also lists voices that are not installed, and expo-speech omits that flag, so this
 * speaks one muted syllable. Only an error rejects the voice: a slow engine is not a missing one.
 */
function probeVoice(voiceId: string): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(true), VOICE_PROBE_TIMEOUT_MS);
    function finishProbe(isUsable: boolean): void {
      clearTimeout(timer);
      resolve(isUsable);
    }
    ExpoSpeech.speak('가', {
      ...getSpeechOptions(voiceId),
      volume: 0,
      onDone: () => finishProbe(true),
      onStopped: () => finishProbe(true),
      onError: () => finishProbe(false),
    });
  });
}

export const phoneSpeech: Speech = {
  async findKoreanVoiceId() {
    const voiceIds = (await ExpoSpeech.getAvailableVoicesAsync())
      .filter(isOfflineKoreanVoice)
      .sort((first, second) => getQualityScore(second) - getQualityScore(first))
      .map((voice) => voice.identifier);
    if (Platform.OS !== 'android') {
      // The iOS synthesizer uses the app's audio session, which the silent switch mutes by default.
      await configureAudioSession();
      return voiceIds[0];
    }
    for (const voiceId of voiceIds) {
      if (await probeVoice(voiceId)) {
        return voiceId;
      }
    }
    return undefined;
  },
  speakText: (text, voiceId) => ExpoSpeech.speak(text, getSpeechOptions(voiceId)),
  stopSpeaking: () => ExpoSpeech.stop(),
};
