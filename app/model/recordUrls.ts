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

export function getSpeechUrl(speech: {
  date: CalendarDate;
  debateId: string;
  debateTitle: string | null;
  contributionId: string;
}): string {
  // Hansard requires a slug and ignores its value.
  const slug = speech.debateTitle?.replace(/[^A-Za-z0-9]/g, '') || 'Debate';
  const debateId = encodeURIComponent(speech.debateId);
  const contributionId = encodeURIComponent(speech.contributionId);
  return `https://hansard.parliament.uk/Commons/${speech.date}/debates/${debateId}/${slug}#contribution-${contributionId}`;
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
