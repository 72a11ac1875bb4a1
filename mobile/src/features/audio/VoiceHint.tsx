import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@/components/Notice';
import { useStores } from '@/stores/AppContext';
import type { Utterance } from '@/stores/audioStore';

import { useAudioSource } from './audioHooks';

const INSTALL_STEPS = Platform.select({
  ios: 'In your phone’s Settings, open Accessibility, then Spoken Content or Read & Speak, then Voices, and add Korean.',
  default: 'In your phone’s Settings, search for “Text-to-speech” and install Korean voice data.',
});

interface VoiceHintProps {
  utterance: Utterance;
}

/** Appears once: on the first screen where `utterance` cannot be played. */
export function VoiceHint({ utterance }: VoiceHintProps): ReactElement | null {
  const { audioStore, progressStore } = useStores();
  const isVoiceMissing = useStore(audioStore, (state) => state.isVoiceMissing);
  const [wasSeenBefore] = useState(progressStore.getState().progress.settings.hasSeenVoiceHint);
  const isVisible = !useAudioSource(utterance) && isVoiceMissing && !wasSeenBefore;

  useEffect(() => {
    if (isVisible) {
      progressStore.getState().updateSettings({ hasSeenVoiceHint: true });
    }
  }, [isVisible, progressStore]);

  return isVisible ? (
    <Notice
      tone="warning"
      icon="volume-xmark"
      title="Add a Korean voice to hear words"
      message={INSTALL_STEPS}
    />
  ) : null;
}
