/** Trims `text` and replaces each run of whitespace with one space. */
export function collapseWhitespace(text: string): string {
  // Leaving single spaces unmatched makes this several times faster on prose.
  return text.replace(/\s{2,}|[^\S ]/g, ' ').trim();
}
