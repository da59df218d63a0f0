import type { Page } from '@playwright/test';

import { PAGE_SIZES } from '@/utils/settings/settings';

import { buildInput, buildLayer, buildRecipe, buildSnapshot } from '../support/builders';
import {
  getFontNames,
  getImageSizes,
  getPageTexts,
  getPaperName,
  getTextBounds,
} from './support/poppler';
import { printCard } from './support/printCard';
import { expect, test } from './support/test';

const TABLE_HEADER = 'Layer Setup Paint : thinner';

/** Returns layers with 1 to 6 colors. Every name in layer n carries the marker `[n]`. */
function buildMarkedLayers(layerCount: number) {
  return Array.from({ length: layerCount }, (_, index) => {
    const color = { name: `Color [${index + 1}]`, swatch: '#17417F', parts: 1 };
    return buildLayer({ label: `Coat [${index + 1}]`, colors: Array((index % 6) + 1).fill(color) });
  });
}

/** Returns the number of every layer that has a line in `pageText`. */
function getLayerNumbers(pageText: string) {
  return [...new Set(pageText.match(/\d+(?=\]| · Base)/g))].map(Number);
}

function buildLongestRecipe() {
  const name = 'W'.repeat(40);
  const layer = buildLayer({
    colors: Array(6).fill({ name, swatch: '#17417F', parts: 20 }),
    input: buildInput({
      paintSnapshot: buildSnapshot({ brand: name, line: name, viscosity: 0.5 }),
      totalDrops: 60,
      thinnerOverride: 99,
    }),
  });
  return buildRecipe({
    name: 'W'.repeat(60),
    layers: [layer, { ...layer, label: 'W'.repeat(60) }],
  });
}

test.describe('the printed card', () => {
  for (const [pageSize, paperName] of [
    ['A4', 'A4'],
    ['Letter', 'letter'],
  ] as const) {
    test(`has the page size ${pageSize}`, async ({ page }) => {
      expect(getPaperName(await printCard(page, buildRecipe(), { pageSize }))).toBe(paperName);
    });
  }

  test('fits a recipe with 1 layer on one page', async ({ page }) => {
    const pdf = await printCard(page, buildRecipe({ notes: 'Two coats.' }));

    expect(getPageTexts(pdf)).toEqual([
      expect.stringMatching(/Desert tank .*Two coats\. .*10 : 10/),
    ]);
  });

  test('prints markup in the name as text', async ({ page }) => {
    const pdf = await printCard(page, buildRecipe({ name: 'Tank <b>&"/' }));

    expect(getPageTexts(pdf)[0]).toContain('Tank <b>&"/');
  });

  test('embeds the photo at its full resolution', async ({ page }) => {
    await page.setViewportSize({ width: 2048, height: 1536 });
    const photoBase64 = (await page.screenshot({ type: 'jpeg' })).toString('base64');

    const pdf = await printCard(page, buildRecipe(), { photoBase64 });

    expect(getImageSizes(pdf)).toEqual([{ width: 2048, height: 1536 }]);
  });

  test('shows no image for a corrupt photo', async ({ page }) => {
    const pdf = await printCard(page, buildRecipe(), { photoBase64: 'AQID' });

    expect(getImageSizes(pdf)).toEqual([]);
  });

  test('is set in Poppins', async ({ page }) => {
    expect(getFontNames(await printCard(page, buildRecipe()))).toEqual(
      new Set(['Poppins-Regular', 'Poppins-Medium', 'Poppins-SemiBold']),
    );
  });

  test('prints all 5,000 characters of the notes', async ({ page }) => {
    const pdf = await printCard(page, buildRecipe({ notes: 'W'.repeat(5000) }));

    expect(getPageTexts(pdf).join('').match(/W/g)).toHaveLength(5000);
  });

  test('keeps the longest names within the margins', async ({ page }) => {
    const pdf = await printCard(page, buildLongestRecipe(), { pageSize: 'Letter' });

    expect(getTextBounds(pdf)).toEqual({ left: 42, right: 570 });
  });

  test('keeps the largest drop counts on one line', async ({ page }) => {
    expect(getPageTexts(await printCard(page, buildLongestRecipe())).at(-1)).toContain('60 : 99');
  });

  test('keeps the table header with the first row wherever the notes end', async ({ page }) => {
    for (let lineCount = 34; lineCount <= 44; lineCount += 1) {
      const pdf = await printCard(page, buildRecipe({ notes: 'Note\n'.repeat(lineCount) }));

      const headerPages = getPageTexts(pdf).filter((text) => text.includes(TABLE_HEADER));
      expect(headerPages, `${lineCount} lines`).toEqual([expect.stringContaining('10 : 10')]);
    }
  });
});

for (const pageSize of PAGE_SIZES) {
  test.describe(`pagination on ${pageSize}`, () => {
    async function printLayers(page: Page, layerCount: number) {
      const recipe = buildRecipe({ layers: buildMarkedLayers(layerCount) });
      return getPageTexts(await printCard(page, recipe, { pageSize }));
    }

    test('prints each of 50 layers on exactly one page', async ({ page }) => {
      const layerNumbers = (await printLayers(page, 50)).flatMap(getLayerNumbers);

      expect(layerNumbers).toEqual(Array.from({ length: 50 }, (_, index) => index + 1));
    });

    test("prints each layer's setup and drops on the page of its name", async ({ page }) => {
      for (const pageText of await printLayers(page, 50)) {
        const rowCount = getLayerNumbers(pageText).length;

        expect(pageText.match(/20 psi/g)).toHaveLength(rowCount);
        expect(pageText.match(/10 : 10/g)).toHaveLength(rowCount);
      }
    });

    test('repeats the table header at the top of every later page', async ({ page }) => {
      const [, ...laterPages] = await printLayers(page, 50);

      const pageOpenings = laterPages.map((text) => text.slice(0, TABLE_HEADER.length));
      expect(new Set(pageOpenings)).toEqual(new Set([TABLE_HEADER]));
    });

    test('adds no blank last page for 1 to 50 layers', async ({ page }) => {
      test.slow();
      for (let layerCount = 1; layerCount <= 50; layerCount += 1) {
        expect((await printLayers(page, layerCount)).at(-1)).toContain(`Coat [${layerCount}]`);
      }
    });
  });
}

test.describe('Export PDF in the preview', () => {
  async function exportSampleCard(page: Page) {
    await page.goto('/?sample');
    await page.getByRole('tab', { name: 'Journal' }).click();
    await page.getByRole('button', { name: /^Desert tank/ }).click();
    const cardPage = page.context().waitForEvent('page');
    await page.getByRole('button', { name: 'Export PDF' }).click();
    return cardPage;
  }

  test('opens the card with the name, photo and layers', async ({ page }) => {
    const card = await exportSampleCard(page);

    await expect(card.getByRole('heading')).toHaveText('Desert tank');
    await expect(card.locator('img')).toHaveJSProperty('naturalWidth', 1600);
    await expect(card.getByRole('row')).toContainText(['Red brown', 'Dark sand', 'Pale sand']);
  });

  test('shows the card on a white A4 sheet', async ({ page }) => {
    const sheet = (await exportSampleCard(page)).locator('body');

    await expect(sheet).toHaveCSS('background-color', 'rgb(255, 255, 255)');
    await expect(sheet).toHaveJSProperty('offsetWidth', 793);
    await expect(sheet).toHaveJSProperty('offsetHeight', 1123);
  });
});
