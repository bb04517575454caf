import type { Role } from '@/model/member/profile';
import { useBiography } from './useBiography';
import type { ResourceOptions, ResourceState } from './useResource';

export function useRoles(memberId: number, options?: ResourceOptions): ResourceState<Role[]> {
  const state = useBiography(memberId, options);
  return { ...state, data: state.data?.roles };
}
