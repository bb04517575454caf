import type { InterestCategory } from '@/model/member/interest';
import { defineProfileResource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function useInterests(
  memberId: number,
  options?: ResourceOptions,
): ResourceState<InterestCategory[]> {
  return useResource(
    defineProfileResource(memberId, 'register', (api, signal) =>
      api.getInterests(memberId, signal),
    ),
    options,
  );
}
