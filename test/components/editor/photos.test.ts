import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { buildPhoto } from '../../support/builders';
import { advanceTime } from '../../support/renderApp';
import { renderRecipeEditor } from '../../support/renderRecipe';

async function renderSlowImport() {
  const { photoStore } = await renderRecipeEditor();
  const writeBytes = photoStore.writeBytes.bind(photoStore);
  jest.spyOn(photoStore, 'writeBytes').mockImplementation(async (fileName, bytes) => {
    await writeBytes(fileName, bytes);
    await new Promise((resolve) => setTimeout(resolve, 5000));
  });
  await pressButton('Library');
  return photoStore;
}

test('imports no more than six photos', async () => {
  const { photoPicker } = await renderRecipeEditor({ photos: [buildPhoto()] });
  photoPicker.libraryUris = Array(8).fill('file:///library/image.jpg');

  await pressButton('Library');

  expect(screen.getByText('6 of 6')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Library' })).toBeNull();
});

test('adds the other photos when one image cannot be decoded', async () => {
  const { photoPicker } = await renderRecipeEditor();
  photoPicker.libraryUris = ['file:///notes.txt', 'file:///image.jpg'];

  await pressButton('Library');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't read that image/);
  expect(screen.getByText('1 of 6')).toBeOnTheScreen();
});

test('reports a camera that cannot open', async () => {
  const { photoPicker } = await renderRecipeEditor();
  jest.spyOn(photoPicker, 'takePhoto').mockRejectedValue(new Error('No camera'));

  await pressButton('Camera');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Couldn't open the camera/);
});

test('disables Save while a photo is processed', async () => {
  await renderSlowImport();

  expect(screen.getByRole('button', { name: 'Save recipe' })).toBeDisabled();
});

test('deletes a photo whose import ends after a discard', async () => {
  const photoStore = await renderSlowImport();
  await pressButton('Close');
  await pressButton('Discard');

  await advanceTime(5000);

  expect(photoStore.files.size).toBe(0);
});

test('keeps the file of a removed photo until the recipe is saved', async () => {
  const { photoStore } = await renderRecipeEditor({ photos: [buildPhoto()] });

  await pressButton('Remove photo 1');

  expect([...photoStore.files.keys()]).toEqual(['tank.jpg']);
});

test('disables Save until the picker has delivered its images', async () => {
  const { photoPicker } = await renderRecipeEditor();
  jest.spyOn(photoPicker, 'pickPhotos').mockReturnValue(new Promise(() => {}));

  await pressButton('Library');

  expect(screen.getByRole('button', { name: 'Save recipe' })).toBeDisabled();
});
