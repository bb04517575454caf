import { layOutTable } from '@/components/recordText/tableLayout';
import { getBlockText, parseMarkup } from '@/model/text/markup';
import { getReadableText } from '@/model/text/readableText';

const TABLE =
  '<table><tr><td>Year</td><td>Adults</td></tr><tr><td>2025</td><td>31,204</td></tr></table>';
const LONG_PARAGRAPH = `<p>${'word '.repeat(100)}ending</p>`;

it('keeps a table that fits in the excerpt as a table', () => {
  const { blocks } = getReadableText(TABLE + LONG_PARAGRAPH, null, false);

  expect(blocks.map(({ kind }) => kind)).toEqual(['table', 'paragraph']);
});

it('gives a free user at most 300 characters across all blocks', () => {
  const { blocks } = getReadableText(TABLE + LONG_PARAGRAPH + TABLE, null, false);

  expect(blocks.map(getBlockText).join(' ')).toMatch(/^.{290,299}…$/s);
});

it('shows a short text whole', () => {
  expect(getReadableText('<p>One.</p><p>Two.</p>', null, false)).toEqual({
    blocks: parseMarkup('<p>One.</p><p>Two.</p>'),
    isExcerpt: false,
  });
});

it('gives each row of a table the same total width, whatever its spans', () => {
  const [{ rows }] = parseMarkup(
    '<table><tr><td colspan="2">Both</td></tr><tr><td>A</td><td>1</td><td>2</td></tr></table>',
  );

  const widths = layOutTable(rows).map((row) => row.reduce((total, { width }) => total + width, 0));

  expect(widths[0]).toBe(widths[1]);
});

it('cuts a long table between rows', () => {
  const table = `<table>${'<tr><td>Eastmere</td><td>31,204</td></tr>'.repeat(40)}</table>`;

  const { blocks } = getReadableText(table, null, false);

  expect(blocks.map(({ kind }) => kind)).toEqual(['table', 'paragraph']);
  expect(blocks.map(getBlockText).join(' ')).toMatch(/^(Eastmere 31,204\s){18}…$/);
});
