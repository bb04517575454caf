import { describeOmissions } from '@/summary/coverage';
import { createSummary } from '@/summary/summary';

const TODAY = '2027-01-10';
const MEMBER = {
  constituencyName: null,
  latestService: { startDate: '2019-12-12', endDate: null },
};

function buildVoteItem(title, date = '2027-01-05') {
  return { type: 'vote', title, date, memberVote: 'aye' };
}

function getBillCounts(titles) {
  const { bills } = createSummary(
    { items: titles.map((title) => buildVoteItem(title)), gaps: [] },
    MEMBER,
    TODAY,
  );
  return bills.map(({ title, items }) => [title, items.length]);
}

it('joins the spellings of one bill under the fullest', () => {
  expect(
    getBillCounts(['Ferries: Third Reading', 'Ferries Bill [Lords] Report Stage: Amendment 1']),
  ).toEqual([['Ferries Bill [Lords]', 2]]);
});

it('keeps a bill apart from its "(No. 2)" namesake', () => {
  expect(
    getBillCounts(['Finance Bill: Third Reading', 'Finance (No. 2) Bill: Second Reading']),
  ).toEqual([
    ['Finance Bill', 1],
    ['Finance (No. 2) Bill', 1],
  ]);
});

describe('with a gap inside the 30 days', () => {
  const gaps = [{ type: 'vote', startDate: '2026-12-20', endDate: '2027-01-03' }];
  const items = ['2027-01-05', '2026-12-20', '2026-12-15'].map((date) =>
    buildVoteItem('Ferries', date),
  );
  const summary = createSummary({ items, gaps }, MEMBER, TODAY);

  it('counts the dates on both sides of it, and none within', () => {
    expect(summary.counts.vote).toBe(2);
  });

  it('names the dates that it covers', () => {
    expect(describeOmissions(Object.values(summary.coverage))).toBe(
      'Votes are counted for 12 December to 19 December and 4 January to 10 January only.',
    );
  });

  it('marks its days as incomplete', () => {
    expect(summary.days.filter(({ isComplete }) => !isComplete)).toHaveLength(15);
  });
});
