import type { KeyValueStorage } from '@/services/keyValueStorage';
import { type CacheEntry, parseCacheEntry, parseJson } from './cacheEntry';

// AsyncStorage on Android holds 6 MB in total and fails to read a row of about 2 MB.
export const MAX_CACHE_BYTES = 3_900_000;
export const MAX_ROW_BYTES = 1_000_000;

const CACHE_PREFIX = 'cache/';
// Increment the version when a cached type changes. Rows of other versions are deleted at launch.
const ENTRY_PREFIX = `${CACHE_PREFIX}v1/`;
const USAGE_ORDER_KEY = `${CACHE_PREFIX}usageOrder`;

interface SizedEntry extends CacheEntry {
  byteCount: number;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}

// Saved data is a copy of the record, so a storage failure costs a refetch and nothing more.
function ignoreStorageError(): void {}

/** One `CacheEntry` row per resource, mirrored in memory so that reads are synchronous. */
export class ResourceCache {
  /** Least recently used first. */
  private readonly entries = new Map<string, SizedEntry>();
  private isUsageOrderSaveQueued = false;

  /** Entries for which `isEvictedLast` holds outlive all others. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly isEvictedLast: (key: string) => boolean,
  ) {}

  async load(): Promise<void> {
    try {
      await this.loadEntries();
    } catch {
      await this.clear().catch(ignoreStorageError);
    }
  }

  /** Returns undefined for a missing or corrupt entry. */
  read<Data>(key: string): Data | undefined {
    const entry = this.entries.get(key);
    if (!entry) return undefined;
    this.markUsed(key);
    return parseJson<Data>(entry.json);
  }

  getFetchTime(key: string): number | undefined {
    return this.entries.get(key)?.fetchedAt;
  }

  write(entry: CacheEntry): void {
    const row = JSON.stringify(entry);
    const byteCount = countBytes(row);
    if (byteCount > MAX_ROW_BYTES) {
      this.remove([entry.key]);
      return;
    }
    this.entries.delete(entry.key);
    this.evictBytes(this.getByteCount() + byteCount - MAX_CACHE_BYTES);
    this.entries.set(entry.key, { ...entry, byteCount });
    this.storage.setItem(ENTRY_PREFIX + entry.key, row).catch(ignoreStorageError);
    this.queueUsageOrderSave();
  }

  getByteCount(): number {
    return [...this.entries.values()].reduce((total, { byteCount }) => total + byteCount, 0);
  }

  async clear(): Promise<void> {
    this.entries.clear();
    await this.storage.multiRemove(await this.getStorageKeys());
  }

  private markUsed(key: string): void {
    const entry = this.entries.get(key);
    if (!entry) return;
    this.entries.delete(key);
    this.entries.set(key, entry);
    this.queueUsageOrderSave();
  }

  private async getStorageKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(CACHE_PREFIX));
  }

  private async loadEntries(): Promise<void> {
    const storageKeys = await this.getStorageKeys();
    if (storageKeys.length === 0) return;
    const rows = new Map(await this.storage.multiGet(storageKeys));
    const usageOrder = rows.get(USAGE_ORDER_KEY)?.split('\n') ?? [];
    rows.delete(USAGE_ORDER_KEY);

    const invalidKeys: string[] = [];
    for (const [storageKey, row] of rows) {
      const entry = row ? parseCacheEntry(row) : null;
      if (row && entry && storageKey === ENTRY_PREFIX + entry.key) {
        this.entries.set(entry.key, { ...entry, byteCount: countBytes(row) });
      } else {
        invalidKeys.push(storageKey);
      }
    }
    usageOrder.forEach((key) => this.markUsed(key));
    if (invalidKeys.length > 0) await this.storage.multiRemove(invalidKeys);
  }

  private evictBytes(excessBytes: number): void {
    if (excessBytes <= 0) return;
    const entries = [...this.entries.values()];
    const candidates = [
      ...entries.filter(({ key }) => !this.isEvictedLast(key)),
      ...entries.filter(({ key }) => this.isEvictedLast(key)),
    ];
    const evictedKeys: string[] = [];
    let freedBytes = 0;
    for (const { key, byteCount } of candidates) {
      if (freedBytes >= excessBytes) break;
      evictedKeys.push(key);
      freedBytes += byteCount;
    }
    this.remove(evictedKeys);
  }

  private remove(keys: string[]): void {
    keys.forEach((key) => this.entries.delete(key));
    this.storage.multiRemove(keys.map((key) => ENTRY_PREFIX + key)).catch(ignoreStorageError);
  }

  private queueUsageOrderSave(): void {
    if (this.isUsageOrderSaveQueued) return;
    this.isUsageOrderSaveQueued = true;
    Promise.resolve()
      .then(() => {
        this.isUsageOrderSaveQueued = false;
        return this.storage.setItem(USAGE_ORDER_KEY, [...this.entries.keys()].join('\n'));
      })
      .catch(ignoreStorageError);
  }
}
