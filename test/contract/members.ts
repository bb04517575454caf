import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { sliceRows } from '../unit/api/stubApi';
import { readRecordings } from './recordings';
import { createReplayApi } from './replay';

const membershipSchema = v.object({
  house: v.number(),
  membershipFrom: v.string().nullable(),
  membershipEndDate: v.string().nullable(),
});
const memberSchema = v.object({
  value: v.object({
    id: v.number(),
    nameDisplayAs: v.string(),
    latestHouseMembership: membershipSchema,
  }),
});
const memberSearchSchema = v.object({ items: v.array(memberSchema) });
const representationSchema = v.object({ member: memberSchema });

const members = readRecordings(/^members\/member-/, memberSchema);
const isInCommons = (row: v.Infer<typeof memberSchema>): boolean =>
  row.value.latestHouseMembership.house === 1;

test('maps every recorded sitting and former MP', async () => {
  for (const body of members.filter(isInCommons)) {
    const { id, nameDisplayAs, latestHouseMembership: membership } = body.value;

    const member = await createReplayApi(() => body).getMember(id);

    assert.equal(member?.displayName, nameDisplayAs);
    assert.equal(member.constituencyName, membership.membershipFrom);
    assert.equal(member.status, membership.membershipEndDate ? 'former' : 'current');
    assert.ok(member.party && member.latestService);
  }
});

// No biography of a peer is recorded.
test('never presents a recorded peer as an MP without Commons service', async () => {
  for (const body of members.filter((row) => !isInCommons(row))) {
    const biography = { value: { houseMemberships: [{ id: 2, house: 2 }] } };
    const api = createReplayApi((url) => (url.pathname.endsWith('Biography') ? biography : body));

    assert.equal(await api.getMember(body.value.id), null);
  }
});

test('keeps every MP and no peer of each recorded member search', async () => {
  for (const { items } of readRecordings(/^members\/search-/, memberSearchSchema)) {
    const api = createReplayApi((url) => ({
      items: sliceRows(items, url),
      totalResults: items.length,
    }));

    const matches = await api.searchMembers('name');

    assert.ok(matches !== 'tooMany');
    assert.deepEqual(
      matches.map(({ id }) => id).sort(),
      items
        .filter(isInCommons)
        .map(({ value }) => value.id)
        .sort(),
    );
  }
});

test('maps every recorded seat search', async () => {
  const seatSchema = v.object({
    value: v.object({ name: v.string(), currentRepresentation: representationSchema }),
  });
  const searches = readRecordings(
    /^members\/constituency-search-/,
    v.object({ items: v.array(seatSchema) }),
  );
  for (const body of searches) {
    const seats = await createReplayApi(() => body).getAllSeats();

    assert.deepEqual(
      seats.map((seat) => [seat.name, seat.member?.id]),
      body.items.map(({ value }) => [value.name, value.currentRepresentation.member.value.id]),
    );
  }
});

test('takes the last member of a seat from its first representation', async () => {
  for (const body of readRecordings(
    /representations/,
    v.object({ value: v.array(representationSchema) }),
  )) {
    const member = await createReplayApi(() => body).getLastMemberOfSeat(1);

    assert.equal(member?.id, body.value[0]?.member.value.id);
  }
});

test('keeps every Commons period of each recorded history', async () => {
  const historySchema = v.object({
    value: v.object({ id: v.number(), houseMembershipHistory: v.array(membershipSchema) }),
  });
  const histories = readRecordings(/^members\/history-/, v.array(historySchema)).flat();
  for (const { value } of histories) {
    const periods = await createReplayApi(() => histories).getServicePeriods(value.id);

    assert.equal(
      periods.length,
      value.houseMembershipHistory.filter(({ house }) => house === 1).length,
    );
  }
});
