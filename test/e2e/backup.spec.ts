import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

import { downloadBackup, restoreIntoEmptyApp } from './support/backupActions';
import { expect, test } from './support/test';

/** Storage lists its keys in no fixed order, so the recipes are compared as a set. */
function readRecipesAndPhotos(path: string) {
  const extract = (pattern: string) => execFileSync('unzip', ['-p', path, pattern]);
  return {
    recipes: new Set(JSON.parse(extract('recipes/1.json').toString())),
    photos: extract('photos/*'),
  };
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

  expect(readRecipesAndPhotos(secondPath)).toEqual(readRecipesAndPhotos(firstPath));
});

test('restores a backup that Info-ZIP compressed again inside a directory', async ({ page }) => {
  await restoreIntoEmptyApp(page, join(__dirname, '../fixtures/backup-recompressed.zip'));

  await expect(page.getByText('ガンダム Jäger')).toBeVisible();
});
