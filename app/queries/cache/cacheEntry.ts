import * as v from 'valibot';

const cacheEntrySchema = v.object({
  key: v.string(),
  json: v.string(),
  fetchedAt: v.number(),
  ttlHours: v.number(),
});

export type CacheEntry = v.InferOutput<typeof cacheEntrySchema>;

/** Returns undefined for text that is not JSON. */
export function parseJson<Value>(json: string): Value | undefined {
  try {
    return JSON.parse(json);
  } catch {
    return undefined;
  }
}

export function parseCacheEntry(row: string): CacheEntry | null {
  const value = parseJson(row);
  return v.is(cacheEntrySchema, value) ? value : null;
}
