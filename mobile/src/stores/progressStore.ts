import { createStore, type StoreApi } from 'zustand/vanilla';

import { adjustLetterMissCounts } from '@/domain/course/lessonProgress';
import {
  applyProgressChange,
  createEmptyProgress,
  getCard,
  getMoment,
  getPackedCard,
  getWordState,
  type CardTable,
  type Progress,
  type ProgressChange,
} from '@/domain/progress/progress';
import { recordLessonAttempt, type LessonAttempt } from '@/domain/progress/recordLessonAttempt';
import type { Settings } from '@/domain/progress/settings';
import { resetCard } from '@/domain/scheduling/card';
import { markCardKnown, packCard } from '@/domain/scheduling/packedCard';
import type { Moment } from '@/domain/time/studyDay';
import {
  createEmptySnapshot,
  type CompletionListener,
  type ProgressSnapshot,
} from '@/storage/snapshot';

import type { AppServices } from './AppServices';
import type { StorageStore } from './storageStore';

type ChangeFactory = (progress: Progress, now: Moment) => ProgressChange;

/**
 * A change shows at once and is stored in the background; a failed write appears in the storage
 * store. Changes requested while progress is loading or being replaced wait for the result.
 */
export interface ProgressState {
  status: 'loading' | 'ready' | 'replacing';
  progress: Progress;
  getNow(): Moment;
  /** Rejects if storage cannot be read. Nothing is written until a later call succeeds. */
  loadProgress(): Promise<void>;
  changeProgress(createChange: ChangeFactory): void;
  updateSettings(settings: Partial<Omit<Settings, 'freeSessionUsed'>>): void;
  saveLessonAttempt(attempt: LessonAttempt): void;
  adjustLetterMisses(letters: readonly string[], delta: number): void;
  markWordsKnown(wordIds: readonly string[]): void;
  /** Both "unmark" and "reset progress": the card becomes new and keeps its history. */
  resetWord(wordId: string): void;
  /** Reverts `markWordsKnown`, given the table before it. Skips any word that is no longer known. */
  restoreMarkedCards(wordIds: readonly string[], previousCards: CardTable): void;
  /** Rejects, with nothing changed, if a write fails. */
  importProgress(snapshot: ProgressSnapshot, onProgress?: CompletionListener): Promise<void>;
  /** Keeps the settings and the entitlement. Rejects, with nothing changed, if a write fails. */
  eraseProgress(): Promise<void>;
}

export type ProgressStore = StoreApi<ProgressState>;

export function createProgressStore(
  { clock, crashReporter }: AppServices,
  storageStore: StorageStore,
): ProgressStore {
  const { repository, trackWrite } = storageStore.getState();
  const deferredChanges: ChangeFactory[] = [];

  return createStore<ProgressState>((set, get) => {
    function resumeChanges(progress: Progress): void {
      set({ status: 'ready', progress });
      deferredChanges.splice(0).forEach(get().changeProgress);
    }

    function deleteStaleData(): Promise<void> {
      // The next launch repeats this, so a failure needs no action from the learner.
      return repository.deleteStaleGenerations().catch(crashReporter.reportError);
    }

    return {
      status: 'loading',
      progress: createEmptyProgress(),

      getNow: () => getMoment(get().progress, clock.getTime(), clock.timeZone),

      async loadProgress() {
        resumeChanges(await repository.readProgress());
        void deleteStaleData();
      },

      changeProgress(createChange) {
        const { status, progress, getNow } = get();
        if (status !== 'ready') {
          deferredChanges.push(createChange);
          return;
        }
        const change = createChange(progress, getNow());
        // Queued before subscribers run, so that a change they make is stored after this one.
        void trackWrite(repository.saveChange(change));
        set({ progress: applyProgressChange(progress, change) });
      },

      updateSettings: (settings) =>
        get().changeProgress((progress) => ({ settings: { ...progress.settings, ...settings } })),

      saveLessonAttempt: (attempt) =>
        get().changeProgress((progress, now) => recordLessonAttempt(progress, attempt, now)),

      adjustLetterMisses: (letters, delta) =>
        get().changeProgress(({ course }) => ({
          course: adjustLetterMissCounts(course, letters, delta),
        })),

      markWordsKnown: (wordIds) =>
        get().changeProgress(({ cards }) => ({
          cards: wordIds.map((wordId) => markCardKnown(getPackedCard(cards, wordId))),
        })),

      resetWord: (wordId) =>
        get().changeProgress(({ cards }) => ({
          cards: [packCard(resetCard(getCard(cards, wordId)))],
        })),

      restoreMarkedCards: (wordIds, previousCards) =>
        get().changeProgress(({ cards }) => ({
          cards: wordIds
            .filter((wordId) => getWordState(cards, wordId) === 'known')
            .map((wordId) => getPackedCard(previousCards, wordId)),
        })),

      async importProgress(snapshot, onProgress) {
        const { status, progress } = get();
        if (status !== 'ready') {
          throw new Error(`Cannot replace progress while status is "${status}".`);
        }
        const freeSessionUsed =
          progress.settings.freeSessionUsed || snapshot.settings.freeSessionUsed;
        const settings = { ...snapshot.settings, freeSessionUsed };
        set({ status: 'replacing' });
        try {
          resumeChanges(await repository.replaceProgress({ ...snapshot, settings }, onProgress));
        } catch (error) {
          resumeChanges(progress);
          throw error;
        } finally {
          await deleteStaleData();
        }
      },

      eraseProgress: () => get().importProgress(createEmptySnapshot(get().progress.settings)),
    };
  });
}
