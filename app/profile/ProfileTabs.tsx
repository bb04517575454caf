import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import { ActivityScreen } from '@/activity/screens/ActivityScreen';
import { type Profile, ProfileContext } from '@/components/profile/useProfile';
import { ContactScreen } from '@/member/screens/ContactScreen';
import { InterestsScreen } from '@/member/screens/InterestsScreen';
import { RolesScreen } from '@/member/screens/RolesScreen';
import type { Member } from '@/model/member/member';
import { useHasFirstActivity } from '@/queries/feed/useHasFirstActivity';
import { useContactDetails } from '@/queries/useContactDetails';
import { useInterests } from '@/queries/useInterests';
import { useRoles } from '@/queries/useRoles';
import { useAppNavigation } from '@/services/useAppNavigation';
import { ProfileActions } from './ProfileActions';
import { ProfileTabBar } from './ProfileTabBar';

const Tabs = createBottomTabNavigator();

/** Loads the other tabs, so that a profile that has been viewed is whole offline. */
function useTabPrefetch({ id }: Member, isEnabled: boolean): void {
  useRoles(id, { isFetchEnabled: isEnabled });
  useInterests(id, { isFetchEnabled: isEnabled });
  useContactDetails(id, { isFetchEnabled: isEnabled });
}

export function ProfileTabs(
  props: Pick<Profile, 'member' | 'memberState' | 'vacantSeatName'>,
): ReactNode {
  const { member } = props;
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

  return (
    <ProfileContext value={{ ...props, hasFirstActivity, setIsHeaderVisible }}>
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
