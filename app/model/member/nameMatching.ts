const TITLES = new Set(['mr', 'mrs', 'ms', 'miss', 'dr', 'sir', 'dame', 'rt', 'hon', 'mp']);

/** Removes the differences that people do not type: case, accents and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\p{M}'‘’]/gu, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}

/** Returns a test for names that hold every word of `query`, in any order. Titles are optional. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = normalizeName(query).split(' ');
  const wordsWithoutTitles = words.filter((word) => !TITLES.has(word));
  const requiredWords = wordsWithoutTitles.length > 0 ? wordsWithoutTitles : words;
  return (name) => {
    const normalizedName = normalizeName(name);
    return requiredWords.every((word) => normalizedName.includes(word));
  };
}

/** Orders by the exact name, then whole words, then the start of a word: Bath, Bathgate, Corbath. */
export function rankByName<Item>(
  items: Item[],
  query: string,
  getName: (item: Item) => string,
): Item[] {
  const text = normalizeName(query);
  const getRank = (item: Item): number => {
    const name = ` ${normalizeName(getName(item))} `;
    return [
      name === ` ${text} `,
      name.includes(` ${text} `),
      name.includes(` ${text}`),
      true,
    ].indexOf(true);
  };
  return [...items].sort((first, second) => getRank(first) - getRank(second));
}

export function getInitials(name: string): string {
  const words = name.split(/\s+/).filter((word) => !TITLES.has(word.toLowerCase()));
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => word?.charAt(0).toUpperCase()).join('');
}
