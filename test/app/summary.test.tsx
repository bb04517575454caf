import { screen } from '@testing-library/react-native';

import { buildDivision, buildQuestion, buildSpeech } from '../fakes/parliament/builders';
import { SAMPLE_MEMBER_IDS } from '../fakes/parliament/sampleMemberIds';
import { goBack, pressControl, pressFirstRow, queryControls } from '../support/actions';
import { getCardLabels } from '../support/lists';
import { device } from '../support/testDevice';
import { advanceTime, DAY_MS } from '../support/time';

const MAIN_ID = SAMPLE_MEMBER_IDS.main;

function setRecord({ divisions = [], speeches = [], questions = [] }) {
  Object.assign(device.parliament.dataset, { divisions, speeches, questions, bills: [] });
}

function setMixedRecord() {
  setRecord({
    divisions: [
      buildDivision({ date: '2026-12-11', title: 'Ferries Bill: Second Reading' }),
      buildDivision({ date: '2026-12-12', title: 'Ferries Bill Report Stage: Amendment 1' }),
      buildDivision({ date: '2027-01-05', title: 'Ferries Bill: Third Reading' }),
      buildDivision({ date: '2027-01-05', title: 'Opposition Day: Harbours' }),
      buildDivision({
        date: '2027-01-05',
        title: 'Allotments Bill: Second Reading',
        memberVotes: { [MAIN_ID]: 'notRecorded' },
      }),
    ],
    speeches: [
      buildSpeech({ date: '2026-12-11', title: 'Social Care', text: 'Long ago, on social care.' }),
      buildSpeech({ date: '2027-01-04', title: 'Social Care', text: 'First, on social care.' }),
      buildSpeech({ date: '2027-01-04', title: 'Social Care', text: 'I care about social clubs.' }),
      buildSpeech({ date: '2027-01-05', title: 'Hospitals', text: 'Again, on social care.' }),
    ],
    questions: [
      buildQuestion({
        date: '2027-01-06',
        heading: 'Carers',
        text: 'To ask the Minister, what is spent on social care.',
      }),
    ],
  });
}

async function openSummary() {
  await device.launchProfile();
  await pressControl('Summary');
}

beforeEach(() => {
  device.store.setAccount('oneOff');
  setMixedRecord();
});

it('counts each type over 30 days, without "No vote recorded"', async () => {
  await openSummary();

  expect(getCardLabels(/^[\w ]+: \d+\.$/)).toEqual([
    'Votes: 3.',
    'Speeches: 3.',
    'Questions: 1.',
    'Bills updated: 0.',
  ]);
});

it('names no bill on which no vote was recorded', async () => {
  await openSummary();

  expect(getCardLabels(/\. \d+ votes?\./)).toEqual([
    'Ferries Bill. 2 votes. Latest on 5 January.',
    'Other votes. 1 vote. 5 January.',
  ]);
});

it('names the debates spoken in', async () => {
  await openSummary();

  expect(getCardLabels(/\. \d+ speech(es)?\./)).toEqual([
    'Social Care. 2 speeches. 4 January.',
    'Hospitals. 1 speech. 5 January.',
  ]);
});

it('reads out each day that has items', async () => {
  await openSummary();

  expect(getCardLabels(/^\d+ \w+: /)).toEqual([
    '12 December: 1 vote.',
    '4 January: 2 speeches.',
    '5 January: 2 votes and 1 speech.',
    '6 January: 1 written question.',
  ]);
});

it.each([
  { input: 'Votes: 3.', expected: ['Harbours', 'Third Reading', 'Amendment 1'] },
  { input: 'Questions: 1.', expected: ['Carers'] },
  { input: /^5 January: /, expected: ['Harbours', 'Third Reading', 'Hospitals'] },
  { input: /^social care, in 3 /, expected: ['what is spent', 'Again, on', 'First, on'] },
  { input: /^Ferries Bill\. 2 votes/, expected: ['Third Reading', 'Amendment 1'] },
  { input: /^Other votes/, expected: ['Harbours'] },
  { input: /^Social Care\. 2 speeches/, expected: ['social clubs', 'First, on'] },
])('opens exactly the items that $input counts', async ({ input, expected }) => {
  await openSummary();

  await pressControl(input);

  expect(getCardLabels()).toEqual(expected.map((text) => expect.stringContaining(text)));
});

it('says that a list of votes leaves out those with no vote recorded', async () => {
  await openSummary();

  await pressControl('Votes: 3.');

  expect(screen.getByText(/^Divisions with no vote recorded/)).toBeOnTheScreen();
});

it('opens a listed item', async () => {
  await openSummary();
  await pressControl('Questions: 1.');

  await pressFirstRow(/^Question, /);

  expect(queryControls('View original record')).toHaveLength(1);
});

it('offers no list behind a zero', async () => {
  await openSummary();

  expect(screen.getByLabelText('Bills updated: 0.')).toBeOnTheScreen();
  expect(queryControls('Bills updated: 0.')).toEqual([]);
});

it('shows the rest of a long list of debates on request', async () => {
  setRecord({
    speeches: [...'ABCDEFGH'].map((letter) => buildSpeech({ title: `Debate ${letter}` })),
  });
  await openSummary();

  await pressControl('Show 3 more: debates');

  expect(queryControls(/^Debate \w\. 1 speech/)).toHaveLength(8);
});

it('requests no subject for the votes that it lists', async () => {
  setRecord({
    divisions: Array.from({ length: 3 }, (_, index) =>
      buildDivision({
        date: '2027-01-05',
        title: `Ferries Bill Report Stage: New Clause ${index + 1}`,
      }),
    ),
  });
  await device.launchProfile();
  await pressControl('Speeches');
  await advanceTime(1000);
  const requestCount = device.getRequestUrls().length;

  await pressControl('Summary', 'Votes: 3.');
  await advanceTime(1000);

  expect(getCardLabels()).toHaveLength(3);
  expect(device.getRequestUrls()).toHaveLength(requestCount);
});

it('counts what was published since the last visit', async () => {
  await openSummary();
  await goBack();
  device.closeAppFor(DAY_MS);
  device.parliament.dataset.questions.push(buildQuestion());

  await openSummary();

  expect(screen.getByLabelText('Questions: 2.')).toBeOnTheScreen();
});

it('quotes the passage of a long speech that a topic counted', async () => {
  const text = `${'I am grateful. '.repeat(40)}\r\nFinally, on social care.`;
  setRecord({ speeches: [text, text].map((text) => buildSpeech({ title: 'Social Care', text })) });
  await openSummary();

  await pressControl(/^social care, in 2 /);

  expect(getCardLabels(/Finally, on social care\.$/)).toHaveLength(2);
});
