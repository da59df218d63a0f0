import { screen, within } from '@testing-library/react-native';

import {
  adjustControl,
  getResultText,
  openRecipe,
  pressButton,
  pressRadio,
  toggleSwitch,
} from '../../support/actions';
import {
  buildInput,
  buildLayer,
  buildRecipe,
  buildServicesWithRecipes,
} from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { renderRecipeEditor } from '../../support/renderRecipe';

function getNozzleChips() {
  return within(screen.getByLabelText('Nozzle'))
    .getAllByText(/^0\./)
    .map(({ props }) => props.children);
}

test('starts in the dark theme', async () => {
  const { systemAppearance } = await renderApp();

  expect(systemAppearance).toEqual({ theme: 'dark', backgroundColor: '#111113' });
});

test('applies the light theme', async () => {
  const { systemAppearance } = await renderApp();
  await pressButton('Settings');

  await pressRadio('Light');

  expect(systemAppearance).toEqual({ theme: 'light', backgroundColor: '#F4F2EE' });
});

test('applies a new default total to the calculator', async () => {
  await renderApp();
  await pressButton('Settings');

  adjustControl('Default total drops', 5);
  await pressButton('Back');

  expect(getResultText()).toBe('10 paint : 15 thinner, Skim milk');
});

test('shows a recipe in the chosen pressure unit', async () => {
  await renderApp(await buildServicesWithRecipes([buildRecipe()]));
  await pressButton('Settings');
  await pressRadio('MPa');
  await pressButton('Back');

  await openRecipe('Desert tank');

  expect(screen.getByText('0.138 MPa · 0.2 mm · Brand thinner')).toBeOnTheScreen();
});

test('measures the stored records and photo files', async () => {
  const services = await buildServicesWithRecipes([buildRecipe()]);
  await services.photoStore.writeBytes('large.jpg', new Uint8Array(2_000_000));
  await services.storage.setItem('paint:large', '色'.repeat(100_000));
  await renderApp(services);

  await pressButton('Settings');

  expect(screen.getByText('1 recipe · 2.3 MB')).toBeOnTheScreen();
});

test('states the ventilation advice under About and safety', async () => {
  await renderApp();
  await pressButton('Settings');

  await pressButton('About and safety');

  expect(screen.getByText(/needs ventilation and a particulate respirator/)).toBeOnTheScreen();
});

describe('My nozzles', () => {
  async function toggleNozzles(sizes: number[]) {
    await pressButton('Settings');
    await pressButton(/My nozzles/);
    for (const size of sizes) await toggleSwitch(`${size} mm`);
  }

  test('chooses the chips of the calculator', async () => {
    await renderApp();

    await toggleNozzles([0.28, 0.15, 0.5]);
    await pressButton('Back');
    await pressButton('Back');

    expect(getNozzleChips()).toEqual(['0.2', '0.25', '0.28', '0.3', '0.35', '0.4']);
  });

  test('keeps the last size selected', async () => {
    await renderApp();

    await toggleNozzles([0.15, 0.2, 0.25, 0.3, 0.35, 0.4, 0.5]);

    expect(screen.getByRole('switch', { name: '0.5 mm' })).toBeChecked();
  });

  test('shows the nozzle of a loaded layer that is not among them', async () => {
    const layers = [buildLayer({ input: buildInput({ nozzleMm: 0.45 }) })];
    await renderApp(await buildServicesWithRecipes([buildRecipe({ layers })]));
    await openRecipe('Desert tank');

    await pressButton(/^Load into calculator/);

    expect(screen.getByRole('radio', { name: '0.45 mm' })).toBeChecked();
  });

  test("keeps the chip of a layer's own nozzle after another one is chosen", async () => {
    await renderRecipeEditor({ layers: [buildLayer({ input: buildInput({ nozzleMm: 0.45 }) })] });
    await pressButton(/^Layer 1,/);

    await pressRadio('0.4 mm');

    expect(getNozzleChips()).toContain('0.45');
  });
});
