import { createContext, type ReactNode } from 'react';

import type { Member } from '@/model/member/member';
import type { ResourceState } from '@/queries/useResource';
import { useRequiredContext } from '@/services/useRequiredContext';

/** What the profile's tabs share. */
export interface Profile {
  member: Member;
  memberState: ResourceState<unknown>;
  /** Requests that the first activity does not need wait for this. */
  hasFirstActivity: boolean;
  /** The content that every tab starts with. */
  profileHeader: ReactNode;
  setIsHeaderVisible: (isVisible: boolean) => void;
}

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}
