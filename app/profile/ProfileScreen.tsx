import type { ReactNode } from 'react';

import { Button } from '@/components/primitives/Button';
import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { MessageCard } from '@/components/states/MessageCard';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { Skeleton } from '@/components/states/Skeleton';
import { parseMemberId } from '@/model/member/member';
import { CONNECT_TO_LOOK_UP } from '@/model/text/messages';
import { useMember } from '@/queries/useMember';
import { type ScreenProps, useAppNavigation } from '@/services/useAppNavigation';
import { PROFILE_PORTRAIT_SIZE } from './ProfileHeader';
import { ProfileTabs } from './ProfileTabs';

function MemberNotFound(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <ScrollScreen>
      <MessageCard
        icon="person-outline"
        title="This MP could not be found."
        detail="The link does not name anyone who has sat in the House of Commons."
      >
        <Button label="Search for an MP" onPress={() => navigation.popTo('Home')} />
      </MessageCard>
    </ScrollScreen>
  );
}

interface Props {
  memberId: number;
  vacantSeatName: string | undefined;
}

function MemberProfile({ memberId, vacantSeatName }: Props): ReactNode {
  const memberState = useMember(memberId);
  const member = memberState.data;
  if (member === null) return <MemberNotFound />;
  if (member) {
    return (
      <ProfileTabs member={member} memberState={memberState} vacantSeatName={vacantSeatName} />
    );
  }
  return (
    <ScrollScreen>
      <ResourceStatus
        state={memberState}
        subject="This MP"
        offlineTitle={CONNECT_TO_LOOK_UP}
        skeleton={
          <>
            <Skeleton label="Loading this MP" cardCount={1} squareSize={PROFILE_PORTRAIT_SIZE} />
            <Skeleton label="Loading activity" />
          </>
        }
      />
    </ScrollScreen>
  );
}

export function ProfileScreen({ route: { params } }: ScreenProps<'Profile'>): ReactNode {
  const memberId = parseMemberId(params.memberId ?? '');
  if (memberId === null) return <MemberNotFound />;
  return (
    <MemberProfile key={memberId} memberId={memberId} vacantSeatName={params.vacantSeatName} />
  );
}
