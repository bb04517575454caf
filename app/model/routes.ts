import type { ActivityItem } from './activity/activity';
import type { SummarySelection } from './activity/summarySelection';
import type { Lookup, LookupResult } from './member/lookup';
import type { Member } from './member/member';

export type RootStackParams = {
  /** `searchKind` selects the form's mode. Home runs `lookup` on arrival. */
  Home: { searchKind?: Lookup['kind']; lookup?: Lookup } | undefined;
  Results: { lookup: Lookup; result: LookupResult };
  /** `memberId` is text because a deep link can hold anything. */
  Profile: { memberId?: string; vacantSeatName?: string };
  ItemDetail: { member: Member; item: ActivityItem; searchText?: string };
  RecordSearch: { member: Member };
  /** `itemId` is Hansard's id of the contribution or division at which the debate opens. */
  Debate: { member: Member; debateId: string; itemId?: string };
  Bill: { member: Member; billId: number; title: string };
  Summary: { member: Member };
  SummaryItems: { member: Member; selection: SummarySelection };
  Upgrade: undefined;
  Settings: undefined;
  Legal: { document: 'privacy' | 'terms' };
};
