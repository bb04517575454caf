import type { Role } from '@/model/member/profile';
import { defineProfileResource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function useRoles(memberId: number, options?: ResourceOptions): ResourceState<Role[]> {
  return useResource(
    defineProfileResource(memberId, 'roles', (api, signal) => api.getRoles(memberId, signal)),
    options,
  );
}
