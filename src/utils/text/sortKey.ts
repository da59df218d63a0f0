import { foldText } from './search';

const NUMBER_WIDTH = 8;

/** Returns a key that orders text regardless of case and accents, with "Tank 2" before "Tank 10". */
export function createSortKey(text: string): string {
  return foldText(text).replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, '0'));
}

export function compareSortKeys(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}
