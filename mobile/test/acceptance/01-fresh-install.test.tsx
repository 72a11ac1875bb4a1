import { screen } from '@testing-library/react-native';

import { createFakeServices } from '../fakes/createFakeServices';
import { pressButton, renderApp } from '../renderApp';

function launchOffline() {
  const services = createFakeServices();
  services.network.setOnline(false);
  return renderApp(services);
}

it('opens Welcome with no sign-in', async () => {
  const app = await launchOffline();

  expect(app.getPathname()).toBe('/welcome');
  expect(screen.getAllByRole('button').map((button) => button.props.accessibilityLabel)).toEqual([
    'Start from the alphabet',
    'I can already read',
  ]);
});

it('shows lesson 1 available and lessons 2 to 6 locked', async () => {
  await launchOffline();

  await pressButton('Start from the alphabet');

  expect(screen.getByLabelText('Lesson 1, First vowels, available')).toBeEnabled();
  for (const lessonId of [2, 3, 4, 5, 6]) {
    expect(screen.getByLabelText(new RegExp(`^Lesson ${lessonId}, .+, locked$`))).toBeDisabled();
  }
});
