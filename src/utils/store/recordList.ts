type Identified = { id: string };

export function removeRecord<T extends Identified>(records: readonly T[], id: string): T[] {
  return records.filter((record) => record.id !== id);
}

/** Inserts `record` at index 0 and removes its previous version. */
export function upsertRecord<T extends Identified>(records: readonly T[], record: T): T[] {
  return [record, ...removeRecord(records, record.id)];
}
