import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { loadLevel } from '@/content/words';
import type { Grade } from '@/domain/scheduling/card';
import type { AppStores } from '@/stores/createStores';

import { createFakeServices } from '../../../../test/fakes/createFakeServices';
import { advanceTimers, pressElement, renderApp, seedLearner } from '../../../../test/renderApp';
import {
  getWordCard,
  gradeCurrentCard,
  grantLifetime,
  launchStores,
  readSnapshot,
} from '../../../../test/stores';
import { pressControls } from '../../../../test/pressControls';

const FIRST_WORD = loadLevel(1)[0]!;
const findBySpelling = (spelling: string) =>
  loadLevel(1).find((word) => word.spelling === spelling)!;

/** Grades `FIRST_WORD`, which heads the queue while it is the only card and is new or due. */
function gradeFirstWord(stores: AppStores, grade: Grade) {
  stores.sessionStore.getState().startSession(false);
  gradeCurrentCard(stores, grade);
  stores.sessionStore.getState().closeSession();
}

/** The grades are a year apart, so that `FIRST_WORD` is due for each. */
async function openWord(wordId: string, grades: Grade[] = []) {
  const services = createFakeServices();
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    grades.forEach((grade, index) => {
      services.clock.advanceDays(index === 0 ? 0 : 366);
      gradeFirstWord(stores, grade);
    });
  });
  const app = await renderApp(services, `/word/${wordId}`);
  await advanceTimers(100);
  return { ...app, services };
}

async function runAction(action: () => unknown) {
  await act(async () => void (await action()));
  await advanceTimers(100);
}

function listShownGrades() {
  return screen.queryAllByText(/^(Again|Hard|Good|Easy)$/).map((text) => text.props.children);
}

describe('content', () => {
  it('shows every field of the word', async () => {
    const word = findBySpelling('학교');
    await openWord(word.id);

    expect(screen.getByRole('heading', { name: '학교' })).toBeOnTheScreen();
    const expectedTexts = ['[학꾜]', 'hakgyo', '學校', 'school', 'noun', 'TOPIK level 1'];
    for (const text of [...expectedTexts, word.example.english, 'Why it sounds this way']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  it('shows the not-found screen for an id outside the list', async () => {
    await openWord('1e1');

    expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  });

  it('lists more of a word family on request', async () => {
    await openWord(findBySpelling('학교').id);
    const rowCount = screen.getAllByText(/^Level \d$/).length;

    await pressControls('More words with 학');

    expect(screen.getAllByText(/^Level \d$/)).toHaveLength(rowCount + 10);
  });

  it('opens a word of the family and returns from it', async () => {
    const { id } = findBySpelling('학교');
    const { getPathname } = await openWord(id);

    await pressControls(/^학생, /);
    expect(getPathname()).toBe(`/word/${findBySpelling('학생').id}`);
    await pressControls('Back');

    expect(getPathname()).toBe(`/word/${id}`);
  });
});

describe('actions', () => {
  it('marks a word as known, and unmarks it to new', async () => {
    const { services } = await openWord(FIRST_WORD.id);

    await pressControls('Mark as known');
    expect(getWordCard(await launchStores(services), FIRST_WORD.id).state).toBe('known');
    await pressControls('Unmark as known');

    expect(getWordCard(await launchStores(services), FIRST_WORD.id).state).toBe('new');
  });

  it('tells a screen reader the state that an action leads to', async () => {
    await openWord(FIRST_WORD.id);

    await pressControls('Mark as known');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('사랑: Known');
  });

  it('restores the due date when the marking of a scheduled word is undone', async () => {
    await openWord(FIRST_WORD.id, ['easy']);

    await pressControls('Mark as known', 'Undo');

    expect(screen.getByText('Due on Mar 9, 2027')).toBeOnTheScreen();
  });

  it('does not unmark a word on the second tap of a double tap', async () => {
    const { stores } = await openWord(FIRST_WORD.id);

    await pressElement(screen.getByLabelText('Mark as known'));
    fireEvent.press(screen.getByLabelText('Unmark as known'));

    expect(getWordCard(stores, FIRST_WORD.id).state).toBe('known');
  });

  it('changes nothing when a reset is declined', async () => {
    const { stores } = await openWord(FIRST_WORD.id, ['easy']);

    await pressControls('Reset progress', 'Keep my progress');

    expect(getWordCard(stores, FIRST_WORD.id).state).toBe('review');
  });

  it('makes the card new and keeps its history when a reset is confirmed', async () => {
    const { stores } = await openWord(FIRST_WORD.id, ['easy']);

    await pressControls('Reset progress', 'Reset this word');

    expect(getWordCard(stores, FIRST_WORD.id)).toMatchObject({ state: 'new', reps: 0 });
    expect(listShownGrades()).toEqual(['Easy']);
  });
});

describe('review history', () => {
  const SIX_GRADES: Grade[] = ['easy', 'good', 'good', 'good', 'again', 'hard'];

  it('shows the newest five reviews, and the rest after "Show earlier"', async () => {
    await openWord(FIRST_WORD.id, SIX_GRADES);
    expect(listShownGrades()).toHaveLength(5);

    await pressControls('Show earlier');

    expect(listShownGrades()).toEqual(['Hard', 'Again', 'Good', 'Good', 'Good', 'Easy']);
    expect(screen.queryByText('Show earlier')).toBeNull();
  });

  it('follows a grade, an erase and an import', async () => {
    const { stores } = await openWord(FIRST_WORD.id);
    const { eraseProgress, importProgress } = stores.progressStore.getState();

    await runAction(() => gradeFirstWord(stores, 'good'));
    expect(listShownGrades()).toEqual(['Good']);
    const snapshot = await readSnapshot(stores);

    await runAction(eraseProgress);
    expect(screen.getByText(/^No reviews yet/)).toBeOnTheScreen();

    // The same review id and time as in `snapshot`.
    await runAction(() => gradeFirstWord(stores, 'easy'));
    expect(listShownGrades()).toEqual(['Easy']);

    await runAction(() => importProgress(snapshot));
    expect(listShownGrades()).toEqual(['Good']);
  });

  it('shows a failed read and recovers on "Try again"', async () => {
    const { services, stores } = await openWord(FIRST_WORD.id);
    const { repository } = stores.storageStore.getState();
    jest.spyOn(repository, 'readReviewHistory').mockRejectedValueOnce(new Error(FIRST_WORD.id));
    await runAction(() => gradeFirstWord(stores, 'good'));
    expect(screen.getByText('Couldn’t open the history')).toBeOnTheScreen();

    await pressControls('Try again');

    expect(listShownGrades()).toEqual(['Good']);
    expect(services.crashReporter.reportError.mock.calls).toEqual([
      [new Error('Reading the review history failed.')],
    ]);
  });
});
