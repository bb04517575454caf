import type { ReactNode } from 'react';

import { Badge } from '@/components/primitives/Badge';
import type { ActivityType } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { ACTIVITY_STYLES } from './activityStyles';

export function TypeBadge({ type }: { type: ActivityType }): ReactNode {
  return <Badge label={TYPE_LABELS[type].singular} {...ACTIVITY_STYLES[type]} />;
}
