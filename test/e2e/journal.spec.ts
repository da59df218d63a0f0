import type { Page } from '@playwright/test';

import {
  addPhotos,
  clickButton,
  clickButtons,
  fillField,
  getResult,
  openRecipe,
  openTab,
  startLayerDrag,
  startPressureDrag,
} from './support/actions';
import { expect, test } from './support/test';

async function openNewRecipe(page: Page) {
  await page.goto('/');
  await openTab(page, 'Journal');
  await clickButton(page, 'New recipe');
  await fillField(page, 'Name', 'Desert tank');
}

test('keeps a recipe with a photo and a dragged layer across a reload', async ({ page }) => {
  await openNewRecipe(page);
  await addPhotos(page, 1, 3000, 2000);
  await clickButtons(page, ['Add layer', 'Add layer', 'Done']);
  await startLayerDrag(page, 1, 80);
  await page.mouse.up();
  await expect(page.getByRole('button', { name: /^Layer 1, Base/ })).toBeVisible();
  await clickButton(page, 'Save recipe');
  await expect(page.getByText('Recipe saved')).toBeVisible();

  await page.reload();
  await openRecipe(page, 'Desert tank');

  await expect(page.getByText(/^\d · /)).toHaveText(['1 · Base', '2 · Primer']);
  await expect(page.getByAltText('Photo 1')).toHaveJSProperty('naturalWidth', 2048);
});

test('restores an unsaved draft after a reload', async ({ page }) => {
  await openNewRecipe(page);

  await page.reload();

  await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue('Desert tank');
});

test("updates a layer's result during a pressure drag", async ({ page }) => {
  await openNewRecipe(page);
  await clickButton(page, 'Add layer');
  const dragToPsi = await startPressureDrag(page, 20);

  await dragToPsi(40);

  await expect(getResult(page)).toHaveAccessibleName('10 paint : 10 thinner, Skim milk');
});

test('saves the pressure at which a drag ended', async ({ page }) => {
  await openNewRecipe(page);
  await clickButton(page, 'Add layer');
  const dragToPsi = await startPressureDrag(page, 20);
  await dragToPsi(33);
  await page.mouse.up();

  await clickButton(page, 'Save recipe');
  await openRecipe(page, 'Desert tank');

  await expect(page.getByText('33 psi · 0.3 mm · Brand thinner')).toBeVisible();
});

test('scrolls an opened layer into view', async ({ page }) => {
  await page.goto('/?sample');
  await openRecipe(page, 'Cobalt power armor');

  await clickButtons(page, ['Edit recipe', /^Layer 4/]);

  await expect(page.getByRole('button', { name: 'Add color' })).toBeInViewport();
});

test('pages through the photos on a horizontal scroll', async ({ page }) => {
  await page.goto('/?sample');
  await openRecipe(page, 'Desert tank');
  await page.getByRole('button', { name: 'View photo 1 full screen' }).hover();

  await page.mouse.wheel(358, 0);

  await expect(page.getByText('2 of 3')).toBeVisible();
});

test('opens the full-screen view at the pressed photo', async ({ page }) => {
  await page.goto('/?sample');
  await openRecipe(page, 'Desert tank');

  await clickButton(page, 'View photo 3 full screen');

  await expect(page.getByAltText('Photo 3').last()).toBeInViewport({ ratio: 0.99 });
});

test('renders only the visible rows of 1,006 recipes', async ({ page }) => {
  await page.goto('/?sample=1000');

  await openTab(page, 'Journal');

  await expect(page.getByText('1,006 recipes')).toBeVisible();
  expect(await page.getByRole('button', { name: /layers · / }).count()).toBeLessThan(30);
});
