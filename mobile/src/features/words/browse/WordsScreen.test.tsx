import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { loadLevel } from '@/content/words';
import { MAX_QUERY_LENGTH } from '@/domain/search/searchWords';
import type { AppStores } from '@/stores/createStores';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { advanceTimers, renderApp, seedLearner } from '../../../../test/renderApp';
import {
  completeSession,
  getProgress,
  getWordCard,
  launchStores,
  listCards,
} from '../../../../test/stores';
import { pressControls } from '../../../../test/pressControls';

// Jest has no layout engine. These sizes make FlashList mount a few rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 300 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 300 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

const [FIRST_WORD, SECOND_WORD] = [loadLevel(1)[0]!, loadLevel(1)[1]!];
const FIRST_ROW = new RegExp(`^${FIRST_WORD.spelling}, `);
const SECOND_ROW = new RegExp(`^${SECOND_WORD.spelling}, `);

async function openWords(arrange?: (stores: AppStores) => unknown) {
  const services = createFakeServices();
  await seedLearner(services, arrange);
  const app = await renderApp(services, '/words');
  await advanceTimers(100);
  return { ...app, services };
}

function getSearchField() {
  return screen.getByLabelText('Search Korean or English');
}

async function typeQuery(query: string) {
  fireEvent.changeText(getSearchField(), query);
  await advanceTimers(100);
}

function countKnownCards(stores: AppStores) {
  return listCards(stores).filter((card) => card.state === 'known').length;
}

describe('search and filters', () => {
  it('shows all words as new when there is no progress', async () => {
    await openWords();

    await pressControls('New');

    expect(screen.getByText('10,635 words')).toBeOnTheScreen();
    expect(screen.getByLabelText(FIRST_ROW)).toHaveAccessibleName(/New$/);
  });

  it('finds a word by spelling, spoken form, romanization and meaning', async () => {
    await openWords();

    for (const query of ['학교'.normalize('NFD'), '학꾜', 'hakgyo', ' SCHOOL ']) {
      await typeQuery(query);
      expect(screen.getByLabelText(/^학교, school/)).toBeOnTheScreen();
    }
  });

  it('limits the query length, and clears a query that has no match', async () => {
    await openWords();
    await typeQuery('x'.repeat(5000));
    expect(screen.getByText('No matches')).toBeOnTheScreen();

    await pressControls('Clear search');

    expect(getSearchField()).toHaveProp('maxLength', MAX_QUERY_LENGTH);
    expect(screen.getByText('10,635 words')).toBeOnTheScreen();
  });

  it('combines the level filter with the state filter', async () => {
    await openWords((stores) => stores.progressStore.getState().markWordsKnown(['1', '2', '800']));

    await pressControls('Level 1', 'Known');

    expect(screen.getByText('2 words')).toBeOnTheScreen();
  });

  it('leads from a state with no words back to the level', async () => {
    await openWords();

    await pressControls('Level 2', 'Relearning', 'Show all of level 2');

    expect(screen.getByText('1,100 words')).toBeOnTheScreen();
  });

  it('offers to search all words when a filter hides the match', async () => {
    await openWords();
    await pressControls('Known');
    await typeQuery('학교');

    await pressControls('Search all words');

    expect(screen.getByLabelText(/^학교, school/)).toBeOnTheScreen();
  });

  it('shows a change made in Word detail after one Back, even if the row was tapped twice', async () => {
    const { getPathname } = await openWords();
    const row = screen.getByLabelText(FIRST_ROW);
    fireEvent.press(row);
    fireEvent.press(row);
    await advanceTimers(100);

    await pressControls('Mark as known', 'Back');

    expect(getPathname()).toBe('/words');
    expect(screen.getByLabelText(FIRST_ROW)).toHaveAccessibleName(/Known$/);
  });
});

describe('selection', () => {
  it('starts on a long press and stores the selected words as known', async () => {
    const { services } = await openWords();

    fireEvent(screen.getByLabelText(FIRST_ROW), 'longPress');
    await pressControls(SECOND_ROW, 'Mark 2 as known');

    const stores = await launchStores(services);
    expect(getWordCard(stores, FIRST_WORD.id).state).toBe('known');
    expect(getWordCard(stores, SECOND_WORD.id).state).toBe('known');
    expect(screen.getByText('2 words marked as known')).toBeOnTheScreen();
  });

  it('selects all results except those already known or deselected', async () => {
    const { stores } = await openWords(({ progressStore }) =>
      progressStore.getState().markWordsKnown([SECOND_WORD.id]),
    );

    await pressControls('Level 1', 'Select', 'Select all results', FIRST_ROW, 'Mark 733 as known');

    expect(countKnownCards(stores)).toBe(734);
    expect(getWordCard(stores, FIRST_WORD.id).state).toBe('new');
  });

  it('restores every card exactly on undo, schedules included', async () => {
    const { services, stores } = await openWords(completeSession);
    const previousCards = getProgress(stores).cards;

    await pressControls('Level 1', 'Select', 'Select all results', 'Mark 735 as known', 'Undo');

    expect(getProgress(await launchStores(services)).cards).toEqual(previousCards);
    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('withdraws the undo after an erase', async () => {
    const { stores } = await openWords(completeSession);
    await pressControls('Select', FIRST_ROW, 'Mark 1 as known');

    await act(() => stores.progressStore.getState().eraseProgress());

    expect(screen.queryByText('Undo')).toBeNull();
  });

  it('ends with nothing marked on Android back, or on Cancel on iOS', async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    const { stores } = await openWords();
    await pressControls('Select', FIRST_ROW);

    if (Platform.OS === 'android') {
      const handleBackPress = addListener.mock.lastCall![1] as () => boolean;
      act(() => void handleBackPress());
    } else {
      await pressControls('Cancel');
    }

    expect(screen.getByLabelText('Select')).toBeOnTheScreen();
    expect(countKnownCards(stores)).toBe(0);
  });
});
