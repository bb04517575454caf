/** Signs that two table cells were joined, with a figure on at least one side. */
const FUSED_FIGURE = new RegExp(
  [
    /[a-z]{2}[:.]?[\d£]/, // "Laptops17"
    /[A-Z]\d{5}/, // "UK12345"
    /[)%*][\d£]|\d£/, // "62%58%"
    /\d[A-Z][a-z]/, // "22Religious"
    /\d{4}[,.]\d|\d,\d{4}|\d\.\d+[.,]\d|\d{7}/, // "174250,821.78"
    /\d{4}[/-](\d{3}\b|\d{5})/, // "2017/182018/19"
  ]
    .map(({ source }) => source)
    .join('|'),
);

/** Cells that hold only digits leave no sign, so a sentence that announces a table also counts. */
const TABLE_INTRODUCTION = /\b(following tables?|tables? below|as follows)\b[^.:]*[.:](?=.*\d)/i;

/** Web addresses and question numbers mix letters and digits by themselves. */
const REFERENCE = /\b(https?:\/\/|www\.)\S+|\b(PQ|HL|UIN)\d+/g;

/**
 * A list's answer joins table cells without a space, so that 17, 42 and 50,821.78 read as one
 * figure. Returns `excerpt` cut before any such table, or null when nothing precedes it.
 */
export function cutBeforeFusedFigures(excerpt: string): string | null {
  const prose = excerpt.replace(REFERENCE, (reference) => '_'.repeat(reference.length));
  const introduction = TABLE_INTRODUCTION.exec(prose);
  const introductionEnd = introduction ? introduction.index + introduction[0].length : Infinity;
  const fusedIndex = prose.search(FUSED_FIGURE);
  const endIndex = Math.min(
    introductionEnd,
    fusedIndex === -1 ? Infinity : findBoundaryBefore(prose, fusedIndex),
  );
  if (endIndex === Infinity) return excerpt;
  return endIndex > 0 ? `${excerpt.slice(0, endIndex).replace(/[.:]$/, '')}…` : null;
}

/** Prefers the end of a sentence, because the words before a fused figure are cells too. */
function findBoundaryBefore(text: string, index: number): number {
  const sentences = /^.*[a-z)][.:?](?=[\sA-Z\d£])/.exec(text.slice(0, index + 4));
  return sentences ? sentences[0].length : text.lastIndexOf(' ', index);
}
