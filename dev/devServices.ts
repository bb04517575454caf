import { createParliamentApi } from '@/api/createParliamentApi';
import { deviceConnectivity } from '@/services/deviceConnectivity';
import type { Services } from '@/services/services';
import { createFakeBilling } from '../test/fakes/billing/createFakeBilling';
import { createPrefixedStorage } from './prefixedStorage';
import { sampleConnectivity, sampleParliament } from './sampleParliament';

export type DataSource = 'sample' | 'live';

export const testStore = createFakeBilling();

/** Both sources use the test store, and each has storage of its own. */
export function createDevServices(dataSource: DataSource): Services {
  const isSample = dataSource === 'sample';
  return {
    parliamentApi: isSample ? sampleParliament.api : createParliamentApi({ fetch }),
    connectivity: isSample ? sampleConnectivity : deviceConnectivity,
    billing: testStore.billing,
    storage: createPrefixedStorage(`${dataSource}/`),
  };
}

async function removeStoredRows(dataSource: DataSource, keyPrefix: string): Promise<void> {
  const { storage } = createDevServices(dataSource);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}

export function clearSampleCache(): Promise<void> {
  return removeStoredRows('sample', 'cache/');
}

/** Deletes what the app stored. The store account keeps its purchases. */
export async function simulateReinstall(dataSource: DataSource): Promise<void> {
  testStore.simulateReinstall();
  await removeStoredRows(dataSource, '');
}
