import { screen } from '@testing-library/react-native';

import {
  adjustControl,
  getResultText,
  openTab,
  pressButton,
  pressRadio,
} from '../../support/actions';
import { buildPhoto, buildRecipe, buildServicesWithRecipes } from '../../support/builders';
import { advanceTime, leaveForeground, renderApp, restartApp } from '../../support/renderApp';

const PREFERENCES_KEY = 'persist:preferences';

/** Stores a 0.5 mm nozzle, which gives 10 : 10, and closes the app. */
async function storePreferences() {
  const services = await renderApp();
  await pressRadio('0.5 mm');
  screen.unmount();
  return services;
}

test('restores the calculator inputs', async () => {
  const services = await renderApp();
  await pressRadio('0.5 mm');
  adjustControl('Thinner drops', -3);

  await restartApp(services);

  expect(getResultText()).toBe('10 paint : 7 thinner, Milk');
});

test('restores the settings', async () => {
  const services = await renderApp();
  await pressButton('Settings');
  await pressRadio('bar');

  await restartApp(services);

  expect(screen.getByText('1.38 bar')).toBeOnTheScreen();
});

test('writes a pending change when the app leaves the foreground', async () => {
  const { storage } = await renderApp();
  adjustControl('Pressure', 1);

  await leaveForeground();

  expect(JSON.parse(storage.values.get(PREFERENCES_KEY)).calculator).toContain('"psi":21');
});

test('reads no recipe', async () => {
  const services = await buildServicesWithRecipes([buildRecipe()]);
  const getItem = jest.spyOn(services.storage, 'getItem');
  const multiGet = jest.spyOn(services.storage, 'multiGet');

  await renderApp(services);

  expect([getItem.mock.calls, multiGet.mock.calls].flat(3)).not.toContain('recipe:tank');
});

test('restores the inputs on Retry after a rejected read', async () => {
  const services = await storePreferences();
  services.storage.rejectReads();
  await renderApp(services);
  await advanceTime(10_000);
  services.storage.clearRejections();

  await pressButton('Retry');

  expect(getResultText()).toBe('10 paint : 10 thinner, Skim milk');
});

test.each([
  ['truncated JSON', (json) => json.slice(0, 40)],
  ['an out-of-range input', (json) => json.replace('psi\\":20', 'psi\\":99')],
  ['a newer format version', (json) => json.replace('version\\":1', 'version\\":2')],
])('does not overwrite preferences with %s', async (_description, corruptJson) => {
  const services = await storePreferences();
  const json = corruptJson(services.storage.values.get(PREFERENCES_KEY));
  services.storage.values.set(PREFERENCES_KEY, json);

  await renderApp(services);
  await advanceTime(10_000);

  expect(screen.getByText("Couldn't load your settings")).toBeOnTheScreen();
  expect(services.storage.values.get(PREFERENCES_KEY)).toBe(json);
});

test('offers a reset that keeps the recipes once Retry has failed', async () => {
  const services = await buildServicesWithRecipes([buildRecipe()]);
  services.storage.values.set(PREFERENCES_KEY, '{');
  await renderApp(services);
  await pressButton('Retry');

  await pressButton('Reset settings');
  await openTab('Journal');

  expect(screen.getByText('Desert tank')).toBeOnTheScreen();
});

test('reports a rejected write of the preferences', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const { storage } = await renderApp();
  storage.rejectWrites();

  await pressRadio('0.5 mm');
  await advanceTime(2000);

  expect(screen.getByText('Storage full. Your latest settings are not saved.')).toBeOnTheScreen();
});

test('restarts from the error boundary after a render error', async () => {
  jest.spyOn(console, 'error').mockImplementation();
  const services = await buildServicesWithRecipes([buildRecipe({ photos: [buildPhoto()] })]);
  jest.spyOn(services.photoStore, 'getUri').mockImplementation(() => {
    throw new Error('getUri failed');
  });
  await renderApp(services);
  await openTab('Journal');

  await pressButton('Restart Skimdrop');

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});
