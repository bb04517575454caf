import type { CalendarDate } from '@/model/dates/calendarDate';
import type { Member } from '@/model/member/member';
import type { Role } from '@/model/member/profile';
import { getRolePeriod } from '@/model/member/rolePeriod';

const KIND_ORDER: Role['kind'][] = ['government', 'opposition', 'other', 'committee'];

// The record does not rank the posts of someone who holds several.
const LEADING_POST = /^(Deputy )?Prime Minister|Leader|(?<!Under.)Secretary of State|Chancellor/;
const WHIP_POST = /(?<!Chief )Whip/;

/** Leaves out ordinary membership of a committee, a commission or a board. */
function isPost({ kind, name, detail }: Role): boolean {
  if (kind === 'billCommittee') return false;
  return kind === 'committee' ? detail === 'Chair' : !name.startsWith('Member');
}

function getSeniority({ kind, name }: Role): number {
  const rankWithinKind = LEADING_POST.test(name) ? 0 : WHIP_POST.test(name) ? 2 : 1;
  return KIND_ORDER.indexOf(kind) * 3 + rankWithinKind;
}

/** Returns the recorded name of one post or committee chair that `member` holds today, or null. */
export function findCurrentPost(roles: Role[], member: Member, today: CalendarDate): string | null {
  const [post] = roles
    .filter(
      (role) => getRolePeriod(role, member, today) === 'current' && (role.start ?? today) <= today,
    )
    .filter(isPost)
    .sort((first, second) => getSeniority(first) - getSeniority(second));
  if (!post) return null;
  return post.kind === 'committee' ? `Chair, ${post.name}` : post.name;
}
