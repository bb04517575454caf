import * as v from '@badrap/valita';

import type { Member } from '@/model/member/member';

const nullableText = v.string().nullable();

/** A member as the stores of user data hold it. A change needs a migration in each of them. */
export const storedMemberSchema: v.Type<Member> = v.object({
  id: v.number(),
  displayName: v.string(),
  party: nullableText,
  partyColor: nullableText,
  constituencyId: v.number().nullable(),
  constituencyName: nullableText,
  thumbnailUrl: nullableText,
  status: v.union(v.literal('current'), v.literal('former')),
  latestService: v.object({ startDate: v.string(), endDate: nullableText }).nullable(),
  peerSince: nullableText,
  lastFetched: v.number(),
});
