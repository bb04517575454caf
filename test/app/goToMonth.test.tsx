import { fireEvent, screen } from '@testing-library/react-native';

import { buildDivision, buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, pressFirstRow, queryControls } from '../support/actions';
import { getCardLabels, MINIMUM_VIEW_TIME_MS, readWholeList, scrollTo } from '../support/lists';
import { REQUESTS } from '../support/requests';
import { device } from '../support/testDevice';
import { advanceTime } from '../support/time';

const { veteran: memberId } = SAMPLE_MEMBER_IDS;

const getMonths = (labels) => [...new Set(labels.map((label) => /\d+ (\w+ \d{4})/.exec(label)[1]))];

async function goToMonth(year, month) {
  await pressFirstRow(/^Go to a month/);
  await pressControl(year, `${month} ${year}`);
  await advanceTime(MINIMUM_VIEW_TIME_MS);
}

async function dragUp() {
  const list = screen.getAllByTestId('list').at(-1);
  fireEvent(list, 'scrollBeginDrag', { nativeEvent: { contentOffset: { y: 300 } } });
  await scrollTo(100);
}

describe('for an entitled user', () => {
  beforeEach(async () => {
    // 30 votes, 15 speeches and 15 questions in each month.
    const dates = ['2027-01', '2025-07', '2025-06', '2025-05'].flatMap((month) =>
      Array.from({ length: 15 }, (_, index) => `${month}-0${1 + (index % 9)}`),
    );
    Object.assign(device.parliament.dataset, {
      divisions: [...dates, ...dates].map((date) =>
        buildDivision({ date, title: 'Motion', memberVotes: { [memberId]: 'aye' } }),
      ),
      speeches: dates.map((date) => buildSpeech({ memberId, date })),
      questions: dates.map((date) => buildQuestion({ memberId, date })),
      bills: [],
    });
    device.store.setAccount('oneOff');
    await device.launchProfile(memberId);
    device.parliament.requests.length = 0;
  });

  it('lands at the month', async () => {
    await goToMonth('2025', 'June');

    expect(getMonths(getCardLabels())).toEqual(['June 2025']);
  });

  it('takes at most 8 requests', async () => {
    await goToMonth('2025', 'June');

    expect(device.getRequestUrls(REQUESTS.memberVotes)).not.toEqual([]);
    expect(device.getRequestUrls().length).toBeLessThanOrEqual(8);
  });

  it('scrolls on into older months', async () => {
    await goToMonth('2025', 'June');

    expect(getMonths(await readWholeList())).toEqual(['June 2025', 'May 2025']);
  });

  it('scrolls up into newer months', async () => {
    await goToMonth('2025', 'June');

    await dragUp();

    expect(getMonths(await readWholeList())).toEqual(['July 2025', 'June 2025', 'May 2025']);
  });

  it('returns to the latest activity', async () => {
    await goToMonth('2025', 'June');

    await pressControl('Back to latest');

    expect(getMonths(getCardLabels())).toEqual(['January 2027']);
  });

  it('says that an empty month is empty', async () => {
    await goToMonth('2025', 'August');

    expect(
      screen.getByText('No votes, speeches, questions or bills in August 2025.'),
    ).toBeOnTheScreen();
  });

  it('claims no absence of votes or questions before their sources start', async () => {
    await goToMonth('2010', 'August');

    expect(screen.getByText('No speeches or bills in August 2010.')).toBeOnTheScreen();
  });

  it('says once why a month before 2016 lists no votes', async () => {
    await goToMonth('2015', 'June');

    expect(screen.getAllByText(/^Parliament’s voting data starts/)).toHaveLength(1);
  });

  it('treats the current month as the latest activity', async () => {
    await goToMonth('2027', 'January');

    expect(getMonths(getCardLabels())).toEqual(['January 2027']);
    expect(queryControls('Show newer')).toEqual([]);
  });

  it('does not call a month empty that could not be loaded', async () => {
    device.parliament.setCondition('error');

    await goToMonth('2021', 'August');

    expect(queryControls(/^Try again/)).toHaveLength(1);
    expect(screen.queryByText(/^No votes/)).toBeNull();
  });

  it('offers no month of a break in service', async () => {
    await pressFirstRow(/^Go to a month/);

    await pressControl('2019');

    expect(screen.getByRole('button', { name: 'March 2019' })).toBeDisabled();
  });
});

it('is not offered to a free user', async () => {
  await device.launchProfile();

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
  expect(queryControls(/^Go to a month/)).toEqual([]);
});
