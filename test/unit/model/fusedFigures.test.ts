import { cutBeforeFusedFigures } from '@/model/text/fusedFigures';

it.each([
  ['Losses were small. Item Value Laptops174250,821.78', 'Losses were small…'],
  ['Losses were small. Laptops 174250,821.78', 'Losses were small…'],
  ['The rates fell. Year 2017/182018/19', 'The rates fell…'],
  ['The rates fell. Maths 62%58%', 'The rates fell…'],
  ['The following table shows the sums: 1742 913', 'The following table shows the sums…'],
  ['Lost items Laptops1742', 'Lost items…'],
  ['Laptops174250,821.78', null],
])('cuts "%s" to %p', (input, expected) => {
  expect(cutBeforeFusedFigures(input)).toBe(expected);
});

it.each([
  'We spent £50,821.78 on 1,742 laptops in 2023/24, or 4.5% of the total.',
  'I refer to the answers to PQ122771 and Question 16185 of 13 July 2026.',
  'See https://example.org/data2024 for COP26 and COVID-19.',
])('keeps "%s" whole', (input) => {
  expect(cutBeforeFusedFigures(input)).toBe(input);
});
