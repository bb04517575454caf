import { decodeEntities } from '@/model/text/entities';

it.each([
  ['P&amp;O Ferries', 'P&O Ferries'],
  ['Children&#8217;s&nbsp;Homes', 'Children’s Homes'],
  ['R&D; <5% &notice', 'R&D; <5% &notice'],
])('decodes "%s" as "%s"', (input, expected) => {
  expect(decodeEntities(input)).toBe(expected);
});
