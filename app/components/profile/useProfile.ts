import { createContext, use } from 'react';

import type { Member } from '@/model/member/member';
import type { ResourceState } from '@/queries/useResource';

/** What the profile's tabs share. */
export interface Profile {
  member: Member;
  memberState: ResourceState<Member | null>;
  vacantSeatName: string | undefined;
  /** Requests that the first activity does not need wait for this. */
  hasFirstActivity: boolean;
  setIsHeaderVisible: (isVisible: boolean) => void;
}

export const ProfileContext = createContext<Profile | null>(null);

export function useProfile(): Profile {
  const profile = use(ProfileContext);
  if (!profile) throw new Error('useProfile was called outside ProfileContext');
  return profile;
}
