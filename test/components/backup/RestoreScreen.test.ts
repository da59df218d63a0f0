import { screen } from '@testing-library/react-native';

import { openTab, pressButton } from '../../support/actions';
import { readFixtureArchive } from '../../support/backups';
import { advanceTime, renderApp } from '../../support/renderApp';

const getHeading = (name: string) => screen.getByRole('heading', { name });

async function openRestoreScreen() {
  await pressButton('Settings');
  await pressButton('Restore from a file');
}

async function renderRestoreScreen() {
  const services = await renderApp();
  services.backupFiles.pickedBytes = readFixtureArchive();
  await openTab('Journal');
  await openRestoreScreen();
  return services;
}

async function renderPreview() {
  const services = await renderRestoreScreen();
  await pressButton('Choose a file');
  return services;
}

/** Starts a restore whose first photo takes 5 seconds to write. */
async function startSlowRestore() {
  const services = await renderPreview();
  jest
    .spyOn(services.photoStore, 'writeBytes')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000)));
  await pressButton('Restore');
  return services;
}

test('stays on the first step when the picker is canceled', async () => {
  const { backupFiles } = await renderRestoreScreen();
  backupFiles.pickedBytes = undefined;

  await pressButton('Choose a file');

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('previews the counts', async () => {
  await renderPreview();

  expect(screen.getByText('2 new')).toBeOnTheScreen();
});

test('returns to the first step when the check is canceled', async () => {
  const { storage } = await renderRestoreScreen();
  jest
    .spyOn(storage, 'getAllKeys')
    .mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 5000, [])));
  await pressButton('Choose a file');
  expect(getHeading('Checking backup')).toBeOnTheScreen();

  await pressButton('Cancel');
  await advanceTime(6000);

  expect(screen.getByRole('button', { name: 'Choose a file' })).toBeEnabled();
});

test('lists the restored recipes in a journal that was already loaded', async () => {
  await renderPreview();

  await pressButton('Restore');
  await pressButton('Open journal');

  expect(screen.getByText('Desert tank')).toBeOnTheScreen();
});

test('has nothing to restore the second time', async () => {
  await renderPreview();
  await pressButton('Restore');
  await pressButton('Open journal');

  await openRestoreScreen();
  await pressButton('Choose a file');

  expect(getHeading('Nothing to restore')).toBeOnTheScreen();
});

test.each([
  ['Restore', 0],
  ['Back', 0],
  ['Choose another file', 1],
])('closes the previewed file after %s', async (buttonName, expectedOpenCount) => {
  const { backupFiles } = await renderPreview();

  await pressButton(buttonName);

  expect(backupFiles.openFileCount).toBe(expectedOpenCount);
});

test.each([
  ["This isn't a Skimdrop backup", () => Uint8Array.of(0xff, 0xd8)],
  ['This file is incomplete', () => readFixtureArchive().slice(0, 500)],
  ['This backup is damaged', () => readFixtureArchive().fill(0, 100, 110)],
])('names the cause: %s', async (title, createBytes) => {
  const { backupFiles } = await renderRestoreScreen();
  backupFiles.pickedBytes = createBytes();

  await pressButton('Choose a file');

  expect(getHeading(title)).toBeOnTheScreen();
});

test('says so when the picked file cannot be opened', async () => {
  const { backupFiles } = await renderRestoreScreen();
  jest.spyOn(backupFiles, 'pickFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Choose a file');

  expect(getHeading("Couldn't open the file")).toBeOnTheScreen();
});

test('warns that a recipe of a newer format version is skipped', async () => {
  const { storage } = await renderRestoreScreen();
  storage.values.set('recipe:tank', '{"formatVersion":2}');

  await pressButton('Choose a file');

  expect(screen.getByRole('alert')).toHaveTextContent(/^1 item skipped/);
});

test('continues after storage was full', async () => {
  const { photoStore } = await renderPreview();
  photoStore.maxFileCount = 2;
  await pressButton('Restore');
  expect(getHeading('Storage full')).toBeOnTheScreen();

  photoStore.maxFileCount = Infinity;
  await pressButton('Continue');

  expect(screen.getByText('1 new · 1 already up to date')).toBeOnTheScreen();
});

test('keeps the screen awake while it restores', async () => {
  const { wakeLock } = await startSlowRestore();

  expect(wakeLock.isHeld).toBe(true);
});

test('offers to continue after Cancel', async () => {
  await startSlowRestore();

  await pressButton('Cancel');
  await advanceTime(6000);

  expect(getHeading('Restore stopped')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('stops restoring when the user leaves the screen', async () => {
  const { storage } = await startSlowRestore();

  await pressButton('Back');
  await advanceTime(6000);

  expect(storage.values.has('recipe:mecha')).toBe(false);
});
