import { installFixedClock } from './fixedClock';
import { createStubApi, getParameter, MEMBER, sliceRows } from './stubApi';

const ANSWERED = { answerText: 'Twelve.', dateAnswered: '2027-01-14T00:00:00' };

function buildRow(id, date, fields = {}) {
  const author = { askingMemberId: MEMBER.id, house: 'Commons' };
  return {
    value: { id, ...author, dateTabled: `${date}T00:00:00`, questionText: 'How many?', ...fields },
  };
}

function buildRows(count, date) {
  return Array.from({ length: count }, (_, index) => buildRow(index + 1, date));
}

function getWindow(url) {
  return [getParameter(url, 'tabledWhenFrom'), getParameter(url, 'tabledWhenTo')];
}

function setUp(rows) {
  const { api, urls } = createStubApi((url) => {
    const [startDate, endDate] = getWindow(url);
    const matches = rows.filter(
      ({ value }) => value.dateTabled >= startDate && value.dateTabled.slice(0, 10) <= endDate,
    );
    return { results: sliceRows(matches, url), totalResults: matches.length };
  });
  const getPage = (fields) => api.getActivityPage({ member: MEMBER, type: 'question', ...fields });
  return { getPage, urls };
}

async function getItem(fields) {
  return (await setUp([buildRow(1, '2027-01-12', fields)]).getPage()).items[0];
}

function buildFormerMember(endDate) {
  return { ...MEMBER, status: 'former', latestService: { startDate: '2001-06-07', endDate } };
}

installFixedClock();

describe('the newest page', () => {
  it('starts with the month that holds the 90th day back', async () => {
    const { getPage, urls } = setUp([]);

    expect((await getPage()).startDate).toBe('2026-10-01');
    expect(urls.map(getWindow)).toEqual([['2026-10-01', '2027-01-15']]);
  });

  it('finds the newest question in the last response', async () => {
    const page = await setUp([
      ...buildRows(250, '2026-12-01'),
      buildRow(999, '2027-01-14'),
    ]).getPage();

    expect(page.items).toHaveLength(251);
    expect(page.items[0].id).toBe('question-999');
  });

  it("is anchored at the end of a former member's service", async () => {
    const { getPage, urls } = setUp([]);

    await getPage({ member: buildFormerMember('2024-05-30') });

    expect(urls.map(getWindow)).toEqual([['2024-03-01', '2024-05-30']]);
  });

  it('makes no request for a member who left before 2014', async () => {
    const { getPage, urls } = setUp([]);

    expect((await getPage({ member: buildFormerMember('2010-04-12') })).startDate).toBeNull();
    expect(urls).toEqual([]);
  });
});

describe('a page of a range', () => {
  it('covers three months', async () => {
    const page = await setUp(buildRows(1, '2026-08-10')).getPage({
      range: { startDate: '2026-09-01', endDate: '2026-09-30' },
    });

    expect(page).toMatchObject({ startDate: '2026-07-01', endDate: '2026-09-30' });
  });

  it.each([0, 100])('finishes in two requests when %d older questions remain', async (count) => {
    const { getPage, urls } = setUp(buildRows(count, '2016-03-01'));

    const page = await getPage({ range: { startDate: '2026-09-01', endDate: '2026-09-30' } });

    expect([page.items.length, page.startDate, urls.length]).toEqual([count, null, 2]);
  });

  it('widens an empty window until it holds questions', async () => {
    const page = await setUp(buildRows(150, '2025-03-01')).getPage({
      range: { startDate: '2026-09-01', endDate: '2026-09-30' },
    });

    expect([page.items.length, page.startDate]).toEqual([150, '2025-01-01']);
  });

  it('ends at the start of 2014', async () => {
    const { getPage, urls } = setUp([]);

    expect(
      (await getPage({ range: { startDate: '2014-02-01', endDate: '2014-02-28' } })).startDate,
    ).toBeNull();
    expect(urls.map(getWindow)).toEqual([['2014-01-01', '2014-02-28']]);
  });
});

it('searches for one quoted phrase', async () => {
  const { getPage, urls } = setUp([]);

  await getPage({ searchText: ' "rural” buses\\' });

  expect(getParameter(urls[0], 'searchTerm')).toBe('"rural buses"');
});

it('searches every year in one request when the matches fit in it', async () => {
  const { getPage, urls } = setUp([]);

  const page = await getPage({ searchText: 'rural buses' });

  expect(urls.map(getWindow)).toEqual([['2014-01-01', '2027-01-15']]);
  expect(page.startDate).toBeNull();
});

it.each([{ askingMemberId: 8 }, { house: 'Lords' }])('drops a row with %j', async (fields) => {
  expect(await getItem(fields)).toBeUndefined();
});

it.each([
  ['awaiting', {}],
  ['answered', ANSWERED],
  ['holding', { ...ANSWERED, answerIsHolding: true }],
  ['corrected', { ...ANSWERED, dateAnswerCorrected: '2027-01-15T00:00:00' }],
  ['withdrawn', { isWithdrawn: true }],
])('reports the state %s', async (expected, fields) => {
  expect((await getItem(fields)).state).toBe(expected);
});

it.each([
  [{ heading: ' Ferries ', answeringBodyName: 'Treasury' }, 'Ferries'],
  [{ heading: null, answeringBodyName: 'Treasury' }, 'Question to Treasury'],
  [{}, 'Not recorded.'],
])('titles %j as "%s"', async (fields, expected) => {
  expect((await getItem(fields)).title).toBe(expected);
});

it('marks a question that the list cut at 255 characters', async () => {
  const item = await getItem({ questionText: `${'word '.repeat(50)}parti` });

  expect(item.excerpt).toBe(`${'word '.repeat(49)}word…`);
});

it.each([
  ['cut', `A&amp;E ${'word '.repeat(49)}pa...`, `A&E ${'word '.repeat(48)}word…`],
  ['joined', 'See GOV.UK today.The rest follows.', 'See GOV.UK today. The rest follows.'],
  ['missing', '', null],
])('builds the excerpt of a %s answer', async (_name, answerText, expected) => {
  expect((await getItem({ answerText })).answerExcerpt).toBe(expected);
});

describe('the detail', () => {
  const getDetail = (fields) =>
    createStubApi(() => buildRow(1, '2027-01-12', fields)).api.getQuestionDetail(1);

  it('has no answer while the question awaits one', async () => {
    expect((await getDetail({})).answer).toBeNull();
  });

  it.each([
    [{}, 'First Minister'],
    [
      { answerIsCorrection: true, correctingMember: { name: 'Second Minister' } },
      'Second Minister',
    ],
    [{ answerIsCorrection: true }, null],
  ])('attributes an answer with %j to %s', async (fields, expected) => {
    const detail = await getDetail({
      ...ANSWERED,
      answeringMember: { name: 'First Minister' },
      ...fields,
    });

    expect(detail.answer.ministerName).toBe(expected);
  });

  it('keeps only http(s) attachments', async () => {
    const attachments = [{ url: 'https://example.org/a b.pdf' }, { url: 'file:///a.pdf' }];

    const detail = await getDetail({ ...ANSWERED, attachments });

    expect(detail.answer.attachments).toMatchObject([{ url: 'https://example.org/a%20b.pdf' }]);
  });
});
