import type { Page } from '@playwright/test';

import { addCustomPaint } from './paintStates';
import { buildLongText, type ScreenStates } from './ScreenState';
import {
  addPhotos,
  clickButton,
  clickButtons,
  fillField,
  followSystemTheme,
  openRecipe,
  openTab,
  scrollToAlert,
  startLayerDrag,
} from '../support/actions';
import { rejectWrites, stubService } from '../support/device';

async function openEditor(page: Page) {
  await openRecipe(page, 'Cobalt power armor');
  await clickButton(page, 'Edit recipe');
}

async function openBlankEditor(page: Page) {
  await openTab(page, 'Journal');
  await clickButton(page, 'New recipe');
}

export async function fillLongestRecipe(page: Page) {
  await addCustomPaint(page, buildLongText(40), buildLongText(40));
  await clickButton(page, 'Save as recipe');
  await fillField(page, 'Name', buildLongText(60));
  await clickButton(page, /^Layer 1/);
  await fillField(page, 'Label (optional)', 'W'.repeat(60));
  for (const colorName of [buildLongText(40), 'M'.repeat(40)]) {
    await clickButton(page, 'Add color');
    await fillField(page, 'Color name or code', colorName);
    await clickButton(page, 'Save color');
  }
}

export const editorStates: ScreenStates = {
  'editor-blank': openBlankEditor,
  'editor-pre-filled': (page) => clickButton(page, 'Save as recipe'),
  'editor-add-to-recipe': (page) => clickButtons(page, ['Save as recipe', /^Add to an existing/]),
  'editor-layer-open': async (page) => {
    await openEditor(page);
    await clickButton(page, /^Layer 3/);
  },
  'editor-layer-open-end': async (page) => {
    await openEditor(page);
    await clickButtons(page, [/^Layer 3/, 'Flow improver drops, plus one']);
    await page.getByRole('button', { name: 'Done' }).scrollIntoViewIfNeeded();
  },
  'editor-color': async (page) => {
    await openEditor(page);
    await clickButtons(page, [/^Layer 3/, /^Edit Sky blue/]);
  },
  'editor-dragging': async (page) => {
    await openEditor(page);
    await startLayerDrag(page, 3, -42);
  },
  'editor-no-layers': async (page) => {
    await openBlankEditor(page);
    await clickButton(page, 'Save recipe');
  },
  'editor-photo-processing': async (page) => {
    await openEditor(page);
    await stubService(page, 'photoStore.importPhoto', 'hang');
    await addPhotos(page, 2);
  },
  'editor-six-photos': async (page) => {
    await openEditor(page);
    await addPhotos(page, 6);
    await page.getByText('6 of 6').waitFor();
  },
  'editor-permission-denied': async (page) => {
    await openEditor(page);
    await stubService(page, 'photoPicker.takePhoto', { resolve: 'denied' });
    await clickButton(page, 'Camera');
    await scrollToAlert(page);
  },
  'editor-storage-full': async (page) => {
    await openEditor(page);
    await rejectWrites(page, 'recipe:');
    await clickButton(page, 'Save recipe');
  },
  'editor-discard-confirmation': async (page) => {
    await openEditor(page);
    await fillField(page, 'Name', 'Cobalt armor, veterans');
    await clickButton(page, 'Close');
  },
  'editor-restored-draft': async (page) => {
    await page.goto('/');
    await followSystemTheme(page);
    await clickButton(page, 'Save as recipe');
    await fillField(page, 'Name', 'Winter tank');
    await page.reload();
    await page.getByText('Draft restored').waitFor();
  },
  'editor-longest-names': fillLongestRecipe,
};
