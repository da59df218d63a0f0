import { screen } from '@testing-library/react-native';

import { fillField, getResultText, pressButton } from '../../support/actions';
import { advanceTime, leaveForeground, renderApp, restartApp } from '../../support/renderApp';
import { renderRecipeEditor } from '../../support/renderRecipe';

async function renderChangedDraft() {
  const services = await renderRecipeEditor();
  await fillField('Name', 'Winter tank');
  return services;
}

test('closes without asking when nothing changed', async () => {
  await renderRecipeEditor();

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Desert tank' })).toBeOnTheScreen();
});

test('keeps the changes on Keep editing', async () => {
  await renderChangedDraft();
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Winter tank');
});

test('returns to the stored recipe on Discard', async () => {
  await renderChangedDraft();
  await pressButton('Close');

  await pressButton('Discard');

  expect(screen.getByRole('heading', { name: 'Desert tank' })).toBeOnTheScreen();
});

test('reopens the draft after the process was killed', async () => {
  const services = await renderChangedDraft();

  await restartApp(services);

  expect(screen.getByRole('alert')).toHaveTextContent(/^Draft restored/);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Winter tank');
});

test('writes the draft as soon as the app leaves the foreground', async () => {
  const { storage } = await renderChangedDraft();

  await leaveForeground();

  expect(storage.values.get('draft:tank')).toContain('Winter tank');
});

test('adds the photo that was taken while the process was killed', async () => {
  const services = await renderApp();
  await pressButton('Save as recipe');
  jest.spyOn(services.photoPicker, 'takePhoto').mockReturnValue(new Promise(() => {}));
  await pressButton('Camera');
  services.photoPicker.pendingUris = ['file:///camera/shot.jpg'];

  await restartApp(services);

  expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
});

test.each([[['Save recipe']], [['Close', 'Discard']]])(
  'does not reopen a draft after %j',
  async (buttonNames) => {
    const services = await renderChangedDraft();
    await advanceTime(1000);
    for (const name of buttonNames) await pressButton(name);

    await restartApp(services);

    expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
  },
);

test('does not reopen an unchanged draft after a canceled camera', async () => {
  const services = await renderRecipeEditor();
  services.photoPicker.cameraResult = [];
  await pressButton('Camera');
  await pressButton('Close');

  await restartApp(services);

  expect(getResultText()).toBe('8 paint : 12 thinner, Skim milk');
});
