import { screen } from '@testing-library/react-native';
import { openBrowserAsync } from 'expo-web-browser';

import { buildDivision, buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { pressControl, searchFor } from '../support/actions';
import { getCardLabels, getMountedRows, pullToRefresh, readWholeList } from '../support/lists';
import { REQUESTS } from '../support/requests';
import { device } from '../support/testDevice';
import { advanceTime } from '../support/time';

const ROUND_TRIP_MS = 300;

const getCardTime = (label) => Date.parse(`${/\d+ \w+ \d{4}/.exec(label)[0]} UTC`);
const getRequestKind = (url) => Object.keys(REQUESTS).find((kind) => REQUESTS[kind].test(url));

describe('from postcode to first activity', () => {
  beforeEach(async () => {
    device.parliament.addRule({ match: /./, delayMs: ROUND_TRIP_MS });
    await device.launchApp();
    await searchFor('Postcode', 'NW9 4ZZ');
    await advanceTime(ROUND_TRIP_MS);
  });

  it('draws the header after one round trip', () => {
    expect(screen.getByRole('heading', { name: 'Priya Ashworth' })).toBeOnTheScreen();
  });

  it('makes the lookup, then five requests in parallel, and no other', () => {
    const [lookup, ...sources] = device.getRequestUrls().map(getRequestKind);

    expect(lookup).toBe('seatSearch');
    expect(sources.sort()).toEqual(['bills', 'divisions', 'memberVotes', 'questions', 'speeches']);
  });

  it('shows activity after two round trips', async () => {
    await advanceTime(ROUND_TRIP_MS);

    expect(getCardLabels()[0]).toBe(
      'Vote, 7 January 2027. Bus Services Bill: Third Reading. A vote on the whole bill. Voted Aye. Passed, 341 to 172.',
    );
  });
});

function countRecentRecords() {
  const { divisions, speeches, questions, bills } = device.parliament.dataset;
  const ownRecords = [...speeches, ...questions, ...bills].filter(
    ({ memberId }) => memberId === SAMPLE_MEMBER_IDS.main,
  );
  return [...divisions, ...ownRecords].filter(({ date }) => date >= '2026-10-13').length;
}

describe('the free window', () => {
  it('lists every item of the last 90 days, newest first', async () => {
    await device.launchProfile();

    const times = (await readWholeList()).map(getCardTime);

    expect(times).toHaveLength(countRecentRecords());
    expect(times).toEqual([...times].sort((first, second) => second - first));
  });

  it('ends with its 90th day', async () => {
    device.parliament.dataset.speeches = [
      buildSpeech({ date: '2026-10-13', title: 'Inside' }),
      buildSpeech({ date: '2026-10-12', title: 'Outside' }),
    ];
    await device.launchProfile();

    await pressControl('Speeches');

    expect(getCardLabels()).toEqual([expect.stringContaining('Inside')]);
  });

  it('links to the full record for free', async () => {
    await device.launchProfile();

    await pressControl('Votes', /^Full voting record/);

    expect(openBrowserAsync).toHaveBeenCalledWith(
      'https://members.parliament.uk/member/900001/voting',
    );
  });
});

describe('an empty list', () => {
  it('says that nothing is on record', async () => {
    await device.launchProfile(SAMPLE_MEMBER_IDS.quiet);

    await pressControl('Speeches');

    expect(screen.getByText('Nothing recorded in the parliamentary data.')).toBeOnTheScreen();
  });

  it('says that nothing is in the last 90 days when older items exist', async () => {
    await device.launchProfile(SAMPLE_MEMBER_IDS.former);

    await pressControl('Speeches');

    expect(screen.getByText('No speeches in the last 90 days.')).toBeOnTheScreen();
  });

  it('says that it is loading until its source answers', async () => {
    device.parliament.addRule({ match: REQUESTS.speeches, delayMs: 5000 });
    await device.launchProfile(SAMPLE_MEMBER_IDS.quiet);

    await pressControl('Speeches');

    expect(screen.getByRole('progressbar', { name: 'Loading speeches' })).toBeOnTheScreen();
    expect(screen.queryByText(/^Nothing recorded/)).toBeNull();
  });
});

describe('a slow source', () => {
  beforeEach(async () => {
    device.parliament.addRule({ match: REQUESTS.speeches, delayMs: 5000 });
    await device.launchProfile();
  });

  it('is named and does not hold back the others', () => {
    expect(screen.getByText('Loading speeches…')).toBeOnTheScreen();
    expect(getCardLabels(/^Vote, /)).not.toEqual([]);
  });

  it('is inserted in date order when it arrives', async () => {
    await advanceTime(5000);

    expect(getCardLabels().slice(2, 4)).toEqual([
      expect.stringMatching(/^Vote, 7 January/),
      expect.stringMatching(/^Speech, 7 January/),
    ]);
  });
});

describe('while older votes are loading', () => {
  beforeEach(async () => {
    const { dataset, addRule } = device.parliament;
    const dates = ['2027-01-08', '2026-12-15', '2026-11-16'];
    dataset.divisions = dates.flatMap((date) =>
      Array.from({ length: 13 }, () => buildDivision({ date })),
    );
    dataset.speeches = [buildSpeech({ date: '2026-12-01', title: 'Older speech' })];
    dataset.questions = [];
    addRule({ match: /commonsvotes.*endDate=2026-12/, delayMs: 5000 });
    await device.launchProfile();
  });

  it('does not hold back the items of other sources', () => {
    expect(getCardLabels(/Older speech/)).toHaveLength(1);
  });

  it('marks the dates that are missing', () => {
    expect(
      screen.getByText('Votes from 13 Oct 2026 to 15 Dec 2026 are loading.'),
    ).toBeOnTheScreen();
  });

  it('renders no existing row again when they arrive', async () => {
    await advanceTime(1000);
    const getFirstRowProps = () => getMountedRows(/^Vote, 8 January/)[0].element.props;
    const earlierProps = getFirstRowProps();

    await advanceTime(15_000);

    expect(screen.queryByText(/are loading/)).toBeNull();
    expect(getFirstRowProps() === earlierProps).toBe(true);
  });
});

it('keeps older rows while a refresh loads the page that joins them to the newest', async () => {
  const { dataset, addRule } = device.parliament;
  dataset.divisions = [buildDivision({ date: '2026-11-16', title: 'Older vote' })];
  await device.launchProfile();
  await pressControl('Votes');
  const dates = ['2027-01-08', '2026-12-15'];
  dataset.divisions.push(
    ...dates.flatMap((date) => Array.from({ length: 13 }, () => buildDivision({ date }))),
  );
  addRule({ match: /commonsvotes.*endDate=2026-12/, delayMs: 5000 });

  await pullToRefresh();

  expect(getCardLabels().join()).toContain('Older vote');
});

it('shows a new item after pull to refresh', async () => {
  await device.launchProfile();
  device.parliament.dataset.speeches.push(buildSpeech({ title: 'Village Halls' }));

  await pullToRefresh();

  expect(getCardLabels()[0]).toContain('Village Halls');
});

it('changes chip without a request', async () => {
  // Without a known older question, the end of that list would look for one.
  device.parliament.dataset.questions.push(buildQuestion({ date: '2026-10-05' }));
  await device.launchProfile();
  const earlierRequests = device.getRequestUrls();

  await pressControl('Votes', 'Speeches', 'Questions', 'Bills', 'All');

  expect(device.getRequestUrls()).toEqual(earlierRequests);
});

it('heads each month', async () => {
  await device.launchProfile();

  expect(screen.getByRole('heading', { name: 'January 2027' })).toBeOnTheScreen();
});

it('says when its data was fetched', async () => {
  await device.launchProfile();

  expect(screen.getByText('Updated 10 January 2027 at 12:00')).toBeOnTheScreen();
});

it('says where oral questions are', async () => {
  await device.launchProfile();

  await pressControl('Questions');

  expect(screen.getByText(/Questions asked aloud are under Speeches/)).toBeOnTheScreen();
});

it('dates a bill by its last update and gives its stage', async () => {
  await device.launchProfile();

  await pressControl('Bills');

  expect(getCardLabels()[0]).toBe(
    'Bill, Last updated 21 December 2026. Community Transport (Licensing) Bill. Next stage: Committee stage in the Lords, scheduled for 25 January 2027.',
  );
});

describe('a recess', () => {
  beforeEach(() => Object.assign(device.parliament.dataset, { divisions: [], speeches: [] }));

  it('gives the last sitting date after more than a week', async () => {
    device.parliament.dataset.lastSittingDate = '2027-01-02';

    await device.launchProfile();

    expect(screen.getByText(/^The Commons last sat on 2 January 2027\./)).toBeOnTheScreen();
  });

  it('is not mentioned after exactly a week', async () => {
    device.parliament.dataset.lastSittingDate = '2027-01-03';

    await device.launchProfile();

    expect(screen.queryByText(/last sat/)).toBeNull();
  });
});
