import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { contributionSchema, toSpeechItem } from '@/api/hansard/speechItem';
import {
  createSearchPatterns,
  getVoteSearchTerm,
  matchesSearch,
} from '@/model/activity/itemSearch';
import type { SpeechItem } from '@/model/activity/speech';
import { getSpokenMarkup } from '@/model/debate/passages';
import type { BillMention } from '@/model/search/billMentions';
import { findBillSuggestions, groupMentionsByBillName } from '@/model/search/billSuggestions';
import { getSearchableText } from '@/model/text/searchableText';
import { matchesAllPatterns } from '@/model/text/textSearch';
import { getParameter, sliceRows } from '../unit/api/stubApi';
import { readRecordings } from './recordings';
import { createReplayApi, extractWords, splitWords } from './replay';

const ALL_DATES = { startDate: '2016-03-01', endDate: '2026-12-31' };

const pageSchema = v.object({
  SearchTerms: v.array(v.string()),
  Results: v.array(v.object({ ContributionTextFull: v.string() })),
});
type Page = v.Infer<typeof pageSchema>;

function readPages(name: string): Page[] {
  return readRecordings(new RegExp(`^hansard/spoken-term-${name}`), pageSchema);
}

function toSpeeches({ Results }: Page): SpeechItem[] {
  return Results.map((row) => toSpeechItem(contributionSchema.parse(row, { mode: 'passthrough' })));
}

/** Serves every recorded page of the search for `phrase` as one list. */
async function findRecordedMentions(phrase: string): Promise<BillMention[]> {
  const pages = readPages(`${phrase.replaceAll(' ', '-')}-20`);
  const rows = pages.flatMap(({ Results }) => Results);
  const api = createReplayApi((url) => ({
    SearchTerms: getParameter(url, 'searchTerm')?.split(' '),
    Results: sliceRows(rows, url),
    TotalResultCount: rows.length,
  }));
  return (await api.findBillMentions(phrase, ALL_DATES)).mentions;
}

test('counts only the rows for "digital ID" that hold both words', () => {
  const patterns = createSearchPatterns('digital ID', 'speech');

  const counts = readPages('digital-id').map((page) => ({
    rowCount: page.Results.length,
    falseCount: toSpeeches(page).filter((speech) => !matchesSearch(speech, patterns)).length,
  }));

  assert.deepEqual(counts, [
    { rowCount: 8, falseCount: 8 },
    { rowCount: 100, falseCount: 33 },
  ]);
});

test('reads the same words as the parser from every recorded speech', () => {
  for (const { ContributionTextFull } of readPages('').flatMap(({ Results }) => Results)) {
    const markup = getSpokenMarkup(ContributionTextFull);
    assert.deepEqual(splitWords(getSearchableText(markup)), extractWords(markup));
  }
});

test('finds every recorded division from its words in reverse order, without punctuation', () => {
  const titles = readRecordings(
    /^commons-votes\/divisions-search-/,
    v.array(v.object({ Title: v.string() })),
  ).flatMap((rows) => rows.map(({ Title }) => Title));

  assert.ok(titles.length > 600);
  for (const title of titles) {
    const searchText = title
      .replace(/[()[\]:]/g, ' ')
      .split(' ')
      .reverse()
      .join(' ');
    assert.ok(title.toLowerCase().includes(getVoteSearchTerm(searchText)), title);
    assert.ok(matchesAllPatterns(title, createSearchPatterns(searchText, 'vote')), title);
  }
});

/**
 * Every recorded search, with each bill name that has three mentions or more. "Court Bill" is
 * Hansard's misspelling, which names no bill in the Bills API.
 */
const EXPECTED_BILL_NAMES: Record<string, string[]> = {
  'abortion clinics': [
    'Police, Crime, Sentencing and Courts Bill: 4',
    'Police, Crime, Sentencing and Court Bill: 3',
  ],
  'anti muslim hostility': [],
  'assisted dying': ['Terminally Ill Adults (End of Life) Bill: 23'],
  'assisted suicide': ['Terminally Ill Adults (End of Life) Bill: 13'],
  'asylum seekers': [],
  'border security': [],
  'buffer zones': ['Crime and Policing Bill: 3'],
  'conversion therapy': [],
  'digital id': [],
  'gender clinics': [],
  'grooming gangs': [],
  'home education': [],
  hospices: [],
  'nationality and borders': ['Border Security, Asylum and Immigration Bill: 4'],
  ofcom: ['Online Safety Bill: 16'],
  'pandemic treaty': [],
  'pathways trial': [],
  'puberty suppressing hormones': [],
  'single sex': [],
  'single sex wards': [],
  surrogacy: ['Shared Parental Leave and Pay (Bereavement) Bill: 3'],
};

test('finds the bills in whose debates each recorded phrase was used', async () => {
  const billNames: Record<string, string[]> = {};
  for (const phrase of Object.keys(EXPECTED_BILL_NAMES)) {
    billNames[phrase] = groupMentionsByBillName(await findRecordedMentions(phrase)).map(
      (group) => `${group[0]?.billName}: ${group.length}`,
    );
  }

  assert.deepEqual(billNames, EXPECTED_BILL_NAMES);
});

test('leads from "assisted dying" to the one of two bills of that name that was debated', async () => {
  const bills = readRecordings(/^bills\/bill-\d+-terminally-ill/, v.unknown());
  const api = createReplayApi((url) => {
    const billId = /Bills\/(\d+)\/Stages/.exec(url.pathname)?.[1];
    return billId
      ? readRecordings(new RegExp(`^bills/bill-${billId}-stages`), v.unknown())[0]
      : { items: bills, totalResults: bills.length };
  });

  const suggestions = await findBillSuggestions(
    () => api,
    await findRecordedMentions('assisted dying'),
  );

  assert.equal(bills.length, 2);
  assert.deepEqual(
    suggestions.map(({ billId, title, mentionCount }) => ({ billId, title, mentionCount })),
    [{ billId: 3774, title: 'Terminally Ill Adults (End of Life) Bill', mentionCount: 23 }],
  );
});
