import * as v from '@badrap/valita';

import {
  optionalNumber,
  optionalRawText,
  optionalText,
  requiredDate,
  requiredText,
} from '@/api/http/schemas';
import { optionalTitle } from '@/api/http/titleSchema';
import { createListExcerpt, createMarkupExcerpt } from '@/api/listExcerpts';
import type { SpeechItem } from '@/model/activity/speech';
import { getSpokenMarkup } from '@/model/debate/passages';
import { getMemberPageUrl, getSpeechUrl } from '@/model/recordUrls';
import { NOT_RECORDED } from '@/model/text/messages';

export const contributionSchema = v.object({
  ContributionExtId: requiredText,
  MemberId: v.number(),
  House: v.string(),
  SittingDate: requiredDate,
  Timecode: optionalText,
  Section: optionalText,
  DebateSection: optionalTitle,
  DebateSectionExtId: optionalText,
  DebateSectionOrder: optionalNumber,
  OrderInDebateSection: optionalNumber,
  ContributionText: optionalRawText,
  ContributionTextFull: optionalRawText,
});

export type Contribution = v.Infer<typeof contributionSchema>;

export function toSpeechItem(row: Contribution): SpeechItem {
  const fullText = row.ContributionTextFull;
  const excerpt = fullText
    ? createMarkupExcerpt(getSpokenMarkup(fullText) || fullText)
    : createListExcerpt(row.ContributionText ?? '');
  return {
    type: 'speech',
    id: `speech-${row.ContributionExtId}`,
    contributionId: row.ContributionExtId,
    debateId: row.DebateSectionExtId,
    memberId: row.MemberId,
    date: row.SittingDate,
    title: row.DebateSection ?? NOT_RECORDED,
    sourceUrl: getSourceUrl(row),
    venue: row.Section,
    excerpt: excerpt ?? NOT_RECORDED,
    fullText,
  };
}

function getSourceUrl(row: Contribution): string {
  if (!row.DebateSectionExtId) return getMemberPageUrl(row.MemberId, 'contributions');
  return getSpeechUrl({
    date: row.SittingDate,
    debateId: row.DebateSectionExtId,
    debateTitle: row.DebateSection,
    contributionId: row.ContributionExtId,
  });
}
