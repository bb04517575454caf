import { collapseWhitespace } from '@/model/text/whitespace';

// Parentheses hold parts of a measure's own name, unless their whole content is one of these.
const PROCEDURAL_QUALIFIER =
  /^([a-z]{1,2}|as amended|motion( to \w+| for an address)?|(opposition )?amendment [a-z]|(second|third) reading|programme( motion| no\.? ?\d+)?|business of the house)$/;

const ABBREVIATIONS: Record<string, string> = {
  amdt: 'amendment',
  amdts: 'amendments',
  gov: 'government',
  govt: 'government',
  '2r': 'second reading',
  '3r': 'third reading',
  '2nd': 'second',
  '3rd': 'third',
  la: 'lords amendment',
  nc: 'new clause',
  ns: 'new schedule',
};
const ABBREVIATION = /\b(?:(amdts?|govt?|[23]r|2nd|3rd)\b\.?|(la|nc|ns)(?= ?\d))/g;

/**
 * Returns a division's title in lower case, with abbreviations expanded ("NC4" to "new clause 4")
 * and without the bracketed parts of a measure's own name.
 */
export function normalizeDivisionTitle(title: string): string {
  return collapseWhitespace(
    title
      .toLowerCase()
      .replaceAll('’', "'")
      .replace(ABBREVIATION, (match) => `${ABBREVIATIONS[match.replace('.', '')]} `)
      .replace(/\[[^[\]]*\]/g, ' ')
      .replace(/\(([^()]*)\)/g, (match, content: string) =>
        PROCEDURAL_QUALIFIER.test(collapseWhitespace(content)) ? match : ' ',
      ),
  );
}
