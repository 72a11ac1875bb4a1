/** Installs a native module for expo-speech that emits events. Import it before expo-speech. */

type SpeechOutcome = 'Done' | 'Error' | 'Stopped' | 'none';

interface NativeVoice {
  identifier: string;
  language: string;
  quality: string;
}

export const nativeSpeech = {
  getVoices: jest.fn(async (): Promise<NativeVoice[]> => []),
  /** Returns the event that ends the utterance. */
  speak: jest.fn((_text: string, _options: { voice: string }): SpeechOutcome => 'Done'),
  stop: jest.fn(async () => undefined),
};

globalThis.expo.modules.ExpoSpeech = {
  ...nativeSpeech,
  async speak(
    this: { emit(eventName: string, payload: object): void },
    id: string,
    text: string,
    options: { voice: string },
  ) {
    const outcome = await nativeSpeech.speak(text, options);
    if (outcome !== 'none') {
      this.emit(`Exponent.speaking${outcome}`, { id });
    }
  },
};
