import type { Progress } from '@/domain/progress/progress';
import { createSeededRandom, type RandomSource } from '@/domain/random';
import type { Grade } from '@/domain/scheduling/card';
import type { ProgressSnapshot } from '@/storage/snapshot';
import type { AppStores } from '@/stores/createStores';

import { createFakeServices } from '../fakes/createFakeServices';
import { FakeClock } from '../fakes/FakeClock';
import { UnreliableStorage } from '../fakes/UnreliableStorage';
import {
  getProgress,
  grantLifetime,
  launchStores,
  readReviews,
  readSnapshot,
  waitForWrites,
} from '../stores';

export const NEW_PER_DAY = 10;
const FAULT_PROBABILITY = 0.02;

/** What the model itself remembers of a grade, independently of the app's records. */
export interface ModelReview {
  wordId: string;
  grade: Grade;
  reviewedAt: number;
  studyDay: number;
  wasNew: boolean;
}

interface Checkpoint {
  progress: Progress;
  reviews: readonly ModelReview[];
}

function getReviewKey({ wordId, grade, reviewedAt }: Omit<ModelReview, 'studyDay' | 'wasNew'>) {
  return `${wordId} ${grade} ${reviewedAt}`;
}

/** Runs the real stores on unreliable storage, and tracks the states that a restart may find. */
export class DurabilityModel {
  readonly clock = new FakeClock();
  readonly random: RandomSource;
  reviews: readonly ModelReview[] = [];
  backup: { snapshot: ProgressSnapshot; reviews: readonly ModelReview[] } | undefined;
  stores!: AppStores;
  storage: UnreliableStorage;
  /** The last acknowledged state, then each later one. */
  private checkpoints: Checkpoint[] = [];

  constructor(seed: number) {
    this.random = createSeededRandom(seed);
    this.storage = new UnreliableStorage([], this.random);
  }

  async install() {
    await this.launch();
    await grantLifetime(this.stores);
    this.checkpoints = [{ progress: getProgress(this.stores), reviews: [] }];
  }

  pickItem<Item>(items: readonly Item[]) {
    return items[Math.floor(this.random() * items.length)]!;
  }

  async runAction(action: (model: DurabilityModel) => unknown) {
    this.storage.faultProbability = FAULT_PROBABILITY;
    await action(this);
    const checkpoint = { progress: getProgress(this.stores), reviews: this.reviews };
    this.checkpoints.push(checkpoint);
    // Not waiting lets several changes queue up, as fast taps on slow storage do.
    if (this.random() < 0.7 && (await waitForWrites(this.stores))) {
      this.checkpoints = [checkpoint];
    }
    if (this.storage.isKilled) {
      await this.restart();
    }
  }

  async saveBackup() {
    const snapshot = await readSnapshot(this.stores).catch(() => undefined);
    this.backup = snapshot ? { snapshot, reviews: this.reviews } : this.backup;
  }

  /** Kills the process, launches again, and asserts that storage holds one whole checkpoint. */
  async restart() {
    this.storage.isKilled = true;
    await waitForWrites(this.stores);
    this.storage = new UnreliableStorage(this.storage.values, this.random);
    await this.launch();

    const serializedProgress = JSON.stringify(getProgress(this.stores));
    const storedReviewKeys = (await readReviews(this.stores)).map(getReviewKey).join();
    const checkpoint = this.checkpoints.findLast(
      ({ progress, reviews }) =>
        reviews.map(getReviewKey).join() === storedReviewKeys &&
        JSON.stringify(progress) === serializedProgress,
    );
    expect(checkpoint).toBeDefined();
    expect(this.stores.storageStore.getState().hasCorruptData).toBe(false);
    this.checkpoints = [checkpoint!];
    this.reviews = checkpoint!.reviews;
  }

  private async launch() {
    const { clock, storage } = this;
    this.stores = await launchStores(createFakeServices({ clock, storage }));
  }
}
