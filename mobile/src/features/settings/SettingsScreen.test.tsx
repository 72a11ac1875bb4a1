import { screen } from '@testing-library/react-native';

import { createPickedFile, editFixture, VERSION_1_TEXT } from '../../../test/progressFiles';
import { advanceTimers } from '../../../test/renderApp';
import { pressControls } from '../../../test/pressControls';
import { openSettings, typeConfirmation } from '../../../test/settingsScreen';
import { getProgress, getWordCard, readSnapshot } from '../../../test/stores';

async function chooseFile(file: ReturnType<typeof createPickedFile> | undefined) {
  const app = await openSettings();
  const previousValues = new Map(app.services.storage.values);
  app.services.files.pickFile.mockResolvedValue(file);
  await pressControls('Import progress');
  await pressControls('Choose file');
  return { ...app, previousValues };
}

describe('settings', () => {
  it('stores the daily limit and shows its cost at the learner’s pace', async () => {
    const { stores } = await openSettings();

    await pressControls('New words a day');
    await pressControls('20 a day');
    await pressControls('One word more');

    expect((await readSnapshot(stores)).settings.newPerDay).toBe(21);
    expect(screen.getByText('About 22 min a day after a year')).toBeOnTheScreen();
  });

  it.each([
    ['No new words', 'One word fewer', 0, 'Reviews only'],
    ['50 a day', 'One word more', 50, 'About 43 min a day after 7 months'],
  ])('stops the stepper at "%s"', async (preset, stepper, expectedLimit, expectedCost) => {
    const { stores } = await openSettings();

    await pressControls('New words a day');
    await pressControls(preset);
    await pressControls(stepper);

    expect(getProgress(stores).settings.newPerDay).toBe(expectedLimit);
    expect(screen.getByText(expectedCost)).toBeOnTheScreen();
  });

  it('stores the starting level, romanization mode and autoplay', async () => {
    const { stores } = await openSettings();

    await pressControls('Starting level');
    await pressControls('TOPIK 3. Intermediate, 1,655 words.');
    await pressControls('Romanization');
    await pressControls('Never. Hidden on every card.');
    await pressControls('Autoplay audio');

    expect((await readSnapshot(stores)).settings).toMatchObject({
      startLevel: 3,
      romanizationMode: 'never',
      autoplay: false,
    });
  });

  it('opens Upgrade from the current plan', async () => {
    const { getPathname } = await openSettings();

    await pressControls('Lifetime plan');

    expect(getPathname()).toBe('/upgrade');
  });

  it('credits the word list and discloses model-written content in About', async () => {
    await openSettings();

    await pressControls('About Moasori');

    expect(
      screen.getByText(/National Institute of Korean Language.*KOGL Type 1/),
    ).toBeOnTheScreen();
    expect(screen.getByText(/written by an AI model/)).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('shares the progress and then closes the dialog', async () => {
    const { services, stores } = await openSettings();

    await pressControls('Export progress');
    await pressControls('Save or share file');
    await advanceTimers(1000);

    const [, text] = services.files.shareJsonFile.mock.calls[0];
    expect(JSON.parse(text)).toMatchObject(await readSnapshot(stores));
    expect(screen.queryByLabelText('Preparing your file…')).toBeNull();
  });

  it('keeps the dialog open while the share sheet is shown', async () => {
    const { services } = await openSettings();
    services.files.shareJsonFile.mockReturnValue(new Promise(() => undefined));

    await pressControls('Export progress');
    await pressControls('Save or share file');
    await advanceTimers(1000);

    expect(screen.getByLabelText('Preparing your file…')).toBeOnTheScreen();
  });

  it('shows a failure', async () => {
    const { services } = await openSettings();
    services.files.shareJsonFile.mockRejectedValue(new Error('No space left on device.'));

    await pressControls('Export progress');
    await pressControls('Save or share file');

    expect(screen.getByText('Couldn’t export')).toBeOnTheScreen();
  });
});

describe('import', () => {
  it('compares the file with the phone, and changes nothing when cancelled', async () => {
    const { services, previousValues } = await chooseFile(createPickedFile(VERSION_1_TEXT));

    expect(screen.getByLabelText(/^This phone: 10 words, 10 reviews, 1 of 6/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^The file: 6 words, 9 reviews.*Mar 4, 2027/)).toBeOnTheScreen();
    expect(screen.getByText('Some progress will be lost')).toBeOnTheScreen();
    await pressControls('Cancel');

    expect(services.storage.values).toEqual(previousValues);
  });

  it('replaces the progress and settings once confirmed', async () => {
    const { stores } = await chooseFile(createPickedFile(VERSION_1_TEXT));

    await pressControls('Replace progress');
    expect(screen.getByText('Progress imported')).toBeOnTheScreen();
    await pressControls('Done');

    expect(getWordCard(stores, '98').state).toBe('relearning');
    expect(screen.getByLabelText('Romanization')).toHaveAccessibilityValue({ text: 'Always' });
  });

  it('starts again from the first step when reopened', async () => {
    await chooseFile(createPickedFile(VERSION_1_TEXT));

    await pressControls('Cancel');
    await pressControls('Import progress');

    expect(screen.getByLabelText('Choose file')).toBeEnabled();
  });

  it('offers the picker again when it is cancelled', async () => {
    await chooseFile(undefined);

    expect(screen.getByLabelText('Choose file')).toBeEnabled();
  });

  it.each([
    [/It is empty/, createPickedFile('')],
    [/cut short/, createPickedFile(VERSION_1_TEXT.slice(0, -10))],
    [/isn’t a Moasori progress file/, createPickedFile('{"decks":[]}')],
    [/newer version/, createPickedFile(editFixture({ version: 2 }))],
    [
      /list of words is damaged at entry 1/,
      createPickedFile(VERSION_1_TEXT.replace('[45,', '[0,')),
    ],
    [/over 50 MB/, { ...createPickedFile(''), sizeBytes: 50_000_001 }],
  ])('rejects a file with the cause %s and changes nothing', async (expectedCause, file) => {
    const { services, previousValues } = await chooseFile(file);

    expect(screen.getByText('File not recognised')).toBeOnTheScreen();
    expect(screen.getByText(expectedCause)).toBeOnTheScreen();
    expect(services.storage.values).toEqual(previousValues);
    expect(services.crashReporter.reportError).not.toHaveBeenCalled();
  });

  it('disables Cancel while the picker is open', async () => {
    const { services } = await openSettings();
    services.files.pickFile.mockReturnValue(new Promise(() => undefined));

    await pressControls('Import progress');
    await pressControls('Choose file');

    expect(screen.getByLabelText('Cancel')).toBeDisabled();
  });

  it('shows a failure of the picker', async () => {
    const { services } = await openSettings();
    services.files.pickFile.mockRejectedValue(new Error('No activity found.'));

    await pressControls('Import progress');
    await pressControls('Choose file');

    expect(screen.getByText('Couldn’t open your files')).toBeOnTheScreen();
  });

  it('shows a failed write, and succeeds on a retry', async () => {
    const { services } = await chooseFile(createPickedFile(VERSION_1_TEXT));
    services.storage.failWritesAfter(0);

    await pressControls('Replace progress');
    expect(screen.getByText('Couldn’t import')).toBeOnTheScreen();
    services.storage.restoreWrites();
    await pressControls('Replace progress');

    expect(screen.getByText('Progress imported')).toBeOnTheScreen();
  });
});

it('disables Cancel while an erase is running', async () => {
  const { stores } = await openSettings();
  const { repository } = stores.storageStore.getState();
  jest.spyOn(repository, 'replaceProgress').mockReturnValue(new Promise(() => undefined));
  await typeConfirmation('ERASE');

  await pressControls('Erase');

  expect(screen.getByLabelText('Cancel')).toBeDisabled();
});
