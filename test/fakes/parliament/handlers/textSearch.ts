/** A literal substring match that ignores case and not accents. A null `searchText` matches. */
export function includesText(text: string, searchText: string | null): boolean {
  return searchText === null || text.toLowerCase().includes(searchText.toLowerCase());
}

/** Replaces each run of tags with `separator` and leaves entities in. */
export function stripTags(markup: string, separator: string): string {
  return markup.replace(/(<[^>]*>)+/g, separator).trim();
}

export function splitWords(markup: string): string[] {
  return (
    stripTags(markup, ' ')
      .toLowerCase()
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}
