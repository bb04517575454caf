import type { CalendarDate } from '@/model/dates/calendarDate';

/** Whom the record names for an item. */
export interface Attribution {
  /** Null for "The Chair", a witness or "Hon. Members". */
  memberId: number | null;
  /** Has the seat and party, or the post, on first mention only. */
  text: string;
  portraitUrl: string | null;
}

/** A speech, a heading or procedural text. A speech can end in lines that nobody spoke. */
export interface TextItem {
  kind: 'text';
  /** Hansard's `ExternalId`. */
  id: string | null;
  /** Hansard's `HRSTag`, for example `hs_Para` or `hs_8Clause`. */
  tag: string | null;
  /** Unparsed, because a debate reaches 700 KB. */
  markup: string;
  attribution: Attribution | null;
  /** The printed column in which the item starts. */
  column: string | null;
}

export interface DivisionItem {
  kind: 'division';
  id: string | null;
  /** Null, like each count, when Hansard's value is not a number. */
  number: number | null;
  ayeCount: number | null;
  noCount: number | null;
  /** Markup, for example "<em>Question accordingly agreed to.</em>". */
  resultMarkup: string;
}

/** The title of a nested debate, whose items follow it. */
export interface SectionItem {
  kind: 'section';
  id: string;
  title: string;
}

export interface TimeItem {
  kind: 'time';
  id: null;
  /** `HH:mm`, UK local time. */
  time: string;
}

export type DebateItem = TextItem | DivisionItem | SectionItem | TimeItem;

export interface Debate {
  id: string;
  title: string;
  date: CalendarDate;
  /** For example "Westminster Hall". */
  venue: string | null;
  volume: number | null;
  /** In the order of the record. */
  items: DebateItem[];
}

/** Hansard writes a GUID in either case. */
export function isSameHansardId(first: string | null, second: string | null): boolean {
  return first !== null && first.toUpperCase() === second?.toUpperCase();
}
