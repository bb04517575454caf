import type { ServicePeriod } from '@/model/member/member';
import { defineProfileResource, type Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function defineServicePeriods(memberId: number): Resource<ServicePeriod[]> {
  return defineProfileResource(memberId, 'service', (api, signal) =>
    api.getServicePeriods(memberId, signal),
  );
}

export function useServicePeriods(
  memberId: number,
  options?: ResourceOptions,
): ResourceState<ServicePeriod[]> {
  return useResource(defineServicePeriods(memberId), options);
}
