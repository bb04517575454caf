import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/primitives/Button';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row, Stack } from '@/components/primitives/Stack';
import type { ActivityType } from '@/model/activity/activity';
import type { CalendarMonth } from '@/model/dates/calendarDate';
import { formatMonth } from '@/model/dates/formatDate';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import type { MonthRow } from './feedRows';
import { formatTypeNames } from './formatTypeNames';
import { getMonthLimitNotes } from './monthLimits';

interface Props {
  row: MonthRow;
  /** True for the month that the user went to. */
  isChosen: boolean;
  types: readonly ActivityType[];
  onChooseMonth: ((month: CalendarMonth) => void) | undefined;
}

export function MonthHeading({ row, isChosen, types, onChooseMonth }: Props): ReactNode {
  const title = formatMonth(row.date);
  const coveredSources = types
    .filter((type) => getMonthLimitNotes([type], row.key).length === 0)
    .map((type) => ({ type }));
  return (
    <Stack gap="sm" style={layoutStyles.listItem}>
      <Row>
        <Stack isFlexible>
          <SectionHeading title={title} />
        </Stack>
        {onChooseMonth && (
          <View style={styles.button}>
            <IconButton
              icon="calendar-outline"
              label={`Go to a month, from ${title}`}
              size={22}
              onPress={() => onChooseMonth(row.key)}
            />
          </View>
        )}
      </Row>
      {row.isEmpty && coveredSources.length > 0 && (
        <Note
          icon="calendar-outline"
          text={`No ${formatTypeNames(coveredSources, 'or')} in ${title}.`}
        />
      )}
      {isChosen &&
        getMonthLimitNotes(types, row.key).map((note) => <Note key={note} text={note} />)}
    </Stack>
  );
}

// The touch target overlaps the space around the heading, which keeps its height.
const styles = StyleSheet.create({ button: { margin: -SPACING.md + 1, marginTop: -SPACING.sm } });
