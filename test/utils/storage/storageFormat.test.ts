import { screen } from '@testing-library/react-native';

import { createRepositories } from '@/utils/storage/createRepositories';

import { FakeServices } from '../../../dev/fakes/FakeServices';
import storedValues from '../../fixtures/storage-format-1.json';
import { getResultText, openRecipe, pressButton } from '../../support/actions';
import { renderApp } from '../../support/renderApp';

function buildFormat1Services() {
  const services = new FakeServices();
  for (const [key, value] of Object.entries(storedValues)) services.storage.values.set(key, value);
  return services;
}

async function renderWithoutDraft() {
  const services = buildFormat1Services();
  services.storage.values.delete('draft:ship');
  await renderApp(services);
}

describe('storage format 1', () => {
  test.each([
    ['recipes', 'recipe:tank'],
    ['customPaints', 'paint:craft'],
    ['tunings', 'tuning:mr-hobby-mr-color'],
    ['drafts', 'draft:ship'],
  ])('loads every field of its %s', async (repositoryName, key) => {
    const repository = createRepositories(buildFormat1Services().storage)[repositoryName];

    const { records } = await repository.loadAll();

    expect(records).toEqual([JSON.parse(storedValues[key]).record]);
  });

  test('opens the calculator with its tuned mix and pressure unit', async () => {
    await renderWithoutDraft();

    expect(getResultText()).toBe('8 paint : 16 thinner, Skim milk');
    expect(screen.getByText('1.38 bar')).toBeOnTheScreen();
  });

  test('shows the date of its last backup', async () => {
    await renderWithoutDraft();

    await pressButton('Settings');

    expect(screen.getByText(/^Last: 2[89] Dec 2026$/)).toBeOnTheScreen();
  });

  test('shows its recipe with the drops that were saved', async () => {
    await renderWithoutDraft();

    await openRecipe('Jäger 戦車');

    expect(screen.getByLabelText('Layer 1, Base, Hull, 9 paint : 7 thinner')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Layer 2, .* 8 paint : 16 thinner$/)).toBeOnTheScreen();
  });
});
