import { clickButton, clickButtons, openRecipe, openTab } from './support/actions';
import { downloadBackup } from './support/backupActions';
import { expect, test } from './support/test';

test('makes no request beyond its own server in any tab', async ({ context, page }) => {
  const origins = new Set<string>();
  context.on('request', (request) => origins.add(new URL(request.url()).origin));

  await page.goto('/?sample');
  await clickButtons(page, [/^Paint: /, 'Close sheet', /^How to mix it/, 'Close']);
  await openRecipe(page, 'Desert tank');
  const cardPage = context.waitForEvent('page');
  await clickButton(page, 'Export PDF');
  await (await cardPage).waitForLoadState();
  await clickButtons(page, ['Edit recipe', 'Save recipe']);
  await page.getByText('Recipe saved').waitFor();
  await clickButton(page, 'Back');
  await openTab(page, 'Troubleshooting');
  await clickButtons(page, [/^Tip dry/, 'Back']);
  await downloadBackup(page);

  expect([...origins]).toEqual([new URL(page.url()).origin]);
});
