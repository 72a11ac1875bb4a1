import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';

export interface ClipPlayer {
  /** Plays a bundled asset in place of the clip that is playing. */
  playClip(assetId: number): Promise<void>;
  stopClip(): void;
}

export function createPhoneClipPlayer(): ClipPlayer {
  // Deactivating the audio session after each clip would cut off speech that follows it.
  const player = createAudioPlayer(null, { keepAudioSessionActive: true });
  let audioMode: Promise<void> | undefined;
  return {
    async playClip(assetId) {
      audioMode ??= setAudioModeAsync({ playsInSilentMode: true });
      await audioMode;
      player.replace(assetId);
      player.play();
    },
    stopClip: () => player.pause(),
  };
}
