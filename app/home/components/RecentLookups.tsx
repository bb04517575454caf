import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { IconButton } from '@/components/primitives/Button';
import { ListCard } from '@/components/primitives/Card';
import { ListRow } from '@/components/primitives/ListRow';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Row, Stack } from '@/components/primitives/Stack';
import type { LookupControls } from '@/home/hooks/useLookup';
import { LOOKUP_KINDS } from '@/home/lookupKinds';
import { type CalendarDate, getUkDate } from '@/model/dates/calendarDate';
import { formatShortDate } from '@/model/dates/formatDate';
import { getLookupId, type SavedLookup } from '@/model/member/lookup';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useToday } from '@/services/useToday';
import { useRecentLookups } from '@/store/recentLookupStore';
import { layoutStyles } from '@/theme/layoutStyles';
import { SPACING } from '@/theme/metrics';
import { useTheme } from '@/theme/theme';
import { LookupFailure } from './LookupFailure';

const LOOKING_UP = 'Looking up…';

function describeAnswer(lookup: SavedLookup, today: CalendarDate): string {
  const { kind, memberName, vacantSeatName, createdAt } = lookup;
  const answer = vacantSeatName ? `${vacantSeatName} · Seat vacant` : memberName;
  if (!answer || answer === lookup.query) return `${LOOKUP_KINDS[kind].label} search`;
  // A seat can have changed hands since.
  const date = getUkDate(createdAt);
  return kind === 'name' || date === today ? answer : `${answer} · as of ${formatShortDate(date)}`;
}

interface RowProps {
  lookup: SavedLookup;
  controls: LookupControls;
}

function RecentLookupRow({ lookup, controls }: RowProps): ReactNode {
  const { removeLookup } = useRecentLookups();
  const { colors } = useTheme();
  const today = useToday();
  const { state, runLookup, repeatLookup, cancelLookup } = controls;
  const isActive = state?.origin === 'recent' && getLookupId(state.lookup) === lookup.id;
  const isLoading = isActive && state.status === 'loading';
  useAnnouncement(isLoading ? LOOKING_UP : null);

  return (
    <>
      <Row>
        <Stack isFlexible>
          <ListRow
            icon={LOOKUP_KINDS[lookup.kind].icon}
            title={lookup.query}
            subtitle={isLoading ? LOOKING_UP : describeAnswer(lookup, today)}
            onPress={() => repeatLookup(lookup)}
          />
        </Stack>
        {isLoading && <ActivityIndicator color={colors.brand} />}
        <Stack style={styles.action}>
          <IconButton
            icon="close"
            label={`Remove ${lookup.query} from recent lookups`}
            color="textSecondary"
            size={19}
            onPress={() => {
              if (isActive) cancelLookup();
              removeLookup(lookup.id);
            }}
          />
        </Stack>
      </Row>
      {isActive && !isLoading && (
        <Stack style={layoutStyles.listItem}>
          <LookupFailure state={state} onRetry={runLookup} />
        </Stack>
      )}
    </>
  );
}

export function RecentLookups({ controls }: { controls: LookupControls }): ReactNode {
  const { lookups } = useRecentLookups();
  if (lookups.length === 0) return null;
  return (
    <>
      <SectionHeading title="Recent" />
      <ListCard>
        {lookups.map((lookup) => (
          <RecentLookupRow key={lookup.id} lookup={lookup} controls={controls} />
        ))}
      </ListCard>
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the icon, and not its larger touch target, with the card's padding.
  action: { marginRight: -SPACING.md },
});
