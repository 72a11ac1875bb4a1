import { Platform } from 'react-native';

import '../../test/fakes/nativeAudio';
import { nativeSpeech } from '../../test/fakes/nativeSpeech';
import { phoneSpeech, VOICE_PROBE_TIMEOUT_MS } from './speech';

const isAndroid = Platform.OS === 'android';

function createVoice(identifier: string, quality = 'Default', language = 'ko-KR') {
  return { identifier, quality, language };
}

function findVoiceIdAmong(...voices: ReturnType<typeof createVoice>[]) {
  nativeSpeech.getVoices.mockResolvedValue(voices);
  return phoneSpeech.findKoreanVoiceId();
}

beforeEach(() => {
  jest.useFakeTimers();
  nativeSpeech.speak.mockReturnValue('Done');
});

describe('findKoreanVoiceId', () => {
  it.each(['ko', 'ko-KR', 'ko_KR', 'kor-KOR'])('accepts the language %s', async (language) => {
    expect(await findVoiceIdAmong(createVoice('korean', 'Default', language))).toBe('korean');
  });

  it.each(['en-US', 'kok-IN'])('ignores the language %s', async (language) => {
    expect(await findVoiceIdAmong(createVoice('other', 'Default', language))).toBeUndefined();
  });

  it('ignores a voice that needs the network', async () => {
    expect(await findVoiceIdAmong(createVoice('ko-kr-x-ism-network', 'Enhanced'))).toBeUndefined();
  });

  const compact = createVoice('com.apple.voice.compact.ko-KR.Yuna');
  const enhanced = createVoice('com.apple.voice.enhanced.ko-KR.Yuna', 'Enhanced');

  it.each([
    ['compact', 'Eloquence', compact, createVoice('com.apple.eloquence.ko-KR.Eddy')],
    ['enhanced', 'compact', enhanced, compact],
    ['premium', 'enhanced', createVoice('com.apple.voice.premium.ko-KR.Yuna'), enhanced],
  ])('prefers %s to %s', async (_betterName, _worseName, betterVoice, worseVoice) => {
    expect(await findVoiceIdAmong(worseVoice, betterVoice)).toBe(betterVoice.identifier);
  });

  it('skips a listed voice that is not installed, which only Android has', async () => {
    nativeSpeech.speak.mockImplementation((_text, { voice }) =>
      voice === 'first' ? 'Error' : 'Done',
    );

    const voiceId = await findVoiceIdAmong(createVoice('first'), createVoice('second'));

    expect(voiceId).toBe(isAndroid ? 'second' : 'first');
  });

  it('finds no voice on Android when none is installed', async () => {
    nativeSpeech.speak.mockReturnValue('Error');

    expect(await findVoiceIdAmong(createVoice('only'))).toBe(isAndroid ? undefined : 'only');
  });

  it('probes a voice muted, and only on Android', async () => {
    await findVoiceIdAmong(createVoice('only'));

    const probe = ['가', expect.objectContaining({ voice: 'only', volume: 0 })];
    expect(nativeSpeech.speak.mock.calls).toEqual(isAndroid ? [probe] : []);
  });

  it.each(['Stopped', 'none'] as const)('keeps a voice whose probe ends with %s', async (event) => {
    nativeSpeech.speak.mockReturnValue(event);

    const voiceId = findVoiceIdAmong(createVoice('only'));
    await jest.advanceTimersByTimeAsync(VOICE_PROBE_TIMEOUT_MS);

    expect(await voiceId).toBe('only');
  });
});

it('speaks with both the language and the voice', () => {
  phoneSpeech.speakText('궁물', 'korean');

  expect(nativeSpeech.speak).toHaveBeenCalledWith('궁물', {
    language: 'ko',
    voice: 'korean',
    rate: 0.85,
  });
});

it('stops the speech engine', async () => {
  await phoneSpeech.stopSpeaking();

  expect(nativeSpeech.stop).toHaveBeenCalledTimes(1);
});
