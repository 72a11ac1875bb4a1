import type { Locator, Page } from '@playwright/test';

import { closeDialog, getDialog, pressButton } from './appActions';

/** Presses "Choose file" in the import dialog and picks `file`. */
export async function chooseImportFile(page: Page, file: Parameters<Locator['setInputFiles']>[0]) {
  const chooserPromise = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose (another )?file$/);
  await (await chooserPromise).setFiles(file);
}

/** Returns the path of the downloaded progress file. */
export async function exportProgress(page: Page) {
  const downloadPromise = page.waitForEvent('download');
  await pressButton(page, 'Export progress');
  await closeDialog(page, 'Save or share file');
  return (await downloadPromise).path();
}

export async function typeEraseConfirmation(page: Page) {
  await getDialog(page).getByRole('textbox', { name: 'Type ERASE to confirm' }).fill('ERASE');
}
