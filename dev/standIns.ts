import { createParliamentApi } from '../app/api/createParliamentApi';
import { deviceConnectivity } from '../app/services/deviceConnectivity';
import type { Services } from '../app/services/services';
import { createFakeBilling } from '../test/fakes/billing/createFakeBilling';
import { createFakeConnectivity } from '../test/fakes/createFakeConnectivity';
import {
  type Condition,
  createFakeParliament,
} from '../test/fakes/parliament/createFakeParliament';
import { createPrefixedStorage } from './prefixedStorage';

export type DataSource = 'sample' | 'live';

const parliament = createFakeParliament();
const connectivity = createFakeConnectivity();
export const testStore = createFakeBilling();

/** Both sources use the test store, and each has storage of its own. */
export function createDevServices(dataSource: DataSource): Services {
  const isSample = dataSource === 'sample';
  return {
    parliamentApi: isSample ? parliament.api : createParliamentApi({ fetch }),
    connectivity: isSample ? connectivity : deviceConnectivity,
    billing: testStore.billing,
    storage: createPrefixedStorage(`${dataSource}/`),
  };
}

export function setSampleCondition(condition: Condition): void {
  parliament.setCondition(condition);
  connectivity.setIsOnline(condition !== 'offline');
}

/** Deletes what the app stored. The store account keeps its purchases. */
export async function simulateReinstall(dataSource: DataSource): Promise<void> {
  testStore.simulateReinstall();
  const { storage } = createDevServices(dataSource);
  await storage.multiRemove(await storage.getAllKeys());
}
