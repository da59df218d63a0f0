import type { Page } from '@playwright/test';

import { clickButton, clickButtons } from './actions';

export async function chooseBackupFile(page: Page, path: string) {
  await clickButtons(page, ['Settings', 'Restore from a file']);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (await fileChooser).setFiles(path);
}
