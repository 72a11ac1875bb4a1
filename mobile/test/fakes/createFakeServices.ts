import { createSeededRandom } from '@/domain/random';
import { unavailableBilling } from '@/services/billing';
import type { AppServices } from '@/stores/AppServices';

import { FakeClock } from './FakeClock';
import { FakeNetwork } from './FakeNetwork';
import { MemoryStorage } from './MemoryStorage';

/** A phone with a Korean voice, a connection and empty storage, but no store and no server. */
export function createFakeServices<Overrides extends Partial<AppServices> = object>(
  overrides?: Overrides,
) {
  const services = {
    billing: unavailableBilling,
    clipPlayer: { playClip: jest.fn(async (_assetId: number) => {}), stopClip: jest.fn() },
    clock: new FakeClock(),
    crashReporter: { reportError: jest.fn() },
    definitions: { fetchDefinitions: jest.fn().mockRejectedValue(new Error('No server.')) },
    files: { shareJsonFile: jest.fn().mockResolvedValue(undefined), pickFile: jest.fn() },
    haptics: { playHaptic: jest.fn() },
    locale: 'en-US',
    network: new FakeNetwork(),
    random: createSeededRandom(1),
    reminders: {
      hasPermission: jest.fn().mockResolvedValue(true),
      requestPermission: jest.fn().mockResolvedValue(true),
      replaceReminders: jest.fn().mockResolvedValue(undefined),
    },
    speech: {
      findKoreanVoiceId: jest.fn().mockResolvedValue('korean-voice'),
      speakText: jest.fn(),
      stopSpeaking: jest.fn().mockResolvedValue(undefined),
    },
    storage: new MemoryStorage(),
  } satisfies AppServices;
  return { ...services, ...overrides } as NoInfer<
    Omit<typeof services, keyof Overrides> & Overrides
  >;
}

export type FakeServices = ReturnType<typeof createFakeServices<object>>;
