import type { Page } from '@playwright/test';

import { backupStates } from './backupStates';
import { calculatorStates } from './calculatorStates';
import { editorStates } from './editorStates';
import { journalStates } from './journalStates';
import { launchStates } from './launchStates';
import { paintStates } from './paintStates';
import { settingsStates } from './settingsStates';
import { troubleshootingStates } from './troubleshootingStates';
import { followSystemTheme } from '../support/actions';

const SCREEN_STATES = {
  ...launchStates,
  ...calculatorStates,
  ...paintStates,
  ...journalStates,
  ...editorStates,
  ...troubleshootingStates,
  ...settingsStates,
  ...backupStates,
};

/** Longer than any animation of the app. */
const ANIMATION_TIMEOUT_MS = 450;

export const STATE_NAMES = Object.keys(SCREEN_STATES);

/** Opens the state named `stateName` and calls `inspectTheme` in the dark and the light theme. */
export async function visitState(
  page: Page,
  stateName: string,
  inspectTheme: (theme: string) => Promise<unknown>,
) {
  await page.goto('/?sample');
  await followSystemTheme(page);
  await SCREEN_STATES[stateName](page);

  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
    await inspectTheme(colorScheme);
  }
}
