import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { getCurrentWord, isBuildCardShown, placeBlocks } from '../sessionScreen';
import { grantLifetime, readReviews } from '../stores';

async function openThreeSyllableBuild() {
  const services = createFakeServices();
  await seedLearner(services, grantLifetime);
  const { stores } = await renderApp(services, '/session');
  while (!isBuildCardShown() || new Set(getCurrentWord(stores).syllables).size !== 3) {
    await pressButton('Already know this');
  }
  await pressButton('Build it from memory');
  return { stores, word: getCurrentWord(stores) };
}

it('logs blocks in the right order as good with kind build', async () => {
  const { stores, word } = await openThreeSyllableBuild();

  placeBlocks(word.syllables);
  await pressButton('Check');

  expect(await readReviews(stores)).toMatchObject([
    { wordId: word.id, grade: 'good', kind: 'build' },
  ]);
});

it('logs a wrong order as again and shows the right one', async () => {
  const { stores, word } = await openThreeSyllableBuild();

  placeBlocks([...word.syllables].reverse());
  await pressButton('Check');

  expect(await readReviews(stores)).toMatchObject([{ grade: 'again', kind: 'build' }]);
  expect(screen.getByText(`The right order is ${word.syllables.join(' · ')}.`)).toBeOnTheScreen();
});

it('takes a placed block back before Check', async () => {
  const { word } = await openThreeSyllableBuild();
  placeBlocks(word.syllables);

  await pressButton(`${word.syllables[2]}, placed 3 of 3`);

  expect(screen.getByRole('button', { name: 'Check' })).toBeDisabled();
});

it('hides the spelling while building', async () => {
  const { word } = await openThreeSyllableBuild();

  expect(screen.queryByText(word.spelling)).toBeNull();
});
