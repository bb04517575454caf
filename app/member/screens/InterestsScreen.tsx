import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ExternalLink } from '../../components/ExternalLink';
import { MessageCard } from '../../components/MessageCard';
import { Note } from '../../components/Note';
import { ProfileList } from '../../components/ProfileList';
import { ResourceStatus } from '../../components/ResourceStatus';
import { SectionHeading } from '../../components/SectionHeading';
import { Skeleton } from '../../components/Skeleton';
import { useProfile } from '../../hooks/useProfile';
import { useResource } from '../../hooks/useResource';
import { NOTHING_RECORDED } from '../../model/messages';
import { getMemberPageUrl } from '../../model/recordUrls';
import { layoutStyles } from '../../theme/layoutStyles';
import { EmptyGroupCard } from '../components/EmptyGroupCard';
import { InterestEntry } from '../components/InterestEntry';
import { createInterestRows } from '../interestRows';

const REGISTER_NOTE = 'In the register’s own words. Past entries leave it after about a year.';

export function InterestsScreen(): ReactNode {
  const { member } = useProfile();
  // For a peer, the source returns the Lords register.
  const isPeer = member.peerSince !== null;
  const state = useResource((resources) => resources.interests(member.id), !isPeer);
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
