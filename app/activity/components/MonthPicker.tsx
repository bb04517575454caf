import { type ReactNode, useState } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';

import { listServiceMonths } from '@/activity/serviceMonths';
import { AppText } from '@/components/primitives/AppText';
import { Button, IconButton } from '@/components/primitives/Button';
import { ChipBar } from '@/components/primitives/ChipGroup';
import { Note } from '@/components/primitives/Note';
import { Row } from '@/components/primitives/Stack';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { type CalendarMonth, getMonthStart } from '@/model/dates/calendarDate';
import { formatMonth, formatMonthName } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import { getKnownPeriods } from '@/model/member/service';
import { useServicePeriods } from '@/queries/useServicePeriods';
import { useToday } from '@/services/useToday';
import { layoutStyles } from '@/theme/layoutStyles';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/metrics';
import { createStyleHook } from '@/theme/theme';
import { useContentInsets } from '@/theme/useContentInsets';

const MONTH_NUMBERS = Array.from({ length: 12 }, (_, index) => String(index + 1).padStart(2, '0'));

interface Props {
  member: Member;
  /** The month whose heading opened the picker. */
  initialMonth: CalendarMonth;
  onSelect: (month: CalendarMonth) => void;
  onClose: () => void;
}

/** A sheet of the months in which the member sat in the Commons. */
export function MonthPicker({ member, initialMonth, onSelect, onClose }: Props): ReactNode {
  const styles = useStyles();
  const today = useToday();
  const history = useServicePeriods(member.id);
  const months = listServiceMonths(getKnownPeriods(member, history.data), today);
  const years = [...new Set(months.map((month) => month.slice(0, 4)))];
  const [year, setYear] = useState(initialMonth.slice(0, 4));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <Pressable aria-hidden style={styles.backdrop} onPress={onClose} />
      <ScrollView
        aria-modal
        bounces={false}
        style={styles.sheet}
        contentContainerStyle={[styles.content, useContentInsets()]}
      >
        <Row isSpaceBetween>
          <AppText role="heading" variant="title" style={layoutStyles.shrink}>
            Go to a month
          </AppText>
          <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
        </Row>
        <ChipBar
          options={years.map((value) => ({ value, label: value }))}
          selectedValue={year}
          onSelect={setYear}
        />
        <View style={styles.grid}>
          {MONTH_NUMBERS.map((number) => `${year}-${number}`).map((month) => (
            <Button
              key={month}
              variant={month === initialMonth ? 'filled' : 'tinted'}
              label={formatMonthName(getMonthStart(month))}
              spokenLabel={formatMonth(getMonthStart(month))}
              isDisabled={!months.includes(month)}
              style={styles.month}
              onPress={() => onSelect(month)}
            />
          ))}
        </View>
        <ResourceStatus
          state={history}
          subject="Earlier periods as an MP"
          skeleton={<Note icon="hourglass-outline" text="Checking for earlier periods as an MP…" />}
        />
      </ScrollView>
    </Modal>
  );
}

const useStyles = createStyleHook((colors) =>
  StyleSheet.create({
    backdrop: { flex: 1, minHeight: MIN_TOUCH_SIZE * 2, backgroundColor: colors.scrim },
    sheet: { flexGrow: 0, backgroundColor: colors.screenBackground },
    content: { gap: SPACING.sm, paddingTop: SPACING.md },
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
    month: { flexGrow: 1, flexBasis: '28%' },
  }),
);
