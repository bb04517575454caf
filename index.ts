import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createParliamentApi } from './app/api/createParliamentApi';
import { App } from './app/App';
import { createStoreBilling } from './app/billing/createStoreBilling';
import { deviceConnectivity } from './app/services/deviceConnectivity';
import type { Services } from './app/services/services';
import { storeBillingModule } from './modules/store-billing';

const services: Services = {
  parliamentApi: createParliamentApi({ fetch }),
  billing: createStoreBilling(storeBillingModule),
  connectivity: deviceConnectivity,
  storage: AsyncStorage,
};

registerRootComponent(() => createElement(App, { services }));
