import { createContext } from 'react';

import type { ParliamentApi } from '@/api/parliamentApi';
import type { Billing } from '@/billing/billing';
import type { KeyValueStorage } from './keyValueStorage';
import { useRequiredContext } from './useRequiredContext';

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

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
