import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from './components/primitives/ToastHost';
import { ErrorBoundary } from './components/states/ErrorBoundary';
import { loadRuntime, type Runtime } from './loadRuntime';
import { RootNavigator } from './navigation/RootNavigator';
import { QueryRuntimeContext } from './queries/queryRuntime';
import { useDeviceStateSync } from './queries/useDeviceStateSync';
import { type Services, ServicesContext } from './services/services';
import { UserDataContext } from './store/storesContext';
import { useUnreadableDataNotice } from './store/useUnreadableDataNotice';
import { ThemeProvider } from './theme/ThemeProvider';
import { FONT_ASSETS } from './theme/typography';
import { useEntitlementSync } from './upgrade/hooks/useEntitlementSync';

void preventAutoHideAsync();

function Screens(): ReactNode {
  useDeviceStateSync();
  useUnreadableDataNotice();
  useEntitlementSync();
  return (
    <ThemeProvider>
      <ErrorBoundary onError={hideSplashScreen}>
        {(isRestart) => <RootNavigator opensLaunchLink={!isRestart} onReady={hideSplashScreen} />}
      </ErrorBoundary>
      <ToastHost />
    </ThemeProvider>
  );
}

/** The splash screen stays up until the fonts and the stored state are ready. */
export function App({ services }: { services: Services }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ ...FONT_ASSETS, ...Ionicons.font });
  const [runtime, setRuntime] = useState<Runtime | null>(null);

  useEffect(() => {
    void loadRuntime(services).then(setRuntime);
  }, [services]);

  if (!runtime || (!areFontsLoaded && !fontError)) return null;
  return (
    <SafeAreaProvider>
      <ServicesContext value={services}>
        <UserDataContext value={runtime.userData}>
          <QueryRuntimeContext value={runtime.queryRuntime}>
            <QueryClientProvider client={runtime.queryRuntime.queryClient}>
              <Screens />
            </QueryClientProvider>
          </QueryRuntimeContext>
        </UserDataContext>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
