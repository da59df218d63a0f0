import { fireEvent, screen } from '@testing-library/react-native';

import { getResultText, pressButton } from '../../support/actions';
import { buildInput, buildLayer, buildPhoto, buildSnapshot } from '../../support/builders';
import { renderRecipeDetail } from '../../support/renderRecipe';

test.each([
  'Reaper Master Series',
  '20 psi · 0.2 mm · Water',
  '30 °C · 20% humidity',
  '+ 2 drops of flow improver',
  'Skim milk',
])('shows %j for a layer', async (expectedText) => {
  const input = buildInput({
    thinner: 'water',
    envOn: true,
    tempC: 30,
    humidityPct: 20,
    flowImproverDrops: 2,
  });

  await renderRecipeDetail({ layers: [buildLayer({ input })] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("loads a layer with its own snapshot, not the paint's current profile", async () => {
  const input = buildInput({ paintSnapshot: buildSnapshot({ viscosity: 3 }) });
  await renderRecipeDetail({ layers: [buildLayer({ input })] });

  await pressButton(/^Load into calculator/);

  expect(getResultText()).toBe('5 paint : 15 thinner, Skim milk');
});

test('undoes the loading of a layer', async () => {
  await renderRecipeDetail();
  await pressButton(/^Load into calculator/);

  await pressButton('Undo');

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});

test('opens the pressed photo full screen', async () => {
  await renderRecipeDetail({ photos: [buildPhoto('a.jpg'), buildPhoto('b.jpg')] });

  await pressButton('View photo 2 full screen');

  expect(screen.getByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
});

test('shows a placeholder for a photo that fails to load', async () => {
  await renderRecipeDetail({ photos: [buildPhoto()] });

  fireEvent(screen.getByLabelText('Photo 1'), 'error', { nativeEvent: { error: 'No such file' } });

  expect(screen.getByLabelText('Missing photo')).toBeOnTheScreen();
});

test('saves a duplicate beside the original', async () => {
  await renderRecipeDetail();

  await pressButton('Duplicate recipe');
  await pressButton('Save recipe');

  expect(screen.getByText('Desert tank (copy)')).toBeOnTheScreen();
  expect(screen.getByText('Desert tank')).toBeOnTheScreen();
});

test('deletes the recipe after confirmation', async () => {
  await renderRecipeDetail();
  await pressButton('Delete recipe');

  await pressButton('Delete');

  expect(screen.getByText('No recipes yet')).toBeOnTheScreen();
});

test('keeps the recipe when the deletion is canceled', async () => {
  const { storage } = await renderRecipeDetail();
  await pressButton('Delete recipe');

  await pressButton('Cancel');

  expect(storage.values.has('recipe:tank')).toBe(true);
});

test('reports a rejected deletion', async () => {
  const { storage } = await renderRecipeDetail();
  storage.rejectRemovals();
  await pressButton('Delete recipe');

  await pressButton('Delete');

  expect(screen.getByText("Couldn't delete the recipe. Try again.")).toBeOnTheScreen();
});
