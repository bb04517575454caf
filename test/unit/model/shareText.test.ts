import { createShareText } from '@/model/activity/shareText';

const MEMBER = { displayName: 'Ann Lee' };
const FIELDS = { date: '2027-01-07', sourceUrl: 'https://example.org/record' };
const VOTE = {
  ...FIELDS,
  type: 'vote',
  title: 'Ferries Bill: motion to disagree with Lords Amendment 6',
  memberVote: 'aye',
  outcome: 'passed',
  ayeCount: 300,
  noCount: 200,
  description: null,
};
const QUESTION = {
  ...FIELDS,
  type: 'question',
  title: 'Ferries',
  excerpt: 'To ask how many ferries sail.',
  department: 'Department for Transport',
  answerDate: '2027-01-09',
};

function getContent(item, additions) {
  return createShareText(item, MEMBER, null, additions).split('\n\n').slice(2, -1);
}

it('carries a vote’s note', () => {
  expect(getContent(VOTE)).toEqual([
    'A vote on rejecting a Lords change, not the whole bill. Voted Aye. Passed, 300 to 200.',
  ]);
});

it('carries a vote’s subject with its direction', () => {
  const headline = { sentence: 'An Aye is a vote to reject the new clause “Night sailings”.' };

  expect(getContent(VOTE, { headline })[0]).toContain(`${headline.sentence} Voted Aye.`);
});

it('quotes a passage of the member’s in place of the excerpt', () => {
  const passage = { text: '…ferries sail.', author: 'member' };

  expect(getContent(QUESTION, { passage })).toEqual(['“…ferries sail.”']);
});

it('attributes a passage of the answer to the minister', () => {
  const passage = { text: 'Nine do.', author: 'minister' };

  expect(getContent(QUESTION, { passage })).toEqual([
    '“To ask how many ferries sail.”',
    'From the minister’s reply (Department for Transport · 9 January 2027): “Nine do.”',
  ]);
});
