import type { ReactNode } from 'react';

import { Badge } from '@/components/primitives/Badge';
import type { ActivityType } from '@/model/activity/activity';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { ACTIVITY_STYLES } from './activityStyles';

/** "Vote", or "3 votes" with a `count`. */
export function TypeBadge({ type, count = 1 }: { type: ActivityType; count?: number }): ReactNode {
  const { singular, plural } = TYPE_LABELS[type];
  return (
    <Badge
      label={count > 1 ? `${count} ${plural.toLowerCase()}` : singular}
      {...ACTIVITY_STYLES[type]}
    />
  );
}
