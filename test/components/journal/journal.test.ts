import { screen } from '@testing-library/react-native';

import {
  fillField,
  getResultText,
  openTab,
  pressButton,
  pressRadio,
  saveMixAsRecipe,
} from '../../support/actions';
import { buildRecipe, buildServicesWithRecipes } from '../../support/builders';
import { renderApp, restartApp } from '../../support/renderApp';

const SEARCH_LABEL = 'Search recipes, paints, colors';
const recipes = [
  buildRecipe({ id: 'armor', name: 'Armor', updatedAt: 1 }),
  buildRecipe({ id: 'zeppelin', name: 'Zeppelin', updatedAt: 2 }),
];

function getListedNames() {
  return screen
    .getAllByRole('button', { name: /1 layer · / })
    .map((row) => row.props.accessibilityLabel.split(', ')[0]);
}

async function renderRecipes() {
  return renderApp(await buildServicesWithRecipes(recipes));
}

test('leads from the empty state to the calculator', async () => {
  await renderApp();
  await openTab('Journal');

  await pressButton('Open the calculator');

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});

test('shows a loading state until the recipes are read', async () => {
  const { storage } = await renderRecipes();
  jest.spyOn(storage, 'multiGet').mockReturnValue(new Promise(() => {}));

  await openTab('Journal');

  expect(screen.getByRole('progressbar', { name: 'Loading recipes' })).toBeOnTheScreen();
});

test('lists the newest recipe first', async () => {
  await renderRecipes();

  await openTab('Journal');

  expect(getListedNames()).toEqual(['Zeppelin', 'Armor']);
});

test('sorts by name', async () => {
  await renderRecipes();
  await openTab('Journal');

  await pressRadio('Name');

  expect(getListedNames()).toEqual(['Armor', 'Zeppelin']);
});

test('says when no recipe matches', async () => {
  await renderRecipes();
  await openTab('Journal');

  await fillField(SEARCH_LABEL, 'submarine');

  expect(screen.getByText('No matching recipes')).toBeOnTheScreen();
});

test.each(['Jäger Ébène', '赤いガンダム', 'Dragon 🐉', 'The "Iron" Duke\'s', '<b>Bold</b> &amp;'])(
  'stores and finds the name %s as typed',
  async (name) => {
    const services = await renderRecipes();
    await saveMixAsRecipe(name);
    await restartApp(services);
    await openTab('Journal');

    await fillField(SEARCH_LABEL, name);

    expect(getListedNames()).toEqual([name]);
  },
);

test('clears the search when a recipe is added', async () => {
  await renderRecipes();
  await openTab('Journal');
  await fillField(SEARCH_LABEL, 'zeppelin');
  await openTab('Calculator');

  await saveMixAsRecipe('Desert tank');

  expect(getListedNames()).toEqual(['Desert tank', 'Zeppelin', 'Armor']);
});

test('says how many records could not be read', async () => {
  const { storage } = await renderRecipes();
  storage.values.set('recipe:armor', '{');

  await openTab('Journal');

  expect(screen.getByRole('alert')).toHaveTextContent(/^1 recipe couldn't be read/);
});

test('does not show the empty state after a failed load', async () => {
  const { storage } = await renderRecipes();
  storage.rejectReads('recipe:');

  await openTab('Journal');

  expect(screen.getByText("Couldn't load your journal")).toBeOnTheScreen();
  expect(screen.queryByText('No recipes yet')).toBeNull();
});

test('lists the recipes on Retry after a failed load', async () => {
  const { storage } = await renderRecipes();
  storage.rejectReads();
  await openTab('Journal');
  storage.clearRejections();

  await pressButton('Retry');

  expect(getListedNames()).toEqual(['Zeppelin', 'Armor']);
});
