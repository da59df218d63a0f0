import type { Page } from '@playwright/test';

import type { ScreenStates } from './ScreenState';
import { clickButton, openTab } from '../support/actions';
import { stubService } from '../support/device';

async function openLoadFailure(page: Page) {
  await page.evaluate(() => localStorage.setItem('persist:preferences', '{'));
  await page.goto('/');
  await page.getByText("Couldn't load your settings").waitFor();
}

export const launchStates: ScreenStates = {
  'launch-splash': async (page) => {
    await openLoadFailure(page);
    await stubService(page, 'storage.getItem', 'hang');
    await clickButton(page, 'Retry');
  },
  'launch-load-failure': openLoadFailure,
  'launch-load-failure-again': async (page) => {
    await openLoadFailure(page);
    await clickButton(page, 'Retry');
  },
  'launch-error-boundary': async (page) => {
    await page.evaluate(() => {
      // React logs the error that the boundary catches.
      console.error = () => {};
      globalThis.previewServices.photoStore.getUri = undefined;
    });
    await openTab(page, 'Journal');
    await page.getByText('Something went wrong').waitFor();
  },
};
