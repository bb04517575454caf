// A district never has a leading zero, and never ends in I or O.
const OUTWARD_CODE = '[A-Z]{1,2}(?:0|[1-9][A-HJ-NP-Z\\d]?)';
const INWARD_CODE = '\\d[A-Z]{2}';
const OUTWARD_CODE_PATTERN = new RegExp(`^${OUTWARD_CODE}$`);
const COMPACT_POSTCODE_PATTERN = new RegExp(`^(${OUTWARD_CODE})(${INWARD_CODE})$`);
// "Flat B2 1st Floor" has the form of a postcode.
const EMBEDDED_POSTCODE_PATTERN = new RegExp(
  `\\b(${OUTWARD_CODE}) ?(${INWARD_CODE})\\b(?! (?:FLOOR|FLR|FL|AVENUE|AVE|STREET)\\b)`,
  'g',
);

const MAX_ADDRESS_LENGTH = 1000;
const MAX_POSTCODE_LENGTH = 7;
const CONFUSABLE_CHARACTERS: Record<string, string> = { O: '0', '0': 'O', I: '1', '1': 'I' };

function normalizeAddress(input: string): string {
  return input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s.,-]+/g, ' ')
    .trim()
    .toUpperCase();
}

function formatPostcode([, outwardCode, inwardCode]: RegExpMatchArray): string {
  return `${outwardCode} ${inwardCode}`;
}

function getOnlyPostcode(matches: (RegExpMatchArray | null)[]): string | null {
  const postcodes = new Set(matches.flatMap((match) => (match ? formatPostcode(match) : [])));
  const [postcode] = postcodes;
  return postcode && postcodes.size === 1 ? postcode : null;
}

/**
 * Returns the canonical form of a full postcode or an outward code, or null. A pasted address
 * gives its postcode if it holds exactly one.
 */
export function parsePostcode(input: string): string | null {
  if (input.length > MAX_ADDRESS_LENGTH) return null;
  const text = normalizeAddress(input);
  // Tested with its spaces, so that the incomplete "E1 1" is not read as the district "E11".
  if (OUTWARD_CODE_PATTERN.test(text)) return text;

  const match = COMPACT_POSTCODE_PATTERN.exec(text.replaceAll(' ', ''));
  if (match) return formatPostcode(match);
  return getOnlyPostcode([...text.matchAll(EMBEDDED_POSTCODE_PATTERN)]);
}

/** Returns each text that differs from `text` in one confusable character. */
function listSubstitutions(text: string): string[] {
  return [...text].flatMap((character, index) => {
    const substitute = CONFUSABLE_CHARACTERS[character];
    return substitute ? text.slice(0, index) + substitute + text.slice(index + 1) : [];
  });
}

/** Returns the full postcode that `input` is with one or two of O, 0, I and 1 exchanged, or null. */
export function suggestPostcode(input: string): string | null {
  const text = normalizeAddress(input).replaceAll(' ', '');
  // Without a digit, "prisons" would be read as "PR1S 0NS".
  if (text.length > MAX_POSTCODE_LENGTH || !/\d/.test(text)) return null;
  const findPostcode = (variants: string[]): string | null =>
    getOnlyPostcode(variants.map((variant) => COMPACT_POSTCODE_PATTERN.exec(variant)));
  const variants = listSubstitutions(text);
  return findPostcode(variants) ?? findPostcode(variants.flatMap(listSubstitutions));
}

/** Whether `input` holds a full postcode anywhere, or is a mistyped one. */
export function containsPostcode(input: string): boolean {
  const text = normalizeAddress(input);
  return (
    COMPACT_POSTCODE_PATTERN.test(text.replaceAll(' ', '')) ||
    text.search(EMBEDDED_POSTCODE_PATTERN) !== -1 ||
    suggestPostcode(input) !== null
  );
}
