import { screen } from '@testing-library/react-native';

import { buildDivision, buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl } from '../support/actions';
import { readWholeList } from '../support/lists';
import { device } from '../support/testDevice';

const { veteran: memberId } = SAMPLE_MEMBER_IDS;

const getTitle = (label) => label.split('. ')[1];

async function readTitles(chip) {
  await device.launchProfile(memberId);
  await pressControl(chip);
  return (await readWholeList()).map(getTitle);
}

beforeEach(() => device.store.setAccount('oneOff'));

it('pages through speeches across years with no activity', async () => {
  const dates = ['2026-12-01', '2025-03-03', '2009-06-01', '1984-02-02'];
  device.parliament.dataset.speeches = dates.flatMap((date) =>
    Array.from({ length: 30 }, () => buildSpeech({ memberId, date, title: date })),
  );

  expect(await readTitles('Speeches')).toEqual(dates.flatMap((date) => Array(30).fill(date)));
});

it('finds old questions when there are no recent ones', async () => {
  device.parliament.dataset.questions = [
    buildQuestion({ memberId, date: '2015-06-01', heading: 'Ferries' }),
  ];

  expect(await readTitles('Questions')).toEqual(['Ferries']);
});

it('skips the divisions of a break in service', async () => {
  device.parliament.dataset.divisions = ['2020-02-04', '2018-06-12', '2016-10-18'].flatMap((date) =>
    Array.from({ length: 26 }, () =>
      buildDivision({ date, title: date, memberVotes: { [memberId]: 'notRecorded' } }),
    ),
  );

  expect([...new Set(await readTitles('Votes'))]).toEqual(['2020-02-04', '2016-10-18']);
});

it('says where the source stops before the member’s service does', async () => {
  device.parliament.dataset.divisions = [buildDivision({ date: '2016-10-18' })];

  await readTitles('Votes');

  expect(screen.getByText(/voting data starts in about March 2016/)).toBeOnTheScreen();
});

it('merges every source’s history under All', async () => {
  Object.assign(device.parliament.dataset, {
    divisions: [buildDivision({ date: '2021-05-05', title: 'Second' })],
    speeches: [buildSpeech({ memberId, date: '1990-01-10', title: 'Third' })],
    questions: [buildQuestion({ memberId, date: '2023-06-01', heading: 'First' })],
    bills: [],
  });

  expect(await readTitles('All')).toEqual(['First', 'Second', 'Third']);
});
