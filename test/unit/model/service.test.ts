import { getNonVotingNote } from '@/model/activity/nonVoting';
import { getRolePeriod } from '@/model/member/rolePeriod';

const MEMBER = {
  party: 'Civic Party',
  status: 'current',
  lastFetched: Date.parse('2027-01-09T12:00:00Z'),
};

const buildVote = (date, memberVote = 'notRecorded') => ({ type: 'vote', date, memberVote });

describe('"No vote recorded"', () => {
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

it('never calls a former MP’s open-ended role current', () => {
  expect(getRolePeriod({ kind: 'committee', end: null }, { status: 'former' }, '2027-01-10')).toBe(
    'noEndDate',
  );
});
