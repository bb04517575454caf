import type { ReactNode } from 'react';

import { ExternalLink } from '../../components/ExternalLink';
import { MessageCard } from '../../components/MessageCard';
import { ProfileList } from '../../components/ProfileList';
import { ResourceStatus } from '../../components/ResourceStatus';
import { Skeleton } from '../../components/Skeleton';
import { useProfile } from '../../hooks/useProfile';
import { useResource } from '../../hooks/useResource';
import { getMemberPageUrl } from '../../model/recordUrls';
import { ContactSections } from '../components/ContactSections';

export function ContactScreen(): ReactNode {
  const { member } = useProfile();
  const isCurrent = member.status === 'current';
  const state = useResource((resources) => resources.contactDetails(member.id), isCurrent);
  const sourceLink = (
    <ExternalLink label="View original record" url={getMemberPageUrl(member.id, 'contact')} />
  );

  return (
    <ProfileList
      data={[]}
      renderItem={null}
      fetchedAt={state.fetchedAt}
      onRefresh={state.refetch}
      header={
        isCurrent ? (
          <>
            <ResourceStatus
              state={state}
              subject="Contact details"
              skeleton={<Skeleton label="Loading contact details" squareSize={36} />}
            />
            {state.data && <ContactSections member={member} details={state.data} />}
            {state.data && sourceLink}
          </>
        ) : (
          <MessageCard
            icon="mail-outline"
            title={`${member.displayName} is no longer an MP.`}
            detail="Contact details from their time in the Commons are not shown, because they may be out of date."
          >
            {sourceLink}
          </MessageCard>
        )
      }
    />
  );
}
