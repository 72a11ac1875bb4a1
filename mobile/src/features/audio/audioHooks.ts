import { useFocusEffect } from 'expo-router';
import { useCallback, useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import type { Word } from '@/domain/words/word';
import { useStores } from '@/stores/AppContext';
import { findAudioSource, type AudioSource, type Utterance } from '@/stores/audioStore';

export function getWordUtterance(word: Word): Utterance {
  return { spokenText: word.spokenForm, audioKey: word.audioKey };
}

/** Returns undefined when nothing can play `utterance`. */
export function useAudioSource(utterance: Utterance): AudioSource | undefined {
  const voiceId = useStore(useStores().audioStore, (state) => state.voiceId);
  return findAudioSource(utterance, voiceId);
}

/** Plays `utterance` when `isActive` becomes true, if the learner has autoplay on. */
export function useAutoplay(utterance: Utterance, isActive = true): void {
  const { audioStore, progressStore } = useStores();
  const playIfEnabled = useEffectEvent(() => {
    if (progressStore.getState().progress.settings.autoplay) {
      audioStore.getState().playUtterance(utterance);
    }
  });
  useEffect(() => {
    if (isActive) {
      playIfEnabled();
    }
  }, [isActive, utterance.spokenText]);
}

/** Call it once in a screen that plays audio. */
export function useStopAudioOnBlur(): void {
  const { audioStore } = useStores();
  useFocusEffect(useCallback(() => audioStore.getState().stopAudio, [audioStore]));
}
