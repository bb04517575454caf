import { getPlainText } from './markup';

/** Decodes the HTML entities of text that is otherwise plain: "P&amp;O", but not "R&D". */
export function decodeEntities(text: string): string {
  // An entity for whitespace has no plain text of its own.
  return text.replace(/&#?\w+;/g, (entity) => getPlainText(entity) || ' ');
}
