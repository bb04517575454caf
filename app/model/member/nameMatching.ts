/** Forms of address and honours, which are no part of a name. */
const TITLES = new Set(
  `the rt right hon honourable mr mrs ms miss mx dr prof professor rev revd reverend sir dame
   mp kc qc pc mbe obe cbe dbe kbe gbe kcb dcb gcb kcmg ch td vr dl frs`.split(/\s+/),
);

/** Removes the differences that people do not type: case, accents and punctuation. */
function normalizeName(name: string): string {
  return name
    .normalize('NFD')
    .replace(/[\u0300-\u036f'‘’]/g, '')
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(/[^\p{L}\d]+/gu, ' ')
    .replace(/\bsaint\b/g, 'st')
    .trim();
}

/** Returns `words` without titles, unless it holds nothing else. */
export function removeTitles(words: string[]): string[] {
  const nameWords = words.filter((word) => !TITLES.has(word.toLowerCase()));
  return nameWords.length > 0 ? nameWords : words;
}

/** Returns the normalised words of `name`, without titles. */
export function splitName(name: string): string[] {
  return removeTitles(normalizeName(name).split(' '));
}

export function isSameName(queryWords: string[], nameWords: string[]): boolean {
  return queryWords.join(' ') === nameWords.join(' ');
}

/** True if each of `queryWords` is one of `nameWords`, in any order. */
export function hasWholeWords(queryWords: string[], nameWords: string[]): boolean {
  return queryWords.every((word) => nameWords.includes(word));
}

/** Returns a test for names that hold every word of `query` anywhere, for filtering while typing. */
export function createNameMatcher(query: string): (name: string) => boolean {
  const words = splitName(query);
  return (name) => {
    const normalizedName = normalizeName(name);
    return words.every((word) => normalizedName.includes(word));
  };
}

export function getInitials(name: string): string {
  const words = removeTitles(name.split(/\s+/));
  const outerWords = words.length > 1 ? [words[0], words.at(-1)] : words;
  return outerWords.map((word) => word?.charAt(0).toUpperCase()).join('');
}
