import type { ContactDetails } from '@/model/member/profile';
import { useQueryRuntime } from './queryRuntime';
import { defineProfileResource, fetchResource, readResource, type Resource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

function defineContactDetails(memberId: number): Resource<ContactDetails> {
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

/** Returns a function that refreshes a stale copy first, and falls back on it if that fails. */
export function useContactDetailsLoader(memberId: number): () => Promise<ContactDetails> {
  const runtime = useQueryRuntime();
  const resource = defineContactDetails(memberId);
  return () =>
    fetchResource(runtime, resource).catch(
      (error: unknown) => readResource(runtime, resource) ?? Promise.reject(error),
    );
}
