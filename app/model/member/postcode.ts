const OUTWARD_CODE = '[A-Z]{1,2}\\d[A-Z\\d]?';
const INWARD_CODE = '\\d[A-Z]{2}';
const OUTWARD_CODE_PATTERN = new RegExp(`^${OUTWARD_CODE}$`);
const COMPACT_POSTCODE_PATTERN = new RegExp(`^(${OUTWARD_CODE})(${INWARD_CODE})$`);
const EMBEDDED_POSTCODE_PATTERN = new RegExp(`\\b(${OUTWARD_CODE}) ?(${INWARD_CODE})\\b`, 'g');

/**
 * Returns the canonical form of a full postcode or an outward code, or null. A pasted address
 * gives its postcode if it holds exactly one.
 */
export function parsePostcode(input: string): string | null {
  const text = input
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\s.,-]+/g, ' ')
    .trim()
    .toUpperCase();
  // Tested with its spaces, so that the incomplete "E1 1" is not read as the district "E11".
  if (OUTWARD_CODE_PATTERN.test(text)) return text;

  const embeddedMatches = [...text.matchAll(EMBEDDED_POSTCODE_PATTERN)];
  const match =
    COMPACT_POSTCODE_PATTERN.exec(text.replaceAll(' ', '')) ??
    (embeddedMatches.length === 1 ? embeddedMatches[0] : null);
  return match ? `${match[1]} ${match[2]}` : null;
}
