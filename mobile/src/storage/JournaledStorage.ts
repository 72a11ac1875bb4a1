import { z } from 'zod';

import { getQuarantineKey, JOURNAL_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { createValidator, parseValue, serializeValue, type Validator } from './storedValue';

/** A key with its new value, or with null to delete it. */
export type Write = [key: string, value: string | null];

const validateWrites = createValidator(z.array(z.tuple([z.string(), z.string().nullable()])));

export interface CorruptionHandler {
  getTime(): number;
  onCorruptValue(key: string): void;
}

/**
 * Adds atomic multi-key writes and validated reads to a key-value storage.
 *
 * A transaction is committed once its journal is stored, which is a single write. Until it has also
 * been applied to its keys, reads take its values from the journal. Calls must not overlap.
 */
export class JournaledStorage {
  private unappliedWrites = new Map<string, string | null>();
  /** Valid until the next write. A launch needs the list several times, and it has thousands of keys. */
  private storedKeys: readonly string[] | undefined;

  constructor(
    private readonly backend: KeyValueStorage,
    private readonly corruptionHandler: CorruptionHandler,
  ) {}

  /** Picks up a transaction that was committed but not applied before the process ended. */
  async recoverJournal(): Promise<void> {
    const [writes] = await this.readValues([JOURNAL_KEY], validateWrites);
    this.unappliedWrites = new Map(writes);
  }

  async listKeys(): Promise<readonly string[]> {
    const storedKeys = (this.storedKeys ??= await this.backend.getAllKeys());
    if (this.unappliedWrites.size === 0) {
      return storedKeys;
    }
    const addedKeys = [...this.unappliedWrites].filter(([, value]) => value !== null);
    return storedKeys
      .filter((key) => !this.unappliedWrites.has(key))
      .concat(addedKeys.map(([key]) => key));
  }

  /** Returns undefined for a key that is absent or corrupt. A corrupt value is quarantined. */
  async readValues<Data>(
    keys: readonly string[],
    validate: Validator<Data>,
  ): Promise<(Data | undefined)[]> {
    // AsyncStorage rejects an empty key list.
    const storedTexts = new Map(keys.length > 0 ? await this.backend.multiGet(keys) : []);
    const values: (Data | undefined)[] = [];
    for (const key of keys) {
      const source = this.unappliedWrites.has(key) ? this.unappliedWrites : storedTexts;
      const text = source.get(key) ?? null;
      const value = text === null ? undefined : parseValue(text, validate);
      if (text !== null && value === undefined) {
        await this.quarantineValue(key, text);
      }
      values.push(value);
    }
    return values;
  }

  /** Stores all of `writes` or, if it rejects, none of them. */
  async commitWrites(writes: readonly Write[]): Promise<void> {
    await this.applyJournal();
    await this.backend.setItem(JOURNAL_KEY, serializeValue(writes));
    this.unappliedWrites = new Map(writes);
    // The transaction is durable, so this failure is not the caller's: the next commit repeats
    // the step and rejects if it fails again.
    await this.applyJournal().catch(() => undefined);
  }

  /** Stores `writes` without atomicity. For keys that nothing reads until a later commit. */
  async writeUnjournaled(writes: readonly Write[]): Promise<void> {
    await this.applyJournal();
    await this.writeToBackend(writes);
  }

  private async applyJournal(): Promise<void> {
    if (this.unappliedWrites.size > 0) {
      await this.writeToBackend([...this.unappliedWrites]);
      await this.backend.multiRemove([JOURNAL_KEY]);
      this.unappliedWrites = new Map();
    }
  }

  private async writeToBackend(writes: readonly Write[]): Promise<void> {
    this.storedKeys = undefined;
    const entries = writes.filter((write): write is [string, string] => write[1] !== null);
    const removedKeys = writes.filter(([, value]) => value === null).map(([key]) => key);
    if (entries.length > 0) {
      await this.backend.multiSet(entries);
    }
    if (removedKeys.length > 0) {
      await this.backend.multiRemove(removedKeys);
    }
  }

  private async quarantineValue(key: string, text: string): Promise<void> {
    await this.writeUnjournaled([
      [getQuarantineKey(key, this.corruptionHandler.getTime()), text],
      [key, null],
    ]);
    this.corruptionHandler.onCorruptValue(key);
  }
}
