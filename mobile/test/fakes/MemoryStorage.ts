import type { KeyValueStorage } from '@/storage/keyValueStorage';

export interface StorageCall {
  method: keyof KeyValueStorage;
  keys: readonly string[];
  /** The characters that a write stores. */
  size: number;
}

/** AsyncStorage in memory. Like the real one, it rejects an empty batch. */
export class MemoryStorage implements KeyValueStorage {
  readonly values: Map<string, string>;
  /** Runs before each call. It can record the call, delay it, or throw to fail it. */
  beforeCall: (call: StorageCall) => void | Promise<void> = () => undefined;

  constructor(entries: Iterable<readonly [string, string]> = []) {
    this.values = new Map(entries);
  }

  async getAllKeys() {
    await this.beforeCall({ method: 'getAllKeys', keys: [], size: 0 });
    return [...this.values.keys()];
  }

  async multiGet(keys: readonly string[]) {
    await this.startBatch('multiGet', keys, 0);
    return keys.map((key) => [key, this.values.get(key) ?? null] as const);
  }

  async setItem(key: string, value: string) {
    await this.startBatch('setItem', [key], value.length);
    this.values.set(key, value);
  }

  async multiSet(entries: [string, string][]) {
    const size = entries.reduce((sum, [, value]) => sum + value.length, 0);
    await this.startBatch(
      'multiSet',
      entries.map(([key]) => key),
      size,
    );
    entries.forEach(([key, value]) => this.values.set(key, value));
  }

  async multiRemove(keys: readonly string[]) {
    await this.startBatch('multiRemove', keys, 0);
    keys.forEach((key) => this.values.delete(key));
  }

  /** Returns a list to which every later call is appended. */
  recordCalls() {
    const calls: StorageCall[] = [];
    this.beforeCall = (call) => {
      calls.push(call);
    };
    return calls;
  }

  /** Lets `successCount` writes succeed and fails every later one, until `restoreWrites`. */
  failWritesAfter(successCount: number) {
    let writeCount = 0;
    this.beforeCall = (call) => {
      if (isWrite(call) && writeCount++ >= successCount) {
        throw new Error('database or disk is full');
      }
    };
  }

  restoreWrites() {
    this.beforeCall = () => undefined;
  }

  private startBatch(method: StorageCall['method'], keys: readonly string[], size: number) {
    if (keys.length === 0) {
      throw new Error(`${method} received no keys.`);
    }
    return this.beforeCall({ method, keys, size });
  }
}

export function isWrite({ method }: StorageCall) {
  return method !== 'getAllKeys' && method !== 'multiGet';
}
