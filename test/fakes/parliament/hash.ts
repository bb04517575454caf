const { imul } = Math;

/** Returns a well-distributed unsigned 32-bit integer that depends only on `value` and `seed`. */
export function getHash(value: number, seed: number): number {
  let hash = imul(value, 0x9e3779b1) ^ imul(seed + 1, 0x85ebca6b);
  hash = imul(hash ^ (hash >>> 16), 0x7feb352d);
  hash = imul(hash ^ (hash >>> 15), 0x846ca68b);
  return (hash ^ (hash >>> 16)) >>> 0;
}

export function getTextHash(text: string): number {
  return [...text].reduce((hash, character) => getHash(character.charCodeAt(0), hash), 0);
}

/** Returns the element at `index` modulo the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error(`No item at index ${index} of ${items.length} items`);
  return item;
}
