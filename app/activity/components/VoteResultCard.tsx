import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { Note } from '../../components/Note';
import { Row, Stack } from '../../components/Stack';
import { StatTile } from '../../components/StatTile';
import { useResource } from '../../hooks/useResource';
import type { VoteItem } from '../../model/activity';
import { getVoteNote } from '../../model/activityLabels';
import { formatLongDate } from '../../model/formatDate';
import { joinDetails } from '../../model/formatText';
import { ItemHeading } from './ItemHeading';
import { StatusLabel } from './StatusLabel';
import { TallyBar } from './TallyBar';

export function VoteResultCard({ item }: { item: VoteItem }): ReactNode {
  // Hansard's wording is an addition that many divisions lack, so its failure shows nothing.
  const resultText = useResource((resources) => resources.divisionResultText(item)).data;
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
