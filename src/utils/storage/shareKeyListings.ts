import type { KeyValueStorage } from '@/utils/services/KeyValueStorage';

/**
 * Makes the `getAllKeys` calls of one tick share a listing. Three repositories load at launch, and
 * each listing transfers the key of every recipe.
 */
export function shareKeyListings(storage: KeyValueStorage): KeyValueStorage {
  let listing: Promise<readonly string[]> | undefined;

  return {
    getItem: (key) => storage.getItem(key),
    setItem: (key, value) => storage.setItem(key, value),
    removeItem: (key) => storage.removeItem(key),
    multiGet: (keys) => storage.multiGet(keys),
    getAllKeys() {
      // A caller in a later tick must see the writes that it has awaited.
      void Promise.resolve().then(() => {
        listing = undefined;
      });
      listing ??= storage.getAllKeys();
      return listing;
    },
  };
}
