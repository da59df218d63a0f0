import type { KeyValueStorage, StorageEntry } from '@/utils/services/KeyValueStorage';

type Operation = 'read' | 'write' | 'remove';

/** In-memory storage that can reject the operations on keys with a given prefix. */
export class FakeStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  readonly writtenKeys: string[] = [];
  private readonly rejectedPrefixes = new Map<Operation, string>();

  rejectReads(keyPrefix = ''): void {
    this.rejectedPrefixes.set('read', keyPrefix);
  }

  rejectWrites(keyPrefix = ''): void {
    this.rejectedPrefixes.set('write', keyPrefix);
  }

  rejectRemovals(keyPrefix = ''): void {
    this.rejectedPrefixes.set('remove', keyPrefix);
  }

  clearRejections(): void {
    this.rejectedPrefixes.clear();
  }

  async getItem(key: string): Promise<string | null> {
    return this.readValue(key);
  }

  async multiGet(keys: readonly string[]): Promise<StorageEntry[]> {
    return keys.map((key) => [key, this.readValue(key)]);
  }

  async getAllKeys(): Promise<string[]> {
    this.assertAllowed('read', '');
    return [...this.values.keys()];
  }

  async setItem(key: string, value: string): Promise<void> {
    this.assertAllowed('write', key);
    this.values.set(key, value);
    this.writtenKeys.push(key);
  }

  async removeItem(key: string): Promise<void> {
    this.assertAllowed('remove', key);
    this.values.delete(key);
  }

  private readValue(key: string): string | null {
    this.assertAllowed('read', key);
    return this.values.get(key) ?? null;
  }

  private assertAllowed(operation: Operation, key: string): void {
    const prefix = this.rejectedPrefixes.get(operation);
    if (prefix !== undefined && key.startsWith(prefix)) {
      throw new Error(`FakeStorage rejected operation "${operation}" on key "${key}"`);
    }
  }
}
