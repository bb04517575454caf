import { containsPostcode } from '@/model/member/postcode';
import { getRequiredWords } from '@/model/text/searchPatterns';
import { type ParsedSearchText, parseSearchText } from '@/model/text/searchText';

/** Cleans typed text, and refuses what must not be sent or cannot be matched. */
export function parseRecordQuery(input: string): ParsedSearchText {
  if (containsPostcode(input)) {
    return {
      status: 'invalid',
      message: 'That looks like a postcode, which this search never sends. Try a place name.',
    };
  }
  const parsed = parseSearchText(input);
  if (parsed.status === 'valid' && getRequiredWords(parsed.text).length === 0) {
    return { status: 'invalid', message: 'Those words are too common to search for. Add another.' };
  }
  return parsed;
}
