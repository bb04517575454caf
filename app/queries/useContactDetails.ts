import type { ContactDetails } from '@/model/member/profile';
import { defineProfileResource, type Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

export function defineContactDetails(memberId: number): Resource<ContactDetails> {
  return defineProfileResource(memberId, 'contact', (api, signal) =>
    api.getContactDetails(memberId, signal),
  );
}

export function useContactDetails(
  memberId: number,
  options?: ResourceOptions,
): ResourceState<ContactDetails> {
  return useResource(defineContactDetails(memberId), options);
}
