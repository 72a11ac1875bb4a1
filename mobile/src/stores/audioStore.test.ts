import { getRecording } from '@/content/recordings';

import { createFakeServices } from '../../test/fakes/createFakeServices';
import { createAudioStore, findAudioSource } from './audioStore';

jest.mock('@/content/recordings');
jest.useFakeTimers();

async function createStoreWithVoice() {
  const services = createFakeServices();
  const { getState } = createAudioStore(services);
  await getState().detectVoice();
  return { ...services, getState };
}

describe('findAudioSource', () => {
  it('prefers a human recording to the voice', () => {
    jest.mocked(getRecording).mockReturnValueOnce(7);
    expect(findAudioSource({ spokenText: '가' }, 'voice')).toEqual({
      kind: 'recording',
      assetId: 7,
    });
  });

  it('prefers the voice to a synthetic clip', () => {
    expect(findAudioSource({ spokenText: '가', isCourseItem: true }, 'voice')?.kind).toBe('voice');
  });

  it('falls back to a synthetic clip in the course', () => {
    const source = findAudioSource({ spokenText: '가', isCourseItem: true }, undefined);
    expect(source?.kind).toBe('synthetic');
  });

  it('uses no synthetic clip outside the course', () => {
    expect(findAudioSource({ spokenText: '가' }, undefined)).toBeUndefined();
  });
});

it('stops the previous sound before it speaks', async () => {
  const { speech, clipPlayer, getState } = await createStoreWithVoice();

  getState().playUtterance({ spokenText: '궁물' });
  await jest.runAllTimersAsync();

  const [speakOrder] = speech.speakText.mock.invocationCallOrder;
  expect(speech.stopSpeaking.mock.invocationCallOrder[0]).toBeLessThan(speakOrder!);
  expect(clipPlayer.stopClip.mock.invocationCallOrder[0]).toBeLessThan(speakOrder!);
});

it('speaks only the last of two rapid taps', async () => {
  const { speech, getState } = await createStoreWithVoice();

  getState().playUtterance({ spokenText: '가' });
  getState().playUtterance({ spokenText: '나' });
  await jest.runAllTimersAsync();

  expect(speech.speakText.mock.calls).toEqual([['나', 'korean-voice']]);
});

it('treats a failing speech engine as having no voice', async () => {
  const { speech, getState } = await createStoreWithVoice();
  speech.findKoreanVoiceId.mockRejectedValue(new Error('No engine.'));

  await Promise.all([getState().detectVoice(), jest.runAllTimersAsync()]);

  expect(getState()).toMatchObject({ voiceId: undefined, isVoiceMissing: true });
});
