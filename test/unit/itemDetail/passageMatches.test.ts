import { findPassageMatches } from '@/itemDetail/search/passageMatches';
import { parseMarkup } from '@/model/text/markup';
import { createPhrasePatterns } from '@/model/text/searchPatterns';

function findPositions(markup) {
  const matches = findPassageMatches(
    parseMarkup(markup),
    createPhrasePatterns('ferry'),
    'minister',
  );
  return matches.map(({ position }) => position);
}

it('places a match by its offset in a paragraph', () => {
  expect(findPositions('<p>A new ferry.</p>')).toEqual([0.5]);
});

it('places a match by its item in a list', () => {
  expect(findPositions('<ul><li>Bus</li><li>Ferry</li></ul>')).toEqual([0.5]);
});

it('keeps only the matches on the page that a long table opens at', () => {
  const rows = Array.from(
    { length: 80 },
    (_, index) => `<tr><td>${index === 38 || index === 70 ? 'Ferry' : 'Bus'}</td></tr>`,
  );

  expect(findPositions(`<table>${rows.join('')}</table>`)).toEqual([0.5]);
});
