import { createSearchPatterns, createSnippet, splitAtMatches } from '@/model/text/textSearch';

function findMatches(text, searchText, type) {
  return splitAtMatches(text, createSearchPatterns(searchText, type))
    .filter(({ isMatch }) => isMatch)
    .map((segment) => segment.text);
}

it.each([
  { text: 'A bus is business.', searchText: 'bus', type: 'speech', expected: ['bus'] },
  { text: 'Children’s homes', searchText: "children's", type: 'speech', expected: ['Children’s'] },
  {
    text: 'Care and health',
    searchText: 'health and care',
    type: 'speech',
    expected: ['Care', 'health'],
  },
  {
    text: 'Social, care; social\ncare',
    searchText: 'care social',
    type: 'question',
    expected: ['care; social'],
  },
  { text: 'Any text', searchText: '.* [', type: 'speech', expected: [] },
  { text: 'Ynys Môn', searchText: 'môn', type: 'speech', expected: ['Môn'] },
])('finds $expected for "$searchText" in a $type', ({ text, searchText, type, expected }) => {
  expect(findMatches(text, searchText, type)).toEqual(expected);
});

it('cuts a snippet at whole words', () => {
  const filler = 'abcdefg '.repeat(40);

  const snippet = createSnippet(
    `${filler}ferry ${filler}`,
    createSearchPatterns('ferry', 'speech'),
  );

  expect(snippet).toMatch(/^…(abcdefg )+ferry( abcdefg)+…$/);
});
