import { Platform } from 'react-native';

import { nativeAudio } from '../../test/fakes/nativeAudio';
import '../../test/fakes/nativeSpeech';

const EXPECTED_MODE = expect.objectContaining({
  playsInSilentMode: true,
  interruptionMode: 'mixWithOthers',
});

// The session is configured once for each load of the module.
beforeEach(() => jest.resetModules());

function createClipPlayer() {
  return jest.requireActual<typeof import('./clipPlayer')>('./clipPlayer').createPhoneClipPlayer();
}

it("plays clips under the silent switch and over other apps' audio, configured once", async () => {
  const clipPlayer = createClipPlayer();

  await clipPlayer.playClip(1);
  await clipPlayer.playClip(2);

  expect(nativeAudio.setAudioModeAsync.mock.calls).toEqual([[EXPECTED_MODE]]);
});

it('configures the session for speech only on iOS, where speech uses it', async () => {
  const { phoneSpeech } = jest.requireActual<typeof import('./speech')>('./speech');

  await phoneSpeech.findKoreanVoiceId();

  const expectedCalls = Platform.OS === 'ios' ? [[EXPECTED_MODE]] : [];
  expect(nativeAudio.setAudioModeAsync.mock.calls).toEqual(expectedCalls);
});

it('plays a clip when configuration fails, and retries with the next clip', async () => {
  nativeAudio.setAudioModeAsync.mockRejectedValueOnce(new Error('setCategory failed.'));
  const clipPlayer = createClipPlayer();

  await clipPlayer.playClip(1);
  await clipPlayer.playClip(2);

  expect(nativeAudio.players.at(-1)?.startedAssetIds).toEqual([1, 2]);
  expect(nativeAudio.setAudioModeAsync).toHaveBeenCalledTimes(2);
});
