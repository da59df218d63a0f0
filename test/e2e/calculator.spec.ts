import {
  choosePaint,
  clickButton,
  clickRadio,
  getResult,
  startPressureDrag,
  stepValue,
} from './support/actions';
import { setSafeAreaInsets } from './support/device';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await choosePaint(page, 'Reaper Master Series');
  await clickRadio(page, '0.2 mm');
});

test('check 2: the thinner drops fall during a drag to 40 psi', async ({ page }) => {
  const dragToPsi = await startPressureDrag(page, 20);

  await dragToPsi(30);
  await expect(getResult(page)).toHaveAccessibleName('11 paint : 9 thinner, Skim milk');

  await dragToPsi(40);
  await expect(getResult(page)).toHaveAccessibleName('12 paint : 8 thinner, Skim milk');
});

for (const { dragPsi, expectedPsi } of [
  { dragPsi: 42.5, expectedPsi: '40' },
  { dragPsi: 7.5, expectedPsi: '10' },
]) {
  test(`check 3: a drag past the end stops at ${expectedPsi} psi`, async ({ page }) => {
    const dragToPsi = await startPressureDrag(page, 20);

    await dragToPsi(dragPsi);
    await page.mouse.up();

    await expect(page.getByRole('slider', { name: 'Pressure' })).toHaveAttribute(
      'aria-valuenow',
      expectedPsi,
    );
  });
}

test('sets the pressure on a tap on the track', async ({ page }) => {
  await page.getByTestId('pressure-track').click();

  await expect(page.getByRole('slider', { name: 'Pressure' })).toHaveAttribute(
    'aria-valuenow',
    '25',
  );
});

test('does not move the slider when a drag clears the override', async ({ page }) => {
  await stepValue(page, 'Thinner drops', -1);
  const track = page.getByTestId('pressure-track');
  const initialBox = await track.boundingBox();
  const dragToPsi = await startPressureDrag(page, 20);

  await dragToPsi(30);

  await expect(page.getByText('Reset')).toBeHidden();
  expect(await track.boundingBox()).toEqual(initialBox);
});

test('repeats a stepper while it is held', async ({ page }) => {
  await page.getByRole('button', { name: 'Total drops, minus one' }).hover();

  await page.mouse.down();

  await expect(getResult(page)).toHaveAccessibleName('2 paint : 2 thinner, Skim milk');
});

test('fits every control at 390 × 844 within the safe area', async ({ page }) => {
  await setSafeAreaInsets(page, { top: 47, bottom: 34 });

  await page.reload();

  await expect(page.getByRole('button', { name: 'Save as recipe' })).toBeInViewport({ ratio: 1 });
});

test('keeps the result visible while the controls scroll at 320 × 568', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await clickButton(page, 'Total drops, plus one');

  await expect(getResult(page)).toBeInViewport({ ratio: 1 });
});

test('keeps the inputs across a reload', async ({ page }) => {
  await page.reload();

  await expect(getResult(page)).toHaveAccessibleName('10 paint : 10 thinner, Skim milk');
});
