import type { RandomSource } from '@/domain/random';
import type { Billing } from '@/services/billing';
import type { ClipPlayer } from '@/services/clipPlayer';
import type { Clock } from '@/services/clock';
import type { CrashReporter } from '@/services/crashReporter';
import type { DefinitionsClient } from '@/services/definitionsClient';
import type { Files } from '@/services/files';
import type { Haptics } from '@/services/haptics';
import type { Network } from '@/services/network';
import type { Reminders } from '@/services/reminders';
import type { Speech } from '@/services/speech';
import type { KeyValueStorage } from '@/storage/keyValueStorage';

/** Everything outside the JavaScript process. An entry point builds it and hands it to the app. */
export interface AppServices {
  billing: Billing;
  clipPlayer: ClipPlayer;
  clock: Clock;
  crashReporter: CrashReporter;
  definitions: DefinitionsClient;
  files: Files;
  haptics: Haptics;
  /** A BCP 47 tag for dates and times. */
  locale: string;
  network: Network;
  random: RandomSource;
  reminders: Reminders;
  speech: Speech;
  storage: KeyValueStorage;
}
