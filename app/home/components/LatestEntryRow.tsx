import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ACTIVITY_STYLES } from '@/components/activity/activityStyles';
import { AppText } from '@/components/primitives/AppText';
import { IconBox } from '@/components/primitives/Icon';
import { Stack } from '@/components/primitives/Stack';
import { Touchable } from '@/components/primitives/Touchable';
import {
  describeEntry,
  describeVoteMeaning,
  formatEntryDate,
  type LatestEntry,
} from '@/home/latestEntries';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import { formatLongDate } from '@/model/dates/formatDate';
import { joinDetails, joinSentences } from '@/model/text/formatText';
import { useVoteHeadline } from '@/queries/useVoteSubject';
import { SPACING } from '@/theme/metrics';

interface Props {
  entry: LatestEntry;
  isNew: boolean;
  /** Lets a vote request its subject. */
  isFetchEnabled: boolean;
  onPress: () => void;
}

/** Keeps the number in "New Clause 4" from wrapping onto a line of its own. */
function bindFinalNumber(title: string): string {
  return title.replace(/ (\d+)$/, '\u00a0$1');
}

export function LatestEntryRow({ entry, isNew, isFetchEnabled, onPress }: Props): ReactNode {
  const { item } = entry;
  const { icon, color } = ACTIVITY_STYLES[item.type];
  const meaning = describeVoteMeaning(item, useVoteHeadline(item, { isFetchEnabled }));
  const label = joinSentences([
    `${isNew ? 'New' : 'Latest'} ${TYPE_LABELS[item.type].singular.toLowerCase()}: ${item.title}`,
    meaning,
    ...describeEntry(entry, formatLongDate(item.date)),
  ]);

  return (
    <Touchable aria-label={label} style={styles.row} onPress={onPress}>
      <IconBox name={icon} color={color} />
      <Stack isFlexible>
        <AppText variant="control">{bindFinalNumber(item.title)}</AppText>
        {meaning && <AppText variant="secondary">{meaning}</AppText>}
        <AppText variant="secondary">
          {isNew && (
            <AppText variant="secondaryStrong" color="brand">
              {'New · '}
            </AppText>
          )}
          {joinDetails(describeEntry(entry, formatEntryDate(item.date)))}
        </AppText>
      </Stack>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md },
});
