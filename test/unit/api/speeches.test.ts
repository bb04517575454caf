import { installFixedClock } from './fixedClock';
import { createStubApi, getParameter, MEMBER, sliceRows } from './stubApi';

function buildRow(id, fields = {}) {
  return {
    ContributionExtId: id,
    MemberId: MEMBER.id,
    House: 'Commons',
    SittingDate: '2027-01-12T00:00:00',
    Section: 'Commons Chamber',
    ContributionTextFull: 'Ferries matter.',
    ...fields,
  };
}

function setUp(rows, bodyFields = {}) {
  const { api, urls } = createStubApi((url) => ({
    Results: sliceRows(rows, url),
    TotalResultCount: rows.length,
    ...bodyFields,
  }));
  const getPage = (searchText) =>
    api.getActivityPage({ member: MEMBER, type: 'speech', searchText });
  return { getPage, urls };
}

installFixedClock();

it.each([
  ['a malformed row', buildRow('B', { SittingDate: '2027-02-31T00:00:00' })],
  ["another member's row", buildRow('B', { MemberId: 8 })],
  ['a Lords row', buildRow('B', { House: 'Lords' })],
  ['a repeated row', buildRow('A')],
])('drops %s and keeps the page', async (_name, row) => {
  const page = await setUp([buildRow('A'), row]).getPage();

  expect(page.items.map((item) => item.id)).toEqual(['speech-A']);
});

it.each([
  ['every row is malformed', { Results: [{}, {}] }],
  ['the body is an error message', { Results: undefined, Message: 'An error has occurred.' }],
])('fails when %s', async (_name, bodyFields) => {
  await expect(setUp([], bodyFields).getPage()).rejects.toMatchObject({
    failure: { kind: 'malformedBody' },
  });
});

it('stops paging a list that never reaches an earlier day', async () => {
  const row = buildRow('A', { SittingDate: '2027-01-15T00:00:00' });

  await expect(setUp([], { Results: [row], TotalResultCount: 1e6 }).getPage()).rejects.toThrow(
    '100 responses',
  );
});

it("orders a day by each venue's latest time and then by the record's order", async () => {
  const page = await setUp([
    buildRow('hall', {
      Section: 'Westminster Hall',
      DebateSectionOrder: 9,
      Timecode: '2027-01-12T09:30:00',
    }),
    buildRow('first', { DebateSectionOrder: 1, OrderInDebateSection: 8 }),
    buildRow('third', { DebateSectionOrder: 2, OrderInDebateSection: 5 }),
    buildRow('second', {
      DebateSectionOrder: 2,
      OrderInDebateSection: 1,
      Timecode: '2027-01-12T15:00:00',
    }),
  ]).getPage();

  expect(page.items.map((item) => item.id)).toEqual([
    'speech-third',
    'speech-second',
    'speech-first',
    'speech-hall',
  ]);
});

it.each([
  [
    'a long text',
    { ContributionTextFull: '<em>word</em> '.repeat(16_000) },
    `${'word '.repeat(59)}word…`,
  ],
  [
    'text after long markup',
    { ContributionTextFull: `${'<span></span>'.repeat(500)}Yes.` },
    'Yes.',
  ],
  [
    'only the cut text',
    { ContributionTextFull: null, ContributionText: `${'word '.repeat(50)}parti` },
    `${'word '.repeat(49)}word…`,
  ],
  ['no text', { ContributionTextFull: '' }, 'Not recorded.'],
])('builds the excerpt from %s', async (_name, fields, expected) => {
  const page = await setUp([buildRow('A', fields)]).getPage();

  expect(page.items[0].excerpt).toBe(expected);
});

describe('search', () => {
  it('sends only words', async () => {
    const { getPage, urls } = setUp([]);

    await getPage('spokenby:"Siân’s" OR (ferry-fares)*');

    expect(getParameter(urls[0], 'searchTerm')).toBe("spokenby siân's ferry fares");
  });

  it.each(['', '?! *', 'OR'])('makes no request for "%s"', async (searchText) => {
    const { getPage, urls } = setUp([buildRow('A')]);

    expect(await getPage(searchText)).toEqual({
      items: [],
      startDate: null,
      endDate: '2027-01-15',
    });
    expect(urls).toEqual([]);
  });

  it('drops a row that matches only inside its markup', async () => {
    const { getPage } = setUp(
      [
        buildRow('A', { ContributionTextFull: 'Digital <span id="12"></span>radio.' }),
        buildRow('B', { ContributionTextFull: 'A digital ID.' }),
      ],
      { SearchTerms: ['digital', 'id'] },
    );

    expect((await getPage('digital ID')).items.map(({ id }) => id)).toEqual(['speech-B']);
  });

  it('finds nothing when the source discards every term', async () => {
    const page = await setUp([buildRow('A')], { SearchTerms: [] }).getPage('matter');

    expect(page).toMatchObject({ items: [], startDate: null });
  });
});
