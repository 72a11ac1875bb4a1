import { fireEvent, screen } from '@testing-library/react-native';

import { createBillingServices } from '../billingServices';
import { pressButton, renderApp, seedLearner } from '../renderApp';
import { passRemainingCards } from '../sessionScreen';
import { completeSession } from '../stores';

it('opens Upgrade with three options after the free session, and keeps the lessons open', async () => {
  const services = createBillingServices();
  await seedLearner(services);
  const app = await renderApp(services);
  await pressButton('Start session');
  await pressButton('Start my free session');
  await passRemainingCards(app.stores);
  await pressButton('Back to Home');

  await pressButton('Start session');

  expect(app.getPathname()).toBe('/upgrade');
  const options = await screen.findAllByRole('radio');
  expect(options.map((option) => option.props.accessibilityLabel)).toEqual([
    'Monthly, $4.99 per month',
    'Yearly, $29.99 per year',
    'Lifetime, $69.99 once',
  ]);

  await pressButton('Close');
  fireEvent.press(screen.getByLabelText('Course'));
  await pressButton(/First vowels/);
  expect(app.getPathname()).toBe('/lesson/1');
});

it.each(['/session', '/session?mode=reviews'])('sends the deep link %s to Upgrade', async (url) => {
  const services = createBillingServices();
  await seedLearner(services, completeSession);

  const app = await renderApp(services, url);

  expect(await screen.findByText('Buy yearly')).toBeOnTheScreen();
  expect(app.getPathname()).toBe('/upgrade');
  expect(app.stores.sessionStore.getState().session).toBeNull();
});
