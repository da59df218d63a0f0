import type { Page } from '@playwright/test';

import {
  choosePaint,
  clickButton,
  clickButtons,
  clickRadio,
  fillField,
  getResult,
  openRecipe,
  stepValue,
  toggleSwitch,
} from './support/actions';
import { downloadBackup, restoreIntoEmptyApp } from './support/backupActions';
import { expect, test } from './support/test';

async function addColor(page: Page, name: string, swatchName: string) {
  await clickButton(page, 'Add color');
  await fillField(page, 'Color name or code', name);
  await clickRadio(page, swatchName);
  await clickButton(page, 'Save color');
}

test.beforeEach(({ page }) => page.goto('/'));

test('mixes one batch of primer for 20 miniatures', async ({ page }) => {
  await choosePaint(page, 'Vallejo Surface Primer');
  await clickButton(page, /^How to mix it/);

  await clickRadio(page, 'Batch in ml');

  await expect(page.getByRole('group', { name: 'Step 1: Thinner, 2 ml' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Step 2: Paint, 8 ml' })).toBeVisible();
});

test('records a Tamiya camouflage with a 2:1 color mix', async ({ page }) => {
  await choosePaint(page, 'Tamiya X/XF');
  await clickButton(page, 'Save as recipe');
  await fillField(page, 'Name', 'Spitfire');
  await clickButton(page, /^Layer 1/);
  await addColor(page, 'XF-52', 'Earth');
  await addColor(page, 'XF-49', 'Sand');
  await stepValue(page, 'Parts of XF-52', 1);
  await clickButton(page, 'Save recipe');

  await openRecipe(page, 'Spitfire');
  await clickButton(page, 'Start mixing');

  await expect(page.getByRole('group', { name: 'Step 2: XF-52, 7 drops' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Step 3: XF-49, 3 drops' })).toBeVisible();
});

test('remembers a Mr. Color gloss coat at 1 : 2', async ({ page }) => {
  await choosePaint(page, 'Mr. Hobby Mr. Color');
  await stepValue(page, 'Thinner drops', 4);
  await clickButton(page, 'Remember mix');
  await choosePaint(page, 'Citadel Air');

  await page.reload();
  await choosePaint(page, 'Mr. Hobby Mr. Color');

  await expect(getResult(page)).toHaveAccessibleName('8 paint : 16 thinner, Skim milk');
});

test('works in bar with a 0.28 mm nozzle and a decimal comma', async ({ page }) => {
  await clickButton(page, 'Settings');
  await clickRadio(page, 'bar');
  await clickButton(page, /^My nozzles/);
  await toggleSwitch(page, '0.28 mm');
  await clickButtons(page, ['Back', 'Back']);

  await clickRadio(page, '0.28 mm');
  await toggleSwitch(page, 'Temp & humidity');
  await fillField(page, 'Temperature (°C)', '22,5');

  await expect(page.getByText('1.38 bar')).toBeVisible();
  await expect(getResult(page)).toHaveAccessibleName('7 paint : 13 thinner, Skim milk');
});

test('restores onto an empty phone and repeats a scheme', async ({ page }) => {
  await page.goto('/?sample');
  await restoreIntoEmptyApp(page, await downloadBackup(page));
  await openRecipe(page, 'Cobalt power armor');

  await clickButtons(page, ['Start mixing', 'Next: Base']);

  await expect(page.getByRole('group', { name: 'Step 2: Deep blue, 8 drops' })).toBeVisible();
});
