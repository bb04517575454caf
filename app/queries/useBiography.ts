import type { MemberBiography } from '@/model/member/profile';
import { PROFILE_TTL_HOURS } from './lifetimes';
import { defineProfileResource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function useBiography(
  memberId: number,
  options?: ResourceOptions,
): ResourceState<MemberBiography> {
  return useResource<MemberBiography>(
    {
      ...defineProfileResource(memberId, 'biography', (api, signal) =>
        api.getBiography(memberId, signal),
      ),
      // A copy without the career is incomplete at any age.
      ttlHours: ({ career }) => (career ? PROFILE_TTL_HOURS : 0),
    },
    options,
  );
}
