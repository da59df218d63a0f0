import { screen, within } from '@testing-library/react-native';

import {
  addCustomPaint,
  fillField,
  openPaintDetails,
  openRecipe,
  openTab,
  pressButton,
  saveMixAsRecipe,
} from '../support/actions';
import { renderApp } from '../support/renderApp';

async function saveTwoLayerRecipe() {
  await renderApp();
  await openTab('Journal');
  await pressButton('New recipe');
  await fillField('Name', 'Desert tank');
  await pressButton('Add layer');
  await pressButton('Add layer');
  await pressButton('Library');
  await pressButton('Save recipe');
}

test('check 7: the first two layers of a recipe are primer and base', async () => {
  await saveTwoLayerRecipe();

  await openRecipe('Desert tank');

  expect(screen.getByText('1 · Primer')).toBeOnTheScreen();
  expect(screen.getByText('2 · Base')).toBeOnTheScreen();
});

test('check 7: a recipe with two layers and a photo is listed with its thumbnail', async () => {
  await saveTwoLayerRecipe();

  const row = within(screen.getByRole('button', { name: /^Desert tank,/ }));
  expect(row.getByText('2 layers · Today')).toBeOnTheScreen();
  expect(row.getByLabelText('Photo of Desert tank')).toBeOnTheScreen();
});

test('check 8: a denied camera shows a message with a Settings shortcut', async () => {
  const { photoPicker } = await renderApp();
  photoPicker.cameraResult = 'denied';
  await pressButton('Save as recipe');

  await pressButton('Camera');
  await pressButton('Open Settings');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Camera access is off/);
  expect(photoPicker.hasOpenedSettings).toBe(true);
});

test('check 8: the recipe still saves after a denied camera', async () => {
  const { photoPicker } = await renderApp();
  photoPicker.cameraResult = 'denied';
  await pressButton('Save as recipe');
  await fillField('Name', 'Desert tank');
  await pressButton('Camera');

  await pressButton('Save recipe');

  expect(screen.getByRole('button', { name: /^Desert tank,/ })).toBeOnTheScreen();
});

test('check 12: a recipe shows its deleted paint as "(deleted)" with unchanged drops', async () => {
  await renderApp();
  await addCustomPaint('Acme', 'Craft', '1.5');
  await saveMixAsRecipe('Desert tank');
  await openTab('Calculator');
  await openPaintDetails('Acme Craft');
  await pressButton('Edit');
  await pressButton('Delete paint');
  await pressButton('Delete');
  await pressButton('Close sheet');

  await openRecipe('Desert tank');

  expect(screen.getByText('Acme Craft (deleted)')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /13 paint : 7 thinner$/ })).toBeOnTheScreen();
});
