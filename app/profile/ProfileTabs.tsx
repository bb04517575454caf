import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { ActivityScreen } from '@/activity/screens/ActivityScreen';
import { ProfileContext } from '@/components/profile/useProfile';
import { ContactScreen } from '@/member/contact/ContactScreen';
import { InterestsScreen } from '@/member/interests/InterestsScreen';
import { RolesScreen } from '@/member/roles/RolesScreen';
import type { Member } from '@/model/member/member';
import { useHasFirstActivity } from '@/queries/feed/useHasFirstActivity';
import { useBiography } from '@/queries/useBiography';
import { useContactDetails } from '@/queries/useContactDetails';
import { useInterests } from '@/queries/useInterests';
import type { ResourceState } from '@/queries/useResource';
import { useAppNavigation } from '@/services/useAppNavigation';
import { FormerMemberNotice } from './FormerMemberNotice';
import { ProfileActions } from './ProfileActions';
import { ProfileHeader } from './ProfileHeader';
import { ProfileTabBar } from './ProfileTabBar';

const Tabs = createBottomTabNavigator();

/** Loads the other tabs, so that a profile that has been viewed is whole offline. */
function useTabPrefetch({ id, status }: Member, isEnabled: boolean): void {
  useBiography(id, { isFetchEnabled: isEnabled });
  // A former MP's tabs show neither of these.
  const options = { isFetchEnabled: isEnabled && status === 'current' };
  useInterests(id, options);
  useContactDetails(id, options);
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
      <ProfileHeader member={member} />
      {member.status === 'former' && (
        <FormerMemberNotice member={member} vacantSeatName={vacantSeatName} />
      )}
    </>
  );

  return (
    <ProfileContext
      value={{ member, memberState, hasFirstActivity, profileHeader, setIsHeaderVisible }}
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
