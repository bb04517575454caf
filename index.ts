import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createParliamentApi } from '@/api/createParliamentApi';
import { App } from '@/App';
import { createStoreBilling } from '@/billing/createStoreBilling';
import { deviceConnectivity } from '@/services/deviceConnectivity';
import type { Services } from '@/services/services';
import { storeBillingModule } from './modules/store-billing';

const services: Services = {
  parliamentApi: createParliamentApi({ fetch }),
  billing: createStoreBilling(storeBillingModule),
  connectivity: deviceConnectivity,
  storage: AsyncStorage,
};

registerRootComponent(() => createElement(App, { services }));
