import { buildDivision, buildQuestion, buildSpeech } from '../../../fakes/parliament/builders';
import { createFakeParliament } from '../../../fakes/parliament/createFakeParliament';
import { SAMPLE_MEMBER_IDS } from '../../../fakes/parliament/sampleMemberIds';

const MEMBERS = 'https://members-api.parliament.uk/api';
const VOTES = 'https://commonsvotes-api.parliament.uk/data';
const SPEECHES = 'https://hansard-api.parliament.uk/search/contributions/Spoken.json';
const QUESTIONS = 'https://questions-statements-api.parliament.uk/api/writtenquestions/questions';
const MEMBER_VOTES = `${VOTES}/divisions.json/membervoting?queryParameters.memberId=${SAMPLE_MEMBER_IDS.main}`;

let parliament;

beforeEach(() => {
  parliament = createFakeParliament();
});

async function fetchBody(url) {
  return (await parliament.fetch(url)).json();
}

describe('Members API', () => {
  it('caps a page of the 650 seats at 20', async () => {
    const body = await fetchBody(`${MEMBERS}/Location/Constituency/Search?searchText=&take=100`);

    expect([body.items.length, body.totalResults]).toEqual([20, 650]);
  });

  it.each([
    { input: 'Siân', expected: 1 },
    { input: 'Sian', expected: 0 },
    { input: 'O’Rourke', expected: 0 },
  ])('matches the name $input literally', async ({ input, expected }) => {
    const body = await fetchBody(`${MEMBERS}/Members/Search?Name=${encodeURIComponent(input)}`);

    expect(body.totalResults).toBe(expected);
  });

  it('does not rank an exact seat name first', async () => {
    const body = await fetchBody(`${MEMBERS}/Location/Constituency/Search?searchText=Tarn`);

    expect(body.items.map(({ value }) => value.name)).toEqual([
      'Tarngate and Lindow',
      'Tarnbrook',
      'Tarn',
    ]);
  });

  it.each(['Members/1', 'Unknown'])('answers /%s with 404', async (path) => {
    const response = await parliament.fetch(`${MEMBERS}/${path}`);

    expect(response.status).toBe(404);
  });
});

describe('Commons Votes API', () => {
  it('caps a page at 25 divisions', async () => {
    const rows = await fetchBody(`${VOTES}/divisions.json/search?queryParameters.take=100`);

    expect(rows).toHaveLength(25);
  });

  it('omits a division that the member missed', async () => {
    parliament.dataset.divisions = [
      buildDivision({ memberVotes: { [SAMPLE_MEMBER_IDS.main]: 'notRecorded' } }),
    ];

    expect(await fetchBody(MEMBER_VOTES)).toEqual([]);
  });

  it.each([
    { input: '', expected: 0 },
    { input: '&queryParameters.includeWhenMemberWasTeller=true', expected: 1 },
  ])('returns $expected rows for a teller with "$input"', async ({ input, expected }) => {
    parliament.dataset.divisions = [buildDivision({ ayeTellerIds: [SAMPLE_MEMBER_IDS.main] })];

    expect(await fetchBody(MEMBER_VOTES + input)).toHaveLength(expected);
  });

  it('fills the lobbies of every sample division to its counts', async () => {
    const { divisions } = parliament.dataset;
    const lobbySizes = [];

    for (const { id } of divisions) {
      const body = await fetchBody(`${VOTES}/division/${id}.json`);
      lobbySizes.push([body.Ayes.length, body.Noes.length]);
    }

    expect(lobbySizes).toEqual(
      divisions.map(({ ayeCount, noCount, unlistedAyeCount = 0 }) => [
        ayeCount - unlistedAyeCount,
        noCount,
      ]),
    );
  });
});

describe('Hansard API', () => {
  it('answers a take above 100 with 500', async () => {
    const response = await parliament.fetch(`${SPEECHES}?queryParameters.take=101`);

    expect(response.status).toBe(500);
  });

  it('truncates ContributionText at 255 characters', async () => {
    parliament.dataset.speeches = [buildSpeech({ text: 'word '.repeat(100) })];

    const body = await fetchBody(SPEECHES);

    expect(body.Results[0].ContributionText).toHaveLength(255);
  });

  it.each([
    { input: 'ferry late', expected: 1 },
    { input: 'ferry early', expected: 0 },
    { input: 'ferr', expected: 0 },
    { input: 'of', expected: 2 },
  ])('finds $expected speeches for "$input"', async ({ input, expected }) => {
    parliament.dataset.speeches = [
      buildSpeech({ text: 'The ferry was late.' }),
      buildSpeech({ text: 'The train was early.' }),
    ];

    const body = await fetchBody(`${SPEECHES}?queryParameters.searchTerm=${input}`);

    expect(body.TotalResultCount).toBe(expected);
  });
});

describe('Written Questions API', () => {
  function buildAnswer(date, html = '<p>Yes.</p>') {
    return { ministerId: SAMPLE_MEMBER_IDS.teller, date, html };
  }

  it('orders by answer date, with unanswered questions last', async () => {
    parliament.dataset.questions = [
      buildQuestion({ id: 1, date: '2026-03-03' }),
      buildQuestion({ id: 2, date: '2026-03-02', answer: buildAnswer('2026-03-04') }),
      buildQuestion({ id: 3, date: '2026-03-01', answer: buildAnswer('2026-03-05') }),
    ];

    const body = await fetchBody(QUESTIONS);

    expect(body.results.map(({ value }) => value.id)).toEqual([3, 2, 1]);
  });

  it('truncates both texts in the list', async () => {
    const answer = buildAnswer('2026-03-04', `<p>${'a'.repeat(300)}</p>`);
    parliament.dataset.questions = [buildQuestion({ text: 'q'.repeat(300), answer })];

    const body = await fetchBody(QUESTIONS);

    expect(body.results[0].value).toMatchObject({
      questionText: 'q'.repeat(255),
      answerText: `${'a'.repeat(255)}...`,
    });
  });

  it.each([
    { input: '', expected: 0 },
    { input: 'includeWithdrawn=true', expected: 1 },
  ])('returns $expected withdrawn questions with "$input"', async ({ input, expected }) => {
    parliament.dataset.questions = [buildQuestion({ isWithdrawn: true })];

    expect((await fetchBody(`${QUESTIONS}?${input}`)).totalResults).toBe(expected);
  });

  it.each([
    { input: 'ferry fares', expected: 2 },
    { input: '"ferry fares"', expected: 1 },
  ])('finds $expected questions for $input', async ({ input, expected }) => {
    parliament.dataset.questions = [
      buildQuestion({ text: 'On ferry fares.' }),
      buildQuestion({ text: 'On rail fares.' }),
    ];

    expect((await fetchBody(`${QUESTIONS}?searchTerm=${input}`)).totalResults).toBe(expected);
  });
});
