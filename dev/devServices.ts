import { createParliamentApi } from '@/api/createParliamentApi';
import { addCalendarDays, getToday } from '@/model/dates/calendarDate';
import { deviceConnectivity } from '@/services/deviceConnectivity';
import type { Services } from '@/services/services';
import { createFakeBilling } from '../test/fakes/billing/createFakeBilling';
import { createFakeConnectivity } from '../test/fakes/createFakeConnectivity';
import { buildDivision, buildSpeech } from '../test/fakes/parliament/builders';
import {
  type Condition,
  createFakeParliament,
} from '../test/fakes/parliament/createFakeParliament';
import type { Dataset } from '../test/fakes/parliament/dataset';
import { createPrefixedStorage } from './prefixedStorage';

export type DataSource = 'sample' | 'live';

const RECESS_DAY_COUNT = 20;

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

async function removeStoredRows(dataSource: DataSource, keyPrefix: string): Promise<void> {
  const { storage } = createDevServices(dataSource);
  const keys = await storage.getAllKeys();
  await storage.multiRemove(keys.filter((key) => key.startsWith(keyPrefix)));
}

const SAMPLE_EVENTS = {
  publish({ divisions, speeches }: Dataset) {
    divisions.push(buildDivision());
    speeches.push(buildSpeech());
  },
  recess(dataset: Dataset) {
    const lastSittingDate = addCalendarDays(getToday(), -RECESS_DAY_COUNT);
    dataset.divisions = dataset.divisions.filter(({ date }) => date <= lastSittingDate);
    dataset.speeches = dataset.speeches.filter(({ date }) => date <= lastSittingDate);
    dataset.lastSittingDate = lastSittingDate;
  },
};

/** Changes the sample record, and clears the cache so that the next launch shows the change. */
export function applySampleEvent(event: keyof typeof SAMPLE_EVENTS): Promise<void> {
  SAMPLE_EVENTS[event](parliament.dataset);
  return removeStoredRows('sample', 'cache/');
}

/** Deletes what the app stored. The store account keeps its purchases. */
export async function simulateReinstall(dataSource: DataSource): Promise<void> {
  testStore.simulateReinstall();
  await removeStoredRows(dataSource, '');
}
