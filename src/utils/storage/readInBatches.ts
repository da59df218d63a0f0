import type { KeyValueStorage, StorageEntry } from '@/utils/services/KeyValueStorage';

/** AsyncStorage's multiGet is quadratic in the number of keys. */
const BATCH_SIZE = 200;

/**
 * One unreadable value rejects a whole multiGet, so a rejected batch is retried key by key and the
 * unreadable keys are omitted.
 */
async function readBatch(
  storage: KeyValueStorage,
  keys: readonly string[],
): Promise<readonly StorageEntry[]> {
  try {
    return await storage.multiGet(keys);
  } catch {
    const results = await Promise.allSettled(
      keys.map(async (key): Promise<StorageEntry> => [key, await storage.getItem(key)]),
    );
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }
}

/** Calls `onEntry` for each of `keys` that can be read. Rejects if there are several and none can. */
export async function readInBatches(
  storage: KeyValueStorage,
  keys: readonly string[],
  onEntry: (key: string, value: string | null) => void,
): Promise<void> {
  let readCount = 0;
  for (let start = 0; start < keys.length; start += BATCH_SIZE) {
    const entries = await readBatch(storage, keys.slice(start, start + BATCH_SIZE));
    for (const [key, value] of entries) onEntry(key, value);
    readCount += entries.length;
  }
  if (keys.length > 1 && readCount === 0) {
    throw new Error(`Storage rejected the read of all ${keys.length} keys`);
  }
}
