import type { Role } from '@/model/member/profile';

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

/** Groups by kind, and keeps the order of `roles` within each group. */
export function groupRoles(roles: Role[]): RoleGroup[] {
  return KIND_ORDER.map((kind) => ({
    kind,
    roles: roles.filter((role) => role.kind === kind),
  })).filter((group) => group.roles.length > 0);
}
