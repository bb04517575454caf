import type { CalendarDate } from '@/model/dates/calendarDate';
import { formatShortDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import type { Role } from '@/model/member/profile';

export type RolePeriod = 'current' | 'noEndDate' | 'past';

export interface RoleGroup {
  kind: Role['kind'];
  roles: Role[];
}

const KIND_ORDER: Role['kind'][] = [
  'government',
  'opposition',
  'other',
  'committee',
  'billCommittee',
];

/** The record leaves many finished bill committees open, and some roles of former MPs. */
export function getRolePeriod(role: Role, member: Member, today: CalendarDate): RolePeriod {
  if (role.end) return role.end <= today || member.status === 'former' ? 'past' : 'current';
  return role.kind === 'billCommittee' || member.status === 'former' ? 'noEndDate' : 'current';
}

/** Groups by kind, and keeps the order of `roles` within each group. */
export function groupRoles(roles: Role[]): RoleGroup[] {
  return KIND_ORDER.map((kind) => ({
    kind,
    roles: roles.filter((role) => role.kind === kind),
  })).filter((group) => group.roles.length > 0);
}

export function describeRoleDates({ start, end }: Role, period: RolePeriod): string {
  if (!start) return end ? `Until ${formatShortDate(end)}` : 'Dates not recorded';
  if (end) return `${formatShortDate(start)} to ${formatShortDate(end)}`;
  return `${period === 'current' ? 'Since' : 'From'} ${formatShortDate(start)}`;
}
