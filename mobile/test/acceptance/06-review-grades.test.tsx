import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import {
  completeSession,
  getCurrentWordId,
  getWordCard,
  grantLifetime,
  launchStores,
} from '../stores';

async function gradeReviewCard(gradeLabel: RegExp) {
  const services = createFakeServices();
  await seedLearner(services, async (stores) => {
    await grantLifetime(stores);
    completeSession(stores);
  });
  services.clock.advanceDays(2);
  const { stores } = await renderApp(services);
  await pressButton('Start session');
  const previousCard = getWordCard(stores, getCurrentWordId(stores)!);

  await pressButton('Show answer');
  await pressButton(gradeLabel);

  const storedCard = getWordCard(await launchStores(services), previousCard.wordId);
  return { previousCard, storedCard, time: services.clock.getTime() };
}

it('moves a review card graded Good into the future and adds a repetition', async () => {
  const { previousCard, storedCard, time } = await gradeReviewCard(/^Good/);

  expect(previousCard.state).toBe('review');
  expect(storedCard.due).toBeGreaterThan(time);
  expect(storedCard.reps).toBe(previousCard.reps + 1);
});

it('sets a review card graded Again to relearning and adds a lapse', async () => {
  const { previousCard, storedCard } = await gradeReviewCard(/^Again/);

  expect(storedCard).toMatchObject({ state: 'relearning', lapses: previousCard.lapses + 1 });
});
