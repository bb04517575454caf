import { createContext, type ReactNode } from 'react';

import type { Member } from '@/model/member/member';
import { useRequiredContext } from '@/services/useRequiredContext';

/** What the profile's tabs share. */
export interface Profile {
  member: Member;
  /** Requests that the first activity does not need wait for this. */
  hasFirstActivity: boolean;
  /** The content that every tab starts with. */
  profileHeader: ReactNode;
  refetchMember: () => Promise<unknown>;
  setIsHeaderVisible: (isVisible: boolean) => void;
}

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
