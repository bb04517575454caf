import { decodeEntities } from '@/model/text/entities';
import { collapseWhitespace } from '@/model/text/whitespace';
import { optionalText } from './schemas';

/** One line of text that is typed by hand and can hold HTML entities. */
export const optionalTitle = optionalText.map(
  (text) => collapseWhitespace(decodeEntities(text ?? '')) || null,
);
