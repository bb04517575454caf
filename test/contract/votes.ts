import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from 'valibot';

import type { VoteItem } from '@/model/activity/vote';
import { getVoteKind } from '@/model/activity/voteNote';
import { getParameter, sliceRows } from '../unit/api/stubApi';
import { readRecordings } from './recordings';
import { createReplayApi, getAllItems } from './replay';

const divisions = readRecordings(
  /^commons-votes\/divisions-search-/,
  v.array(v.looseObject({ DivisionId: v.number(), Date: v.string(), Title: v.string() })),
).flat();

// The member's list has no recording, so this member never votes.
async function getVotes(): Promise<VoteItem[]> {
  const api = createReplayApi((url) => {
    if (url.pathname.endsWith('membervoting')) return [];
    // The stricter reading of endDate: midnight at the start of that day.
    const endTime = `${getParameter(url, 'endDate')}T00:00:00`;
    return sliceRows(
      divisions.filter((division) => division.Date <= endTime),
      url,
    );
  });
  return (await getAllItems(api, 'vote', 0)).filter((item) => item.type === 'vote');
}

test('pages through every recorded division once', async () => {
  const votes = await getVotes();

  assert.deepEqual(
    votes.map((vote) => vote.divisionId).sort(),
    divisions.map((row) => row.DivisionId).sort(),
  );
});

test('withholds the outcome only for the tie, the inquorate vote and the closure below 100', async () => {
  const votes = (await getVotes()).filter((vote) => vote.outcome === 'none');

  assert.deepEqual(votes.map((vote) => `${vote.ayeCount}-${vote.noCount}`).sort(), [
    '1-33',
    '100-100',
    '68-15',
  ]);
});

test('gives a note to each title that names a procedure outside parentheses, and to no other', () => {
  for (const { Title: title } of divisions) {
    const text = title.replace(/\([^()]*\)/g, '');
    const namesProcedure = /amendment|new (clause|schedule)|stand part|\bLA\d|Lords Reason/i.test(
      text,
    );
    const isReasonsCommittee = text.includes('Reasons Committee');

    assert.equal(getVoteKind(title) !== null, namesProcedure && !isReasonsCommittee, title);
  }
});

test('lists each MP of a division once, with their lobby', async () => {
  const list = v.nullable(v.array(v.looseObject({ MemberId: v.number() })));
  const detailSchema = v.looseObject({
    Ayes: list,
    Noes: list,
    AyeTellers: list,
    NoTellers: list,
    NoVoteRecorded: list,
  });
  const getIds = (rows: v.InferOutput<typeof list>): number[] =>
    (rows ?? []).map((row) => row.MemberId).sort();
  for (const body of readRecordings(/^commons-votes\/division-/, detailSchema)) {
    const voters = await createReplayApi(() => body).getVoters(1);

    const getVoterIds = (...votes: string[]): number[] =>
      voters
        .filter(({ vote }) => votes.includes(vote))
        .map(({ memberId }) => memberId)
        .sort();
    assert.deepEqual(getVoterIds('aye', 'both'), getIds(body.Ayes));
    assert.deepEqual(getVoterIds('no', 'both'), getIds(body.Noes));
    assert.deepEqual(getVoterIds('ayeTeller'), getIds(body.AyeTellers));
    assert.deepEqual(getVoterIds('noTeller'), getIds(body.NoTellers));
    assert.deepEqual(getVoterIds('notRecorded'), getIds(body.NoVoteRecorded));
  }
});
