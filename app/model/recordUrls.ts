import type { CalendarDate } from './dates/calendarDate';

type MemberPage =
  | 'career'
  | 'contact'
  | 'registeredinterests'
  | 'voting'
  | 'contributions'
  | 'writtenquestions'
  | 'portrait';

export const BILL_SEARCH_URL = 'https://bills.parliament.uk/';

export function isWebUrl(url: string): boolean {
  return /^https?:\/\/[^\s/?#]\S*$/i.test(url);
}

/** Returns `url` with its spaces escaped, or null when it is not an http(s) URL. */
export function toWebUrl(url: string): string | null {
  const escapedUrl = url.trim().replaceAll(' ', '%20');
  return isWebUrl(escapedUrl) ? escapedUrl : null;
}

export function getMemberPageUrl(memberId: number, page: MemberPage): string {
  return `https://members.parliament.uk/member/${memberId}/${page}`;
}

export function getDivisionUrl(divisionId: number): string {
  return `https://votes.parliament.uk/Votes/Commons/Division/${divisionId}`;
}

interface DebateLink {
  date: CalendarDate;
  debateId: string;
  debateTitle: string | null;
}

export function getDebateUrl({ date, debateId, debateTitle }: DebateLink): string {
  // Hansard requires a slug and ignores its value.
  const slug = debateTitle?.replace(/[^A-Za-z0-9]/g, '') || 'Debate';
  return `https://hansard.parliament.uk/Commons/${date}/debates/${encodeURIComponent(debateId)}/${slug}`;
}

export function getSpeechUrl(speech: DebateLink & { contributionId: string }): string {
  return `${getDebateUrl(speech)}#contribution-${encodeURIComponent(speech.contributionId)}`;
}

export function getQuestionUrl(tabledDate: CalendarDate, uin: string): string {
  return `https://questions-statements.parliament.uk/written-questions/detail/${tabledDate}/${encodeURIComponent(uin)}`;
}

export function getBillUrl(billId: number): string {
  return `https://bills.parliament.uk/bills/${billId}`;
}

export function getCommitteeUrl(committeeId: number): string {
  return `https://committees.parliament.uk/committee/${committeeId}/`;
}
