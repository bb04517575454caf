import { getNonVotingNote, getVoterNote } from '@/model/activity/nonVoting';

const VOTE = { type: 'vote', date: '2020-02-04', memberVote: 'notRecorded', restrictedTo: null };
const SPEAKER_ROLE = { kind: 'other', name: 'Speaker', start: '2019-11-04', end: null };

it('explains a division during the member’s time as Speaker', () => {
  expect(getNonVotingNote(VOTE, { party: 'Speaker' }, [SPEAKER_ROLE])).toMatch(/^The Speaker/);
});

it.each([[[SPEAKER_ROLE]], [undefined]])(
  'gives no note before the member became Speaker, with the roles %j',
  (roles) => {
    const vote = { ...VOTE, date: '2017-02-01' };

    expect(getNonVotingNote(vote, { party: 'Speaker' }, roles)).toBeNull();
  },
);

it('explains the Speaker’s row in a division’s own list', () => {
  expect(getVoterNote(VOTE, { party: 'Speaker', vote: 'notRecorded' })).toMatch(/^The Speaker/);
});

it.each([
  ['England', 'Only MPs for English seats could vote in this division.'],
  ['England and Wales', 'Only MPs for seats in England and Wales could vote in this division.'],
])('explains a division restricted to %s', (restrictedTo, expected) => {
  expect(getNonVotingNote({ ...VOTE, restrictedTo }, { party: 'Civic' }, [])).toBe(expected);
});

it('gives no note beside a recorded vote', () => {
  const vote = { ...VOTE, memberVote: 'aye', restrictedTo: 'England' };

  expect(getNonVotingNote(vote, { party: 'Civic' }, [])).toBeNull();
});
