import { getRolePeriod } from '@/member/roleGroups';
import { getNonVotingNote } from '@/model/activity/nonVoting';
import { removeDivisionsOutsideService } from '@/model/member/service';

const MEMBER = {
  party: 'Civic Party',
  status: 'current',
  lastFetched: Date.parse('2027-01-09T12:00:00Z'),
};
const PERIODS = [
  { startDate: '2024-07-04', endDate: null },
  { startDate: '2010-05-06', endDate: '2019-11-06' },
];

const buildVote = (date, memberVote = 'notRecorded') => ({ type: 'vote', date, memberVote });

describe('"No vote recorded"', () => {
  it.each([
    { name: 'during service', input: '2025-01-01', expected: 1 },
    { name: 'on polling day', input: '2024-07-04', expected: 0 },
    { name: 'in a break', input: '2021-01-01', expected: 0 },
    { name: 'on the day of leaving', input: '2019-11-06', expected: 0 },
    { name: 'after the member record was fetched', input: '2027-01-10', expected: 0 },
  ])('$name gives $expected rows', ({ input, expected }) => {
    expect(removeDivisionsOutsideService([buildVote(input)], MEMBER, PERIODS)).toHaveLength(
      expected,
    );
  });

  it('is explained for a Sinn Féin member', () => {
    expect(getNonVotingNote(buildVote('2025-01-01'), { party: 'Sinn Féin' }, [])).toMatch(
      /do not take their seats/,
    );
  });

  it('is not explained by an office that the member held at another time', () => {
    const roles = [
      { kind: 'other', name: 'Speaker of the House of Commons', start: '2019-11-04', end: null },
    ];

    expect(getNonVotingNote(buildVote('2018-01-01'), { party: 'Speaker' }, roles)).toBeNull();
  });

  it('is not explained by a seat on a Speaker’s committee', () => {
    const roles = [
      { kind: 'other', name: "Speaker's Committee on Art", start: '2019-11-04', end: null },
    ];

    expect(getNonVotingNote(buildVote('2025-01-01'), MEMBER, roles)).toBeNull();
  });
});

it('keeps a recorded vote on any date', () => {
  expect(
    removeDivisionsOutsideService([buildVote('2019-11-06', 'aye')], MEMBER, PERIODS),
  ).toHaveLength(1);
});

it('never calls a former MP’s open-ended role current', () => {
  expect(getRolePeriod({ kind: 'committee', end: null }, { status: 'former' }, '2027-01-10')).toBe(
    'noEndDate',
  );
});
