import { createMotionSubject, findQuestionSubject } from '@/model/subject/hansardQuestion';

const VOTE = { divisionNumber: 7, ayeCount: 300, noCount: 200 };
const DIVISION = {
  kind: 'division',
  number: 7,
  ayeCount: 300,
  noCount: 200,
  resultMarkup: '<em>Question accordingly agreed to.</em>',
};
const MOTION = 'That this House regrets the closure of ferry routes.';
const BARE_QUESTION = '<em>Question put.</em>';
const AMENDMENT_QUESTION = '<em>Question put,</em> That the amendment be made.';

function buildSpeech(...paragraphs) {
  const attribution = { memberId: 1, text: 'Ada Example (Tarn) (Civ)' };
  return { kind: 'text', markup: paragraphs.join('\r\n\r\n'), attribution };
}

function buildLordsQuestion(words) {
  return `<em>Motion made, and Question put</em>, That this House ${words}.—<em>(Bo Sample.)</em>`;
}

/** A string stands for an item that has no speaker. */
function findSubject(...items) {
  const debateItems = items.map((item) =>
    typeof item === 'string' ? { kind: 'text', markup: item, attribution: null } : item,
  );
  return findQuestionSubject({ items: debateItems }, VOTE);
}

describe('the join', () => {
  const question = buildLordsQuestion('disagrees with Lords amendment 6');

  it.each([{ number: 8 }, { ayeCount: 301 }, { noCount: 199 }])('fails for %j', (input) => {
    expect(findSubject(question, { ...DIVISION, ...input })).toBeNull();
  });

  it('fails for two divisions with the same number and counts', () => {
    expect(findSubject(question, DIVISION, question, { ...DIVISION })).toBeNull();
  });
});

describe('a heading', () => {
  it.each([
    { location: 'Clause 9', words: 'disagrees with', expected: ['rejectLords', '9'] },
    { location: 'After Clause 9', words: 'disagrees with', expected: ['rejectLords', null] },
    { location: 'Schedule 2', words: 'agrees with', expected: ['acceptLords', '2'] },
  ])('under "$location" takes its direction from "$words"', ({ location, words, expected }) => {
    const question = buildLordsQuestion(`${words} Lords amendment 6`);

    const { heading } = findSubject(location, 'Ferry fares', question, DIVISION);

    expect([heading.ayeAction, heading.partNumber]).toEqual(expected);
  });

  it('does not carry over a question that was decided without a division', () => {
    const subject = findSubject(
      'Clause 9',
      'Ferry fares',
      '<em>Lords amendment 5 disagreed to.</em>',
      buildLordsQuestion('disagrees with Lords amendment 6'),
      DIVISION,
    );

    expect(subject.heading).toBeNull();
  });

  it('does not stand for a motion on several amendments', () => {
    const question = buildLordsQuestion('agrees with Lords amendments 1 and 3 to 50');

    expect(findSubject('Clause 1', 'Ferry fares', question, DIVISION).heading).toBeNull();
  });

  it('does not pass from the motion that was moved to another question', () => {
    const subject = findSubject(
      'Clause 1',
      'Ferry fares',
      buildSpeech('I beg to move, That this House disagrees with Lords amendment 1.'),
      buildLordsQuestion('disagrees with Lords amendment 6'),
      DIVISION,
    );

    expect(subject.heading).toBeNull();
  });

  it('of a new clause is not lent to an amendment to that clause', () => {
    const subject = findSubject(
      'New Clause 4',
      'Ferry fares',
      '<em>Amendment proposed to new clause 4</em>: (a), leave out “must”.—<em>(Bo Sample.)</em>',
      AMENDMENT_QUESTION,
      DIVISION,
    );

    expect(subject.heading).toBeNull();
  });
});

describe('a bare "Question put."', () => {
  it('is the motion that was moved, without the speech that follows it', () => {
    const speech = buildSpeech('I beg to move,', MOTION, 'Ferries matter.', BARE_QUESTION);

    expect(findSubject(speech, DIVISION)).toMatchObject({
      questionText: MOTION,
      moverName: 'Ada Example',
    });
  });

  it('is still that motion after an agreed closure', () => {
    const subject = findSubject(
      buildSpeech('I beg to move,', MOTION),
      '<em>Question put forthwith,</em> That the Question be now put.',
      '<em>Question agreed to.</em>',
      '<em>Main Question accordingly put.</em>',
      DIVISION,
    );

    expect(subject.questionText).toBe(MOTION);
  });

  it('is the resolution that follows, when the motion was amended', () => {
    const subject = findSubject(
      buildSpeech('I beg to move,', MOTION),
      '<em>Amendment agreed to.</em>',
      '<em>Main Question, as amended, put.</em>',
      DIVISION,
      '<em>Resolved,</em>',
      'That this House welcomes new ferry routes.',
    );

    expect(subject.questionText).toBe('That this House welcomes new ferry routes.');
  });

  it.each([
    {
      name: 'two motions were moved',
      input: [buildSpeech(`I beg to move, ${MOTION}`), buildSpeech('I beg to move, That we rise.')],
    },
    {
      name: 'an amendment was moved',
      input: [
        buildSpeech(`I beg to move, ${MOTION}`),
        buildSpeech('I beg to move an amendment, to leave out “ferry”.'),
      ],
    },
    {
      name: 'the motion was decided earlier',
      input: [buildSpeech(`I beg to move, ${MOTION}`), '<em>Question put and agreed to.</em>'],
    },
    {
      name: 'the motion’s end is not marked',
      input: [buildSpeech('I beg to move,', 'That—', '(1) fares fall.', '(2) routes stay.')],
    },
  ])('has no subject when $name', ({ input }) => {
    expect(findSubject(...input, BARE_QUESTION, DIVISION)).toBeNull();
  });

  it('does not take the next business, which has its own mover', () => {
    const nextMotion = 'That the next order be approved.—<em>(Bo Sample.)</em>';

    expect(findSubject(BARE_QUESTION, DIVISION, '<em>Resolved,</em>', nextMotion)).toBeNull();
  });
});

it('quotes a reasoned amendment, and not the motion that it opposes', () => {
  const amendment = [
    'I beg to move an amendment, to leave out from “That” to the end of the Question and add:',
    '“this House declines to give the Bill a Second Reading.”',
  ];

  const subject = findSubject(
    buildSpeech('I beg to move, That the Bill be now read a Second time.'),
    buildSpeech(...amendment, 'This is a bad Bill.', AMENDMENT_QUESTION),
    DIVISION,
  );

  expect(subject.proposalText).toBe(amendment.join('\n'));
});

it('quotes the original motion when the question is that its words stand', () => {
  const subject = findSubject(
    buildSpeech('I beg to move,', MOTION),
    buildSpeech('I beg to move an amendment, to leave out “regrets”.'),
    '<em>Question put (Standing Order No. 31(2)),</em> That the original words stand part of the Question.',
    DIVISION,
  );

  expect(subject.proposalText).toBe(MOTION);
});

it('has no subject for "the amendment" when the record does not say which', () => {
  expect(findSubject(buildSpeech('I press it.', AMENDMENT_QUESTION), DIVISION)).toBeNull();
});

it('quotes every paragraph of a motion that ends with its mover', () => {
  const subject = findSubject(
    '<em>Motion made, and Question put forthwith (Standing Order No. 15),</em>',
    'That, at this day’s sitting—',
    '(1) the Bill may be proceeded with.',
    '(2) no division be deferred.—<em>(Bo Sample.)</em>',
    DIVISION,
  );

  expect(subject.questionText.split('\n')).toHaveLength(3);
});

it('does not take a cited Standing Order for the mover', () => {
  const question =
    '<em>Question put,</em> That the House sit in private.—(Standing Order No. 163.)';

  expect(findSubject(question, DIVISION)?.moverName ?? null).toBeNull();
});

it('shortens a very long motion, and says so', () => {
  const subject = createMotionSubject(`That ${'the duty be raised and '.repeat(500)}paid.`);

  expect(subject).toMatchObject({
    isTruncated: true,
    questionText: expect.stringMatching(/^.{1900,2000}…$/),
  });
});
