import { RECIPE_KEY_PREFIX } from '@/utils/storage/createRepositories';
import { readInBatches } from '@/utils/storage/readInBatches';

import type { AppThunk } from './AppThunk';

export type StorageUsage = { recipeCount: number; byteCount: number };

/** Adds up the UTF-8 size of every stored entry and the size of the photo files. */
export function measureStorage(): AppThunk<Promise<StorageUsage>> {
  return async (_dispatch, _getState, { storage, photoStore }) => {
    const keys = await storage.getAllKeys();
    const encoder = new TextEncoder();
    let byteCount = await photoStore.getTotalByteCount();

    await readInBatches(storage, keys, (key, value) => {
      byteCount += encoder.encode(key + (value ?? '')).length;
    });
    return {
      recipeCount: keys.filter((key) => key.startsWith(RECIPE_KEY_PREFIX)).length,
      byteCount,
    };
  };
}
