import type { BillDetail } from '@/model/activity/bill';
import { defineDetailResource } from './resource';
import { type ResourceState, useResource } from './useResource';

export function useBillDetail(billId: number): ResourceState<BillDetail> {
  return useResource(
    defineDetailResource(`bill/${billId}`, (api, signal) => api.getBillDetail(billId, signal)),
  );
}
