import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { DebateScreen } from '@/debate/DebateScreen';
import { HomeScreen } from '@/home/screens/HomeScreen';
import { ResultsScreen } from '@/home/screens/ResultsScreen';
import { BillScreen } from '@/itemDetail/bill/BillScreen';
import { ItemDetailScreen } from '@/itemDetail/ItemDetailScreen';
import { TYPE_LABELS } from '@/model/activity/activityLabels';
import type { RootStackParams } from '@/model/routes';
import { ProfileScreen } from '@/profile/ProfileScreen';
import { RecordSearchScreen } from '@/recordSearch/screens/RecordSearchScreen';
import { useIsMotionReduced } from '@/services/useIsMotionReduced';
import { LEGAL_DOCUMENTS } from '@/settings/legalDocuments';
import { LegalScreen } from '@/settings/screens/LegalScreen';
import { SettingsScreen } from '@/settings/screens/SettingsScreen';
import { SummaryItemsScreen } from '@/summary/screens/SummaryItemsScreen';
import { SummaryScreen } from '@/summary/screens/SummaryScreen';
import { useTheme } from '@/theme/theme';
import { UpgradeScreen } from '@/upgrade/screens/UpgradeScreen';
import { KeyboardAvoidingScreen } from './KeyboardAvoidingScreen';
import { LINKING } from './linking';

const Root = createNativeStackNavigator<RootStackParams>();

interface Props {
  /** False after a rendering error, which the link that launched the app could cause again. */
  opensLaunchLink: boolean;
  onReady: () => void;
}

export function RootNavigator({ opensLaunchLink, onReady }: Props): ReactNode {
  const { isDark, colors } = useTheme();
  const isMotionReduced = useIsMotionReduced();
  const navigationTheme = {
    dark: isDark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.brand,
      background: colors.screenBackground,
      card: colors.screenBackground,
      text: colors.textPrimary,
      border: colors.divider,
      notification: colors.negative,
    },
  };

  return (
    <NavigationContainer
      linking={opensLaunchLink ? LINKING : { ...LINKING, getInitialURL: () => null }}
      theme={navigationTheme}
      onReady={onReady}
    >
      <Root.Navigator
        screenLayout={({ children }) => <KeyboardAvoidingScreen>{children}</KeyboardAvoidingScreen>}
        screenOptions={{
          animation: isMotionReduced ? 'fade' : 'default',
          headerBackButtonDisplayMode: 'minimal',
          headerShadowVisible: false,
          headerTintColor: colors.brand,
          headerTitleStyle: { color: colors.textPrimary, fontFamily: 'System', fontWeight: '600' },
        }}
      >
        <Root.Screen name="Home" component={HomeScreen} options={{ headerShown: false }} />
        <Root.Screen name="Results" component={ResultsScreen} />
        <Root.Screen name="Profile" component={ProfileScreen} options={{ title: '' }} />
        <Root.Screen
          name="ItemDetail"
          component={ItemDetailScreen}
          options={({ route }) => ({ title: TYPE_LABELS[route.params.item.type].singular })}
        />
        <Root.Screen
          name="RecordSearch"
          component={RecordSearchScreen}
          options={({ route }) => ({ title: `Search ${route.params.member.displayName}’s record` })}
        />
        <Root.Screen name="Debate" component={DebateScreen} />
        <Root.Screen
          name="Bill"
          component={BillScreen}
          options={{ title: TYPE_LABELS.bill.singular }}
        />
        <Root.Screen name="Summary" component={SummaryScreen} />
        <Root.Screen
          name="SummaryItems"
          component={SummaryItemsScreen}
          options={{ title: 'Summary' }}
        />
        <Root.Screen name="Upgrade" component={UpgradeScreen} />
        <Root.Screen name="Settings" component={SettingsScreen} />
        <Root.Screen
          name="Legal"
          component={LegalScreen}
          options={({ route }) => ({ title: LEGAL_DOCUMENTS[route.params.document].title })}
        />
      </Root.Navigator>
    </NavigationContainer>
  );
}
