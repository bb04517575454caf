import * as fc from 'fast-check';

import { getPlainText, parseMarkup } from '@/model/text/markup';

const SEED = 20270107;

function getCellTexts(markup) {
  const [table] = parseMarkup(markup);
  return table.rows.map((row) => row.map((cell) => cell.spans.map((span) => span.text).join('')));
}

describe('getPlainText', () => {
  it.each([
    { input: 'First.\r\n\r\nSecond.\rThird.', expected: 'First.\nSecond.\nThird.' },
    { input: '<p>One\nline.</p><p> </p><p>Two.</p>', expected: 'One line.\nTwo.' },
    { input: '<p><br> One<br>two<br></p>', expected: 'One\ntwo' },
    { input: 'A&amp;E &pound;5&nbsp;m &#8217;', expected: 'A&E £5 m ’' },
    { input: 'fewer than <5 and 3 > 2', expected: 'fewer than <5 and 3 > 2' },
    { input: 'the <span class="column-number"></span>bus', expected: 'the bus' },
    { input: '<em>Official </em><em>Report</em>, today', expected: 'Official Report, today' },
    { input: '<Question>7. <QuestionText>Why?</QuestionText> </Question>', expected: '7. Why?' },
    { input: '<p>Open<p>unclosed <strong>tags', expected: 'Open\nunclosed tags' },
    { input: '<style>p {}</style><del>Old.</del>New.', expected: 'New.' },
    { input: '250<sup>1</sup> on the 4<sup>th</sup>', expected: '250¹ on the 4th' },
    { input: '<table><caption>Fares</caption><tr><td>A<td>B</table>', expected: 'Fares\nA B' },
    { input: '<table><tr><td> </td></tr></table>', expected: '' },
  ])('reads $input', ({ input, expected }) => {
    expect(getPlainText(input)).toBe(expected);
  });
});

describe('parseMarkup', () => {
  it('combines nested styles', () => {
    expect(parseMarkup('Cut <strong><em>CO<sub>2</sub></em></strong> now')[0].spans).toEqual([
      { text: 'Cut ' },
      { text: 'CO', isBold: true, isItalic: true },
      { text: '2', isBold: true, isItalic: true, script: 'subscript' },
      { text: ' now' },
    ]);
  });

  it.each([
    {
      input: ' https://example.org/a b?x=1&amp;y=2',
      expected: 'https://example.org/a%20b?x=1&y=2',
    },
    { input: 'javascript:alert(1)', expected: undefined },
    { input: 'mailto:someone@example.org', expected: undefined },
    { input: '/relative', expected: undefined },
  ])('gives the link $input the url $expected', ({ input, expected }) => {
    expect(parseMarkup(`<a href="${input}">text</a>`)[0].spans).toEqual([
      { text: 'text', url: expected },
    ]);
  });

  it('numbers and indents nested lists', () => {
    const markup = '<ol start="2"><li><p>A</p><ul><li>B</li></ul>C</li><li>D</li></ol>';

    expect(parseMarkup(markup)[0].items).toEqual([
      { marker: '2.', depth: 0, spans: [{ text: 'A' }] },
      { marker: '•', depth: 1, spans: [{ text: 'B' }] },
      { marker: '', depth: 0, spans: [{ text: 'C' }] },
      { marker: '3.', depth: 0, spans: [{ text: 'D' }] },
    ]);
  });

  it('reads header cells and column spans', () => {
    const [table] = parseMarkup(
      '<TableWrapper><table><tr><th colspan="2"><p>Year</p></th></table>',
    );

    expect(table.rows).toEqual([[{ spans: [{ text: 'Year' }], isHeader: true, columnSpan: 2 }]]);
  });

  it('keeps cells in their columns below a rowspan', () => {
    const markup = '<table><tr><td rowspan="2">A<td>1<tr><td>2<tr><td>B<td>3</table>';

    expect(getCellTexts(markup)).toEqual([
      ['A', '1'],
      ['', '2'],
      ['B', '3'],
    ]);
  });

  it('turns blocks inside a cell into lines', () => {
    const markup = '<table><tr><td><p>A</p><ul><li>B</li></ul></td><td>C</td></tr></table>';

    expect(getCellTexts(markup)).toEqual([['A\nB', 'C']]);
  });

  it('parses every paragraph of a 213,000-character speech', () => {
    expect(parseMarkup('A <em>long</em> speech.\r\n\r\n'.repeat(7_900))).toHaveLength(7_900);
  });
});

describe('generated markup', () => {
  const wrapIn =
    (...tags) =>
    (child) => ({
      markup: tags.reduceRight((inner, tag) => `<${tag}>${inner}</${tag}>`, child.markup),
      words: child.words,
    });
  const wrappers = [
    wrapIn('p'),
    wrapIn('div', 'em'),
    wrapIn('ul', 'li'),
    wrapIn('ol', 'li', 'strong'),
    wrapIn('TableWrapper', 'table', 'tr', 'td'),
  ];
  const word = fc.stringMatching(/^[a-z&<>]{1,8}$/).map((text) => ({
    markup: text.replace(/[&<>]/g, (c) => `&#${c.charCodeAt(0)};`),
    words: [text],
  }));
  const { node } = fc.letrec((tie) => ({
    node: fc.oneof({ maxDepth: 4 }, word, tie('element'), tie('element')),
    element: fc
      .tuple(
        fc.constantFrom(...wrappers),
        fc.constantFrom(' ', '\r\n', '<br>', '&nbsp;'),
        fc.array(tie('node'), { maxLength: 4 }),
      )
      .map(([wrap, separator, children]) =>
        wrap({
          markup: children.map((child) => child.markup).join(separator),
          words: children.flatMap((child) => child.words),
        }),
      ),
  }));

  it('keeps every word, separate and in order', () => {
    fc.assert(
      fc.property(node, ({ markup, words }) => {
        expect(getPlainText(markup).split(/\s+/).filter(Boolean)).toEqual(words);
      }),
      { seed: SEED, numRuns: 500 },
    );
  });

  it('keeps every word and no tag when tags are unbalanced', () => {
    const tags = 'p /p br ul /ul li /li table /table tr /tr td /td em /em'.split(' ');
    const token = fc.constantFrom('word', 'word', ...tags.map((tag) => `<${tag}>`));

    fc.assert(
      fc.property(fc.array(token, { maxLength: 40, size: 'max' }), (tokens) => {
        const words = getPlainText(tokens.join(' ')).split(/\s+/).filter(Boolean);

        expect(words).toEqual(tokens.filter((text) => text === 'word'));
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});
