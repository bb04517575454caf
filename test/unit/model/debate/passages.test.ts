import { createPassages, getSpokenMarkup } from '@/model/debate/passages';
import { getPlainText } from '@/model/text/markup';

const ANN = { memberId: 1, text: 'Ann Lee (Tarn) (Civ)', portraitUrl: null };
const BOB = { memberId: 2, text: 'Bob Roe', portraitUrl: null };
const TIME = { kind: 'time', id: null, time: '15:00' };
const DIVISION = {
  kind: 'division',
  id: 'D',
  number: 1,
  ayeCount: 2,
  noCount: 1,
  resultMarkup: '',
};

function buildItem(markup, attribution = null, tag = 'hs_Para') {
  return { kind: 'text', id: null, tag, markup, attribution, column: '10' };
}

/** Returns "speaker: text" for each paragraph. */
function describeParagraphs(items) {
  return createPassages(items).flatMap((passage) => {
    if (passage.kind === 'procedure') return `nobody: ${getPlainText(passage.paragraph.markup)}`;
    if (passage.kind !== 'contribution') return [];
    return passage.paragraphs.map(
      ({ markup, isSpoken }) =>
        `${isSpoken ? passage.speaker.name : 'nobody'}: ${getPlainText(markup)}`,
    );
  });
}

describe('an item without a speaker', () => {
  it.each([
    { name: 'the speech', input: [] },
    { name: 'a timestamp', input: [TIME] },
  ])('continues the speech when it follows $name', ({ input }) => {
    const items = [buildItem('First.', ANN), ...input, buildItem('Second.')];

    expect(describeParagraphs(items)).toEqual(['Ann Lee: First.', 'Ann Lee: Second.']);
  });

  it.each([
    { name: 'a division', input: DIVISION },
    { name: 'a heading', input: buildItem('Commencement', null, 'hs_7SmCapsHdg') },
    { name: 'a nested debate’s title', input: { kind: 'section', id: 'S', title: 'Buses' } },
    { name: 'a formula', input: buildItem('<em>Resolved,</em>') },
    { name: 'unknown italic text', input: buildItem('<em>Prayers were said.</em>') },
    { name: 'a gesture', input: buildItem('<em>rose—</em>', BOB) },
  ])('has no speaker after $name', ({ input }) => {
    const items = [buildItem('First.', ANN), input, buildItem('Second.')];

    expect(describeParagraphs(items).at(-1)).toBe('nobody: Second.');
  });

  it('has no speaker under a tag that is not a paragraph’s', () => {
    const items = [buildItem('First.', ANN), buildItem('That the Bill', null, 'hs_6bFormalmotion')];

    expect(describeParagraphs(items).at(-1)).toBe('nobody: That the Bill');
  });
});

describe('a member’s item', () => {
  it.each([
    '<em>Question put and agreed to.</em>',
    '<em>Q</em><em>uestio</em><em>n proposed, </em>That the clause stand part of the Bill.',
    '<em>Amendment proposed</em>: 48, in clause 2',
    '<em>Lords amendment 1</em><em>1</em><em> disagreed to.</em>',
    '<em>More than three hours having elapsed, the proceedings were interrupted.</em>',
    '<span class="column-number" data-column-number="11"></span><em>Ordered,</em>',
    'After Clause 9',
  ])('stops being their speech at %s', (input) => {
    const items = [buildItem(`I give way.\r\n\r\n${input}\r\n\r\nThat it be so.`, ANN)];

    expect(describeParagraphs(items).map((line) => line.split(':')[0])).toEqual([
      'Ann Lee',
      'nobody',
      'nobody',
    ]);
  });

  it.each([
    '<em>The Times</em> reported that the bill was read by nobody.',
    '<em>Question Time</em> put it well.',
    '<em>(Urgent Question)</em>: To ask the Secretary of State.',
    'Clause 9 is the heart of the Bill.',
  ])('keeps %s as speech', (input) => {
    expect(describeParagraphs([buildItem(input, ANN)])).toEqual([
      `Ann Lee: ${getPlainText(input)}`,
    ]);
  });

  it('resumes after an explanatory statement', () => {
    const markup = 'I beg to move.\n<em>This amendment would be made first.</em>\nIt is simple.';

    expect(describeParagraphs([buildItem(markup, ANN)])).toEqual([
      'Ann Lee: I beg to move.',
      'nobody: This amendment would be made first.',
      'Ann Lee: It is simple.',
    ]);
  });

  it('gives an answer, and what follows it, to the witness', () => {
    const items = [
      buildItem('Why?\n<em><strong>Dr Fry:</strong></em> Cost.\nAnd time.', ANN),
      buildItem('Also staff.'),
    ];

    expect(describeParagraphs(items)).toEqual([
      'Ann Lee: Why?',
      'Dr Fry: Cost.',
      'Dr Fry: And time.',
      'Dr Fry: Also staff.',
    ]);
  });

  it('turns a gesture into procedural text that names the member', () => {
    expect(describeParagraphs([buildItem('<em>indicated dissent.</em>', BOB)])).toEqual([
      'nobody: Bob Roe indicated dissent.',
    ]);
  });

  it('keeps a table that spans lines in one paragraph', () => {
    const markup = '<table>\n<tr><td>1</td></tr>\n<tr><td>2</td></tr>\n</table>\nSo it goes.';

    expect(describeParagraphs([buildItem(markup, ANN)])).toEqual([
      'Ann Lee: 1\n2',
      'Ann Lee: So it goes.',
    ]);
  });
});

it('completes a short mention from the member’s first one', () => {
  const passages = createPassages([
    buildItem('One.', ANN),
    buildItem('Two.', { ...ANN, text: 'Ms Lee' }),
  ]);

  expect(passages[1].speaker).toMatchObject({ name: 'Ann Lee', detail: 'Tarn · Civ' });
});

it('gives a time only to the contribution directly below it', () => {
  const items = [TIME, buildItem('One.', ANN), TIME, buildItem('More.'), buildItem('Two.', BOB)];

  expect(createPassages(items).map(({ time }) => time)).toEqual(['15:00', null]);
});

describe('a paragraph’s column', () => {
  const marker = '<span id="11" class="column-number" data-column-number="11"></span>';
  const crossReference = '<span class="cross-reference" data-column-number="900">[c. 900]</span>';

  it.each([
    {
      name: 'a marker inside the first',
      input: `One ${marker}more.\nTwo.`,
      expected: ['10', '11'],
    },
    { name: 'a marker that opens the first', input: `${marker}One.\nTwo.`, expected: ['11', '11'] },
    { name: 'a marker on its own line', input: `One.\n${marker}\nTwo.`, expected: ['10', '11'] },
    { name: 'a cross-reference', input: `One.${crossReference}\nTwo.`, expected: ['10', '10'] },
  ])('is $expected with $name', ({ input, expected }) => {
    const [contribution] = createPassages([buildItem(input, ANN)]);

    expect(contribution.paragraphs.map(({ column }) => column)).toEqual(expected);
  });
});

it.each([
  { input: 'Why?\n<em><strong>Dr Fry:</strong></em> Cost.\nAnd time.', expected: 'Why?' },
  {
    input: 'I withdraw.\n<em>Amendment, by leave, withdrawn.</em>\nRegulations',
    expected: 'I withdraw.',
  },
  { input: 'One.\n<em>See amendment 4.</em>\nTwo.', expected: 'One.\nTwo.' },
])('finds only $expected spoken', ({ input, expected }) => {
  expect(getSpokenMarkup(input)).toBe(expected);
});
