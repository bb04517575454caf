import * as v from '@badrap/valita';

import { removeDuplicates } from '@/api/collections';
import { contributionSchema, toSpeechItem } from '@/api/hansard/speechItem';
import { questionSchema, toQuestionItem } from '@/api/questions/questionItem';
import type { ActivityItem } from '@/model/activity/activity';
import { getMonth } from '@/model/dates/calendarDate';
import { groupBy } from '@/model/groupBy';
import { readRecordings } from './recordings';

const debateSchema = v.object({
  Overview: v.object({ ExtId: v.string(), Title: v.string(), Date: v.string(), House: v.string() }),
  Items: v.array(
    v.object({
      ExternalId: v.string().nullable(),
      MemberId: v.number().nullable(),
      Value: v.string(),
    }),
  ),
});

/** The members' items of the recorded debates, as the search for their speeches would return them. */
function readDebateRows(): unknown[] {
  return readRecordings(/^hansard\/debate-/, debateSchema).flatMap(({ Overview, Items }) =>
    Items.filter(({ ExternalId, MemberId }) => ExternalId && MemberId).map((item) => ({
      ContributionExtId: item.ExternalId,
      ContributionTextFull: item.Value,
      MemberId: item.MemberId,
      House: Overview.House,
      SittingDate: Overview.Date,
      DebateSection: Overview.Title,
      DebateSectionExtId: Overview.ExtId,
    })),
  );
}

function readSpeeches(): ActivityItem[] {
  const searchRows = readRecordings(
    /^hansard\/spoken-(member|term)-/,
    v.object({ Results: v.array(v.unknown()) }),
  ).flatMap((body) => body.Results);
  return v
    .array(contributionSchema)
    .parse([...searchRows, ...readDebateRows()], { mode: 'passthrough' })
    .filter((row) => row.House === 'Commons')
    .map(toSpeechItem);
}

function readQuestions(): ActivityItem[] {
  const bulkFiles = readRecordings(/^questions-statements\/bulk-/, v.record(questionSchema));
  return [
    ...readRecordings(/\/question-list-items-/, v.array(questionSchema)).flat(),
    ...bulkFiles.flatMap((rowsById) => Object.values(rowsById)),
  ]
    .filter((row) => row.house === 'Commons')
    .map(toQuestionItem);
}

/** Each member's recorded speeches and questions in each calendar month that has at least two. */
export function readMemberMonths(): [ActivityItem, ...ActivityItem[]][] {
  const items = removeDuplicates([...readSpeeches(), ...readQuestions()], ({ id }) =>
    id.toUpperCase(),
  );
  const itemsByMonth = groupBy(items, ({ memberId, date }) => `${memberId}/${getMonth(date)}`);
  return [...itemsByMonth.values()].filter((monthItems) => monthItems.length >= 2);
}

/** The 650 recorded MPs. */
export function readSittingMembers(): { id: number; name: string; seatName: string }[] {
  const memberSchema = v.object({
    id: v.number(),
    nameDisplayAs: v.string(),
    latestHouseMembership: v.object({ membershipFrom: v.string() }),
  });
  return readRecordings(
    /^members\/search-current-commons-/,
    v.object({ items: v.array(v.object({ value: memberSchema })) }),
  )
    .flatMap((body) => body.items)
    .map(({ value }) => ({
      id: value.id,
      name: value.nameDisplayAs,
      seatName: value.latestHouseMembership.membershipFrom,
    }));
}
