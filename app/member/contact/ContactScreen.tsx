import type { ReactNode } from 'react';

import { ExternalLink } from '@/components/primitives/ExternalLink';
import { ProfileList } from '@/components/profile/ProfileList';
import { useProfile } from '@/components/profile/useProfile';
import { MessageCard } from '@/components/states/MessageCard';
import { Skeleton } from '@/components/states/Skeleton';
import { TabStatus } from '@/member/TabStatus';
import { getMemberPageUrl } from '@/model/recordUrls';
import { useContactDetails } from '@/queries/useContactDetails';
import { ContactSections } from './ContactSections';

export function ContactScreen(): ReactNode {
  const { member } = useProfile();
  const isCurrent = member.status === 'current';
  const state = useContactDetails(member.id, { isFetchEnabled: isCurrent });
  const sourceLink = (
    <ExternalLink label="View original record" url={getMemberPageUrl(member.id, 'contact')} />
  );

  return (
    <ProfileList
      data={[]}
      renderItem={null}
      fetchedAt={isCurrent ? state.fetchedAt : null}
      onRefresh={isCurrent ? state.refetch : undefined}
      header={
        isCurrent ? (
          <>
            <TabStatus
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
