import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';

import { readRecordings, readSingleAndBulk } from './recordings';
import { createReplayApi, splitWords } from './replay';

const nullableText = v.nullable(v.string());

test('keeps every role of every biography, with a unique id', async () => {
  const entries = v.array(v.looseObject({ name: v.string() }));
  const roleLists = {
    committeeMemberships: entries,
    governmentPosts: entries,
    oppositionPosts: entries,
    otherPosts: entries,
  };
  const biographies = readSingleAndBulk(
    { single: /^members\/biography-/, bulk: /^members\/bulk-biography/ },
    v.object({ value: v.looseObject(roleLists) }),
  );
  for (const body of biographies) {
    const { committeeMemberships, governmentPosts, oppositionPosts, otherPosts } = body.value;
    const expected = [committeeMemberships, governmentPosts, oppositionPosts, otherPosts].flat();

    const roles = await createReplayApi(() => body).getRoles(1);

    assert.deepEqual(
      roles.map(({ name }) => name).sort(),
      expected.map(({ name }) => splitWords(name).join(' ')).sort(),
    );
    assert.equal(new Set(roles.map(({ id }) => id)).size, expected.length);
    assert.ok(roles.every(({ start, end }) => !start || !end || start <= end));
  }
});

const contacts = readSingleAndBulk(
  { single: /^members\/contact-/, bulk: /^members\/bulk-contact/ },
  v.object({
    value: v.array(
      v.looseObject({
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

test('keeps the wording and registration date of every interest', async () => {
  const entryFields = { id: v.number(), interest: v.string(), deletedWhen: nullableText };
  const entrySchema = v.looseObject({
    ...entryFields,
    childInterests: v.array(v.looseObject(entryFields)),
  });
  const registerSchema = v.object({
    value: v.array(v.looseObject({ interests: v.array(entrySchema) })),
  });
  for (const body of readRecordings(/^members\/registered-interests-/, registerSchema)) {
    const entries = body.value
      .flatMap(({ interests }) => interests)
      .flatMap((entry) => [entry, ...entry.childInterests])
      .filter((entry) => entry.deletedWhen === null);

    const interests = (await createReplayApi(() => body).getInterests(1))
      .flatMap((category) => category.interests)
      .flatMap((interest) => [interest, ...interest.payments]);

    assert.equal(interests.length, entries.length);
    for (const entry of entries) {
      const interest = interests.find(({ id }) => id === `interest-${entry.id}`);
      assert.deepEqual(splitWords(interest?.description ?? ''), splitWords(entry.interest));
      assert.equal(Boolean(interest?.registeredDate), entry.interest.includes('(Registered '));
    }
  }
});
