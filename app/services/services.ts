import type { ParliamentApi } from '@/api/parliamentApi';
import type { Billing } from '@/billing/billing';
import type { KeyValueStorage } from './keyValueStorage';

export interface Connectivity {
  getIsOnline(): Promise<boolean>;
  /** Returns a function that unsubscribes. */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}

/** The boundaries that an entry point hands to `App`. */
export interface Services {
  parliamentApi: ParliamentApi;
  billing: Billing;
  connectivity: Connectivity;
  storage: KeyValueStorage;
}
