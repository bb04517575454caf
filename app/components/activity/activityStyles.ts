import type { IconName } from '@/components/primitives/Icon';
import type { ActivityType } from '@/model/activity/activity';
import type { ColorToken } from '@/theme/colors';

export const ACTIVITY_STYLES: Record<
  ActivityType,
  { icon: IconName; color: ColorToken; background: ColorToken }
> = {
  vote: { icon: 'checkmark-done-outline', color: 'brand', background: 'brandTint' },
  speech: { icon: 'mic-outline', color: 'speech', background: 'speechTint' },
  question: { icon: 'help-circle-outline', color: 'question', background: 'questionTint' },
  bill: { icon: 'document-text-outline', color: 'bill', background: 'billTint' },
};
