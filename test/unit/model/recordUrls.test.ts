import { getMemberPageUrl, getSpeechUrl, isWebUrl } from '@/model/recordUrls';

it.each([
  { input: 'https://example.org/a?b=c', expected: true },
  { input: 'HTTP://example.org', expected: true },
  { input: 'https://', expected: false },
  { input: 'example.org', expected: false },
  { input: 'javascript:alert("https://example.org")', expected: false },
  { input: 'tel:01632960001', expected: false },
])('isWebUrl is $expected for $input', ({ input, expected }) => {
  expect(isWebUrl(input)).toBe(expected);
});

it("builds the URL of a member's page", () => {
  expect(getMemberPageUrl(7, 'career')).toBe('https://members.parliament.uk/member/7/career');
});

it.each([
  { input: 'Rail: Fares / Tickets?', expected: 'RailFaresTickets' },
  { input: null, expected: 'Debate' },
])('gives a speech in $input the slug $expected', ({ input, expected }) => {
  const speech = { date: '2027-01-07', debateId: 'D', debateTitle: input, contributionId: 'C' };

  expect(getSpeechUrl(speech)).toBe(
    `https://hansard.parliament.uk/Commons/2027-01-07/debates/D/${expected}#contribution-C`,
  );
});
