import * as v from '@badrap/valita';

import { parseJson } from '@/model/text/parseJson';

export interface CacheEntry {
  key: string;
  json: string;
  fetchedAt: number;
  ttlHours: number;
}

// AsyncStorage on Android fails to read a row of about 2 MB, and a character takes up to 3 bytes.
const MAX_PART_LENGTH = 500_000;

/** A row is a `CacheEntry` whose `json` is one part of the whole. */
const rowSchema = v.object({
  key: v.string(),
  json: v.string(),
  fetchedAt: v.number(),
  ttlHours: v.number(),
  partIndex: v.number().optional(() => 0),
  partCount: v.number().optional(() => 1),
});

/** Returns the rows that hold `entry`, in order. */
export function serializeEntry(entry: CacheEntry): string[] {
  const partCount = countParts(entry);
  return Array.from({ length: partCount }, (_, partIndex) => {
    const json = entry.json.slice(partIndex * MAX_PART_LENGTH, (partIndex + 1) * MAX_PART_LENGTH);
    return JSON.stringify({ ...entry, json, partIndex, partCount });
  });
}

export function countParts({ json }: CacheEntry): number {
  return Math.ceil(json.length / MAX_PART_LENGTH);
}

/** Joins `rows`, in any order, into entries. An entry with a corrupt or missing part is left out. */
export function parseEntries(rows: string[]): CacheEntry[] {
  const partsByWrite = new Map<string, v.Infer<typeof rowSchema>[]>();
  for (const row of rows) {
    const result = rowSchema.try(parseJson(row), { mode: 'strip' });
    if (!result.ok) continue;
    const part = result.value;
    const writeId = `${part.key} ${part.fetchedAt}`;
    partsByWrite.set(writeId, [...(partsByWrite.get(writeId) ?? []), part]);
  }
  return [...partsByWrite.values()].flatMap((parts) => {
    const [first] = parts.sort((one, other) => one.partIndex - other.partIndex);
    if (first?.partCount !== parts.length) return [];
    const { key, fetchedAt, ttlHours } = first;
    return [{ key, json: parts.map(({ json }) => json).join(''), fetchedAt, ttlHours }];
  });
}
