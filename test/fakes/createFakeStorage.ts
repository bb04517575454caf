import type { KeyValueStorage } from '@/services/keyValueStorage';

export interface FakeStorage extends KeyValueStorage {
  rows: Map<string, string>;
  /** Makes `setItem` reject for keys that start with `prefix`. */
  failWrites(prefix: string): void;
}

export function createFakeStorage(): FakeStorage {
  const rows = new Map<string, string>();
  let failingPrefix: string | null = null;
  return {
    rows,
    failWrites(prefix) {
      failingPrefix = prefix;
    },
    getItem: async (key) => rows.get(key) ?? null,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null] as const),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key)),
    async setItem(key, value) {
      if (failingPrefix !== null && key.startsWith(failingPrefix)) {
        throw new Error(`Storage is full: cannot write ${key}`);
      }
      rows.set(key, value);
    },
  };
}
