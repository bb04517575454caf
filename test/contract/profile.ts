import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { getOfficeNumbers, isTextNumber } from '@/model/member/phoneNumbers';
import { readRecordings, readSingleAndBulk } from './recordings';
import { createReplayApi, splitWords } from './replay';

const nullableText = v.string().nullable();

test('keeps every role of every biography, with a unique id', async () => {
  const entries = v.array(v.object({ name: v.string() }));
  const roleLists = {
    committeeMemberships: entries,
    governmentPosts: entries,
    oppositionPosts: entries,
    otherPosts: entries,
  };
  const biographies = readSingleAndBulk(
    { single: /^members\/biography-/, bulk: /^members\/bulk-biography/ },
    v.object({ value: v.object(roleLists) }),
  );
  for (const body of biographies) {
    const { committeeMemberships, governmentPosts, oppositionPosts, otherPosts } = body.value;
    const expected = [committeeMemberships, governmentPosts, oppositionPosts, otherPosts].flat();

    const { roles } = await createReplayApi(() => body).getBiography(1);

    assert.deepEqual(
      roles.map(({ name }) => name).sort(),
      expected.map(({ name }) => splitWords(name).join(' ')).sort(),
    );
    assert.equal(new Set(roles.map(({ id }) => id)).size, expected.length);
    assert.ok(roles.every(({ start, end }) => !start || !end || start <= end));
  }
});

test('gives every period in the Commons a seat, within the dates of that period', async () => {
  const biographies = readSingleAndBulk(
    { single: /^members\/biography-/, bulk: /^members\/bulk-biography/ },
    v.object({
      value: v.object({
        houseMemberships: v.array(v.unknown()),
        partyAffiliations: v.array(v.unknown()),
      }),
    }),
  );
  for (const body of biographies) {
    const { career } = await createReplayApi(() => body).getBiography(1);

    assert.equal(career?.commonsPeriods.length, body.value.houseMemberships.length);
    for (const { start, end, seats } of career.commonsPeriods) {
      assert.deepEqual([seats.at(-1)?.start, seats[0]?.end], [start, end]);
    }
    assert.equal(career.parties[0]?.end, null);
  }
});

test('orders the candidates of an election by their votes', async () => {
  const [body] = readRecordings(/^members\/election-result/, v.unknown());

  const result = await createReplayApi(() => body).getElectionResult(3308);

  assert.deepEqual(
    result?.candidates.map(({ voteCount }) => voteCount),
    [28_419, 16_097, 6639, 642, 341],
  );
});

const contacts = readSingleAndBulk(
  { single: /^members\/contact-/, bulk: /^members\/bulk-contact/ },
  v.object({
    value: v.array(
      v.object({
        isWebAddress: v.boolean(),
        line1: nullableText,
        phone: nullableText,
        email: nullableText,
      }),
    ),
  }),
);

test('keeps every office with its email and a dial string for each number', async () => {
  for (const body of contacts) {
    const rows = body.value.filter((row) => !row.isWebAddress);

    const { offices } = await createReplayApi(() => body).getContactDetails(1);

    assert.deepEqual(
      offices.map(({ emails }) => emails.join()),
      rows.map(({ email }) => email?.trim() ?? ''),
    );
    assert.deepEqual(
      offices.map(({ phones }) => phones.map(({ dialString }) => dialString)),
      rows.map(({ phone }) =>
        (phone ?? '')
          .replace(/[^\d+;]/g, '')
          .split(';')
          .filter(Boolean),
      ),
    );
    assert.ok(offices.every(({ address }) => !/^constituency office$/im.test(address ?? '')));
  }
});

test('finds the numbers that are for text messages, and no others', async () => {
  const dialStrings = new Set<string | null>();
  for (const body of contacts) {
    const { offices } = await createReplayApi(() => body).getContactDetails(1);

    offices
      .flatMap(getOfficeNumbers)
      .filter(isTextNumber)
      .forEach(({ dialString }) => dialStrings.add(dialString));
  }

  assert.equal(dialStrings.size, 2);
});

test('keeps every web address', async () => {
  for (const body of contacts) {
    const { websites } = await createReplayApi(() => body).getContactDetails(1);

    for (const { line1 } of body.value.filter((row) => row.isWebAddress)) {
      const address = line1?.trim();
      assert.ok(
        websites.some(({ url }) => url === address || url === `https://${address}`),
        address,
      );
    }
  }
});
