import type { Page } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { expect, test } from './support/test';

function clickButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function downloadBackup(page: Page, fileName: string) {
  await clickButton(page, 'Settings');
  await clickButton(page, /^Back up to a file/);
  const download = page.waitForEvent('download');
  await clickButton(page, 'Create backup');

  const path = test.info().outputPath(fileName);
  await (await download).saveAs(path);
  return path;
}

async function restoreIntoEmptyApp(page: Page, path: string) {
  await page.goto('/');
  await clickButton(page, 'Settings');
  await clickButton(page, 'Restore from a file');
  const fileChooser = page.waitForEvent('filechooser');
  await clickButton(page, 'Choose a file');
  await (await fileChooser).setFiles(path);

  await expect(page.getByText(/^\d+\snew$/).first()).toBeVisible();
  await clickButton(page, 'Restore');
  await clickButton(page, 'Open journal');
}

function readRecipesAndPhotos(path: string) {
  return execFileSync('unzip', ['-p', path, 'recipes/*', 'photos/*'], { maxBuffer: 50e6 });
}

test('downloads a ZIP that unzip verifies', async ({ page }) => {
  await page.goto('/?sample');

  const path = await downloadBackup(page, 'sample.zip');

  expect(execFileSync('unzip', ['-t', path]).toString()).toContain('No errors detected');
});

test('restores identical recipes and photos into an empty app', async ({ page }) => {
  await page.goto('/?sample');
  const firstPath = await downloadBackup(page, 'sample.zip');

  await restoreIntoEmptyApp(page, firstPath);
  const secondPath = await downloadBackup(page, 'restored.zip');

  expect(readRecipesAndPhotos(secondPath).equals(readRecipesAndPhotos(firstPath))).toBe(true);
});

test('restores a backup that Info-ZIP compressed again inside a directory', async ({ page }) => {
  await restoreIntoEmptyApp(page, join(__dirname, '../fixtures/backup-recompressed.zip'));

  await expect(page.getByText('ガンダム Jäger')).toBeVisible();
});
