import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { ActivityScreen } from '@/activity/screens/ActivityScreen';
import { Banner } from '@/components/primitives/Note';
import { ProfileContext } from '@/components/profile/useProfile';
import { ResourceStatus } from '@/components/states/ResourceStatus';
import { ContactScreen } from '@/member/contact/ContactScreen';
import { InterestsScreen } from '@/member/interests/InterestsScreen';
import { RolesScreen } from '@/member/roles/RolesScreen';
import type { Member } from '@/model/member/member';
import { useHasFirstActivity } from '@/queries/feed/useHasFirstActivity';
import { useContactDetails } from '@/queries/useContactDetails';
import { useInterests } from '@/queries/useInterests';
import type { ResourceState } from '@/queries/useResource';
import { useRoles } from '@/queries/useRoles';
import { useAppNavigation } from '@/services/useAppNavigation';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { ProfileTabBar } from './ProfileTabBar';

const Tabs = createBottomTabNavigator();

/** Loads the other tabs, so that a profile that has been viewed is whole offline. */
function useTabPrefetch({ id }: Member, isEnabled: boolean): void {
  useRoles(id, { isFetchEnabled: isEnabled });
  useInterests(id, { isFetchEnabled: isEnabled });
  useContactDetails(id, { isFetchEnabled: isEnabled });
}

interface Props {
  member: Member;
  memberState: ResourceState<Member | null>;
  vacantSeatName: string | undefined;
}

export function ProfileTabs({ member, memberState, vacantSeatName }: Props): ReactNode {
  const navigation = useAppNavigation();
  const [isHeaderVisible, setIsHeaderVisible] = useState(true);
  const hasFirstActivity = useHasFirstActivity(member);
  useTabPrefetch(member, hasFirstActivity);

  useLayoutEffect(() => {
    navigation.setOptions({
      title: isHeaderVisible ? '' : member.displayName,
      headerRight: () => <ProfileActions member={member} />,
    });
  }, [isHeaderVisible, member, navigation]);

  const profileHeader = (
    <>
      {vacantSeatName && member.status === 'former' && (
        <Banner text={`The seat of ${vacantSeatName} is vacant. This is its last member.`} />
      )}
      <ProfileHeader member={member} />
      <ResourceStatus state={memberState} subject="This MP’s details" />
    </>
  );
  const refetchMember = memberState.refetch;

  return (
    <ProfileContext
      value={{ member, hasFirstActivity, profileHeader, refetchMember, setIsHeaderVisible }}
    >
      <Tabs.Navigator
        tabBar={(tabBarProps) => <ProfileTabBar {...tabBarProps} />}
        screenOptions={{ headerShown: false }}
        // The navigation bar's Back button and Android's both leave the profile.
        backBehavior="none"
      >
        <Tabs.Screen name="Activity" component={ActivityScreen} />
        <Tabs.Screen
          name="Roles"
          component={RolesScreen}
          options={{ title: 'Roles & Committees' }}
        />
        <Tabs.Screen name="Interests" component={InterestsScreen} />
        <Tabs.Screen name="Contact" component={ContactScreen} />
      </Tabs.Navigator>
    </ProfileContext>
  );
}
