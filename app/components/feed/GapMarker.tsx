import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import type { IconName } from '@/components/primitives/Icon';
import { Banner } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { formatShortDate } from '@/model/dates/formatDate';
import { capitalize } from '@/model/text/formatText';
import type { GapStatus } from '@/queries/feed/selectFeed';
import { layoutStyles } from '@/theme/layoutStyles';
import type { GapRow } from './feedRows';
import { formatTypeNames } from './formatTypeNames';

const ICONS: Record<GapStatus, IconName> = {
  loading: 'hourglass-outline',
  failed: 'alert-circle-outline',
  offline: 'cloud-offline-outline',
};
const PREDICATES: Record<GapStatus, string> = {
  loading: 'are loading',
  failed: 'could not be loaded',
  offline: 'are not saved on this device',
};

/** Marks where rows are missing from a list. */
export function GapMarker({
  gaps,
  onRetry,
}: {
  gaps: GapRow['gaps'];
  onRetry: () => void;
}): ReactNode {
  const [{ startDate, endDate, status }] = gaps;
  const dates =
    startDate === endDate
      ? `on ${formatShortDate(endDate)}`
      : `from ${formatShortDate(startDate)} to ${formatShortDate(endDate)}`;
  const subject = `${capitalize(formatTypeNames(gaps))} ${dates}`;

  return (
    <Stack style={layoutStyles.listItem}>
      <Banner icon={ICONS[status]} text={`${subject} ${PREDICATES[status]}.`} />
      {status !== 'loading' && (
        <Button
          variant="plain"
          icon="refresh"
          label="Load these dates"
          spokenLabel={`Load: ${subject}`}
          onPress={onRetry}
        />
      )}
    </Stack>
  );
}
