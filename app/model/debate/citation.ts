import { formatLongDate } from '@/model/dates/formatDate';
import { getDebateUrl, getSpeechUrl } from '@/model/recordUrls';
import { joinDetails } from '@/model/text/formatText';
import type { Debate } from './debate';

/** A speech has these fields before its debate is loaded, apart from the volume. */
export type CitedDebate = Pick<Debate, 'title' | 'date' | 'venue' | 'volume'> & {
  /** The link to one item, or to the whole debate when `itemId` is null. */
  getUrl: (itemId: string | null) => string;
};

export interface Quotation {
  text: string;
  /** Null for text that nobody spoke. */
  speakerName: string | null;
  column: string | null;
  itemId: string | null;
}

export function toCitedDebate({ id, title, date, venue, volume }: Debate): CitedDebate {
  const link = { date, debateId: id, debateTitle: title };
  return {
    title,
    date,
    venue,
    volume,
    getUrl: (itemId) =>
      itemId ? getSpeechUrl({ ...link, contributionId: itemId }) : getDebateUrl(link),
  };
}

/** "Hansard, vol. 783, col. 854". A volume or column that the record lacks is left out. */
export function formatReference(volume: number | null, column: string | null): string {
  return joinParts([
    'Hansard',
    volume !== null && `vol. ${volume}`,
    column !== null && `col. ${column}`,
  ]);
}

export function createCitation(
  debate: CitedDebate,
  { text, speakerName, column, itemId }: Quotation,
): string {
  const source = joinParts([speakerName, debate.title, debate.venue, formatLongDate(debate.date)]);
  return [
    `“${text}”`,
    `${source}. ${formatReference(debate.volume, column)}.`,
    debate.getUrl(itemId),
  ].join('\n\n');
}

export function createDebateShareText(debate: CitedDebate): string {
  const details = joinDetails(['Debate', debate.venue, formatLongDate(debate.date)]);
  return [details, debate.title, debate.getUrl(null)].join('\n\n');
}

function joinParts(parts: (string | null | false)[]): string {
  return parts.filter(Boolean).join(', ');
}
