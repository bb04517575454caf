import type { ReactNode } from 'react';

import { AppText } from '@/components/primitives/AppText';
import { Button } from '@/components/primitives/Button';
import { Card } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Stack } from '@/components/primitives/Stack';
import { MessageCard } from '@/components/states/MessageCard';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { ACTIVITY_TYPES } from '@/model/activity/activity';
import { getLastDays } from '@/model/dates/dateRange';
import { formatDayAndMonth } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import { useFeed } from '@/queries/feed/useFeed';
import { type ScreenProps, useAppNavigation } from '@/services/useAppNavigation';
import { useToday } from '@/services/useToday';
import { useAccess } from '@/store/useAccess';
import { CountTiles } from '@/summary/components/CountTiles';
import { DayChart } from '@/summary/components/DayChart';
import { TopicList } from '@/summary/components/TopicList';
import { createSummary, SUMMARY_DAY_COUNT } from '@/summary/summary';

function EmptySummary(): ReactNode {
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

function SummaryContent({ member }: { member: Member }): ReactNode {
  const navigation = useAppNavigation();
  const today = useToday();
  const feed = useFeed(member, {
    types: ACTIVITY_TYPES,
    range: getLastDays(SUMMARY_DAY_COUNT, today),
    fetchPolicy: 'none',
  });
  const { startDate, counts, days, topics } = createSummary(feed, member, today);
  if (counts.every(({ coverage }) => coverage === 'none')) return <EmptySummary />;

  return (
    <ScrollScreen>
      <OfflineBanner fetchedAt={feed.fetchedAt} />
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
  if (isUnlocked) return <SummaryContent member={member} />;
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
