import { canHaveHeading, findVoteSubject } from '@/model/subject/findVoteSubject';
import { buildBill, buildDivision } from '../../../fakes/parliament/builders';
import { createFakeParliament } from '../../../fakes/parliament/createFakeParliament';
import { SAMPLE_MEMBER_IDS } from '../../../fakes/parliament/sampleMemberIds';

const DATE = '2021-03-02';
const NEW_CLAUSE_TITLE = 'Ferries Bill: New Clause 1';

let parliament;

beforeEach(() => {
  parliament = createFakeParliament();
});

function buildStage(heading, fields = {}) {
  const amendment = { heading, lines: ['Text.”'], sponsorId: SAMPLE_MEMBER_IDS.veteran };
  return {
    name: 'Report stage',
    house: 'Commons',
    sittingDates: [DATE],
    amendments: [
      { ...amendment, marshalledNumber: 'NC12', heading: 'Another clause' },
      { ...amendment, marshalledNumber: 'NC1' },
    ],
    ...fields,
  };
}

function addBill(title, ...stages) {
  parliament.dataset.bills.push(buildBill({ title, date: '2021-06-01', stages }));
}

function findSubject(title, fields = {}) {
  const division = buildDivision({ title, date: DATE, resultText: 'Agreed.', ...fields });
  parliament.dataset.divisions.push(division);
  return findVoteSubject(parliament.api, { ...division, divisionNumber: division.number });
}

it.each(['Ferries Bill', 'Ferries (No. 2) Bill [HL]', 'Ferries Act 2021'])(
  'finds the amendment of a bill listed as "%s"',
  async (input) => {
    addBill(input, buildStage('Fares'));

    expect((await findSubject(NEW_CLAUSE_TITLE)).heading.text).toBe('Fares');
  },
);

it.each([
  { name: 'another name', title: 'Island Ferries Bill', stage: {} },
  { name: 'another date', title: 'Ferries Bill', stage: { sittingDates: ['2021-03-01'] } },
  { name: 'another House', title: 'Ferries Bill', stage: { house: 'Lords' } },
])('takes nothing from a bill with $name', async ({ title, stage }) => {
  addBill(title, buildStage('Fares', stage));

  expect(await findSubject(NEW_CLAUSE_TITLE)).toBeNull();
});

it('has no subject when two bills of the name sat on the date', async () => {
  addBill('Ferries Bill', buildStage('Fares'));
  addBill('Ferries (No. 2) Bill', buildStage('Timetables'));

  expect(await findSubject(NEW_CLAUSE_TITLE)).toBeNull();
});

it.each([
  { input: NEW_CLAUSE_TITLE, expected: undefined },
  { input: 'Ferries Bill Report Stage: New Clause 1', expected: 'Fares' },
  { input: 'Ferries Bill Committee: New Clause 1', expected: 'Timetables' },
])(
  'gives $expected for "$input" when two stages of the day have it',
  async ({ input, expected }) => {
    addBill(
      'Ferries Bill',
      buildStage('Timetables', { name: 'Committee stage' }),
      buildStage('Fares'),
    );

    expect((await findSubject(input))?.heading.text).toBe(expected);
  },
);

it.each([
  'Ferries Bill: Second Reading: Amendment 1',
  'Ferries Bill: Reasoned Amendment 1',
  'Ferries Bill: Programme: Amendment 1',
  'Ferries Bill: Instruction: Amendment 1',
  'Ferries Bill: Money Resolution: Amendment 1',
  'Ferries Bill: Business of the House: Amendment 1',
])('does not give "%s" the text of a later stage of that day', async (input) => {
  const amendment = {
    marshalledNumber: '1',
    lines: ['Leave out “fares”.'],
    sponsorId: SAMPLE_MEMBER_IDS.veteran,
  };
  addBill('Ferries Bill', buildStage('Fares', { amendments: [amendment] }));

  expect(await findSubject(input)).toBeNull();
});

it('asks for the stages of at most four bills of a name that recurs', async () => {
  addBill('Ferries Bill', buildStage('Fares'));
  for (let year = 2022; year < 2030; year++) {
    parliament.dataset.bills.push(buildBill({ title: 'Ferries Bill', date: `${year}-01-10` }));
  }

  await findSubject(NEW_CLAUSE_TITLE);

  expect(parliament.requests.filter(({ url }) => url.pathname.endsWith('Stages'))).toHaveLength(4);
});

it('takes the question from Hansard when the title misspells the bill', async () => {
  addBill('Ferries Bill', buildStage('Fares'));
  const question = { text: 'That the Bill be now read the Third time.' };

  const subject = await findSubject('Feries Bill: Third Reading', { question });

  expect(subject.questionText).toBe(question.text);
});

it('takes a new clause from Hansard when the Bills API does not list it', async () => {
  addBill('Ferries Bill', buildStage('Fares', { amendments: [] }));
  const question = {
    location: 'New Clause 1',
    heading: 'Fares',
    clauseLines: ['Fares must fall.”'],
    text: 'That the clause be added to the Bill.',
  };

  const subject = await findSubject(NEW_CLAUSE_TITLE, { question });

  expect(subject).toMatchObject({ kind: 'question', heading: { text: 'Fares', ayeAction: 'add' } });
});

it('takes the motion of a deferred division from Hansard’s list', async () => {
  const question = { text: 'That the draft Ferries Order be approved.' };

  const subject = await findSubject('Draft Ferries Order', { isDeferred: true, question });

  expect(subject.questionText).toBe(question.text);
});

it.each([
  { input: 'Ferries Bill Report Stage: New Clause 1', expected: true },
  { input: 'Ferries Bill: motion to disagree with LA6', expected: true },
  { input: 'Ferries Bill Committee: Clause 9 stand part', expected: true },
  { input: 'Ferries Bill: Lords Amendment 41B', expected: true },
  { input: 'Ferries Bill: motion to disagree with Lords Amendments 2 and 3', expected: false },
  { input: 'Ferries Bill: Amendment (a) in lieu of Lords Amendment 38', expected: false },
  { input: 'Ferries Bill: motion to insist on disagreement to LA49', expected: false },
  { input: 'Ferries Bill: Amendment (b) to New Clause 2', expected: false },
  { input: 'Ferries Bill Committee: Clauses 1 and 2 stand part', expected: false },
  { input: 'Ferries Bill Report Stage: Amendment 1', expected: false },
  { input: 'Ferries (Amendment) Bill: Third Reading', expected: false },
  { input: 'Ferries Bill: Reasoned Amendment to Second Reading', expected: false },
  { input: 'Opposition Day: Ferries', expected: false },
])('"$input" can have a heading: $expected', ({ input, expected }) => {
  expect(canHaveHeading(input)).toBe(expected);
});
