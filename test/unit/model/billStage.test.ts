import { describeBillStage } from '@/model/activity/billStage';

const TODAY = '2027-01-10';
const BILL = {
  title: 'Ferries Bill',
  date: '2026-12-01',
  billTypeId: null,
  status: 'unfinished',
  stageName: '2nd reading',
  stageHouse: 'Commons',
};

it.each([
  [{ stageDates: ['2026-11-27'] }, 'Last recorded stage: 2nd reading in the Commons'],
  [{ stageDates: ['2026-11-27', '2027-02-05'] }, 'Last recorded stage: 2nd reading in the Commons'],
  [
    { stageDates: ['2027-02-05'] },
    'Next stage: 2nd reading in the Commons, scheduled for 5 February 2027',
  ],
  [{ stageDates: [] }, 'Next stage: 2nd reading in the Commons, no date recorded'],
  [{ stageDates: ['2026-12-04'] }, '2nd reading in the Commons was scheduled for 4 December 2026'],
  [
    { stageDates: ['2027-02-05'], status: 'withdrawn' },
    'No sitting recorded for 2nd reading in the Commons',
  ],
  [{ stageDates: null }, 'Latest stage listed: 2nd reading in the Commons'],
])('describes %j as "%s"', (input, expected) => {
  expect(describeBillStage({ ...BILL, ...input }, TODAY)).toBe(expected);
});
