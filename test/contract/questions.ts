import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { createAnswerExcerpt } from '@/api/listExcerpts';
import { getLapsedState } from '@/model/activity/lapsedQuestion';
import type { QuestionItem } from '@/model/activity/question';
import { getPlainText } from '@/model/text/markup';
import { getParameter, sliceRows } from '../unit/api/stubApi';
import { readRecordings, readSingleAndBulk } from './recordings';
import { assertExcerptOf, createReplayApi, extractWords, getAllItems, splitWords } from './replay';

const rowSchema = v.object({
  value: v.object({
    id: v.number(),
    askingMemberId: v.number(),
    house: v.string(),
    dateTabled: v.string(),
    questionText: v.string(),
    answerText: v.string().nullable(),
    attachments: v.array(v.unknown()),
  }),
});

const searches = readRecordings(/\/questions-search-/, v.object({ results: v.array(rowSchema) }));
const listRows = removeDuplicates(
  [
    ...readRecordings(/\/question-list-items-/, v.array(rowSchema)).flat(),
    ...searches.flatMap((body) => body.results),
  ],
  (row) => row.value.id,
).filter((row) => row.value.house === 'Commons');

async function getQuestionsById(): Promise<Map<number, QuestionItem>> {
  const api = createReplayApi((url) => {
    const matches = listRows.filter(
      ({ value }) =>
        String(value.askingMemberId) === getParameter(url, 'askingMemberId') &&
        value.dateTabled >= (getParameter(url, 'tabledWhenFrom') ?? '') &&
        value.dateTabled.slice(0, 10) <= (getParameter(url, 'tabledWhenTo') ?? ''),
    );
    return { results: sliceRows(matches, url), totalResults: matches.length };
  });
  const memberIds = [...new Set(listRows.map((row) => row.value.askingMemberId))];
  const histories = await Promise.all(memberIds.map((id) => getAllItems(api, 'question', id)));
  const items = histories.flat().filter((item) => item.type === 'question');
  assert.ok(items.length > 0);
  assert.equal(items.length, listRows.length);
  return new Map(items.map((item) => [item.questionId, item]));
}

test('pages through every listed question, and marks those that the list cut', async () => {
  const questionsById = await getQuestionsById();

  for (const { value } of listRows) {
    const excerpt = questionsById.get(value.id)?.excerpt ?? '';
    assertExcerptOf(excerpt, value.questionText);
    assert.equal(excerpt.endsWith('…'), value.questionText.length === 255, excerpt);
  }
});

test('gives each listed answer an excerpt without entities or the cut marker', async () => {
  const questionsById = await getQuestionsById();

  for (const { value } of listRows) {
    const excerpt = questionsById.get(value.id)?.answerExcerpt;
    assert.equal(excerpt === null, !value.answerText);
    assert.equal(excerpt?.endsWith('…'), value.answerText?.endsWith('...'));
    assert.doesNotMatch(excerpt ?? '', /&\w+;|\.\.\.…$/);
  }
});

test('loses no word or attachment of any question or answer', async () => {
  const details = readSingleAndBulk(
    { single: /\/question-\d/, bulk: /^questions-statements\/bulk-/ },
    rowSchema,
  );
  for (const body of details) {
    const { id, questionText, answerText, attachments } = body.value;

    const detail = await createReplayApi(() => body).getQuestionDetail(id);

    assert.deepEqual(splitWords(getPlainText(detail.questionText ?? '')), splitWords(questionText));
    assert.deepEqual(
      splitWords(getPlainText(detail.answer?.fullText ?? '')),
      extractWords(answerText ?? ''),
    );
    assert.equal(detail.answer?.attachments.length ?? 0, attachments.length);
  }
});

test('reports the state that each recording is named for', async () => {
  const statesByName = {
    unanswered: 'awaiting',
    holding: 'holding',
    corrected: 'corrected',
    answered: 'answered',
  };
  for (const [name, expected] of Object.entries(statesByName)) {
    for (const body of readRecordings(new RegExp(`/question-\\d+-${name}`), rowSchema)) {
      const detail = await createReplayApi(() => body).getQuestionDetail(body.value.id);

      assert.equal(detail.state, expected);
    }
  }
});

const answers = readSingleAndBulk(
  { single: /\/question-\d/, bulk: /^questions-statements\/bulk-/ },
  rowSchema,
).flatMap(({ value }) => (value.answerText ? [{ id: value.id, html: value.answerText }] : []));

test('reports exactly the prorogation replies as not answered', () => {
  const lapsedAnswers = answers.filter(({ html }) => getLapsedState(html) === 'prorogued');

  assert.ok(lapsedAnswers.length > 0);
  assert.deepEqual(
    lapsedAnswers,
    answers.filter(({ html }) => html.includes('before Prorogation')),
  );
});

/** Returns `html` as a list serves it. */
function toListAnswer(html: string): string {
  const text = html.replace(/<[^>]*>/g, '');
  return text.length > 255 ? `${text.slice(0, 255)}...` : text;
}

test('puts no figure in an excerpt that the table does not hold', () => {
  // Each recorded table follows a sentence that does not announce it.
  const samples = answers.flatMap(({ html }) =>
    (html.match(/<table.*?<\/table>/gs) ?? []).map((table) => `<p>We hold this.</p>${table}`),
  );
  const getFigures = (text: string): string[] => text.match(/\d([\d,.]*\d)?/g) ?? [];

  assert.ok(samples.length > 0);
  for (const html of [...samples, ...answers.map((answer) => answer.html)]) {
    const excerpt = createAnswerExcerpt(toListAnswer(html)) ?? '';

    const figures = new Set(getFigures(extractWords(html).join(' ')));
    assert.deepEqual(
      getFigures(excerpt).filter((figure) => !figures.has(figure)),
      [],
      excerpt,
    );
  }
});
