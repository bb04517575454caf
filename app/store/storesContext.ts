import { createContext } from 'react';

import { useRequiredContext } from '@/services/useRequiredContext';
import type { Stores } from './stores';

export const StoresContext = createContext<Stores | null>(null);

/** The base of the named store hooks. Screens call those. */
export function useStores(): Stores {
  return useRequiredContext(StoresContext, 'StoresContext');
}
