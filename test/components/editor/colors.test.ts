import { screen } from '@testing-library/react-native';

import { adjustControl, fillField, pressButton, pressRadio } from '../../support/actions';
import { buildLayer, buildRecipe, buildServicesWithRecipes } from '../../support/builders';
import { renderApp } from '../../support/renderApp';
import { renderRecipeEditor } from '../../support/renderRecipe';

const earth = { name: 'XF-52', swatch: '#7B5C3A', parts: 1 };
const khaki = { name: 'XF-49', swatch: '#8C7A4B', parts: 1 };

async function renderOpenLayer(colors) {
  const services = await renderRecipeEditor({ layers: [buildLayer({ colors })] });
  await pressButton(/^Layer 1,/);
  return services;
}

test('stores a new color with its swatch', async () => {
  const { storage } = await renderOpenLayer([]);
  await pressButton('Add color');
  await fillField('Color name or code', ' XF-52 ');
  await pressRadio('Earth');

  await pressButton('Save color');
  await pressButton('Save recipe');

  expect(JSON.parse(storage.values.get('recipe:tank')).record.layers[0].colors).toEqual([earth]);
});

test('keeps a typed color when the sheet is closed', async () => {
  await renderOpenLayer([]);
  await pressButton('Add color');
  await fillField('Color name or code', 'XF-52');

  await pressButton('Close sheet');

  expect(screen.getByRole('button', { name: 'Edit XF-52, 10 drops' })).toBeOnTheScreen();
});

test('asks for the name of a color', async () => {
  await renderOpenLayer([]);
  await pressButton('Add color');

  await pressButton('Save color');

  expect(screen.getByRole('alert')).toHaveTextContent("Enter the color's name or code.");
});

test('divides the paint drops by parts', async () => {
  await renderOpenLayer([earth, khaki]);

  adjustControl('Parts of XF-52', 1);

  expect(screen.getByRole('button', { name: 'Edit XF-52, 7 drops' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Edit XF-49, 3 drops' })).toBeOnTheScreen();
});

test('says that the mix needs more drops when a color gets none', async () => {
  await renderOpenLayer([{ ...earth, parts: 20 }, khaki]);

  expect(screen.getByRole('alert')).toHaveTextContent(
    'This mix needs more drops: XF-49 would get none.',
  );
});

test('removes a color', async () => {
  await renderOpenLayer([earth, khaki]);
  await pressButton(/^Edit XF-52/);

  await pressButton('Remove color');

  expect(screen.getByRole('button', { name: 'Edit XF-49, 10 drops' })).toBeOnTheScreen();
});

test('offers no seventh color', async () => {
  await renderOpenLayer(Array(6).fill(earth));

  expect(screen.queryByRole('button', { name: 'Add color' })).toBeNull();
});

test('suggests a name and swatch from an earlier recipe', async () => {
  await renderApp(
    await buildServicesWithRecipes([
      buildRecipe({ layers: [buildLayer({ colors: [earth, khaki] })] }),
    ]),
  );
  await pressButton('Save as recipe');
  await pressButton(/^Layer 1,/);
  await pressButton('Add color');
  await fillField('Color name or code', 'xf4');

  await pressButton(/^Use /);

  expect(screen.getByLabelText('Color name or code')).toHaveDisplayValue('XF-49');
  expect(screen.getByLabelText('Swatch (hex code)')).toHaveDisplayValue('#8C7A4B');
});
