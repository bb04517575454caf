import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipBar } from '@/components/primitives/ChipGroup';
import { ListScreen } from '@/components/primitives/ListScreen';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { Stack } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { OfflineBanner } from '@/components/states/OfflineBanner';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { GlossaryCard } from '@/itemDetail/GlossaryCard';
import type { ItemDetailProps } from '@/itemDetail/itemDetailProps';
import { MEMBER_VOTE_LABELS, OUTCOME_LABELS } from '@/model/activity/activityLabels';
import { getNonVotingNote } from '@/model/activity/nonVoting';
import type { VoteItem } from '@/model/activity/vote';
import type { Voter } from '@/model/activity/voter';
import { MAX_SEARCH_LENGTH } from '@/model/text/searchText';
import { useNonVotingNotes } from '@/queries/useNonVotingNotes';
import { useVoters } from '@/queries/useVoters';
import { useAnnouncement } from '@/services/useAnnouncement';
import { useMyMp } from '@/store/myMpStore';
import { SPACING } from '@/theme/metrics';
import { PartyBreakdown } from './PartyBreakdown';
import { useVoterFilter } from './useVoterFilter';
import { VoteResultCard } from './VoteResultCard';
import { VoterRow } from './VoterRow';

export function VoteDetailView(props: ItemDetailProps<VoteItem>): ReactNode {
  const { item, member, isUnlocked, fetchedAt } = props;
  const listRef = useRef<FlashListRef<Voter>>(null);
  const filterHeight = useRef(0);
  const myMpId = useMyMp().myMp?.member.id;
  const votersState = useVoters(item.divisionId);
  const voters = votersState.data ?? [];
  const filter = useVoterFilter(item, voters);
  const getMemberNote = useNonVotingNotes(member);
  useAnnouncement(filter.group ? null : filter.note);

  // The division's own list has the member's party and seat on that day, and is the better source.
  const memberVoter: Voter = voters.find(({ memberId }) => memberId === member.id) ?? {
    ...member,
    memberId: member.id,
    vote: item.memberVote,
  };
  const myMpVoter = voters.find(({ memberId }) => memberId === myMpId);
  const hasBothLobbyVoter = voters.some(({ vote }) => vote === 'both');

  function renderVoter(voter: Voter): ReactNode {
    const note = getNonVotingNote({ ...item, memberVote: voter.vote }, voter, undefined);
    return <VoterRow voter={voter} isMyMp={voter.memberId === myMpId} note={note} />;
  }

  /** Leaves room for the matches between the field and the keyboard. */
  function scrollFilterToTop(): void {
    const list = listRef.current;
    const offset = list ? list.getFirstItemOffset() - filterHeight.current - SPACING.lg : 0;
    list?.scrollToOffset({ offset, animated: false });
  }

  return (
    <ListScreen
      ref={listRef}
      data={filter.matchingVoters}
      keyExtractor={(voter) => String(voter.memberId)}
      renderItem={({ item: voter }) => <View style={styles.voter}>{renderVoter(voter)}</View>}
      header={
        <>
          <OfflineBanner fetchedAt={votersState.fetchedAt ?? fetchedAt} />
          <VoteResultCard item={item} />
          <VoterRow
            voter={memberVoter}
            note={getMemberNote({ ...item, memberVote: memberVoter.vote })}
          />
          <PartyBreakdown voters={voters} />
          <GlossaryCard
            texts={[
              'Division, teller',
              item.title,
              OUTCOME_LABELS[item.outcome],
              hasBothLobbyVoter ? MEMBER_VOTE_LABELS.both : null,
              MEMBER_VOTE_LABELS.notRecorded,
            ]}
          />
          <SectionHeading title="How every MP voted" />
          <ResourceStatus
            state={votersState}
            subject="The list of MPs"
            skeleton={<Skeleton label="Loading how every MP voted" squareSize={44} />}
          />
          {myMpVoter && renderVoter(myMpVoter)}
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
              {filter.note && <Note text={filter.note} />}
            </Stack>
          )}
        </>
      }
      footer={!isUnlocked && <UnlockBanner title="See votes from every year" />}
    />
  );
}

const styles = StyleSheet.create({ voter: { paddingBottom: SPACING.sm } });
