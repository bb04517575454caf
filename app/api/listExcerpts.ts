import { createExcerpt, createTruncatedExcerpt, MAX_EXCERPT_LENGTH } from '@/model/text/excerpt';
import { cutBeforeFusedFigures } from '@/model/text/fusedFigures';
import { getPlainText } from '@/model/text/markup';

/** List responses cut their text fields at this length, usually inside a word. */
const LIST_TEXT_LENGTH = 255;

/** Nearly always enough markup for an excerpt. A speech can exceed 200,000 characters. */
const MARKUP_PREFIX_LENGTH = 2_000;

/** Returns the excerpt of complete markup, or null when it holds no text. */
export function createMarkupExcerpt(markup: string): string | null {
  const prefixText = getPlainText(markup.slice(0, MARKUP_PREFIX_LENGTH));
  // The margin keeps an entity that the prefix splits out of the excerpt.
  const isSufficient =
    markup.length <= MARKUP_PREFIX_LENGTH || prefixText.length >= 2 * MAX_EXCERPT_LENGTH;
  return createExcerpt(isSufficient ? prefixText : getPlainText(markup)) || null;
}

/** Returns the excerpt of a list field that the source may have cut without a marker. */
export function createListExcerpt(markup: string): string | null {
  if (markup.length !== LIST_TEXT_LENGTH) return createMarkupExcerpt(markup);
  return createCutExcerpt(getPlainText(markup));
}

/** Returns the excerpt of a list's answer text, which ends in "..." when the source cut it. */
export function createAnswerExcerpt(markup: string): string | null {
  const isCut = markup.length >= LIST_TEXT_LENGTH && markup.endsWith('...');
  // The list strips tags without leaving a space, which joins one paragraph to the next.
  const text = getPlainText(isCut ? markup.slice(0, -3) : markup).replace(
    /([a-z\d)][.:?])(?=[A-Z][a-z]*[\s,])/g,
    '$1 ',
  );
  const excerpt = isCut ? createCutExcerpt(text) : createExcerpt(text);
  return excerpt ? cutBeforeFusedFigures(excerpt) : null;
}

function createCutExcerpt(text: string): string | null {
  return text === '' ? null : createTruncatedExcerpt(text);
}
