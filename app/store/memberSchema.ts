import * as v from 'valibot';

import type { Member } from '@/model/member/member';

const nullableText = v.nullable(v.string());

/** A member as the stores of user data hold it. A change needs a migration in each of them. */
export const storedMemberSchema: v.GenericSchema<Member> = v.object({
  id: v.number(),
  displayName: v.string(),
  party: nullableText,
  partyColor: nullableText,
  constituencyId: v.nullable(v.number()),
  constituencyName: nullableText,
  thumbnailUrl: nullableText,
  status: v.picklist(['current', 'former']),
  latestService: v.nullable(v.object({ startDate: v.string(), endDate: nullableText })),
  peerSince: nullableText,
  lastFetched: v.number(),
});
