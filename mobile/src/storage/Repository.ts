import { z } from 'zod';

import type { DefinitionCache } from '@/domain/definitions/definitionCache';
import { NO_ENTITLEMENT, type Entitlement } from '@/domain/entitlement/entitlement';
import type { Progress, ProgressChange } from '@/domain/progress/progress';
import type { Card, ReviewLog } from '@/domain/scheduling/card';

import { Generation } from './Generation';
import { JournaledStorage, type CorruptionHandler, type Write } from './JournaledStorage';
import { ENTITLEMENT_KEY, getRecordKey, parseGeneration, POINTER_KEY } from './keys';
import type { KeyValueStorage } from './keyValueStorage';
import { prepareChangeWrites, splitChange } from './prepareChangeWrites';
import { readProgress, readReviewHistory } from './readProgress';
import { definitionCacheSchema, entitlementSchema } from './recordSchemas';
import {
  readSnapshot,
  writeSnapshot,
  type CompletionListener,
  type ProgressSnapshot,
} from './snapshot';
import { createValidator, serializeValue } from './storedValue';
import { WriteQueue } from './WriteQueue';

const validatePointer = createValidator(z.int().min(0));

/** Without a pointer, the current generation is the oldest complete one, or else the first. */
function inferGenerationNumber(keys: readonly string[]): number {
  const completeGenerations = keys
    .filter((key) => key.endsWith(':settings'))
    .flatMap((key) => {
      const number = parseGeneration(key);
      return number !== undefined && key === getRecordKey(number, 'settings') ? [number] : [];
    });
  return completeGenerations.length > 0 ? Math.min(...completeGenerations) : 0;
}

/**
 * The only access to device storage. Operations run one at a time, in the order of the calls.
 * A `save…` method that rejects keeps its write queued for `retryWrites` or the next operation.
 */
export class Repository {
  private readonly storage: JournaledStorage;
  private readonly queue = new WriteQueue();
  private openedGeneration: Generation | undefined;

  constructor(backend: KeyValueStorage, corruptionHandler: CorruptionHandler) {
    this.storage = new JournaledStorage(backend, corruptionHandler);
  }

  readProgress(): Promise<Progress> {
    return this.runOperation(readProgress);
  }

  readReviewHistory(card: Card, limit: number): Promise<ReviewLog[]> {
    return this.runOperation((generation) => readReviewHistory(generation, card, limit));
  }

  readSnapshot(onProgress?: CompletionListener): Promise<ProgressSnapshot> {
    return this.runOperation((generation) => readSnapshot(generation, onProgress));
  }

  readEntitlement(): Promise<Entitlement> {
    return this.runOperation(async () => {
      const validate = createValidator(entitlementSchema);
      const [entitlement] = await this.storage.readValues([ENTITLEMENT_KEY], validate);
      return entitlement ?? NO_ENTITLEMENT;
    });
  }

  readDefinitions(wordId: string): Promise<DefinitionCache | undefined> {
    return this.runOperation((generation) =>
      generation.readRecord(`definitions:${wordId}`, createValidator(definitionCacheSchema)),
    );
  }

  saveChange(change: ProgressChange): Promise<void> {
    return this.queue.enqueueWrites(
      splitChange(change).map((part) =>
        this.createTransaction((generation) => prepareChangeWrites(generation, part)),
      ),
    );
  }

  saveEntitlement(entitlement: Entitlement): Promise<void> {
    return this.queue.enqueueWrites([
      this.createTransaction(() => [[ENTITLEMENT_KEY, serializeValue(entitlement)]]),
    ]);
  }

  saveDefinitions(entry: DefinitionCache): Promise<void> {
    return this.queue.enqueueWrites([
      this.createTransaction((generation) => [
        generation.prepareRecordWrite(`definitions:${entry.wordId}`, entry),
      ]),
    ]);
  }

  retryWrites(): Promise<void> {
    return this.queue.enqueueWrites([]);
  }

  /** Replaces all progress and returns it. If it rejects, the old progress is unchanged. */
  replaceProgress(snapshot: ProgressSnapshot, onProgress?: CompletionListener): Promise<Progress> {
    return this.runOperation(async (generation) => {
      // A stored pointer keeps an interrupted replacement from being taken for the current data.
      await this.commitPointer(generation);
      await this.deleteOtherGenerations(generation);
      const nextGeneration = new Generation(this.storage, generation.number + 1);
      await writeSnapshot(this.storage, nextGeneration, snapshot, onProgress);
      const progress = await readProgress(nextGeneration);
      await this.commitPointer(nextGeneration);
      this.openedGeneration = nextGeneration;
      return progress;
    });
  }

  /** Deletes the generation that an import or erase replaced, or left incomplete. */
  deleteStaleGenerations(): Promise<void> {
    return this.runOperation((generation) => this.deleteOtherGenerations(generation));
  }

  private runOperation<Result>(
    operation: (generation: Generation) => Promise<Result>,
  ): Promise<Result> {
    return this.queue.runAfterWrites(async () => operation(await this.openGeneration()));
  }

  private createTransaction(
    prepareWrites: (generation: Generation) => Write[] | Promise<Write[]>,
  ): () => Promise<void> {
    return async () => {
      const writes = await prepareWrites(await this.openGeneration());
      if (writes.length > 0) {
        await this.storage.commitWrites(writes);
      }
    };
  }

  private async openGeneration(): Promise<Generation> {
    if (!this.openedGeneration) {
      await this.storage.recoverJournal();
      const [pointer] = await this.storage.readValues([POINTER_KEY], validatePointer);
      const number = pointer ?? inferGenerationNumber(await this.storage.listKeys());
      this.openedGeneration = new Generation(this.storage, number);
    }
    return this.openedGeneration;
  }

  private commitPointer(generation: Generation): Promise<void> {
    return this.storage.commitWrites([[POINTER_KEY, serializeValue(generation.number)]]);
  }

  private async deleteOtherGenerations({ number }: Generation): Promise<void> {
    const currentPrefix = getRecordKey(number, '');
    const staleKeys = (await this.storage.listKeys()).filter(
      (key) => !key.startsWith(currentPrefix) && parseGeneration(key) !== undefined,
    );
    await this.storage.writeUnjournaled(staleKeys.map((key) => [key, null]));
  }
}
