import { screen } from '@testing-library/react-native';

import { pressButton } from '../../support/actions';
import { buildPhoto, buildRecipe, buildServicesWithRecipes } from '../../support/builders';
import { advanceTime, renderApp } from '../../support/renderApp';

async function renderBackupScreen() {
  const services = await renderApp(
    await buildServicesWithRecipes([buildRecipe({ photos: [buildPhoto()] })]),
  );
  await pressButton('Settings');
  await pressButton(/^Back up to a file/);
  return services;
}

/** Starts a backup whose photo takes 5 seconds to read. */
async function startSlowBackup() {
  const services = await renderBackupScreen();
  services.photoStore.readBytes = () =>
    new Promise((resolve) => setTimeout(resolve, 5000, Uint8Array.of(1)));
  await pressButton('Create backup');
  return services;
}

test('says what a backup will hold', async () => {
  await renderBackupScreen();

  expect(screen.getByText('1 recipe, photos included')).toBeOnTheScreen();
});

test('shares a ZIP that is named after the date', async () => {
  const { fileSharer } = await renderBackupScreen();

  await pressButton('Create backup');

  expect(fileSharer.sharedFiles).toEqual([
    { uri: 'file:///cache/skimdrop-backup-2027-01-08.zip', fileType: 'zip' },
  ]);
});

test('shows the date of the backup in Settings', async () => {
  await renderBackupScreen();

  await pressButton('Create backup');
  await pressButton('Done');

  expect(screen.getByText('Last: Today')).toBeOnTheScreen();
});

test('says what the backup leaves out', async () => {
  const { storage, photoStore } = await renderBackupScreen();
  storage.values.set('recipe:corrupt', '{');
  photoStore.files.clear();

  await pressButton('Create backup');

  expect(screen.getByRole('alert')).toHaveTextContent(/1 recipe and 1 photo couldn't be read/);
});

test('shows the progress', async () => {
  await startSlowBackup();

  expect(screen.getByRole('progressbar', { name: 'Creating backup' })).toHaveAccessibilityValue({
    now: 33,
  });
});

test('keeps the screen awake only while it works', async () => {
  const { wakeLock } = await startSlowBackup();
  expect(wakeLock.isHeld).toBe(true);

  await advanceTime(6000);

  expect(wakeLock.isHeld).toBe(false);
});

test.each(['Cancel', 'Back'])('discards the backup on %s', async (buttonName) => {
  const { backupFiles, fileSharer } = await startSlowBackup();

  await pressButton(buttonName);
  await advanceTime(6000);

  expect(backupFiles).toMatchObject({ files: new Map(), openFileCount: 0 });
  expect(fileSharer.sharedFiles).toEqual([]);
});

test('offers a retry when storage is full', async () => {
  const { backupFiles } = await renderBackupScreen();
  backupFiles.maxAppendCount = 1;
  await pressButton('Create backup');
  expect(screen.getByRole('heading', { name: 'Storage full' })).toBeOnTheScreen();

  backupFiles.maxAppendCount = Infinity;
  await pressButton('Try again');

  expect(screen.getByRole('heading', { name: 'Backup ready' })).toBeOnTheScreen();
});

test('offers to share again when the share sheet fails', async () => {
  const { fileSharer } = await renderBackupScreen();
  jest.spyOn(fileSharer, 'shareFile').mockRejectedValueOnce(new Error('No activity'));
  await pressButton('Create backup');
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn't share the file/);

  await pressButton('Share again');

  expect(fileSharer.sharedFiles).toHaveLength(1);
});
