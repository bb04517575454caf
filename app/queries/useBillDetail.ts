import type { BillDetail } from '@/model/activity/bill';
import { defineDetailResource, type Resource } from './resource';
import { type ResourceState, useResource } from './useResource';

export function defineBillDetail(billId: number): Resource<BillDetail> {
  return defineDetailResource(`bill/${billId}`, (api, signal) => api.getBillDetail(billId, signal));
}

export function useBillDetail(billId: number): ResourceState<BillDetail> {
  return useResource(defineBillDetail(billId));
}
