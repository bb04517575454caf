import type { ReactNode } from 'react';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { MessageCard } from '../../components/MessageCard';
import { Note } from '../../components/Note';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ScrollScreen } from '../../components/ScrollScreen';
import { SectionHeading } from '../../components/SectionHeading';
import { Stack } from '../../components/Stack';
import { UnlockBanner } from '../../components/UnlockBanner';
import { useAccess } from '../../hooks/useAccess';
import { useActivitySources } from '../../hooks/useActivitySources';
import { type ScreenProps, useAppNavigation } from '../../hooks/useAppNavigation';
import { useToday } from '../../hooks/useToday';
import { addCalendarDays } from '../../model/calendarDate';
import { getOldestFetchTime } from '../../model/feed';
import { formatDayAndMonth } from '../../model/formatDate';
import type { Member } from '../../model/member';
import { createSummary, SUMMARY_DAY_COUNT } from '../../model/summary';
import { CountTiles } from '../components/CountTiles';
import { DayChart } from '../components/DayChart';
import { TopicList } from '../components/TopicList';

function EmptyDigest(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen>
      <MessageCard
        icon="stats-chart-outline"
        title="There is nothing to summarise yet."
        detail="The Summary reads what the Activity tab has loaded, and appears here as soon as it has."
      >
        <Button variant="tinted" label="Back to the profile" onPress={() => navigation.goBack()} />
      </MessageCard>
    </ScrollScreen>
  );
}

function Digest({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const cutoffDate = addCalendarDays(today, -SUMMARY_DAY_COUNT);
  const sources = useActivitySources(member, () => ({ cutoffDate, fetchPolicy: 'none' }));
  const { startDate, counts, days, topics } = createSummary(sources, member, today);
  if (counts.every(({ coverage }) => coverage === 'none')) return <EmptyDigest />;

  return (
    <ScrollScreen>
      <OfflineBanner fetchedAt={getOldestFetchTime(sources)} />
      <Stack>
        <AppText role="heading" variant="title">{`The last ${SUMMARY_DAY_COUNT} days`}</AppText>
        <AppText variant="secondary">
          {`${member.displayName} · ${formatDayAndMonth(startDate)} to ${formatDayAndMonth(today)}`}
        </AppText>
      </Stack>
      <Note
        icon="phone-portrait-outline"
        color="brand"
        text="Generated on this device from the record"
      />
      <CountTiles counts={counts} />
      <SectionHeading title="By day" />
      <Card>
        <DayChart days={days} />
      </Card>
      <SectionHeading title="Key topics" />
      <Card>
        <TopicList
          topics={topics}
          onSelect={(searchText) =>
            navigation.navigate('ContributionSearch', { member, searchText })
          }
        />
      </Card>
    </ScrollScreen>
  );
}

export function SummaryScreen({ route }: ScreenProps<'Summary'>): ReactNode {
  const { member } = route.params;
  const { isUnlocked } = useAccess();
  if (isUnlocked) return <Digest member={member} />;
  return (
    <ScrollScreen>
      <MessageCard
        icon="lock-closed-outline"
        title="The Summary is part of the complete record."
        detail={`It counts ${member.displayName}’s last ${SUMMARY_DAY_COUNT} days and finds the subjects that recur, on your phone. Every item that it counts is free in the Activity tab.`}
      />
      <UnlockBanner title="Get the Summary" />
    </ScrollScreen>
  );
}
