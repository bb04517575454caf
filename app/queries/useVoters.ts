import type { Voter } from '@/model/activity/voter';
import { defineDetailResource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function useVoters(divisionId: number, options?: ResourceOptions): ResourceState<Voter[]> {
  return useResource(
    defineDetailResource(`voters/${divisionId}`, (api, signal) =>
      api.getVoters(divisionId, signal),
    ),
    options,
  );
}
