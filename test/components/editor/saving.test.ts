import { act, fireEvent, screen } from '@testing-library/react-native';

import { fillField, openTab, pressButton } from '../../support/actions';
import { buildRecipe } from '../../support/builders';
import { advanceTime, renderApp } from '../../support/renderApp';
import { renderRecipeEditor } from '../../support/renderRecipe';

test.each(['Give the recipe a name.', 'Add at least one layer.'])(
  'says %j on saving a blank recipe',
  async (expectedMessage) => {
    await renderApp();
    await openTab('Journal');
    await pressButton('New recipe');

    await pressButton('Save recipe');

    expect(screen.getByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
  },
);

test('writes one recipe for a double tap', async () => {
  const { storage } = await renderApp();
  await pressButton('Save as recipe');
  await fillField('Name', 'Desert tank');
  const saveButton = screen.getByRole('button', { name: 'Save recipe' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });
  await advanceTime(50);

  expect(storage.writtenKeys.filter((key) => key.startsWith('recipe:'))).toHaveLength(1);
});

test('shows an edit in the detail', async () => {
  await renderRecipeEditor();
  await fillField('Name', 'Winter tank');

  await pressButton('Save recipe');

  expect(screen.getByRole('heading', { name: 'Winter tank' })).toBeOnTheScreen();
});

describe.each([
  {
    step: 'draft',
    buttonName: 'Camera',
    rejectWrite: ({ storage }) => storage.rejectWrites('draft:'),
  },
  {
    step: 'photo file',
    buttonName: 'Camera',
    rejectWrite: ({ photoStore }) => (photoStore.maxFileCount = 0),
  },
  {
    step: 'recipe record',
    buttonName: 'Save recipe',
    rejectWrite: ({ storage }) => storage.rejectWrites('recipe:'),
  },
])('a rejected write of the $step', ({ buttonName, rejectWrite }) => {
  async function renderFailedWrite() {
    const services = await renderRecipeEditor();
    await fillField('Name', 'Winter tank');
    rejectWrite(services);
    await pressButton(buttonName);
    return services;
  }

  test('shows "Storage full" and keeps the form', async () => {
    await renderFailedWrite();

    expect(screen.getByRole('alert')).toHaveTextContent(/^Storage full/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Winter tank');
  });

  test('keeps the stored version', async () => {
    const { storage } = await renderFailedWrite();

    expect(JSON.parse(storage.values.get('recipe:tank')).record).toEqual(buildRecipe());
  });

  test('succeeds on a retry', async () => {
    const { photoStore, storage } = await renderFailedWrite();
    storage.clearRejections();
    photoStore.maxFileCount = Infinity;

    await pressButton('Camera');
    await pressButton('Save recipe');

    expect(JSON.parse(storage.values.get('recipe:tank')).record).toMatchObject({
      name: 'Winter tank',
      photos: [{ width: 2048 }],
    });
  });
});
