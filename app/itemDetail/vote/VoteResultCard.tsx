import type { ReactNode } from 'react';

import { StatusLabel } from '@/components/activity/StatusLabel';
import { TallyBar } from '@/components/activity/TallyBar';
import { AppText } from '@/components/primitives/AppText';
import { Card, Divider } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Row, Stack } from '@/components/primitives/Stack';
import { StatTile } from '@/components/primitives/StatTile';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import { getVoteNote } from '@/model/activity/activityLabels';
import type { VoteItem } from '@/model/activity/vote';
import { formatLongDate } from '@/model/dates/formatDate';
import { joinDetails } from '@/model/text/formatText';
import { useDivisionResultText } from '@/queries/useDivisionResultText';

export function VoteResultCard({ item }: { item: VoteItem }): ReactNode {
  // Hansard's wording is an addition that many divisions lack, so its failure shows nothing.
  const resultText = useDivisionResultText(item).data;
  const note = getVoteNote(item);
  const division = item.divisionNumber !== null && `Division ${item.divisionNumber}`;

  return (
    <Card gap="md">
      <ItemHeading item={item} details={joinDetails([formatLongDate(item.date), division])} />
      <StatusLabel status={item.outcome} />
      {item.description && <AppText variant="quote">{item.description}</AppText>}
      <Row>
        <StatTile label="Ayes" count={item.ayeCount} color="positive" />
        <StatTile label="Noes" count={item.noCount} color="negative" />
      </Row>
      <TallyBar ayeCount={item.ayeCount} noCount={item.noCount} />
      {note && <Note text={note.explanation} />}
      {!!resultText && (
        <>
          <Divider />
          <Stack accessible>
            <AppText variant="secondary">Hansard records</AppText>
            <AppText variant="quote">{resultText}</AppText>
          </Stack>
        </>
      )}
    </Card>
  );
}
