import { joinDetails } from '@/model/text/formatText';
import { NOT_RECORDED } from '@/model/text/messages';
import type { Attribution } from './debate';

export interface Speaker {
  /** Null for "The Chair", a witness or "Hon. Members". */
  memberId: number | null;
  name: string;
  /** The post, or the seat and party, as the record gave them on the day. */
  detail: string | null;
  portraitUrl: string | null;
}

// One level of nesting, for a seat such as "Richmond (Yorks)".
const BRACKETED_TEXT = /\(((?:[^()]|\([^()]*\))*)\)/g;
const POST = /^The |\bSpeaker$/;
/** Marks a contribution by video link, in 2020 and 2021. */
const VIDEO_MARK = /\s*\[V\]/;

/** Parses "Jim Shannon (Strangford) (DUP)" or "The Minister for Care (Stephen Kinnock)". */
export function parseAttribution(text: string): Pick<Speaker, 'name' | 'detail'> {
  const line = text.replace(VIDEO_MARK, '');
  const groups = [...line.matchAll(BRACKETED_TEXT)];
  const [firstGroup] = groups;
  const lastGroup = groups.at(-1);
  if (!firstGroup || !lastGroup) return { name: line, detail: null };

  const lead = line.slice(0, firstGroup.index).trim();
  return POST.test(lead)
    ? { name: lastGroup[1] ?? lead, detail: line.slice(0, lastGroup.index).trim() }
    : { name: lead, detail: joinDetails(groups.map(([, detail]) => detail)) };
}

/** Returns a function for one debate, which completes a short mention from the member's full one. */
export function createSpeakerResolver(): (attribution: Attribution) => Speaker {
  const speakersByMemberId = new Map<number, Speaker>();
  return ({ memberId, text, portraitUrl }) => {
    const speaker = { memberId, portraitUrl, ...parseAttribution(text || NOT_RECORDED) };
    if (memberId === null) return speaker;
    if (speaker.detail !== null) speakersByMemberId.set(memberId, speaker);
    return speakersByMemberId.get(memberId) ?? speaker;
  };
}
