import { SerialQueue } from '@/domain/SerialQueue';

/**
 * Runs storage operations one at a time. A write that fails stays at the head of the queue, and is
 * retried before any later operation, so storage never skips a change.
 */
export class WriteQueue {
  private readonly pendingWrites: (() => Promise<void>)[] = [];
  private readonly operations = new SerialQueue();

  /** Resolves once `writes` are stored. After a rejection they remain queued. */
  enqueueWrites(writes: readonly (() => Promise<void>)[]): Promise<void> {
    return this.operations.runInOrder(() => {
      this.pendingWrites.push(...writes);
      return this.drainWrites();
    });
  }

  /** Runs `operation` after every earlier write is stored. It is not retried. */
  runAfterWrites<Result>(operation: () => Promise<Result>): Promise<Result> {
    return this.operations.runInOrder(async () => {
      await this.drainWrites();
      return operation();
    });
  }

  private async drainWrites(): Promise<void> {
    while (this.pendingWrites[0]) {
      await this.pendingWrites[0]();
      this.pendingWrites.shift();
    }
  }
}
