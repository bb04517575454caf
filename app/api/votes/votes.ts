import * as v from '@badrap/valita';

import type { ActivityPageRequest } from '@/api/activityApi';
import { sortDescending } from '@/api/collections';
import { type Client, HOSTS, prefixQuery } from '@/api/http/client';
import { createMalformedBodyError, type Query } from '@/api/http/fetchJson';
import { fetchRowsBackTo, type PagedList } from '@/api/http/paging';
import { createRowListSchema, type RowList } from '@/api/http/schemas';
import { createPage, getPageRange } from '@/api/pageRange';
import type { ActivityPage } from '@/model/activity/activity';
import { getVoteSearchTerm } from '@/model/activity/itemSearch';
import type { MemberVote, VoteItem } from '@/model/activity/vote';
import { addCalendarDays, getLaterDate } from '@/model/dates/calendarDate';
import { type Division, divisionSchema, getDivisionDate, toVoteItem } from './voteItem';

// The Commons Votes API caps take at 25 and returns no total count.
const BATCH_SIZE = 25;

const votingRecordSchema = v.object({
  MemberId: v.number(),
  MemberVotedAye: v.boolean(),
  MemberVotedNo: v.boolean(),
  MemberWasTeller: v.boolean(),
  PublishedDivision: divisionSchema,
});

const divisionListSchema = createRowListSchema(divisionSchema);
type VotingRecord = v.Infer<typeof votingRecordSchema>;

/** The member's list omits divisions without their vote, so the page joins it to the full list. */
export async function getVotePage(
  client: Client,
  request: ActivityPageRequest,
): Promise<ActivityPage> {
  const memberId = request.member.id;
  const range = getPageRange(request);
  const query = {
    // The source may read endDate as midnight, which would exclude that day's divisions.
    endDate: addCalendarDays(range.endDate, 1),
    searchTerm: request.searchText && getVoteSearchTerm(request.searchText),
  };
  const divisionList = createList(client, 'search', query, divisionListSchema);
  const recordList = createList(
    client,
    'membervoting',
    { ...query, memberId, includeWhenMemberWasTeller: true },
    createRecordListSchema(memberId),
  );
  const [divisions, records] = await Promise.all([
    fetchRowsBackTo(divisionList, range.startDate, getDivisionDate),
    fetchRowsBackTo(recordList, range.startDate, (row) => getDivisionDate(row.PublishedDivision)),
  ]);

  const items = joinVotes(memberId, divisions.rows, records.rows);
  const completeFrom = getLaterDate(divisions.completeFrom ?? '', records.completeFrom ?? '');
  return createPage(range, items, completeFrom || null);
}

// Any bad row fails the response, because a dropped row would read as "No vote recorded".
function createRecordListSchema(memberId: number): v.Type<RowList<VotingRecord>> {
  return v
    .array(votingRecordSchema)
    .assert((rows) => rows.every((row) => row.MemberId === memberId))
    .map((rows) => ({ rows, rowCount: rows.length }));
}

function createList<Row>(
  client: Client,
  endpoint: 'search' | 'membervoting',
  query: Query,
  schema: v.Type<RowList<Row>>,
): PagedList<Row> {
  return {
    host: HOSTS.votes,
    async fetchBatch(skip) {
      const list = await client.fetchJson({
        host: HOSTS.votes,
        path: `/data/divisions.json/${endpoint}`,
        query: prefixQuery({ ...query, skip, take: BATCH_SIZE }),
        schema,
      });
      return { ...list, totalCount: list.rowCount < BATCH_SIZE ? skip + list.rowCount : Infinity };
    },
  };
}

function joinVotes(memberId: number, divisions: Division[], records: VotingRecord[]): VoteItem[] {
  const recordsById = new Map(records.map((row) => [row.PublishedDivision.DivisionId, row]));
  const divisionsById = new Map(
    [...records.map((row) => row.PublishedDivision), ...divisions].map((division) => [
      division.DivisionId,
      division,
    ]),
  );
  return sortDescending([...divisionsById.values()], (division) => [
    division.Date,
    division.Number ?? 0,
    division.DivisionId,
  ]).map((division) => {
    const memberVote = getMemberVote(memberId, division, recordsById.get(division.DivisionId));
    return toVoteItem(memberId, division, memberVote);
  });
}

function getMemberVote(memberId: number, division: Division, record?: VotingRecord): MemberVote {
  const isTeller = (side: 'AyeTellers' | 'NoTellers'): boolean =>
    [...division[side], ...(record?.PublishedDivision[side] ?? [])].some(
      (teller) => teller.MemberId === memberId,
    );
  if (isTeller('AyeTellers')) return 'ayeTeller';
  if (isTeller('NoTellers')) return 'noTeller';
  if (record?.MemberWasTeller) {
    const problem = `MemberWasTeller has no side in division ${division.DivisionId}`;
    throw createMalformedBodyError(HOSTS.votes, problem);
  }
  if (record?.MemberVotedAye) return record.MemberVotedNo ? 'both' : 'aye';
  return record?.MemberVotedNo ? 'no' : 'notRecorded';
}
