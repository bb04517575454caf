import type { ReactNode } from 'react';

import type { ActivityType } from '../model/activity';
import { TYPE_LABELS } from '../model/activityLabels';
import { ACTIVITY_STYLES } from './activityStyles';
import { Badge } from './Badge';

export function TypeBadge({ type }: { type: ActivityType }): ReactNode {
  return <Badge label={TYPE_LABELS[type].singular} {...ACTIVITY_STYLES[type]} />;
}
