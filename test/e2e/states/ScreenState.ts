import type { Page } from '@playwright/test';

/** Maps the name of a state to the steps that reach it from the calculator with sample data. */
export type ScreenStates = Record<string, (page: Page) => Promise<unknown>>;

/** Returns text of exactly `length` characters, in wide letters. */
export function buildLongText(length: number) {
  return 'Weathered Mammoth Warhound of the Wasteland '.repeat(length).slice(0, length - 1) + 'W';
}
