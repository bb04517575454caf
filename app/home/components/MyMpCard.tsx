import type { ReactNode } from 'react';

import { FeedFailureCard, FeedStatus } from '@/components/feed/FeedStatus';
import { AppText } from '@/components/primitives/AppText';
import { Card, Divider } from '@/components/primitives/Card';
import { Note } from '@/components/primitives/Note';
import { Touchable } from '@/components/primitives/Touchable';
import { describeMemberRow, getStatusBadges, MemberRow } from '@/components/profile/MemberRow';
import { type LatestActivity, useLatestActivity } from '@/home/hooks/useLatestActivity';
import type { LookupControls } from '@/home/hooks/useLookup';
import { ACTIVITY_NOT_SAVED, NO_RECENT_ACTIVITY } from '@/home/latestEntries';
import { useOpenMember } from '@/queries/useOpenMember';
import { useAppNavigation } from '@/services/useAppNavigation';
import type { MyMp } from '@/store/myMpStore';
import { useTheme } from '@/theme/theme';
import { LatestEntryRow } from './LatestEntryRow';
import { SeatChangeNotice } from './SeatChangeNotice';

const ENTRY_COUNT = 3;

interface EntryListProps {
  activity: LatestActivity;
  isFetchEnabled: boolean;
}

function EntryList({ activity, isFetchEnabled }: EntryListProps): ReactNode {
  const navigation = useAppNavigation();
  const { member, entries, range, feed, unseenItems, markAsSeen } = activity;
  const isUnsavedOffline = feed.sources.every(
    ({ status, checkedAt }) => status === 'offline' && checkedAt === null,
  );

  return (
    <>
      <Divider />
      {entries.map((entry) => (
        <LatestEntryRow
          key={entry.item.id}
          entry={entry}
          isNew={unseenItems.includes(entry.item)}
          isFetchEnabled={isFetchEnabled}
          onPress={() => {
            markAsSeen([entry.item]);
            navigation.navigate('ItemDetail', { member, item: entry.item });
          }}
        />
      ))}
      {entries.length === 0 && feed.gaps.length === 0 && (
        <AppText color="textSecondary">{NO_RECENT_ACTIVITY}</AppText>
      )}
      {isUnsavedOffline ? (
        <Note icon="cloud-offline-outline" text={ACTIVITY_NOT_SAVED} />
      ) : (
        <FeedStatus feed={feed} range={range} fetchedAt={feed.fetchedAt} />
      )}
    </>
  );
}

interface Props {
  myMp: MyMp;
  controls: LookupControls;
  isFetchEnabled: boolean;
}

export function MyMpCard({ myMp, controls, isFetchEnabled }: Props): ReactNode {
  const { colors } = useTheme();
  const openMember = useOpenMember();
  const activity = useLatestActivity(myMp.member, { entryCount: ENTRY_COUNT, isFetchEnabled });
  const { member, memberState, feed, newCountLabel } = activity;
  const row = { person: member, badges: getStatusBadges(member), newCountLabel };

  return (
    <>
      <SeatChangeNotice
        myMp={{ ...myMp, member }}
        controls={controls}
        isFetchEnabled={isFetchEnabled}
      />
      <Card edgeColor={member.partyColor ?? colors.divider} gap="md">
        <Touchable
          aria-label={`My MP: ${describeMemberRow(row)}`}
          onPress={() => openMember(member)}
        >
          <MemberRow {...row} />
        </Touchable>
        {member.status === 'current' && (
          <EntryList activity={activity} isFetchEnabled={isFetchEnabled} />
        )}
      </Card>
      <FeedFailureCard
        feed={{ retry: feed.retry, sources: member.status === 'current' ? feed.sources : [] }}
        memberResources={[{ name: 'details', state: memberState }]}
      />
    </>
  );
}
