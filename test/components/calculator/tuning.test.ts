import { screen } from '@testing-library/react-native';

import {
  addCustomPaint,
  adjustControl,
  choosePaint,
  enterWorkedExample,
  fillField,
  getResultText,
  openPaintDetails,
  openRecipe,
  openTab,
  pressButton,
  pressRadio,
  saveMixAsRecipe,
  searchPaints,
} from '../../support/actions';
import { renderApp, restartApp } from '../../support/renderApp';

/** Tunes Reaper Master Series to 10 : 7 at 0.2 mm. */
async function renderTunedPaint() {
  const services = await renderApp();
  await enterWorkedExample();
  adjustControl('Thinner drops', -3);
  await pressButton('Remember mix');
  return services;
}

test('keeps the displayed drops and makes them the target', async () => {
  await renderTunedPaint();

  expect(getResultText()).toBe('10 paint : 7 thinner, Skim milk');
});

test('applies the tuning to another nozzle', async () => {
  await renderTunedPaint();

  await pressRadio('0.3 mm');

  expect(getResultText()).toBe('13 paint : 4 thinner, Skim milk');
});

test('marks the paint as tuned in the calculator', async () => {
  await renderTunedPaint();

  expect(screen.getByText('Tuned · 1.60')).toBeOnTheScreen();
});

test('marks the paint as tuned in the picker', async () => {
  await renderTunedPaint();

  await searchPaints('Reaper');

  expect(screen.getByText('Tuned')).toBeOnTheScreen();
});

test('applies the tuning when the paint is chosen after a restart', async () => {
  const services = await renderTunedPaint();
  await choosePaint('Citadel Air');
  await restartApp(services);

  await choosePaint('Reaper Master Series');

  expect(getResultText()).toBe('10 paint : 7 thinner, Skim milk');
});

test('returns to the formula when the tuning is forgotten', async () => {
  await renderTunedPaint();
  await openPaintDetails('Reaper Master Series');

  await pressButton('Forget tuning');
  await pressButton('Close sheet');

  expect(getResultText()).toBe('8 paint : 9 thinner, Skim milk');
});

test('clears the tuning when the viscosity of a custom paint is edited', async () => {
  await renderApp();
  await addCustomPaint('Acme', 'Craft', '2');
  adjustControl('Thinner drops', -3);
  await pressButton('Remember mix');
  await openPaintDetails('Acme Craft');
  await pressButton('Edit');

  await fillField('Viscosity', '2.2');
  await pressButton('Save paint');

  expect(screen.queryByText(/Tuned/)).toBeNull();
});

test('leaves a saved recipe unchanged', async () => {
  await renderApp();
  await saveMixAsRecipe('Desert tank');
  await openTab('Calculator');
  adjustControl('Thinner drops', -5);
  await pressButton('Remember mix');

  await openRecipe('Desert tank');

  expect(screen.getByRole('heading', { name: /8 paint : 12 thinner$/ })).toBeOnTheScreen();
});

test('offers a recipe for a mix thinner than 1 : 4', async () => {
  await renderApp();
  adjustControl('Thinner drops', 21);

  await pressButton('Remember mix');
  await pressButton('Save a recipe');

  expect(
    screen.getByRole('button', { name: /^Layer 1, .* 8 paint : 33 thinner$/ }),
  ).toBeOnTheScreen();
});

test('shows "Storage full" and keeps the override when the write is rejected', async () => {
  const { storage } = await renderApp();
  adjustControl('Thinner drops', -3);
  storage.rejectWrites('tuning:');

  await pressButton('Remember mix');

  expect(screen.getByText(/^Storage full/)).toBeOnTheScreen();
  expect(getResultText()).toBe('8 paint : 9 thinner, Milk');
});
