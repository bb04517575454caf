import assert from 'node:assert/strict';
import { test } from 'node:test';

import { findTopicItems, findTopics } from '@/summary/topics/topics';
import { readMemberMonths, readSittingMembers } from './memberMonths';

// Model-labelled: the kinds of term that recur in these recordings without being a subject.
const PROCEDURE =
  /\b(official report|accordingly|ordered|hon|amendments?|clauses?|resolution|instruction|connected purposes|(primary|secondary) legislation|spokesperson|secretar(y|ies)|chancellor)\b/i;
const COUNTRY =
  /\b(united kingdom|great britain|british (people|public))\b|^(uk|britain|england)$/i;
const PARTY_OR_DEPARTMENT =
  /\b(conservatives?|liberal democrats?|(home|foreign|cabinet) office)\b|^labour$/i;

const members = readSittingMembers();
const topics = readMemberMonths().flatMap((items) => {
  const seatName = members.find(({ id }) => id === items[0].memberId)?.seatName ?? null;
  return findTopics(items, seatName).map((topic) => ({ ...topic, items }));
});

function findTerms(isMatch: (term: string) => boolean): string[] {
  assert.ok(topics.length > 250, `Only ${topics.length} topics`);
  return topics.map(({ term }) => term).filter(isMatch);
}

test('finds no seat as a topic of any member-month', () => {
  // "Newton Aycliffe and Spennymoor" would be found as "Newton Aycliffe".
  const seatNames = new Set(members.flatMap(({ seatName }) => seatName.split(/, | and /)));

  assert.deepEqual(
    findTerms((term) => seatNames.has(term)),
    [],
  );
});

test('finds no colleague’s name as a topic of any member-month', () => {
  assert.deepEqual(
    findTerms((term) => term.includes(' ') && members.some(({ name }) => name.endsWith(term))),
    [],
  );
});

for (const [kind, pattern] of Object.entries({
  'procedural phrase': PROCEDURE,
  'name of the country': COUNTRY,
  'party or department': PARTY_OR_DEPARTMENT,
})) {
  test(`finds no ${kind} as a topic of any member-month`, () => {
    assert.deepEqual(
      findTerms((term) => pattern.test(term)),
      [],
    );
  });
}

test('finds a topic in four of five member-months that have five items or more', () => {
  const busyMonths = readMemberMonths().filter((items) => items.length >= 5);
  const monthsWithTopic = busyMonths.filter((items) => findTopics(items, null).length > 0);

  assert.ok(
    monthsWithTopic.length > 0.8 * busyMonths.length,
    `${monthsWithTopic.length} of ${busyMonths.length}`,
  );
});

test('lists as many items for each topic as it counted', () => {
  assert.ok(topics.length > 0);
  for (const { term, count, items } of topics)
    assert.equal(findTopicItems(items, term).length, count, term);
});
