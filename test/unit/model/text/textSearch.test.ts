import { getSearchableText } from '@/model/text/searchableText';
import {
  createPhrasePatterns,
  createPrefixPatterns,
  createWordPatterns,
} from '@/model/text/searchPatterns';
import { createSnippet } from '@/model/text/snippet';
import { findMatchRanges, matchesAllPatterns } from '@/model/text/textSearch';

function findMatches(text, patterns) {
  return findMatchRanges(text, patterns).map(({ startIndex, endIndex }) =>
    text.slice(startIndex, endIndex),
  );
}

it.each([
  { text: 'A bus is business.', input: 'bus', expected: ['bus'] },
  { text: 'An omnibus.', input: 'bus', expected: [] },
  { text: 'Children’s homes', input: "children's", expected: ['Children’s'] },
  { text: 'Health and then care', input: 'care and health', expected: ['Health', 'care'] },
  { text: 'On social care.', input: 'care social', expected: ['social care'] },
  { text: 'Sinn Féin', input: 'fein', expected: ['Féin'] },
  { text: 'İzmir and Ynys Môn', input: 'môn', expected: ['Môn'] },
  { text: 'A café', input: 'caf', expected: [] },
  { text: 'Waits in A&E, part e', input: 'a&e', expected: ['A&E'] },
  { text: 'From £5,000 to £5', input: '£5,000', expected: ['5,000'] },
  { text: 'PM₂.₅ and PM₁₀', input: 'pm2.5', expected: ['PM₂.₅'] },
  { text: 'CO₂ and CO2', input: 'co2', expected: ['CO₂', 'CO2'] },
  { text: 'PM2 in 5 towns', input: 'pm2.5', expected: [] },
  { text: 'Any text', input: '.* [', expected: [] },
])('finds the words "$input" in "$text" as $expected', ({ text, input, expected }) => {
  expect(findMatches(text, createWordPatterns(input))).toEqual(expected);
});

it.each([
  { text: 'Single-sex wards', input: 'single sex', expected: ['Single-sex'] },
  { text: 'The cost of living', input: 'cost living', expected: [] },
  { text: 'Care, social', input: 'social care', expected: [] },
  { text: 'Social\ncare', input: 'social care', expected: [] },
  { text: 'Socialcare', input: 'social care', expected: [] },
  { text: 'Social careers', input: 'social care', expected: [] },
])('finds the phrase "$input" in "$text" as $expected', ({ text, input, expected }) => {
  expect(findMatches(text, createPhrasePatterns(input))).toEqual(expected);
});

it.each([
  { text: 'Public Libraries Bill', input: 'librar', expected: true },
  { text: 'Public Libraries Bill', input: 'braries', expected: false },
  { text: 'Public Libraries Bill', input: 'the libraries bill', expected: true },
  { text: 'Public Libraries Bill', input: 'libraries act', expected: false },
  { text: 'Children’s Wellbeing Bill', input: 'childrens', expected: true },
  { text: 'Finance Bill: Third Reading', input: 'finance 3rd reading', expected: true },
  { text: 'Finance Bill: 2nd Reading', input: 'finance second reading', expected: true },
  { text: 'Finance Bill: Third Reading', input: 'finance 2nd reading', expected: false },
  { text: 'Childrens Wellbeing Bill', input: 'children’s', expected: true },
])('matches the prefixes "$input" in "$text": $expected', ({ text, input, expected }) => {
  expect(matchesAllPatterns(text, createPrefixPatterns(input))).toBe(expected);
});

it.each([
  {
    input: 'A <span id="1" class="column-number"></span>digital <em>radio</em>',
    expected: 'A digital radio',
  },
  { input: 'P&amp;O\nFerries', expected: 'P&O\nFerries' },
  { input: '<table><tr><td>17</td><td>42</td></tr></table>', expected: '17 42' },
])('reads the markup $input as $expected', ({ input, expected }) => {
  expect(getSearchableText(input)).toBe(expected);
});

it('cuts a snippet between words on both sides of the match', () => {
  const text = `${'before '.repeat(40)}ferry${' afterwards'.repeat(40)}`;

  expect(createSnippet(text, { startIndex: 280, endIndex: 285 })).toMatch(
    /^…(before )+ferry( afterwards)+…$/,
  );
});
