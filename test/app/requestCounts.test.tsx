import { addCalendarDays } from '@/model/dates/calendarDate';
import { buildDivision, buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, queryControls } from '../support/actions';
import { getCardLabels, readWholeList, scrollTo } from '../support/lists';
import { REQUESTS } from '../support/requests';
import { device } from '../support/testDevice';
import { advanceTime, HOUR_MS } from '../support/time';

const { veteran } = SAMPLE_MEMBER_IDS;

it('reopens a profile after 7 hours in at most 7 requests', async () => {
  await device.launchProfile();
  await advanceTime(1000);
  device.closeAppFor(7 * HOUR_MS);

  await device.launchProfile();
  await advanceTime(1000);

  expect(device.getRequestUrls(REQUESTS.memberVotes)).toHaveLength(1);
  expect(device.getRequestUrls().length).toBeLessThanOrEqual(7);
});

it('refetches a stale older page once it is on screen', async () => {
  const division = buildDivision({ date: '2026-10-20', title: 'Old motion' });
  device.parliament.dataset.divisions.push(division);
  await device.launchProfile();
  device.closeAppFor(7 * HOUR_MS);
  division.title = 'Corrected motion';
  await device.launchProfile();
  await pressControl('Votes');

  expect((await readWholeList()).join()).toContain('Corrected motion');
});

describe('returning after 7 hours with ten years scrolled', () => {
  beforeEach(async () => {
    const dates = Array.from({ length: 120 }, (_, index) =>
      addCalendarDays('2027-01-05', -31 * index),
    );
    const memberVotes = { [veteran]: 'aye' };
    Object.assign(device.parliament.dataset, {
      divisions: dates.flatMap((date) =>
        [1, 2].map(() => buildDivision({ date, memberVotes, title: 'Motion' })),
      ),
      speeches: dates.map((date) => buildSpeech({ memberId: veteran, date })),
      questions: dates.map((date) => buildQuestion({ memberId: veteran, date })),
    });
    device.store.setAccount('oneOff');
    await device.launchProfile(veteran);
    expect((await readWholeList()).join()).toMatch(/Question, \d+ \w+ 2016/);
    await scrollTo(30_000);
    device.parliament.requests.length = 0;
  });

  it('makes at most 16 requests', async () => {
    await device.resumeFromBackground(7 * HOUR_MS);
    await advanceTime(60_000);

    expect(device.getRequestUrls(REQUESTS.speeches).length).toBeGreaterThan(1);
    expect(device.getRequestUrls().length).toBeLessThanOrEqual(16);
  });

  it('makes at most 64 while every answer is 429', async () => {
    device.parliament.setCondition('rateLimited');

    await device.resumeFromBackground(7 * HOUR_MS);
    await advanceTime(600_000);

    expect(queryControls(/^Try again/)).toHaveLength(1);
    expect(device.getRequestUrls().length).toBeLessThanOrEqual(64);
  });
});

it.each([
  {
    name: '3,000 speeches in 90 days',
    records: 'speeches',
    build: (index) =>
      buildSpeech({
        date: addCalendarDays('2027-01-09', -(index % 88)),
        text: `Point ${index}. ${'The House will note this. '.repeat(25)}`,
      }),
    count: 3000,
  },
  {
    name: '2,000 questions in a month',
    records: 'questions',
    build: (index) =>
      buildQuestion({
        date: addCalendarDays('2026-12-31', -(index % 30)),
        text: 'To ask about level crossings. '.repeat(9),
      }),
    count: 2000,
  },
])('relaunches with no request after saving $name', async ({ records, build, count }) => {
  device.parliament.dataset[records] = Array.from({ length: count }, (_, index) => build(index));
  await device.launchProfile();
  await advanceTime(1000);
  device.closeAppFor(HOUR_MS);

  await device.launchProfile();

  expect(getCardLabels()).not.toEqual([]);
  expect(device.getRequestUrls()).toEqual([]);
});

it('resumes a profile on the next day in at most 7 requests', async () => {
  await device.launchProfile();
  await advanceTime(1000);
  device.parliament.requests.length = 0;

  await device.resumeFromBackground(14 * HOUR_MS);
  await advanceTime(1000);

  expect(device.getRequestUrls(REQUESTS.memberVotes)).toHaveLength(1);
  expect(device.getRequestUrls().length).toBeLessThanOrEqual(7);
});
