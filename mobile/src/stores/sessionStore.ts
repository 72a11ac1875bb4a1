import { createStore, type StoreApi } from 'zustand/vanilla';

import { loadLevel } from '@/content/words';
import { getSessionAccess } from '@/domain/entitlement/entitlement';
import { getWordState, type Progress, type ProgressChange } from '@/domain/progress/progress';
import type { Grade } from '@/domain/scheduling/card';
import {
  createSession,
  endSession,
  gradeCard,
  isGradable,
  markNewCardKnown,
  skipUngradableCards,
  type Session,
  type SessionTransition,
} from '@/domain/session/session';
import type { QueueItem } from '@/domain/session/sessionQueue';
import { MINUTE_MS, type Moment } from '@/domain/time/studyDay';

import type { ClockStore } from './clockStore';
import type { EntitlementStore } from './entitlementStore';
import type { ProgressState, ProgressStore } from './progressStore';

const BREAK_OFFER_DURATION_MS = 10 * MINUTE_MS;

export interface SessionState {
  session: Session | null;
  /** Changes each time a card is shown. An answer that carries an older value is ignored. */
  presentationId: number;
  breakOffer: 'pending' | 'visible' | 'dismissed';
  /** Returns false, and starts nothing, when a session needs an upgrade. */
  startSession(isReviewsOnly: boolean): boolean;
  answerCard(presentationId: number, grade: Grade): void;
  markCurrentKnown(presentationId: number): void;
  undoLastAction(): void;
  dismissBreakOffer(): void;
  /** Ends the session and keeps it for the summary. */
  finishSession(): void;
  /** Ends the session, if it is running, and discards it. */
  closeSession(): void;
}

export type SessionStore = StoreApi<SessionState>;

interface Dependencies {
  progressStore: ProgressStore;
  entitlementStore: EntitlementStore;
  clockStore: ClockStore;
}

type CardAction = (
  session: Session,
  item: QueueItem,
  progress: Progress,
  now: Moment,
) => SessionTransition | undefined;

export function createSessionStore({
  progressStore,
  entitlementStore,
  clockStore,
}: Dependencies): SessionStore {
  const { getNow, changeProgress } = progressStore.getState();
  const { getForegroundTime } = clockStore.getState();
  const getProgress = (): Progress => progressStore.getState().progress;
  let presentationStartTime = 0;
  let isSavingOwnChange = false;

  function saveChange(change: ProgressChange): void {
    isSavingOwnChange = true;
    changeProgress(() => change);
    isSavingOwnChange = false;
  }

  return createStore<SessionState>((set, get) => {
    function presentNextCard(nextSession: Session): void {
      const session = skipUngradableCards(nextSession, getProgress(), loadLevel, getNow());
      const isBreakDue =
        get().breakOffer === 'pending' && session.durationMs >= BREAK_OFFER_DURATION_MS;
      presentationStartTime = getForegroundTime();
      set({
        session,
        presentationId: get().presentationId + 1,
        breakOffer: isBreakDue ? 'visible' : get().breakOffer,
      });
      if (!session.queue.current) {
        get().finishSession();
      }
    }

    function actOnCurrentCard(presentationId: number, action: CardAction): void {
      const { session } = get();
      const item = session?.queue.current;
      if (!item || session.record.endedAt !== null || presentationId !== get().presentationId) {
        return;
      }
      const now = getNow();
      const transition = isGradable(getProgress(), item.wordId, now)
        ? action(session, item, getProgress(), now)
        : undefined;
      if (transition) {
        saveChange(transition.change);
      }
      presentNextCard(transition?.session ?? session);
    }

    /** Keeps the session consistent with a change that another screen made, such as Word detail. */
    function followProgress({ status, progress }: ProgressState, previous: ProgressState): void {
      const { session } = get();
      const { cards, dailyTotals } = previous.progress;
      if (!session || isSavingOwnChange) {
        return;
      }
      if (status === 'replacing') {
        set({ session: null, breakOffer: 'pending' });
      } else if (progress.cards !== cards || progress.dailyTotals !== dailyTotals) {
        // Undo restores whole records, so it would also revert that change.
        const nextSession = { ...session, undo: null };
        const item = session.queue.current;
        if (item && !isGradable(progress, item.wordId, getNow())) {
          presentNextCard(nextSession);
        } else {
          set({ session: nextSession });
        }
      }
    }
    progressStore.subscribe(followProgress);

    return {
      session: null,
      presentationId: 0,
      breakOffer: 'pending',

      startSession(isReviewsOnly) {
        get().closeSession();
        const now = getNow();
        const { entitlement } = entitlementStore.getState();
        const { freeSessionUsed } = getProgress().settings;
        const access = getSessionAccess(entitlement, freeSessionUsed, now.timestamp);
        if (access === 'locked') {
          return false;
        }
        const options = { isFree: access === 'free', isReviewsOnly };
        presentNextCard(createSession(getProgress(), loadLevel, options, now));
        return true;
      },

      answerCard: (presentationId, grade) =>
        actOnCurrentCard(presentationId, (session, { wordId, kind }, progress, now) => {
          const durationMs = getForegroundTime() - presentationStartTime;
          return gradeCard(session, progress, { wordId, kind, grade, durationMs }, now);
        }),

      markCurrentKnown: (presentationId) =>
        actOnCurrentCard(presentationId, (session, { wordId }, progress) =>
          getWordState(progress.cards, wordId) === 'new'
            ? markNewCardKnown(session, progress, wordId)
            : undefined,
        ),

      undoLastAction() {
        const undo = get().session?.undo;
        if (undo) {
          saveChange(undo.change);
          presentNextCard(undo.session);
        }
      },

      dismissBreakOffer() {
        presentationStartTime = getForegroundTime();
        set({ breakOffer: 'dismissed' });
      },

      finishSession() {
        const { session, breakOffer } = get();
        if (session?.record.endedAt === null) {
          const transition = endSession(session, getNow());
          saveChange(transition.change);
          set({
            session: transition.session,
            breakOffer: breakOffer === 'visible' ? 'dismissed' : breakOffer,
          });
        }
      },

      closeSession() {
        get().finishSession();
        set({ session: null, breakOffer: 'pending' });
      },
    };
  });
}
