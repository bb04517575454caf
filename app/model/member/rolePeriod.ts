import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member } from './member';
import type { Role } from './profile';

export type RolePeriod = 'current' | 'noEndDate' | 'past';

/** The record leaves many finished bill committees open, and some roles of former MPs. */
export function getRolePeriod(role: Role, member: Member, today: CalendarDate): RolePeriod {
  if (role.end) return role.end <= today || member.status === 'former' ? 'past' : 'current';
  return role.kind === 'billCommittee' || member.status === 'former' ? 'noEndDate' : 'current';
}

/** False for a role with no start date. */
export function isRoleHeldOn({ start, end }: Role, date: CalendarDate): boolean {
  return !!start && start <= date && (!end || date <= end);
}
