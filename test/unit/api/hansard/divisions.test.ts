import { createStubApi, getParameter } from '../stubApi';

const ROW = {
  ExternalId: 'A1',
  DebateSectionExtId: 'B2',
  Number: '5',
  House: 'Commons',
  IsCommitteeDivision: false,
  AyesCount: 300,
  NoesCount: 200,
  TextBeforeVote: '<em>The House divided:</em>',
  TextAfterVote: '<em>Question agreed to.</em>',
};

function getDivisions(...rows) {
  return createStubApi(() => ({ Results: rows })).api.getHansardDivisions('2027-01-12');
}

it('maps a row, with its result as plain text', async () => {
  expect(await getDivisions(ROW)).toEqual([
    {
      itemId: 'A1',
      debateId: 'B2',
      number: 5,
      ayeCount: 300,
      noCount: 200,
      motionText: null,
      resultText: 'Question agreed to.',
    },
  ]);
});

it('gives a deferred division its motion and no debate', async () => {
  const row = { ...ROW, DebateSectionExtId: 'a1', TextBeforeVote: 'That it be approved.' };

  expect(await getDivisions(row)).toMatchObject([
    { debateId: null, motionText: 'That it be approved.' },
  ]);
});

it.each([{ House: 'Lords' }, { IsCommitteeDivision: true }, { Number: null }])(
  'drops a row with %j',
  async (input) => {
    expect(await getDivisions({ ...ROW, ...input })).toEqual([]);
  },
);

it('asks for the next day too', async () => {
  const { api, urls } = createStubApi(() => ({ Results: [] }));

  await api.getHansardDivisions('2027-01-31');

  expect(getParameter(urls[0], 'endDate')).toBe('2027-02-01');
});
