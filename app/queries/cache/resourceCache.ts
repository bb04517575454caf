import { sortDescending } from '@/api/collections';
import { parseJson } from '@/model/text/parseJson';
import type { KeyValueStorage } from '@/services/keyValueStorage';
import { type CacheEntry, countParts, parseEntries, serializeEntry } from './cacheEntry';
import { migrateVersion1Entry } from './migrateVersion1';

/** In characters of JSON, nearly all of which take one byte. Android's database is set to 20 MB. */
const MAX_CACHE_SIZE = 8_000_000;

const CACHE_PREFIX = 'cache/';
const ENTRY_PREFIX = `${CACHE_PREFIX}v2/`;
const VERSION_1_PREFIX = `${CACHE_PREFIX}v1/`;
const USAGE_ORDER_KEY = `${CACHE_PREFIX}usageOrder`;

// Saved data is a copy of the record, so a storage failure costs a refetch and nothing more.
function ignoreStorageError(): void {}

function getStorageKeys(entry: CacheEntry): string[] {
  return Array.from(
    { length: countParts(entry) },
    (_, index) => `${ENTRY_PREFIX}${entry.key}#${index}`,
  );
}

/** Stores a `CacheEntry` for each resource or page, mirrored in memory so that reads are synchronous. */
export class ResourceCache {
  /** Least recently used first. */
  private readonly entries = new Map<string, CacheEntry>();

  /** `createRanker` returns the function that gives a key's eviction rank. The lowest rank goes first. */
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly createRanker: () => (key: string) => number,
  ) {}

  /** Deletes only rows that it has read, so a failed read loses nothing. */
  async load(): Promise<void> {
    const rows = await this.readRows().catch(() => new Map<string, string>());
    const parseRows = (prefix: string): CacheEntry[] =>
      parseEntries([...rows].filter(([key]) => key.startsWith(prefix)).map(([, row]) => row));

    for (const entry of parseRows(ENTRY_PREFIX)) this.entries.set(entry.key, entry);
    const migratedEntries = parseRows(VERSION_1_PREFIX)
      .flatMap(migrateVersion1Entry)
      .filter(({ key }) => !this.entries.has(key));
    for (const entry of migratedEntries) this.entries.set(entry.key, entry);
    rows
      .get(USAGE_ORDER_KEY)
      ?.split('\n')
      .forEach((key) => this.markUsed(key));

    const usedKeys = new Set([
      USAGE_ORDER_KEY,
      ...[...this.entries.values()].flatMap(getStorageKeys),
    ]);
    const unusedKeys = [...rows.keys()].filter((key) => !usedKeys.has(key));
    Promise.all(migratedEntries.map((entry) => this.storeEntry(entry)))
      .then(() => this.removeRows(unusedKeys))
      .catch(ignoreStorageError);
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

  getKeys(prefix: string): string[] {
    return [...this.entries.keys()].filter((key) => key.startsWith(prefix));
  }

  getByteCount(): number {
    return [...this.entries.values()].reduce((total, { json }) => total + json.length, 0);
  }

  write(entry: CacheEntry): void {
    const replaced = this.entries.get(entry.key);
    if (replaced) this.removeRows(getStorageKeys(replaced).slice(countParts(entry)));
    this.entries.delete(entry.key);
    this.entries.set(entry.key, entry);
    this.evictExcess();
    if (this.entries.has(entry.key)) this.storeEntry(entry).catch(ignoreStorageError);
  }

  remove(keys: string[]): void {
    this.removeRows(keys.flatMap((key) => this.entries.get(key) ?? []).flatMap(getStorageKeys));
    for (const key of keys) this.entries.delete(key);
  }

  async clear(): Promise<void> {
    this.entries.clear();
    await this.storage.multiRemove(await this.listRowKeys());
  }

  /** Called when the app leaves the foreground, so that a read never writes. */
  saveUsageOrder(): void {
    this.storage
      .setItem(USAGE_ORDER_KEY, [...this.entries.keys()].join('\n'))
      .catch(ignoreStorageError);
  }

  private markUsed(key: string): void {
    const entry = this.entries.get(key);
    if (!entry) return;
    this.entries.delete(key);
    this.entries.set(key, entry);
  }

  private evictExcess(): void {
    let excessSize = this.getByteCount() - MAX_CACHE_SIZE;
    if (excessSize <= 0) return;
    const getRank = this.createRanker();
    for (const { key, json } of sortDescending([...this.entries.values()], (entry) => [
      -getRank(entry.key),
    ])) {
      if (excessSize <= 0) break;
      this.remove([key]);
      excessSize -= json.length;
    }
  }

  private async listRowKeys(): Promise<string[]> {
    const keys = await this.storage.getAllKeys();
    return keys.filter((key) => key.startsWith(CACHE_PREFIX));
  }

  private async readRows(): Promise<Map<string, string>> {
    const keys = await this.listRowKeys();
    if (keys.length === 0) return new Map();
    // One unreadable row fails a whole multiGet.
    const rows = await this.storage
      .multiGet(keys)
      .catch(() =>
        Promise.all(
          keys.map(
            async (key) => [key, await this.storage.getItem(key).catch(() => null)] as const,
          ),
        ),
      );
    return new Map(rows.flatMap(([key, row]) => (row === null ? [] : [[key, row] as const])));
  }

  private async storeEntry(entry: CacheEntry): Promise<void> {
    const rows = serializeEntry(entry);
    await Promise.all(
      getStorageKeys(entry).map((key, index) => this.storage.setItem(key, rows[index] ?? '')),
    );
  }

  private removeRows(storageKeys: string[]): void {
    // AsyncStorage rejects an empty list of keys.
    if (storageKeys.length > 0) this.storage.multiRemove(storageKeys).catch(ignoreStorageError);
  }
}
