/** Installs the native module of expo-audio, which jest-expo lacks. Import it before expo-audio. */

class FakeNativePlayer {
  assetId: number | undefined;
  isPlaying = false;
  /** The asset of each playback that started from its beginning. */
  startedAssetIds: (number | undefined)[] = [];
  private isAtStart = false;

  constructor(
    _source: null,
    _updateIntervalMs: number,
    readonly keepAudioSessionActive: boolean,
  ) {
    nativeAudio.players.push(this);
  }

  replace(source: { assetId: number }) {
    this.assetId = source.assetId;
    this.isAtStart = true;
  }

  play() {
    if (this.isAtStart) {
      this.startedAssetIds.push(this.assetId);
    }
    this.isAtStart = false;
    this.isPlaying = true;
  }

  pause() {
    this.isPlaying = false;
  }
}

export const nativeAudio = {
  players: [] as FakeNativePlayer[],
  setAudioModeAsync: jest.fn(async (_mode: object) => undefined),
};

globalThis.expo.modules.ExpoAudio = {
  AudioPlayer: FakeNativePlayer,
  AudioRecorder: class {},
  setAudioModeAsync: nativeAudio.setAudioModeAsync,
};
