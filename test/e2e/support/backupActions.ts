import type { FileChooser, Page } from '@playwright/test';

import { clickButton, clickButtons } from './actions';
import { test } from './test';

/** Returns the path of the downloaded backup. */
export async function downloadBackup(page: Page, fileName = 'backup.zip') {
  await clickButtons(page, ['Settings', /^Back up to a file/]);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Create backup');

  const path = test.info().outputPath(fileName);
  await (await download).saveAs(path);
  return path;
}

export async function chooseBackupFile(page: Page, file: Parameters<FileChooser['setFiles']>[0]) {
  await clickButtons(page, ['Settings', 'Restore from a file']);
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (await fileChooser).setFiles(file);
}

export async function restoreIntoEmptyApp(page: Page, path: string) {
  await page.goto('/');
  await chooseBackupFile(page, path);
  await clickButtons(page, ['Restore', 'Open journal']);
}
