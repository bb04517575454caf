import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { type Client, HOSTS } from '@/api/http/client';
import {
  createOptionalRowsSchema,
  createRowsSchema,
  optionalColor,
  optionalText,
} from '@/api/http/schemas';
import type { MemberVote } from '@/model/activity/vote';
import type { Voter } from '@/model/activity/voter';
import { NOT_RECORDED } from '@/model/text/messages';

const voterSchema = v.object({
  MemberId: v.number(),
  Name: optionalText,
  ListAs: optionalText,
  Party: optionalText,
  PartyColour: optionalColor,
  MemberFrom: optionalText,
});

const divisionDetailSchema = v.object({
  Ayes: createRowsSchema(voterSchema),
  Noes: createRowsSchema(voterSchema),
  AyeTellers: createOptionalRowsSchema(voterSchema),
  NoTellers: createOptionalRowsSchema(voterSchema),
  NoVoteRecorded: createOptionalRowsSchema(voterSchema),
});

type VoterRow = v.Infer<typeof voterSchema>;

export async function getVoters(client: Client, divisionId: number): Promise<Voter[]> {
  const division = await client.fetchJson({
    host: HOSTS.votes,
    path: `/data/division/${divisionId}.json`,
    schema: divisionDetailSchema,
  });
  const noVoterIds = new Set(division.Noes.map((row) => row.MemberId));
  const bothLobbyVoters = division.Ayes.filter((row) => noVoterIds.has(row.MemberId));

  // A member who is in several lists takes the vote of the first.
  const lists: [MemberVote, VoterRow[]][] = [
    ['ayeTeller', division.AyeTellers],
    ['noTeller', division.NoTellers],
    ['both', bothLobbyVoters],
    ['aye', division.Ayes],
    ['no', division.Noes],
    ['notRecorded', division.NoVoteRecorded],
  ];
  const votes = lists.flatMap(([vote, rows]) => rows.map((row) => ({ row, vote })));
  const collator = new Intl.Collator('en-GB');
  return removeDuplicates(votes, ({ row }) => row.MemberId)
    .sort((first, second) => collator.compare(getSortName(first.row), getSortName(second.row)))
    .map(({ row, vote }) => ({
      memberId: row.MemberId,
      displayName: row.Name ?? NOT_RECORDED,
      party: row.Party,
      partyColor: row.PartyColour,
      constituencyName: row.MemberFrom,
      thumbnailUrl: client.getPortraitUrl(row.MemberId),
      vote,
    }));
}

function getSortName(row: VoterRow): string {
  return row.ListAs ?? row.Name ?? '';
}
