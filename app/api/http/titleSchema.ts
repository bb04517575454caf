import * as v from 'valibot';

import { decodeEntities } from '@/model/text/entities';
import { collapseWhitespace } from '@/model/text/whitespace';
import { optionalText } from './schemas';

/** One line of text that is typed by hand and can hold HTML entities. */
export const optionalTitle = v.pipe(
  optionalText,
  v.transform((text) => collapseWhitespace(decodeEntities(text ?? '')) || null),
);
