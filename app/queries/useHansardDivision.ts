import type { VoteItem } from '@/model/activity/vote';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { findHansardDivision, type HansardDivision } from '@/model/subject/hansardDivision';
import { defineDetailResource, type Resource } from './resource';
import { useResource } from './useResource';

/** The votes of one day share this request. */
export function defineHansardDivisions(date: CalendarDate): Resource<HansardDivision[]> {
  return defineDetailResource(`hansardDivisions/${date}`, (api, signal) =>
    api.getHansardDivisions(date, signal),
  );
}

/** Returns Hansard's record of a vote, or null while it is unknown. */
export function useHansardDivision(item: VoteItem): HansardDivision | null {
  const divisions = useResource(defineHansardDivisions(item.date)).data;
  return findHansardDivision(divisions ?? [], item);
}
