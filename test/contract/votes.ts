import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as v from '@badrap/valita';

import { describeTallyMismatch, tallyByParty } from '@/itemDetail/vote/voters';
import type { VoteItem } from '@/model/activity/vote';
import { getParameter, sliceRows } from '../unit/api/stubApi';
import { readRecordings } from './recordings';
import { createReplayApi, getAllItems } from './replay';

const divisions = readRecordings(
  /^commons-votes\/divisions-search-/,
  v.array(v.object({ DivisionId: v.number(), Date: v.string(), Title: v.string() })),
).flat();

// This member never votes, so every row comes from the list of all divisions.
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

test('lists each MP of a division once, with their lobby', async () => {
  const list = v.array(v.object({ MemberId: v.number() })).nullable();
  const detailSchema = v.object({
    Ayes: list,
    Noes: list,
    AyeTellers: list,
    NoTellers: list,
    NoVoteRecorded: list,
  });
  const getIds = (rows: v.Infer<typeof list>): number[] =>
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

test("joins a member's recorded votes to the list of all divisions", async () => {
  const [records = []] = readRecordings(
    /^commons-votes\/member-voting-4456/,
    v.array(v.object({ PublishedDivision: v.object({ DivisionId: v.number() }) })),
  );
  const missedDivision = { ...records[7]?.PublishedDivision, DivisionId: 2417, Number: 65 };
  const allDivisions = records.map((row) => row.PublishedDivision).toSpliced(8, 0, missedDivision);
  const api = createReplayApi((url) =>
    sliceRows<unknown>(url.pathname.endsWith('membervoting') ? records : allDivisions, url),
  );

  const votes = (await getAllItems(api, 'vote', 4456)).filter((item) => item.type === 'vote');

  assert.deepEqual(Object.fromEntries(votes.map((vote) => [vote.divisionId, vote.memberVote])), {
    2425: 'no',
    2424: 'aye',
    2423: 'no',
    2422: 'no',
    2421: 'no',
    2420: 'no',
    2419: 'no',
    2418: 'no',
    2417: 'notRecorded',
    2416: 'aye',
    2415: 'no',
  });
});

test('reports a mismatch of the party rows in five of the seven recorded divisions', async () => {
  const schema = v.object({ AyeCount: v.number(), NoCount: v.number() });
  const notes = await Promise.all(
    readRecordings(/^commons-votes\/division-/, schema).map(async (body) => {
      const tallies = tallyByParty(await createReplayApi(() => body).getVoters(1));
      return describeTallyMismatch(tallies, { ayeCount: body.AyeCount, noCount: body.NoCount });
    }),
  );

  assert.deepEqual([notes.filter(Boolean).length, notes.length], [5, 7]);
});
