import { registerRootComponent } from 'expo';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from '@/App';
import type { Services } from '@/services/services';
import { layoutStyles } from '@/theme/layoutStyles';
import './browser.css';
import { installBrowserPolyfills } from './browserPolyfills';
import { ControlBar } from './ControlBar';
import { createDevServices, type DataSource } from './devServices';

interface Launch {
  /** Changing it remounts the app. */
  number: number;
  dataSource: DataSource;
  services: Services;
}

function createLaunch(dataSource: DataSource, number: number): Launch {
  return { number, dataSource, services: createDevServices(dataSource) };
}

function DevRoot(): ReactNode {
  const [launch, setLaunch] = useState(() => createLaunch('sample', 0));
  return (
    <SafeAreaProvider>
      <View style={layoutStyles.fill}>
        <App key={launch.number} services={launch.services} />
      </View>
      <ControlBar
        dataSource={launch.dataSource}
        onRelaunch={(dataSource) => setLaunch(createLaunch(dataSource, launch.number + 1))}
      />
    </SafeAreaProvider>
  );
}

installBrowserPolyfills();
registerRootComponent(DevRoot);
