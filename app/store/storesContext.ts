import { createContext } from 'react';

import { useRequiredContext } from '@/services/useRequiredContext';
import type { Stores } from './stores';
import type { UserStorage } from './userStorage';

export interface UserData {
  stores: Stores;
  userStorage: UserStorage;
}

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  return useRequiredContext(UserDataContext, 'UserDataContext');
}

/** The base of the named store hooks. Screens call those. */
export function useStores(): Stores {
  return useUserData().stores;
}
