/** Joins the parts that are present, and ends each with a full stop unless it has its own mark. */
export function joinSentences(parts: (string | null | undefined | false)[]): string {
  return parts
    .flatMap((part) => (part ? [/[.?!…]$/.test(part) ? part : `${part}.`] : []))
    .join(' ');
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "votes, speeches and bills" */
export function joinWords(words: string[], conjunction: 'and' | 'or' = 'and'): string {
  if (words.length < 2) return words.join('');
  return `${words.slice(0, -1).join(', ')} ${conjunction} ${words.at(-1)}`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

export function formatByteCount(byteCount: number): string {
  if (byteCount < 1_000_000) return `${Math.ceil(byteCount / 1000)} KB`;
  return `${(byteCount / 1_000_000).toFixed(1)} MB`;
}

export function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
