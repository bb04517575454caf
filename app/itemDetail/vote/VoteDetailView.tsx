import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ExplainedText } from '@/components/glossary/ExplainedText';
import { ChipBar } from '@/components/primitives/ChipGroup';
import { ListScreen } from '@/components/primitives/ListScreen';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Stack } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { ItemHeading } from '@/itemDetail/ItemHeading';
import { getVoterNote } from '@/model/activity/nonVoting';
import type { VoteItem } from '@/model/activity/vote';
import type { Voter } from '@/model/activity/voter';
import { formatLongDate } from '@/model/dates/formatDate';
import { joinDetails } from '@/model/text/formatText';
import { MAX_SEARCH_LENGTH } from '@/model/text/searchText';
import { useVoters } from '@/queries/useVoters';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useBookmarks } from '@/store/bookmarkStore';
import { useMyMp } from '@/store/myMpStore';
import { SPACING } from '@/theme/metrics';
import { HansardResult } from './HansardResult';
import { PartyBreakdown } from './PartyBreakdown';
import { SubjectSection } from './SubjectSection';
import { useVoterFilter } from './useVoterFilter';
import { VoteLinks } from './VoteLinks';
import { VoteResultCard } from './VoteResultCard';
import { VoterRow } from './VoterRow';
import { selectPinnedVoters } from './voters';

export function VoteDetailView(props: ItemDetailProps<VoteItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt, patterns } = props;
  const listRef = useRef<FlashListRef<Voter>>(null);
  const filterHeight = useRef(0);
  const myMpId = useMyMp().myMp?.member.id;
  const bookmarkIds = useBookmarks().members.map(({ id }) => id);
  const votersState = useVoters(item.divisionId);
  // `item` is the one source of the member's own vote, so the header and the list never disagree.
  const voters = (votersState.data ?? []).map((voter) =>
    voter.memberId === member.id ? { ...voter, vote: item.memberVote } : voter,
  );
  const pins = selectPinnedVoters(voters, myMpId, bookmarkIds);
  const filter = useVoterFilter(
    item,
    voters,
    pins.map(({ voter }) => voter),
  );
  useAnnouncement(filter.group ? null : filter.note);
  const division = item.divisionNumber !== null && `Division ${item.divisionNumber}`;

  /** Leaves room for the matches between the field and the keyboard. */
  function scrollFilterToTop(): void {
    const list = listRef.current;
    const offset = list ? list.getFirstItemOffset() - filterHeight.current - SPACING.lg : 0;
    list?.scrollToOffset({ offset, animated: false });
  }

  return (
    <ListScreen
      ref={listRef}
      data={filter.listedVoters}
      keyExtractor={(voter) => String(voter.memberId)}
      renderItem={({ item: voter }) => (
        <View style={styles.voter}>
          <VoterRow voter={voter} note={getVoterNote(item, voter)} />
        </View>
      )}
      header={
        <>
          <OfflineBanner fetchedAt={votersState.fetchedAt ?? fetchedAt} />
          <ItemHeading
            item={item}
            patterns={patterns}
            details={joinDetails([formatLongDate(item.date), division])}
          />
          <VoteResultCard item={item} member={member} />
          <SubjectSection item={item} />
          <HansardResult item={item} />
          <VoteLinks item={item} member={member} />
          <PartyBreakdown voters={voters} officialCounts={item} />
          <SectionHeading title="How every MP voted" />
          <ResourceStatus
            state={votersState}
            subject="The list of MPs"
            offlineTitle="Connect to the internet to see how every MP voted."
            skeleton={<Skeleton label="Loading how every MP voted" squareSize={44} />}
          />
          {pins.map(({ voter, label }) => (
            <VoterRow
              key={voter.memberId}
              voter={voter}
              pinLabel={label}
              note={getVoterNote(item, voter)}
            />
          ))}
          {votersState.data && (
            <Stack
              gap="sm"
              onLayout={({ nativeEvent }) => {
                filterHeight.current = nativeEvent.layout.height;
              }}
            >
              <TextField
                label="Find an MP in this vote"
                placeholder="Name or constituency"
                icon="search-outline"
                maxLength={MAX_SEARCH_LENGTH}
                value={filter.nameText}
                onChangeText={filter.setNameText}
                onFocus={scrollFilterToTop}
              />
              <ChipBar
                options={filter.groupOptions}
                selectedValue={filter.group}
                onSelect={filter.setGroup}
              />
              {filter.note && (
                <ExplainedText icon="information-circle-outline" text={filter.note} />
              )}
            </Stack>
          )}
        </>
      }
      footer={!isUnlocked && <UnlockBanner title="See votes back to 2016" />}
    />
  );
}

const styles = StyleSheet.create({ voter: { paddingBottom: SPACING.sm } });
