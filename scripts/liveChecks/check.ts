import type { ParliamentApi } from '@/api/parliamentApi';
import type { ActivityItem, ActivityType } from '@/model/activity/activity';
import type { Member } from '@/model/member/member';

export type Check = (api: ParliamentApi, member: Member) => Promise<void>;

export const UNKNOWN_MEMBER_ID = 999_999_999;

export async function getItems<Type extends ActivityType>(
  api: ParliamentApi,
  member: Member,
  type: Type,
): Promise<Extract<ActivityItem, { type: Type }>[]> {
  const { items } = await api.getActivityPage({ member, type });
  return items.filter((item): item is Extract<ActivityItem, { type: Type }> => item.type === type);
}
