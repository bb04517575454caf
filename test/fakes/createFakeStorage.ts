import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  rows: Map<string, string>;
  /** Makes `setItem` reject for keys that start with `prefix`. */
  failWrites(prefix: string): void;
  /** Makes the next `count` reads of a key that starts with `prefix` reject. */
  failReads(prefix: string, count: number): void;
}

export function createFakeStorage(): FakeStorage {
  const rows = new Map<string, string>();
  let failingPrefix: string | null = null;
  let readFailure = { prefix: '', count: 0 };

  function readRow(key: string): string | null {
    if (readFailure.count > 0 && key.startsWith(readFailure.prefix)) {
      readFailure.count -= 1;
      throw new Error(`Cannot read ${key}`);
    }
    return rows.get(key) ?? null;
  }

  return {
    rows,
    failReads(prefix, count) {
      readFailure = { prefix, count };
    },
    failWrites(prefix) {
      failingPrefix = prefix;
    },
    getItem: async (key) => readRow(key),
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, readRow(key)] as const),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    async setItem(key, value) {
      if (failingPrefix !== null && key.startsWith(failingPrefix)) {
        throw new Error(`Storage is full: cannot write ${key}`);
      }
      rows.set(key, value);
    },
  };
}
