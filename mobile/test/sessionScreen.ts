import { fireEvent, screen } from '@testing-library/react-native';

import { getWord } from '@/content/words';
import type { AppStores } from '@/stores/createStores';

import { pressButton } from './renderApp';
import { getCurrentWordId } from './stores';

export function getCurrentWord(stores: AppStores) {
  return getWord(getCurrentWordId(stores)!);
}

export function isBuildCardShown() {
  return screen.queryByRole('button', { name: 'Build it from memory' }) !== null;
}

export function placeBlocks(blocks: readonly string[]) {
  for (const block of blocks) {
    fireEvent.press(screen.getAllByLabelText(block)[0]!);
  }
}

/** A Build card opens with its answer already shown. */
export async function revealCard() {
  if (!isBuildCardShown()) {
    await pressButton('Show answer');
  }
}

/** Answers a revealed card so that it is graded Good. */
export async function passRevealedCard(stores: AppStores) {
  if (!isBuildCardShown()) {
    await pressButton(/^Good/);
    return;
  }
  await pressButton('Build it from memory');
  placeBlocks(getCurrentWord(stores).syllables);
  await pressButton('Check');
  await pressButton('Continue');
}

/** Passes every remaining card and returns the words in the order shown. */
export async function passRemainingCards(stores: AppStores) {
  const words = [];
  while (getCurrentWordId(stores)) {
    words.push(getCurrentWord(stores));
    await revealCard();
    await passRevealedCard(stores);
  }
  return words;
}
