import type { ActivityItem } from './activity/activity';
import type { Lookup, LookupMatch } from './member/lookup';
import type { Member } from './member/member';

export type RootStackParams = {
  Home: { searchKind: Lookup['kind'] } | undefined;
  Results: { lookup: Lookup; matches: LookupMatch[] };
  /** `memberId` is text because a deep link can hold anything. */
  Profile: { memberId?: string; vacantSeatName?: string };
  ItemDetail: { member: Member; item: ActivityItem; searchText?: string };
  ContributionSearch: { member: Member; searchText?: string };
  Summary: { member: Member };
  Upgrade: undefined;
  Settings: undefined;
  Legal: { document: 'privacy' | 'terms' };
};
