import { act, screen } from '@testing-library/react-native';

import { createMixLink } from '@/utils/widget/mixLink';

import {
  addCustomPaint,
  choosePaint,
  getResultText,
  openPaintDetails,
  pressButton,
  searchPaints,
} from '../../support/actions';
import { buildInput } from '../../support/builders';
import { renderApp, restartApp } from '../../support/renderApp';

test("shows a paint's viscosity, source kind and brand thinner", async () => {
  await renderApp();

  await searchPaints('createx');

  expect(
    screen.getByRole('button', {
      name: 'Createx Wicked, Acrylic · From the maker, viscosity 1.10, 4021 or 4011 Reducer',
    }),
  ).toBeOnTheScreen();
});

test('lists a chosen paint under Recent after a restart', async () => {
  const services = await renderApp();
  await choosePaint('Tamiya LP');
  await restartApp(services);

  await pressButton(/^Paint: /);

  expect(screen.getByRole('heading', { name: 'Recent' })).toBeOnTheScreen();
  expect(screen.getByText('Tamiya LP')).toBeOnTheScreen();
});

test('offers to add a paint that has no match', async () => {
  await renderApp();
  await searchPaints('Hataka');

  await pressButton('Add this paint');

  expect(screen.getByLabelText('Brand')).toHaveDisplayValue('Hataka');
});

test('offers no Edit for a built-in paint', async () => {
  await renderApp();

  await openPaintDetails('Citadel Base');

  expect(screen.queryByRole('button', { name: 'Edit' })).toBeNull();
});

test('duplicates a built-in paint as a custom one', async () => {
  await renderApp();
  await openPaintDetails('Tamiya LP');

  await pressButton('Duplicate');
  await pressButton('Save paint');

  expect(
    screen.getByRole('button', { name: 'Paint: Tamiya LP (copy), Lacquer · 2.25' }),
  ).toBeOnTheScreen();
});

describe('after a rejected read of the custom paints', () => {
  async function renderUnreadablePaint() {
    const services = await renderApp();
    await addCustomPaint('Acme', 'Craft', '2');
    services.storage.rejectReads('paint:');
    await restartApp(services);
    return services;
  }

  test('does not mark the selected paint as deleted', async () => {
    await renderUnreadablePaint();

    expect(
      screen.getByRole('button', { name: 'Paint: Acme Craft, Acrylic · 2.00' }),
    ).toBeOnTheScreen();
  });

  test('lists them after Retry', async () => {
    const { storage } = await renderUnreadablePaint();
    storage.clearRejections();
    await searchPaints('Acme');

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: /^Acme Craft,/ })).toBeOnTheScreen();
  });
});

test('lists the custom paints when the read of a tuning is rejected', async () => {
  const services = await renderApp();
  await addCustomPaint('Acme', 'Craft', '2');
  services.storage.values.set('tuning:citadel-base', '{}');
  services.storage.rejectReads('tuning:');
  await restartApp(services);

  await searchPaints('Acme');

  expect(screen.getByRole('button', { name: /^Acme Craft,/ })).toBeOnTheScreen();
});

test('closes when a link loads a mix', async () => {
  const { deepLinks } = await renderApp();
  await pressButton(/^Paint: /);

  await act(async () => deepLinks.openUrl(createMixLink(buildInput({ thinnerOverride: 7 }))));

  expect(screen.queryByText('Choose a paint')).toBeNull();
  expect(getResultText()).toBe('10 paint : 7 thinner, Milk');
});
