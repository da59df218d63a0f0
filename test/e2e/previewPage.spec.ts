import { expect, test } from './support/test';

test('the root address opens the calculator', async ({ page }) => {
  await page.goto('/');

  await expect(page.getByRole('button', { name: 'Save as recipe' })).toBeVisible();
});

test.describe('before any script runs', () => {
  test.use({ javaScriptEnabled: false });

  test('the page is dark', async ({ page }) => {
    await page.goto('/');

    await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(17, 17, 19)');
  });

  test('the page is titled Skimdrop', async ({ page }) => {
    await page.goto('/');

    await expect(page).toHaveTitle('Skimdrop');
  });
});
