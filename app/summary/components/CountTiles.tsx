import type { ReactNode } from 'react';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Row } from '@/components/primitives/Stack';
import { StatTile } from '@/components/primitives/StatTile';
import { ACTIVITY_TYPES } from '@/model/activity/activity';
import type { SummarySelection } from '@/model/activity/summarySelection';
import { type Coverage, formatRanges } from '@/summary/coverage';
import type { MissingStatus } from '@/summary/missingStatus';
import type { Summary } from '@/summary/summary';
import { TILE_LABELS } from '@/summary/summaryLabels';
import type { SavedFeed } from '@/summary/useSavedFeed';

const TILE_ROWS = [ACTIVITY_TYPES.slice(0, 2), ACTIVITY_TYPES.slice(2)];

const MISSING_CAPTIONS: Record<MissingStatus, string> = {
  loading: 'Loading…',
  failed: 'Could not be loaded',
  offline: 'Not saved',
  idle: 'Not loaded',
};

function getCaption({ extent, ranges }: Coverage, status: MissingStatus | null): string | null {
  if (extent === 'partial') return `${formatRanges(ranges)} only`;
  return status && MISSING_CAPTIONS[status];
}

interface Props {
  summary: Summary;
  missingStatuses: SavedFeed['missingStatuses'];
  /** Explanations of the counts. */
  notes: string[];
  onSelect: (selection: SummarySelection) => void;
}

export function CountTiles({
  summary: { counts, coverage },
  missingStatuses,
  notes,
  onSelect,
}: Props): ReactNode {
  return (
    <Card>
      {TILE_ROWS.map((types) => (
        <Row key={types.join()}>
          {types.map((type) => (
            <StatTile
              key={type}
              label={TILE_LABELS[type]}
              icon={ACTIVITY_STYLES[type].icon}
              color={ACTIVITY_STYLES[type].color}
              count={coverage[type].extent === 'none' ? null : counts[type]}
              caption={getCaption(coverage[type], missingStatuses[type])}
              onPress={() => onSelect({ kind: 'type', type })}
            />
          ))}
        </Row>
      ))}
      {notes.map((note) => (
        <Note key={note} text={note} />
      ))}
    </Card>
  );
}
