import { findSpeechSnippet } from '@/model/activity/itemSearch';
import type { SpeechItem } from '@/model/activity/speech';
import type { CalendarDate } from '@/model/dates/calendarDate';
import type { SearchPatterns } from '@/model/text/textSearch';

/** A Commons contribution that holds a phrase, in a debate on a bill. */
export interface BillMention {
  /** As Hansard's title of the debate spells it. */
  billName: string;
  date: CalendarDate;
  speakerName: string | null;
  /** The words around the phrase. */
  snippet: string;
  /** The same within the contribution's excerpt. Null when the phrase lies beyond it. */
  excerptSnippet: string | null;
}

export interface BillMentions {
  /** Newest first. */
  mentions: BillMention[];
  /** True when only some of the contributions that hold the words were read. */
  isSample: boolean;
}

// "Ferries Bill [Lords] (Second sitting)", "Ferries Bill: Instruction"
const DEBATE_TITLE = /^(.+? Bill(?: ?\[ ?(?:Lords|HL) ?\])?) ?(?:$|[(:])/;
const OTHER_BUSINESS = /\bdraft\b|\bcommittee on\b/i;

/** Returns the name of the bill that a debate is on, or null for any other debate. */
export function getDebatedBillName(debateTitle: string): string | null {
  const billName = DEBATE_TITLE.exec(debateTitle)?.[1];
  return billName && !OTHER_BUSINESS.test(billName) ? billName : null;
}

/** Returns null unless `speech` is on a bill and its speaker's own words hold the phrase. */
export function createBillMention(
  speech: SpeechItem,
  speakerName: string | null,
  phrasePatterns: SearchPatterns,
): BillMention | null {
  const billName = getDebatedBillName(speech.title);
  const snippet = billName && findSpeechSnippet(speech, phrasePatterns);
  if (!billName || !snippet) return null;
  const excerptSnippet = findSpeechSnippet({ ...speech, fullText: null }, phrasePatterns);
  return { billName, date: speech.date, speakerName, snippet, excerptSnippet };
}
