import { NO_ENTITLEMENT } from '@/domain/entitlement/entitlement';
import { getCard } from '@/domain/progress/progress';
import type { Settings } from '@/domain/progress/settings';
import type { Grade } from '@/domain/scheduling/card';
import { unpackCard } from '@/domain/scheduling/packedCard';
import { getTodaySummary } from '@/domain/statistics/todaySummary';
import { reviewTable } from '@/storage/tables';
import type { AppServices } from '@/stores/AppServices';
import { createStores, hydrateStores, type AppStores } from '@/stores/createStores';

import { createFakeServices } from './fakes/createFakeServices';

/** Launches the real stores on `services`. Calling it again with the same services is a restart. */
export async function launchStores(services: AppServices) {
  const stores = createStores(services);
  await hydrateStores(stores);
  await waitForWrites(stores);
  return stores;
}

export function waitForWrites(stores: AppStores) {
  return stores.storageStore.getState().retryWrites();
}

export function getProgress(stores: AppStores) {
  return stores.progressStore.getState().progress;
}

export function getWordCard(stores: AppStores, wordId: string) {
  return getCard(getProgress(stores).cards, wordId);
}

export function listCards(stores: AppStores) {
  return getProgress(stores)
    .cards.filter((card) => card !== undefined)
    .map(unpackCard);
}

export function getToday(stores: AppStores) {
  return getTodaySummary(getProgress(stores), stores.progressStore.getState().getNow());
}

export function readSnapshot(stores: AppStores) {
  return stores.storageStore.getState().repository.readSnapshot();
}

export async function readReviews(stores: AppStores) {
  return (await readSnapshot(stores)).reviews.map(reviewTable.decodeRow);
}

export async function grantLifetime(stores: AppStores) {
  const entitlement = { ...NO_ENTITLEMENT, product: 'lifetime', active: true } as const;
  stores.entitlementStore.setState({ entitlement });
  await stores.storageStore.getState().repository.saveEntitlement(entitlement);
}

export function getCurrentWordId(stores: AppStores) {
  return stores.sessionStore.getState().session?.queue.current?.wordId;
}

/** Grades the current card and returns its word id. */
export function gradeCurrentCard(stores: AppStores, grade: Grade) {
  const wordId = getCurrentWordId(stores)!;
  const { answerCard, presentationId } = stores.sessionStore.getState();
  answerCard(presentationId, grade);
  return wordId;
}

/** Runs a whole session with Good or Easy on every card, and returns the graded word ids. */
export function completeSession(stores: AppStores, grade: 'good' | 'easy' = 'good') {
  const wordIds: string[] = [];
  stores.sessionStore.getState().startSession(false);
  while (getCurrentWordId(stores)) {
    wordIds.push(gradeCurrentCard(stores, grade));
  }
  stores.sessionStore.getState().closeSession();
  return wordIds;
}

/** Launches the stores of a paying learner on fresh fake services. */
export async function launchPaidLearner(settings: Partial<Settings> = {}) {
  const services = createFakeServices();
  const stores = await launchStores(services);
  await grantLifetime(stores);
  stores.progressStore.getState().updateSettings(settings);
  await waitForWrites(stores);
  const { clock, storage } = services;
  return { services, stores, clock, storage, sessionActions: stores.sessionStore.getState() };
}
