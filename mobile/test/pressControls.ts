import { screen } from '@testing-library/react-native';

import { advanceTimers, pressElement } from './renderApp';

/** Long enough for a query to settle and for a dialog to open or close. */
export const SETTLE_DURATION_MS = 500;

/** Presses each control in turn. A lookup by label is faster than one by role on a long list. */
export async function pressControls(...labels: (string | RegExp)[]) {
  for (const label of labels) {
    await pressElement(screen.getByLabelText(label));
    await advanceTimers(SETTLE_DURATION_MS);
  }
}
