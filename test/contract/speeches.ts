import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { sortDescending } from '@/api/collections';
import type { SpeechItem } from '@/model/activity/speech';
import { getSpokenMarkup } from '@/model/debate/passages';
import { getPlainText } from '@/model/text/markup';
import { getParameter, sliceRows } from '../unit/api/stubApi';
import { readRecordings } from './recordings';
import { assertExcerptOf, createReplayApi, extractWords, getAllItems, splitWords } from './replay';

const rowSchema = v.object({
  ContributionExtId: v.string(),
  ContributionTextFull: v.string(),
  MemberId: v.number(),
  House: v.string(),
  SittingDate: v.string(),
});

const rows = sortDescending(
  readRecordings(
    /^hansard\/spoken-(member|term)-/,
    v.object({ Results: v.array(rowSchema) }),
  ).flatMap((body) => body.Results),
  (row) => [row.SittingDate],
);

async function getSpeeches(): Promise<SpeechItem[]> {
  const api = createReplayApi((url) => {
    const matches = rows.filter(
      (row) =>
        String(row.MemberId) === getParameter(url, 'memberId') &&
        row.SittingDate.slice(0, 10) <= (getParameter(url, 'endDate') ?? ''),
    );
    return { Results: sliceRows(matches, url), TotalResultCount: matches.length };
  });
  const memberIds = [...new Set(rows.map((row) => row.MemberId))];
  const histories = await Promise.all(memberIds.map((id) => getAllItems(api, 'speech', id)));
  return histories.flat().filter((item) => item.type === 'speech');
}

test('pages through every recorded Commons speech once', async () => {
  const expected = rows
    .filter((row) => row.House === 'Commons')
    .map((row) => `speech-${row.ContributionExtId}`);

  assert.deepEqual((await getSpeeches()).map(({ id }) => id).sort(), [...new Set(expected)].sort());
});

test('builds each excerpt from the leading words of the speech', async () => {
  for (const { excerpt, fullText } of await getSpeeches()) {
    assertExcerptOf(excerpt, getSpokenMarkup(fullText ?? '') || (fullText ?? ''));
  }
});

test('leaves every witness’s answer out of a member’s own words', () => {
  const witnessLabel = /<strong>[^<]+:<\/strong>/;
  const questions = rows.filter((row) => witnessLabel.test(row.ContributionTextFull));

  assert.ok(questions.length > 0);
  for (const row of questions)
    assert.doesNotMatch(getSpokenMarkup(row.ContributionTextFull), witnessLabel);
});

test('loses and joins no word of any speech', () => {
  for (const { ContributionTextFull: markup } of rows) {
    assert.deepEqual(splitWords(getPlainText(markup)), extractWords(markup));
  }
});

test('builds the recorded permalinks, apart from the slug', async () => {
  const removeSlug = (url = ''): string => url.replace(/\/[^/]*#/, '/#');
  const urlsById = new Map((await getSpeeches()).map((speech) => [speech.id, speech.sourceUrl]));
  const permalinks = readRecordings(/^hansard\/bulk-permalinks/, v.record(v.string()));

  for (const [id, path] of permalinks.flatMap((paths) => Object.entries(paths))) {
    assert.equal(
      removeSlug(urlsById.get(`speech-${id}`)),
      removeSlug(`https://hansard.parliament.uk${path}`),
    );
  }
});

test("rejects Hansard's error message under status 200", async () => {
  const [body] = readRecordings(/^hansard\/spoken-error/, v.unknown());

  await assert.rejects(
    getAllItems(
      createReplayApi(() => body),
      'speech',
      1,
    ),
    { failure: { kind: 'malformedBody' } },
  );
});
