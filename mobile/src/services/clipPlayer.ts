import { createAudioPlayer, type AudioPlayer } from 'expo-audio';

import { configureAudioSession } from './audioSession';

export interface ClipPlayer {
  /** Plays a bundled asset in place of the clip that is playing. */
  playClip(assetId: number): Promise<void>;
  /** Also cancels a `playClip` call that has not started its clip yet. */
  stopClip(): void;
}

export function createPhoneClipPlayer(): ClipPlayer {
  // Created on first use, because Android blocks the JavaScript thread while it builds a player.
  let player: AudioPlayer | undefined;
  let lastRequestId = 0;

  function stopClip(): void {
    lastRequestId += 1;
    player?.pause();
  }

  return {
    stopClip,
    async playClip(assetId) {
      // On iOS, replacing the source of a playing player defers a play that no pause cancels.
      stopClip();
      const requestId = lastRequestId;
      await configureAudioSession();
      if (requestId !== lastRequestId) {
        return;
      }
      // Deactivating the audio session after each clip would cut off speech that follows it.
      player ??= createAudioPlayer(null, { keepAudioSessionActive: true });
      // This also rewinds when `assetId` is the clip that has just ended.
      player.replace(assetId);
      player.play();
    },
  };
}
