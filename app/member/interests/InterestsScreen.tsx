import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExternalLink } from '@/components/primitives/ExternalLink';
import { Note } from '@/components/primitives/Note';
import { SectionHeading } from '@/components/primitives/SectionHeading';
import { ProfileList } from '@/components/profile/ProfileList';
import { useProfile } from '@/components/profile/useProfile';
import { MessageCard } from '@/components/states/MessageCard';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { EmptyGroupCard } from '@/member/EmptyGroupCard';
import { getMemberPageUrl } from '@/model/recordUrls';
import { NOTHING_RECORDED } from '@/model/text/messages';
import { useInterests } from '@/queries/useInterests';
import { layoutStyles } from '@/theme/layoutStyles';
import { InterestEntry } from './InterestEntry';
import { createInterestRows } from './interestRows';

const REGISTER_NOTE = 'In the register’s own words. Past entries leave it after about a year.';

export function InterestsScreen(): ReactNode {
  const { member } = useProfile();
  // For a peer, the source returns the Lords register.
  const isPeer = member.peerSince !== null;
  const state = useInterests(member.id, { isFetchEnabled: !isPeer });
  const rows = isPeer ? [] : createInterestRows(state.data ?? []);
  const sourceUrl = getMemberPageUrl(member.id, 'registeredinterests');
  const registerLink = <ExternalLink label="View the register" url={sourceUrl} />;

  function renderStatus(): ReactNode {
    if (isPeer) {
      return (
        <MessageCard
          icon="briefcase-outline"
          title={`${member.displayName} has joined the House of Lords.`}
          detail="The Lords keep their own register of interests."
        >
          {registerLink}
        </MessageCard>
      );
    }
    return (
      <>
        <ResourceStatus
          state={state}
          subject="Interests"
          skeleton={<Skeleton label="Loading interests" />}
        />
        {rows.length > 0 && <Note text={REGISTER_NOTE} />}
        {state.data?.length === 0 && (
          <MessageCard icon="briefcase-outline" title={NOTHING_RECORDED}>
            {registerLink}
          </MessageCard>
        )}
      </>
    );
  }

  return (
    <ProfileList
      data={rows}
      getItemType={(row) => row.type}
      renderItem={({ item: row }) =>
        row.type === 'heading' || row.type === 'empty' ? (
          <View style={layoutStyles.listItem}>
            {row.type === 'heading' ? <SectionHeading title={row.title} /> : <EmptyGroupCard />}
          </View>
        ) : (
          <InterestEntry row={row} sourceUrl={sourceUrl} />
        )
      }
      fetchedAt={state.fetchedAt}
      onRefresh={state.refetch}
      header={renderStatus()}
    />
  );
}
