import type { Page } from '@playwright/test';

import { fillLongestRecipe } from './editorStates';
import { addCustomPaint, deleteCustomPaint } from './paintStates';
import { buildLongText, type ScreenStates } from './ScreenState';
import {
  clickButton,
  clickButtons,
  clickRadio,
  fillField,
  fillSearch,
  openRecipe,
  openTab,
} from '../support/actions';
import { stubService } from '../support/device';

async function openRecipeAction(page: Page, recipeName: string, buttonNames: (string | RegExp)[]) {
  await openRecipe(page, recipeName);
  await clickButtons(page, buttonNames);
}

async function saveLongestRecipe(page: Page) {
  await fillLongestRecipe(page);
  await clickButton(page, 'Save recipe');
}

export const journalStates: ScreenStates = {
  'journal-loading': async (page) => {
    await stubService(page, 'storage.multiGet', 'hang');
    await openTab(page, 'Journal');
  },
  'journal-empty': async (page) => {
    await stubService(page, 'storage.getAllKeys', { resolve: [] });
    await openTab(page, 'Journal');
  },
  'journal-populated': (page) => openTab(page, 'Journal'),
  'journal-no-match': async (page) => {
    await openTab(page, 'Journal');
    await fillSearch(page, 'submarine');
  },
  'journal-unreadable-records': async (page) => {
    await page.evaluate(() => globalThis.previewServices.storage.setItem('recipe:corrupt', '{'));
    await openTab(page, 'Journal');
  },
  'journal-load-failure': async (page) => {
    await stubService(page, 'storage.getAllKeys', 'reject');
    await openTab(page, 'Journal');
  },
  'journal-longest-names': saveLongestRecipe,

  'detail-photos': (page) => openRecipe(page, 'Desert tank'),
  'detail-full-screen-photo': (page) =>
    openRecipeAction(page, 'Desert tank', ['View photo 2 full screen']),
  'detail-no-photo': (page) => openRecipe(page, 'Cobalt power armor'),
  'detail-missing-photo': async (page) => {
    await page.evaluate(() => globalThis.previewServices.photoStore.blobs.clear());
    await openRecipe(page, 'Desert tank');
  },
  'detail-deleted-paint': async (page) => {
    await addCustomPaint(page);
    await clickButton(page, 'Save as recipe');
    await fillField(page, 'Name', 'Winter tank');
    await clickButton(page, 'Save recipe');
    await openTab(page, 'Calculator');
    await deleteCustomPaint(page);
    await openRecipe(page, 'Winter tank');
  },
  'detail-delete-confirmation': (page) => openRecipeAction(page, 'Desert tank', ['Delete recipe']),
  'detail-creating-pdf': async (page) => {
    await stubService(page, 'pdfMaker.createPdf', 'hang');
    await openRecipeAction(page, 'Spitfire Mk I camouflage', ['Export PDF']);
  },
  'detail-pdf-failure': async (page) => {
    await stubService(page, 'pdfMaker.createPdf', 'reject');
    await openRecipeAction(page, 'Candy red mecha', ['Export PDF']);
  },
  'detail-longest-names': async (page) => {
    await saveLongestRecipe(page);
    await openRecipe(page, buildLongText(60));
  },

  'guide-drops': (page) => clickButton(page, /^How to mix it/),
  'guide-batch': async (page) => {
    await clickButton(page, /^How to mix it/);
    await clickRadio(page, 'Batch in ml');
    await clickRadio(page, '17 ml');
  },
  'guide-several-colors': (page) =>
    openRecipeAction(page, 'Spitfire Mk I camouflage', ['Start mixing']),
  'guide-last-layer': (page) => openRecipeAction(page, 'Plasma glow', ['Start mixing', /^Next/]),
  'guide-longest-names': async (page) => {
    await saveLongestRecipe(page);
    await openRecipeAction(page, buildLongText(60), ['Start mixing']);
  },
};
