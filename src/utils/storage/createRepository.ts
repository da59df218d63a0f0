import * as v from 'valibot';

import type { KeyValueStorage } from '@/utils/services/KeyValueStorage';
import { parseJson } from '@/utils/text/parseValue';

import { STORAGE_FORMAT_VERSION } from './formatVersion';
import { readInBatches } from './readInBatches';

type LoadResult<T> = {
  records: T[];
  /** Records that are corrupt, unreadable or of another format version. They stay in storage. */
  unreadableIds: string[];
};

export type Repository<T> = {
  /** Resolves to `undefined` if there is no such record, and rejects if it is unreadable. */
  load(id: string): Promise<T | undefined>;
  loadAll(): Promise<LoadResult<T>>;
  /** Calls `onRecord` batch by batch, and returns the ids of the unreadable records. */
  visitAll(onRecord: (record: T) => void): Promise<string[]>;
  /** True for an invalid value, unless it has a newer format version. False if the read fails. */
  isCorrupt(id: string): Promise<boolean>;
  /** Rejects without writing if `record` would fail validation on read. */
  save(record: T): Promise<void>;
  remove(id: string): Promise<void>;
};

const newerEnvelopeSchema = v.object({
  formatVersion: v.pipe(v.number(), v.gtValue(STORAGE_FORMAT_VERSION)),
});

/** Stores each record under its own key, `keyPrefix` + id, with the format version. */
export function createRepository<T extends { id: string }>(
  storage: KeyValueStorage,
  keyPrefix: string,
  recordSchema: v.GenericSchema<T>,
): Repository<T> {
  const envelopeSchema = v.object({
    formatVersion: v.literal(STORAGE_FORMAT_VERSION),
    record: recordSchema,
  });

  function parseRecord(json: string): T | undefined {
    return parseJson(envelopeSchema, json)?.record;
  }

  async function visitAll(onRecord: (record: T) => void): Promise<string[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
    const unreadableKeys = new Set(keys);

    await readInBatches(storage, keys, (key, json) => {
      // json is null if the record was removed after getAllKeys.
      const record = json === null ? undefined : parseRecord(json);
      if (record) onRecord(record);
      if (record || json === null) unreadableKeys.delete(key);
    });
    return [...unreadableKeys].map((key) => key.slice(keyPrefix.length));
  }

  return {
    visitAll,

    async load(id) {
      const json = await storage.getItem(keyPrefix + id);
      if (json === null) return undefined;

      const record = parseRecord(json);
      if (!record) throw new Error(`The value of key "${keyPrefix}${id}" is not a valid record`);
      return record;
    },

    async loadAll() {
      const records: T[] = [];
      const unreadableIds = await visitAll((record) => records.push(record));
      return { records, unreadableIds };
    },

    async isCorrupt(id) {
      const json = await storage.getItem(keyPrefix + id).catch(() => null);
      return json !== null && !parseRecord(json) && !parseJson(newerEnvelopeSchema, json);
    },

    async save(record) {
      const envelope = v.parse(envelopeSchema, { formatVersion: STORAGE_FORMAT_VERSION, record });
      await storage.setItem(keyPrefix + record.id, JSON.stringify(envelope));
    },

    remove: (id) => storage.removeItem(keyPrefix + id),
  };
}
