import { createFeedRows } from '@/components/feed/feedRows';
import { buildVote } from '../queries/feed/builders';

const RANGE = { startDate: '2025-01-01', endDate: '2027-01-10' };

const buildTitledVote = (id, title, date = '2027-01-07') => ({ ...buildVote(date), id, title });
const createRows = (items, gaps = []) =>
  createFeedRows({ items, gaps }, { range: RANGE, month: null, isGrouped: true }).slice(1);
const getKeys = (rows) => rows.map(({ key, kind }) => (kind === 'gap' ? kind : key));

it('heads the same month of different years separately', () => {
  const items = [
    buildTitledVote('a', 'Motion', '2027-01-05'),
    buildTitledVote('b', 'Motion', '2026-01-05'),
  ];

  expect(getKeys(createRows(items))).toEqual(['2027-01', 'a', '2026-01', 'b']);
});

it('gathers one bill’s votes of a day around another vote', () => {
  const items = [
    buildTitledVote('a', 'Canals Bill: Third Reading'),
    buildTitledVote('b', 'Motion'),
    buildTitledVote('c', 'Canals Bill: New Clause 1'),
  ];

  expect(getKeys(createRows(items))).toEqual(['2027-01', 'a', 'c', 'b']);
});

it.each([
  {
    name: 'of different days',
    input: buildTitledVote('b', 'Finance Bill: Clause 1', '2027-01-06'),
  },
  {
    name: 'on bills with different numbers',
    input: buildTitledVote('b', 'Finance (No. 2) Bill: Clause 1'),
  },
])('does not group votes $name', ({ input }) => {
  const rows = createRows([buildTitledVote('a', 'Finance Bill: Third Reading'), input]);

  expect(rows.slice(1).map(({ group }) => group)).toEqual([null, null]);
});

it('puts one marker for the gaps of several sources above the rows that they lack', () => {
  const items = [
    buildTitledVote('a', 'Motion', '2027-01-07'),
    buildTitledVote('b', 'Motion', '2027-01-05'),
  ];
  const gaps = ['speech', 'question'].map((type) => ({
    type,
    startDate: '2026-12-01',
    endDate: '2027-01-05',
    status: 'failed',
  }));

  expect(getKeys(createRows(items, gaps))).toEqual(['2027-01', 'a', 'gap', 'b']);
});
