import { addCalendarDays } from '@/model/dates/calendarDate';
import { installFixedClock } from './fixedClock';
import { createStubApi, getParameter, MEMBER, sliceRows } from './stubApi';

const MALFORMED = { failure: { kind: 'malformedBody' } };
const TELLERS = [{ MemberId: MEMBER.id }];

function buildDivision(id, date, fields = {}) {
  return {
    DivisionId: id,
    Date: `${date}T19:00:00`,
    Title: 'Ferries',
    AyeCount: 300,
    NoCount: 200,
    ...fields,
  };
}

/** Returns `count` divisions, newest first, one every `dayStep` days back from `date`. */
function buildSeries(count, date, dayStep) {
  return Array.from({ length: count }, (_, index) =>
    buildDivision(1000 - index, addCalendarDays(date, -index * dayStep)),
  );
}

function buildRecord(division, fields = {}) {
  const flags = { MemberVotedAye: true, MemberVotedNo: false, MemberWasTeller: false };
  return { MemberId: MEMBER.id, ...flags, PublishedDivision: division, ...fields };
}

function setUp(divisions, records = divisions.map((division) => buildRecord(division))) {
  const { api, urls } = createStubApi((url) =>
    sliceRows(url.pathname.endsWith('membervoting') ? records : divisions, url),
  );
  const getPage = (fields) => api.getActivityPage({ member: MEMBER, type: 'vote', ...fields });
  return { getPage, urls };
}

installFixedClock();

describe("the member's vote", () => {
  it.each([
    ['aye', {}, {}],
    ['no', {}, { MemberVotedAye: false, MemberVotedNo: true }],
    ['both', {}, { MemberVotedNo: true }],
    ['notRecorded', {}, { MemberVotedAye: false }],
    ['ayeTeller', { AyeTellers: TELLERS }, { MemberWasTeller: true, MemberVotedAye: false }],
    ['noTeller', { NoTellers: TELLERS }, { MemberWasTeller: true }],
  ])('can be %s', async (expected, divisionFields, recordFields) => {
    const division = buildDivision(1, '2027-01-12', divisionFields);

    const page = await setUp([division], [buildRecord(division, recordFields)]).getPage();

    expect(page.items).toMatchObject([{ id: 'vote-1', outcome: 'passed', memberVote: expected }]);
  });

  it("is not recorded for a division that the member's list omits", async () => {
    const page = await setUp([buildDivision(1, '2027-01-12')], []).getPage();

    expect(page.items).toMatchObject([{ memberVote: 'notRecorded' }]);
  });

  it('is kept when the row in the full list is malformed', async () => {
    const [first, second] = buildSeries(2, '2027-01-12', 1);

    const page = await setUp([{ DivisionId: 1000 }, second], [buildRecord(first)]).getPage();

    expect(page.items.map((item) => item.memberVote)).toEqual(['aye', 'notRecorded']);
  });

  it.each([
    ['a missing flag', { MemberVotedAye: undefined }],
    ["another member's id", { MemberId: 8 }],
    ['a teller without a side', { MemberWasTeller: true }],
  ])('fails the page for %s', async (_name, fields) => {
    const divisions = buildSeries(2, '2027-01-12', 1);
    const records = [buildRecord(divisions[0]), buildRecord(divisions[1], fields)];

    await expect(setUp(divisions, records).getPage()).rejects.toMatchObject(MALFORMED);
  });
});

describe('the newest page', () => {
  it('drops the last day of a full response', async () => {
    const { getPage, urls } = setUp(buildSeries(60, '2027-01-15', 1));

    const page = await getPage();

    expect(page).toMatchObject({ startDate: '2026-12-23', endDate: '2027-01-15' });
    expect(page.items).toHaveLength(24);
    expect(urls).toHaveLength(2);
  });

  it('fetches more when one day fills a response', async () => {
    const page = await setUp(buildSeries(30, '2027-01-15', 0)).getPage();

    expect(page.items).toHaveLength(30);
  });

  it("stops where the member's list stops, if that is later", async () => {
    const records = buildSeries(60, '2027-01-15', 1).map((division) => buildRecord(division));

    expect((await setUp([], records).getPage()).startDate).toBe('2026-12-23');
  });

  it("requests the day after a former member's last day and filters it out", async () => {
    const member = { ...MEMBER, latestService: { startDate: '2010-05-06', endDate: '2024-05-30' } };
    const { getPage, urls } = setUp(buildSeries(2, '2024-05-31', 1));

    const page = await getPage({ member });

    expect(urls.map((url) => getParameter(url, 'endDate'))).toEqual(['2024-05-31', '2024-05-31']);
    expect(page).toMatchObject({ items: [{ date: '2024-05-30' }], endDate: '2024-05-30' });
  });

  it('fails when an unfinished list is not newest first', async () => {
    const { getPage } = setUp(buildSeries(60, '2027-01-15', 1).reverse());

    await expect(getPage()).rejects.toMatchObject(MALFORMED);
  });
});

describe('a page of a range', () => {
  it('pages until the range is complete', async () => {
    const page = await setUp(buildSeries(90, '2026-11-01', 1)).getPage({
      range: { startDate: '2026-10-01', endDate: '2026-10-31' },
    });

    expect(page.endDate).toBe('2026-10-31');
    expect(page.items.filter(({ date }) => date >= '2026-10-01')).toHaveLength(31);
  });

  it('includes the earlier days that a response completes', async () => {
    const page = await setUp(buildSeries(90, '2026-10-31', 5)).getPage({
      range: { startDate: '2026-10-01', endDate: '2026-10-31' },
    });

    expect(page.startDate).toBe('2026-07-04');
  });

  it('does not count a range as complete when a response ends on its first day', async () => {
    const divisions = [...buildSeries(30, '2026-10-01', 0), buildDivision(1, '2026-09-30')];

    const page = await setUp(divisions).getPage({
      range: { startDate: '2026-10-01', endDate: '2026-10-31' },
    });

    expect(page.items).toHaveLength(31);
  });
});

describe('search', () => {
  const titles = [
    'Boaters’ Rights (Canals) Bill',
    "Boaters' Rights Bill",
    'Boaters (Licences) Bill',
  ];
  const setUpSearch = () =>
    setUp(titles.map((Title, index) => buildDivision(9 - index, '2027-01-12', { Title })));

  it('sends both lists the same one word', async () => {
    const { getPage, urls } = setUpSearch();

    await getPage({ searchText: 'boaters’ rights bill' });

    expect(urls.map((url) => getParameter(url, 'searchTerm'))).toEqual(['boater', 'boater']);
  });

  it('keeps only the rows whose title holds every word', async () => {
    const page = await setUpSearch().getPage({ searchText: 'bill rights boaters' });

    expect(page.items.map((item) => item.title)).toEqual(titles.slice(0, 2));
  });
});

it.each([
  { input: ' Ferries  Bill:\nThird Reading ', expected: 'Ferries Bill: Third Reading' },
  { input: null, expected: 'Not recorded.' },
])('gives the title $input as $expected', async ({ input, expected }) => {
  const page = await setUp([buildDivision(1, '2027-01-12', { Title: input })]).getPage();

  expect(page.items[0].title).toBe(expected);
});

it('lists each voter once, in surname order', async () => {
  const [ash, birch, cedar, damson] = ['Ash', 'Bírch', 'cedar', 'Damson'].map(
    (ListAs, MemberId) => ({ MemberId, ListAs }),
  );
  const { api } = createStubApi(() => ({
    Ayes: [damson, birch],
    Noes: [birch],
    AyeTellers: null,
    NoTellers: [cedar],
    NoVoteRecorded: [cedar, ash],
  }));

  const voters = await api.getVoters(1);

  expect(voters.map((voter) => voter.vote)).toEqual(['notRecorded', 'both', 'noTeller', 'aye']);
});
