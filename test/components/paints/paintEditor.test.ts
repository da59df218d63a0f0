import { screen } from '@testing-library/react-native';

import {
  addCustomPaint,
  fillField,
  getResultText,
  openPaintDetails,
  pressButton,
} from '../../support/actions';
import { renderApp } from '../../support/renderApp';

async function renderNewPaintEditor() {
  await renderApp();
  await pressButton(/^Paint: /);
  await pressButton('Add custom paint');
}

/** Opens the editor of the selected custom paint, which gives 13 : 7. */
async function renderExistingPaintEditor() {
  await renderApp();
  await addCustomPaint('Acme', 'Craft', '1.5');
  await openPaintDetails('Acme Craft');
  await pressButton('Edit');
}

test('selects a new paint typed with spaces and a decimal comma', async () => {
  await renderApp();

  await addCustomPaint(' Acme ', 'Craft ', '1,5');

  expect(
    screen.getByRole('button', { name: 'Paint: Acme Craft, Acrylic · 1.50' }),
  ).toBeOnTheScreen();
});

test.each([
  ['Brand', 'Enter the brand.', ''],
  ['Line', 'Use at most 40 characters.', 'x'.repeat(41)],
  ['Viscosity', 'Enter a number from 0.5 to 3.0.', '1.6x'],
  ['Viscosity', 'Use at most 2 decimals.', '1.625'],
  ['Note (optional)', 'Use at most 500 characters.', 'x'.repeat(501)],
])('the field %s shows %j', async (label, expectedMessage, text) => {
  await renderNewPaintEditor();

  await fillField(label, text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

test('fills the viscosity from a starting point', async () => {
  await renderNewPaintEditor();

  await pressButton(/^Air paint/);

  expect(screen.getByLabelText('Viscosity')).toHaveDisplayValue('1.05');
});

test('asks before discarding typed text', async () => {
  await renderNewPaintEditor();
  await fillField('Brand', 'Acme');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
});

test('shows "Storage full" and keeps the form when the write is rejected', async () => {
  const { storage } = await renderApp();
  storage.rejectWrites('paint:');

  await addCustomPaint('Acme', 'Craft', '2');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Storage full/);
  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Acme');
});

test('updates the calculator when its paint is edited', async () => {
  await renderExistingPaintEditor();

  await fillField('Viscosity', '3');
  await pressButton('Save paint');
  await pressButton('Close sheet');

  expect(getResultText()).toBe('6 paint : 14 thinner, Skim milk');
});

test('keeps calculating with a deleted paint and marks it "(deleted)"', async () => {
  await renderExistingPaintEditor();

  await pressButton('Delete paint');
  await pressButton('Delete');
  await pressButton('Close sheet');

  expect(screen.getByText('(deleted)')).toBeOnTheScreen();
  expect(getResultText()).toBe('13 paint : 7 thinner, Skim milk');
});
