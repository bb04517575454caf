import * as v from '@badrap/valita';

import {
  addDefault,
  getDatePart,
  optionalNumber,
  optionalText,
  timestamp,
} from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import { getDivisionOutcome } from '@/model/activity/divisionOutcome';
import type { MemberVote, VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { getDivisionUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';

const tellersSchema = addDefault(v.array(v.object({ MemberId: v.number() })), []);

export const divisionSchema = v.object({
  DivisionId: v.number(),
  Date: timestamp,
  Number: optionalNumber,
  Title: optionalTitle,
  FriendlyDescription: optionalTitle,
  EVELType: optionalText,
  EVELCountry: optionalText,
  AyeCount: v.number(),
  NoCount: v.number(),
  DoubleMajorityAyeCount: optionalNumber,
  DoubleMajorityNoCount: optionalNumber,
  AyeTellers: tellersSchema,
  NoTellers: tellersSchema,
});

export type Division = v.Infer<typeof divisionSchema>;

export function getDivisionDate(division: Division): CalendarDate {
  return getDatePart(division.Date);
}

export function toVoteItem(memberId: number, division: Division, memberVote: MemberVote): VoteItem {
  const title = division.Title ?? NOT_RECORDED;
  const counts = { ayeCount: division.AyeCount, noCount: division.NoCount };
  return {
    type: 'vote',
    id: `vote-${division.DivisionId}`,
    memberId,
    date: getDivisionDate(division),
    title,
    sourceUrl: getDivisionUrl(division.DivisionId),
    divisionId: division.DivisionId,
    divisionNumber: division.Number,
    ...counts,
    outcome: getDivisionOutcome({
      title,
      ...counts,
      doubleMajorityAyeCount: division.DoubleMajorityAyeCount,
      doubleMajorityNoCount: division.DoubleMajorityNoCount,
    }),
    memberVote,
    description: division.FriendlyDescription,
    restrictedTo: division.EVELType === 'Country' ? (division.EVELCountry ?? 'some nations') : null,
  };
}
