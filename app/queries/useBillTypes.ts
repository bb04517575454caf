import type { BillType } from '@/model/activity/bill';
import { PROFILE_TTL_HOURS } from './lifetimes';
import { type ResourceState, useResource } from './useResource';

export function useBillTypes(): ResourceState<BillType[]> {
  return useResource({
    key: 'billTypes',
    ttlHours: PROFILE_TTL_HOURS,
    fetchData: (api, signal) => api.getBillTypes(signal),
  });
}
