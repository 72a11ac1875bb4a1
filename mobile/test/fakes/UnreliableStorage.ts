import { shuffleItems, type RandomSource } from '@/domain/random';

import { isWrite, MemoryStorage, type StorageCall } from './MemoryStorage';

/** Android's default database size, and the row size that it cannot read back. */
const MAX_TOTAL_SIZE = 6 * 1024 * 1024;
const MAX_READABLE_VALUE_SIZE = 2 * 1024 * 1024;

/**
 * One process's view of a disk. It enforces Android's limits, and at random fails a write or kills
 * the process. A failed batch is applied in part, as on iOS.
 */
export class UnreliableStorage extends MemoryStorage {
  faultProbability = 0;
  isKilled = false;

  constructor(
    entries: Iterable<readonly [string, string]>,
    private readonly random: RandomSource,
  ) {
    super(entries);
    this.beforeCall = (call) => this.checkCall(call);
  }

  override multiSet(entries: [string, string][]) {
    return this.runBatch(entries, (batch) => super.multiSet(batch));
  }

  override multiRemove(keys: readonly string[]) {
    return this.runBatch(keys, (batch) => super.multiRemove(batch));
  }

  /** Writes one item at a time in random order, so that a fault can fall between any two. */
  private async runBatch<Item>(items: readonly Item[], write: (batch: Item[]) => Promise<void>) {
    for (const item of shuffleItems(items, this.random)) {
      await write([item]);
    }
  }

  private checkCall(call: StorageCall) {
    if (this.isKilled) {
      throw new Error('The process was killed.');
    }
    if (call.keys.some((key) => (this.values.get(key)?.length ?? 0) > MAX_READABLE_VALUE_SIZE)) {
      throw new Error('Row too big to fit into CursorWindow');
    }
    if (!isWrite(call)) {
      return;
    }
    const totalSize = [...this.values.values()].reduce((sum, value) => sum + value.length, 0);
    if (totalSize + call.size > MAX_TOTAL_SIZE) {
      throw new Error('database or disk is full');
    }
    if (this.random() < this.faultProbability) {
      this.isKilled = this.random() < 0.5;
      throw new Error('The write failed.');
    }
  }
}
