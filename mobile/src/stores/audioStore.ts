import { createStore, type StoreApi } from 'zustand/vanilla';

import { getSyntheticClip } from '@/content/audioClips';
import { getRecording } from '@/content/recordings';

import type { AppServices } from './AppServices';

/** Android can list no voices until its speech engine has started. */
const VOICE_ATTEMPT_COUNT = 3;
const VOICE_RETRY_DELAY_MS = 500;

export interface Utterance {
  /** The spoken form in Hangul, or a sentence. */
  spokenText: string;
  audioKey?: string;
  /** Only the course may fall back to an approximate synthetic clip. */
  isCourseItem?: boolean;
}

export type AudioSource =
  { kind: 'recording' | 'synthetic'; assetId: number } | { kind: 'voice'; voiceId: string };

export interface AudioState {
  voiceId: string | undefined;
  /** True once detection has ended without a Korean voice. */
  isVoiceMissing: boolean;
  detectVoice(): Promise<void>;
  /** Replaces the sound that is playing. Does nothing if `utterance` has no source. */
  playUtterance(utterance: Utterance): void;
  stopAudio(): void;
}

export type AudioStore = StoreApi<AudioState>;

/** Prefers a human recording, then the phone's voice, then a synthetic clip. */
export function findAudioSource(
  { spokenText, audioKey, isCourseItem }: Utterance,
  voiceId: string | undefined,
): AudioSource | undefined {
  const recording = getRecording(audioKey ?? spokenText);
  if (recording !== undefined) {
    return { kind: 'recording', assetId: recording };
  }
  if (voiceId !== undefined) {
    return { kind: 'voice', voiceId };
  }
  const clip = isCourseItem ? getSyntheticClip(spokenText) : undefined;
  return clip === undefined ? undefined : { kind: 'synthetic', assetId: clip };
}

export function createAudioStore({ speech, clipPlayer, crashReporter }: AppServices): AudioStore {
  let lastRequestId = 0;

  async function findVoiceId(): Promise<string | undefined> {
    for (let attempt = 1; ; attempt += 1) {
      // A phone with no speech engine rejects, which also means that it has no Korean voice.
      const voiceId = await speech.findKoreanVoiceId().catch(() => undefined);
      if (voiceId !== undefined || attempt === VOICE_ATTEMPT_COUNT) {
        return voiceId;
      }
      await new Promise((resolve) => setTimeout(resolve, VOICE_RETRY_DELAY_MS));
    }
  }

  async function replaceSound(source?: AudioSource, spokenText = ''): Promise<void> {
    lastRequestId += 1;
    const requestId = lastRequestId;
    clipPlayer.stopClip();
    await speech.stopSpeaking();
    if (!source || requestId !== lastRequestId) {
      return;
    }
    if (source.kind === 'voice') {
      speech.speakText(spokenText, source.voiceId);
    } else {
      await clipPlayer.playClip(source.assetId);
    }
  }

  return createStore<AudioState>((set, get) => ({
    voiceId: undefined,
    isVoiceMissing: false,

    async detectVoice() {
      const voiceId = await findVoiceId();
      set({ voiceId, isVoiceMissing: voiceId === undefined });
    },

    playUtterance(utterance) {
      const source = findAudioSource(utterance, get().voiceId);
      replaceSound(source, utterance.spokenText).catch(crashReporter.reportError);
    },

    stopAudio() {
      replaceSound().catch(crashReporter.reportError);
    },
  }));
}
