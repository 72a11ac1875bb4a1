import { nativeAudio } from '../../test/fakes/nativeAudio';
import { createPhoneClipPlayer } from './clipPlayer';

beforeEach(() => {
  nativeAudio.players = [];
});

it('creates no player until a clip is played', () => {
  createPhoneClipPlayer().stopClip();

  expect(nativeAudio.players).toEqual([]);
});

it('plays 100 clips in a row on one player', async () => {
  const clipPlayer = createPhoneClipPlayer();
  const assetIds = Array.from({ length: 100 }, (_, index) => index + 1);

  for (const assetId of assetIds) {
    await clipPlayer.playClip(assetId);
  }

  expect(nativeAudio.players).toMatchObject([{ startedAssetIds: assetIds }]);
});

it('replaces the clip that is playing', async () => {
  const clipPlayer = createPhoneClipPlayer();
  await clipPlayer.playClip(1);

  await clipPlayer.playClip(2);

  expect(nativeAudio.players).toMatchObject([{ assetId: 2, isPlaying: true }]);
});

it('replays the same clip from its beginning', async () => {
  const clipPlayer = createPhoneClipPlayer();
  await clipPlayer.playClip(1);

  await clipPlayer.playClip(1);

  expect(nativeAudio.players).toMatchObject([{ startedAssetIds: [1, 1] }]);
});

it('plays only the last of two pending clips', async () => {
  const clipPlayer = createPhoneClipPlayer();

  await Promise.all([clipPlayer.playClip(1), clipPlayer.playClip(2)]);

  expect(nativeAudio.players).toMatchObject([{ startedAssetIds: [2] }]);
});

it('stops the clip that is playing', async () => {
  const clipPlayer = createPhoneClipPlayer();
  await clipPlayer.playClip(1);

  clipPlayer.stopClip();

  expect(nativeAudio.players).toMatchObject([{ isPlaying: false }]);
});

it('cancels a pending clip on stop', async () => {
  const clipPlayer = createPhoneClipPlayer();

  const playback = clipPlayer.playClip(1);
  clipPlayer.stopClip();
  await playback;

  expect(nativeAudio.players).toEqual([]);
});

it('keeps the audio session active for speech that follows a clip', async () => {
  await createPhoneClipPlayer().playClip(1);

  expect(nativeAudio.players).toMatchObject([{ keepAudioSessionActive: true }]);
});
