import { clickButton } from './support/actions';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await clickButton(page, 'Having problems?');
});

test('a fix changes the mix in the calculator until Undo', async ({ page }) => {
  await clickButton(page, /^Spiderwebbing,/);

  await clickButton(page, 'Apply: Use less thinner');
  await expect(page.getByRole('status')).toHaveAccessibleName(/^8 paint : 10 thinner/);

  await clickButton(page, 'Undo');
  await expect(page.getByRole('status')).toHaveAccessibleName(/^8 paint : 12 thinner/);
});

test('a repeated pressure fix is disabled at 10 psi', async ({ page }) => {
  const applyButton = page.getByRole('button', { name: 'Apply: Lower the pressure' });
  await clickButton(page, /^Tip dry,/);

  for (const preview of ['From 20 psi to 15 psi', 'From 15 psi to 10 psi']) {
    await expect(page.getByText(preview)).toBeVisible();
    await applyButton.click();
    await page.getByRole('tab', { name: 'Troubleshooting' }).click();
  }

  await expect(applyButton).toBeDisabled();
  await expect(page.getByText('Already at the lowest setting, 10 psi')).toBeVisible();
});

test('spiderwebbing links to cobwebbing', async ({ page }) => {
  await clickButton(page, /^Spiderwebbing,/);

  await clickButton(page, /^Dry threads instead/);

  await expect(page.getByRole('heading', { name: 'Cobwebbing' })).toBeVisible();
});

for (const { width, expectedColumnCount } of [
  { width: 320, expectedColumnCount: 2 },
  { width: 820, expectedColumnCount: 3 },
]) {
  test(`the list has ${expectedColumnCount} columns at ${width} px`, async ({ page }) => {
    const tiles = page.getByRole('button', { name: /, / });
    const countColumns = () =>
      tiles.evaluateAll(
        (elements) => new Set(elements.map((element) => element.getBoundingClientRect().x)).size,
      );

    await page.setViewportSize({ width, height: 844 });

    await expect.poll(countColumns).toBe(expectedColumnCount);
  });
}
