import type { ReactNode } from 'react';

import { DotLabel } from '@/components/primitives/Badge';
import {
  BILL_STATUS_LABELS,
  OUTCOME_LABELS,
  QUESTION_STATE_LABELS,
} from '@/model/activity/activityLabels';
import type { BillItem } from '@/model/activity/bill';
import type { QuestionState } from '@/model/activity/question';
import type { DivisionOutcome } from '@/model/activity/vote';
import type { ColorToken } from '@/theme/colors';
import { useTheme } from '@/theme/theme';

const STATUS_COLORS: Record<DivisionOutcome | QuestionState | BillItem['status'], ColorToken> = {
  passed: 'positive',
  failed: 'negative',
  none: 'textSecondary',
  awaiting: 'textSecondary',
  holding: 'warning',
  answered: 'positive',
  prorogued: 'textSecondary',
  dissolved: 'textSecondary',
  corrected: 'positive',
  withdrawn: 'textSecondary',
  act: 'positive',
  defeated: 'negative',
  unfinished: 'textSecondary',
};

const STATUS_LABELS = { ...OUTCOME_LABELS, ...QUESTION_STATE_LABELS, ...BILL_STATUS_LABELS };

/** A vote's outcome, a question's state or a bill's status. An unfinished bill has none. */
export function StatusLabel({ status }: { status: keyof typeof STATUS_COLORS }): ReactNode {
  const { colors } = useTheme();
  const label = STATUS_LABELS[status];
  return label && <DotLabel label={label} dotColor={colors[STATUS_COLORS[status]]} />;
}
