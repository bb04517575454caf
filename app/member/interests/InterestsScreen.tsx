import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/primitives/Button';
import { ChipBar } from '@/components/primitives/ChipGroup';
import { ExternalLink } from '@/components/primitives/ExternalLink';
import { Note } from '@/components/primitives/Note';
import { Stack } from '@/components/primitives/Stack';
import { TextField } from '@/components/primitives/TextField';
import { ProfileList } from '@/components/profile/ProfileList';
import { useProfile } from '@/components/profile/useProfile';
import { MessageCard } from '@/components/states/MessageCard';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { TabStatus } from '@/member/TabStatus';
import type { Member } from '@/model/member/member';
import { getMemberPageUrl } from '@/model/recordUrls';
import { formatCount } from '@/model/text/formatText';
import { NOTHING_RECORDED } from '@/model/text/messages';
import { MAX_SEARCH_LENGTH } from '@/model/text/searchText';
import { useInterests } from '@/queries/useInterests';
import { useMemberRecheck } from '@/queries/useMember';
import { useAnnouncement } from '@/services/useAnnouncement';
import { SPACING } from '@/theme/metrics';
import { ALL_CATEGORIES } from './categoryOptions';
import { InterestRowView } from './InterestRowView';
import { useInterestFilter } from './useInterestFilter';

const SEARCH_LABEL = 'Find a payer, donor or place';
const REGISTER_NOTE =
  'From the Register of Members’ Financial Interests. Past entries leave it after about a year.';
const PAST_REGISTERS_URL =
  'https://www.parliament.uk/mps-lords-and-offices/standards-and-financial-interests/parliamentary-commissioner-for-standards/registers-of-interests/register-of-members-financial-interests/';

function RegisterLink({ member }: { member: Member }): ReactNode {
  return (
    <ExternalLink
      label="View the register"
      url={getMemberPageUrl(member.id, 'registeredinterests')}
    />
  );
}

/** The source answers with an empty list for anyone who has left, whatever they declared. */
function FormerMemberInterests({ member }: { member: Member }): ReactNode {
  const detail = member.peerSince
    ? 'The Lords keep their own register of interests.'
    : `What ${member.displayName} declared as an MP is in its past editions, on Parliament’s website.`;
  return (
    <ProfileList
      data={[]}
      renderItem={null}
      fetchedAt={null}
      header={
        <MessageCard
          icon="briefcase-outline"
          title="The register lists sitting MPs only."
          detail={detail}
        >
          {member.peerSince ? (
            <RegisterLink member={member} />
          ) : (
            <ExternalLink label="View past editions" url={PAST_REGISTERS_URL} />
          )}
        </MessageCard>
      }
    />
  );
}

/** The register is also empty for an MP who has left since their record was fetched. */
function EmptyRegister({ member, fetchedAt }: { member: Member; fetchedAt: number }): ReactNode {
  const recheck = useMemberRecheck(member, fetchedAt);
  if (recheck)
    return (
      <ResourceStatus
        state={recheck}
        subject="Interests"
        skeleton={<Skeleton label="Loading interests" />}
      />
    );
  return (
    <MessageCard icon="briefcase-outline" title={NOTHING_RECORDED}>
      <RegisterLink member={member} />
    </MessageCard>
  );
}

function SittingMemberInterests({ member }: { member: Member }): ReactNode {
  const state = useInterests(member.id);
  const filter = useInterestFilter(state.data);
  const [isSearchFocused, setIsSearchFocused] = useState(false);
  const { searchText, selectedCategory, matchCount, totalMatchCount } = filter;
  const hasEntries = !!state.data?.length;
  useAnnouncement(searchText.trim() ? formatCount(matchCount, 'entry', 'entries') : null);

  function renderEmptyState(): ReactNode {
    if (!hasEntries) return <EmptyRegister member={member} fetchedAt={state.fetchedAt ?? 0} />;
    if (totalMatchCount > 0) {
      return (
        <MessageCard icon="search-outline" title="No entry in this category has those words.">
          <Button
            variant="tinted"
            label={`Show ${formatCount(totalMatchCount, 'match', 'matches')} in other categories`}
            onPress={() => filter.selectCategory(ALL_CATEGORIES)}
          />
        </MessageCard>
      );
    }
    return (
      <MessageCard icon="search-outline" title="No entry has those words." detail={REGISTER_NOTE}>
        <Button
          variant="tinted"
          label="Clear the search"
          onPress={() => filter.setSearchText('')}
        />
      </MessageCard>
    );
  }

  return (
    <ProfileList
      data={filter.rows}
      keyExtractor={({ id }) => id}
      getItemType={({ type }) => type}
      renderItem={({ item }) => (
        <InterestRowView row={item} onExpandedChange={filter.setIsExpanded} />
      )}
      fetchedAt={state.fetchedAt}
      onRefresh={state.refetch}
      filterKey={`${selectedCategory}/${searchText}`}
      isToolbarFocused={isSearchFocused}
      toolbar={
        hasEntries && (
          <Stack gap="xs" style={styles.toolbar}>
            <TextField
              icon="search-outline"
              label={SEARCH_LABEL}
              placeholder={SEARCH_LABEL}
              maxLength={MAX_SEARCH_LENGTH}
              value={searchText}
              onChangeText={filter.setSearchText}
              onFocus={() => setIsSearchFocused(true)}
              onBlur={() => setIsSearchFocused(false)}
            />
            <ChipBar
              options={filter.categoryOptions}
              selectedValue={selectedCategory}
              onSelect={filter.selectCategory}
            />
          </Stack>
        )
      }
      header={
        <TabStatus
          state={state}
          subject="Interests"
          skeleton={<Skeleton label="Loading interests" />}
        />
      }
      footer={state.data && (matchCount > 0 ? <Note text={REGISTER_NOTE} /> : renderEmptyState())}
    />
  );
}

export function InterestsScreen(): ReactNode {
  const { member } = useProfile();
  return member.status === 'current' ? (
    <SittingMemberInterests member={member} />
  ) : (
    <FormerMemberInterests member={member} />
  );
}

const styles = StyleSheet.create({ toolbar: { paddingTop: SPACING.xs } });
