import type { Page } from '@playwright/test';

import { buildLongText, type ScreenStates } from './ScreenState';
import {
  choosePaint,
  clickButton,
  clickButtons,
  fillField,
  searchPaints,
  stepValue,
} from '../support/actions';
import { rejectWrites } from '../support/device';

async function fillNewPaint(
  page: Page,
  brand = 'Citadel',
  line = 'Base, old pot',
  viscosity = '2,85',
) {
  await clickButtons(page, [/^Paint: /, 'Add custom paint']);
  await fillField(page, 'Brand', brand);
  await fillField(page, 'Line', line);
  await fillField(page, 'Viscosity', viscosity);
}

export async function addCustomPaint(page: Page, brand?: string, line?: string) {
  await fillNewPaint(page, brand, line);
  await clickButton(page, 'Save paint');
}

async function editCustomPaint(page: Page) {
  await searchPaints(page, 'old pot');
  await clickButtons(page, [/^Details of/, 'Edit']);
}

export async function deleteCustomPaint(page: Page) {
  await editCustomPaint(page);
  await clickButtons(page, ['Delete paint', 'Delete', 'Close sheet']);
}

export const paintStates: ScreenStates = {
  'picker-grouped': (page) => clickButton(page, /^Paint: /),
  'picker-recent': async (page) => {
    await addCustomPaint(page, buildLongText(40), buildLongText(40));
    await choosePaint(page, 'Tamiya X/XF');
    await clickButton(page, /^Paint: /);
  },
  'picker-search-results': async (page) => {
    await addCustomPaint(page);
    await searchPaints(page, 'citadel');
  },
  'picker-no-match': (page) => searchPaints(page, 'Hataka'),
  'picker-tuned-details': async (page) => {
    await stepValue(page, 'Thinner drops', 2);
    await clickButton(page, 'Remember mix');
    await searchPaints(page, 'citadel base');
    await clickButton(page, /^Details of/);
  },
  'paint-editor-new': (page) => clickButtons(page, [/^Paint: /, 'Add custom paint']),
  'paint-editor-duplicate': async (page) => {
    await searchPaints(page, 'tamiya lp');
    await clickButtons(page, [/^Details of/, 'Duplicate']);
  },
  'paint-editor-edit': async (page) => {
    await addCustomPaint(page);
    await editCustomPaint(page);
  },
  'paint-editor-field-errors': (page) => fillNewPaint(page, ' ', buildLongText(41), '3,5'),
  'paint-editor-delete-confirmation': async (page) => {
    await addCustomPaint(page);
    await editCustomPaint(page);
    await clickButton(page, 'Delete paint');
  },
  'paint-editor-storage-full': async (page) => {
    await fillNewPaint(page);
    await rejectWrites(page, 'paint:');
    await clickButton(page, 'Save paint');
  },
};
