import type { ReactNode } from 'react';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Row } from '@/components/primitives/Stack';
import { StatTile } from '@/components/primitives/StatTile';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { formatDayAndMonth } from '@/model/dates/formatDate';
import type { TypeCount } from '@/summary/summary';

function describeCoverage(typeCount: TypeCount): string | null {
  switch (typeCount.coverage) {
    case 'complete':
      return null;
    case 'none':
      return 'Not loaded';
    case 'partial':
      return `${formatDayAndMonth(typeCount.startDate)} to ${formatDayAndMonth(typeCount.endDate)} only`;
  }
}

export function CountTiles({ counts }: { counts: TypeCount[] }): ReactNode {
  return (
    <Card>
      {[counts.slice(0, 2), counts.slice(2)].map((pair, index) => (
        <Row key={index}>
          {pair.map((typeCount) => (
            <StatTile
              key={typeCount.type}
              label={
                typeCount.type === 'bill' ? 'Bills updated' : TYPE_LABELS[typeCount.type].plural
              }
              count={typeCount.coverage === 'none' ? null : typeCount.count}
              color={ACTIVITY_STYLES[typeCount.type].color}
              caption={describeCoverage(typeCount)}
            />
          ))}
        </Row>
      ))}
      {counts.some(({ coverage }) => coverage !== 'complete') && (
        <Note text="Some days are not on this device. Refresh the Activity tab to complete this summary." />
      )}
    </Card>
  );
}
