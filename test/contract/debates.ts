import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { getSpokenParagraphs, readParagraphs } from '@/model/debate/passageRows';
import { type Contribution, createPassages, type Passage } from '@/model/debate/passages';
import { getBlockText, getPlainText } from '@/model/text/markup';
import { readRecordings } from './recordings';
import { assertExcerptOf, createReplayApi, extractWords, splitWords } from './replay';

const rowSchema = v.object({
  ItemType: v.string(),
  ExternalId: v.string().nullable(),
  MemberId: v.number().nullable(),
  AttributedTo: v.string().nullable(),
  Value: v.string(),
});

type Row = v.Infer<typeof rowSchema>;

const bodies = readRecordings(
  /^hansard\/debate-/,
  v.object({ Overview: v.object({ ExtId: v.string() }), Items: v.array(rowSchema) }),
);

function readDebates(): Promise<{ rows: Row[]; passages: Passage[] }[]> {
  return Promise.all(
    bodies.map(async (body) => {
      const debate = await createReplayApi(() => body).getDebate(body.Overview.ExtId);
      return { rows: body.Items, passages: createPassages(debate.items) };
    }),
  );
}

/** Each contribution, with the rows of its debate from the one in which it starts. */
async function readContributions(): Promise<(Contribution & { rows: Row[] })[]> {
  const contributions = (await readDebates()).flatMap(({ rows, passages }) =>
    passages
      .filter((passage) => passage.kind === 'contribution')
      .map((passage) => ({
        ...passage,
        rows: rows.slice(rows.findIndex((row) => row.ExternalId === passage.itemId)),
      })),
  );
  assert.ok(contributions.length > 600, `Only ${contributions.length} contributions`);
  return contributions;
}

const isMemberContribution = ({ speaker }: Contribution): boolean => speaker.memberId !== null;
const getText = (contribution: Contribution): string[] =>
  getSpokenParagraphs(contribution).map(({ markup }) => getPlainText(markup));

test('starts a member’s contribution only in an item that the record gives to that member', async () => {
  for (const { speaker, rows } of (await readContributions()).filter(isMemberContribution)) {
    assert.equal(speaker.memberId, rows[0]?.MemberId);
  }
});

test('ends a contribution before the next attribution or division', async () => {
  for (const { paragraphs, rows } of await readContributions()) {
    const endIndex = rows.findIndex(
      (row, index) => index > 0 && (row.AttributedTo || row.ItemType === 'Division'),
    );
    const markup = rows
      .slice(0, endIndex === -1 ? undefined : endIndex)
      .map((row) => row.Value)
      .join('\n');
    for (const paragraph of paragraphs)
      assert.ok(markup.includes(paragraph.markup), paragraph.markup);
  }
});

test('gives a speaker a name that the record gives to the same member', async () => {
  const allRows = bodies.flatMap((body) => body.Items);
  for (const { speaker } of (await readContributions()).filter(isMemberContribution)) {
    const isNamed = allRows.some(
      (row) => row.MemberId === speaker.memberId && row.AttributedTo?.includes(speaker.name),
    );
    assert.ok(isNamed && !/^The |[()]/.test(speaker.name), speaker.name);
  }
});

test('gives no procedural formula to a speaker', async () => {
  const formula =
    /^(Question (put|agreed|accordingly|(again )?proposed)|Amendments? (proposed|made)|Motion made|Ordered,|Resolved,|Sitting suspended|The House divided|Clause \d+$)/;
  for (const text of (await readContributions()).flatMap(getText))
    assert.doesNotMatch(text, formula);
});

test('gives each witness’s answer to that witness', async () => {
  const expected = bodies.flatMap(({ Items }) =>
    Items.flatMap((row) =>
      [...row.Value.matchAll(/<em><strong>([^<]+):<\/strong><\/em>/g)].map(([, name]) => name),
    ),
  );
  const names = (await readContributions())
    .map(({ speaker }) => speaker.name)
    .filter((name) => expected.includes(name));

  assert.ok(expected.length > 0);
  assert.deepEqual(names, expected);
});

test('keeps every word of a debate, in order', async () => {
  for (const { rows, passages } of await readDebates()) {
    const words = passages.flatMap((passage) => {
      if (passage.kind === 'division') return [];
      if (passage.kind === 'heading') return splitWords(passage.text);
      const paragraphs = passage.kind === 'procedure' ? [passage.paragraph] : passage.paragraphs;
      return paragraphs.flatMap(({ markup }) => splitWords(getPlainText(markup)));
    });
    const expected = rows
      .filter((row) => row.ItemType === 'Contribution')
      .flatMap((row) => extractWords(row.Value.replace(/<em><strong>[^<]+:<\/strong><\/em>/g, '')));

    // A gesture such as "rose—" gains its speaker's name, so `expected` is a subsequence.
    const matchCount = words.reduce((count, word) => count + Number(word === expected[count]), 0);
    assert.equal(matchCount, expected.length);
  }
});

test('cuts each excerpt from the leading words of its contribution', async () => {
  for (const contribution of await readContributions()) {
    const paragraphs = getSpokenParagraphs(contribution);
    const excerpt = readParagraphs(paragraphs, false).blocks.map(getBlockText).join(' ');
    assertExcerptOf(excerpt, paragraphs.map(({ markup }) => markup).join('\n'));
  }
});

test('gives every paragraph a column, and none that runs backwards', async () => {
  for (const { passages } of await readDebates()) {
    const columns = passages
      .flatMap((passage) => {
        if (passage.kind === 'procedure') return [passage.paragraph];
        return passage.kind === 'contribution' ? passage.paragraphs : [];
      })
      .map(({ column }) => Number(column));

    assert.ok(columns.length > 0 && columns.every((column) => column > 0));
    assert.deepEqual(
      columns,
      [...columns].sort((first, second) => first - second),
    );
  }
});

test('reads the number and counts of every division', async () => {
  const divisions = (await readDebates()).flatMap(({ passages }) =>
    passages.flatMap((passage) => (passage.kind === 'division' ? [passage.division] : [])),
  );

  assert.equal(divisions.length, 66);
  assert.ok(
    divisions.every(
      ({ number, ayeCount, noCount }) => number && ayeCount !== null && noCount !== null,
    ),
  );
});

test('gives each passage of a debate its own key', async () => {
  for (const { passages } of await readDebates()) {
    assert.equal(new Set(passages.map(({ key }) => key)).size, passages.length);
  }
});
