import * as ExpoSpeech from 'expo-speech';

const SPEECH_RATE = 0.85;

export interface Speech {
  /** Returns undefined if the phone lists no Korean voice. */
  findKoreanVoiceId(): Promise<string | undefined>;
  speakText(text: string, voiceId: string): void;
  stopSpeaking(): Promise<void>;
}

export const phoneSpeech: Speech = {
  async findKoreanVoiceId() {
    const voices = await ExpoSpeech.getAvailableVoicesAsync();
    return voices.find((voice) => /^kor?([-_]|$)/i.test(voice.language))?.identifier;
  },
  // Without both options, Android falls back to the device language.
  speakText: (text, voiceId) =>
    ExpoSpeech.speak(text, { language: 'ko', voice: voiceId, rate: SPEECH_RATE }),
  stopSpeaking: () => ExpoSpeech.stop(),
};
