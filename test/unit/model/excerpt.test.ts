import * as fc from 'fast-check';

import { createExcerpt, createTruncatedExcerpt, MAX_EXCERPT_LENGTH } from '@/model/text/excerpt';

const SEED = 20270107;
const words = fc.array(fc.stringMatching(/^[a-z£.,é]{1,20}$/), { maxLength: 120, size: 'max' });

it('keeps a text of exactly the maximum length whole', () => {
  const text = `${'word '.repeat(59)}final`;

  expect(createExcerpt(text)).toBe(text);
});

it('cuts a longer text at the last word that leaves room for the ellipsis', () => {
  expect(createExcerpt(`${'word '.repeat(60)}more`)).toBe(`${'word '.repeat(59)}word…`);
});

it('joins paragraphs with one space', () => {
  expect(createExcerpt(' First.\n\nSecond. ')).toBe('First. Second.');
});

it('cuts a single long word without splitting a surrogate pair', () => {
  expect(createExcerpt('😀'.repeat(200))).toBe(`${'😀'.repeat(149)}…`);
});

it('drops the possibly partial last word of a truncated text', () => {
  expect(createTruncatedExcerpt('how many level cros')).toBe('how many level…');
});

it('never exceeds the maximum length', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 600, size: 'max' }), (text) => {
      expect(createExcerpt(text).length).toBeLessThanOrEqual(MAX_EXCERPT_LENGTH);
    }),
    { seed: SEED },
  );
});

it('holds only whole leading words', () => {
  fc.assert(
    fc.property(words, (input) => {
      const keptWords = createExcerpt(input.join(' ')).replace('…', '').split(' ').filter(Boolean);

      expect(keptWords).toEqual(input.slice(0, keptWords.length));
    }),
    { seed: SEED },
  );
});

it('ends with an ellipsis exactly when words are omitted', () => {
  fc.assert(
    fc.property(words, (input) => {
      const text = input.join(' ');

      expect(createExcerpt(text).endsWith('…')).toBe(text.length > MAX_EXCERPT_LENGTH);
    }),
    { seed: SEED },
  );
});
