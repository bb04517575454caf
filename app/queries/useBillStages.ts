import type { BillStage } from '@/model/activity/bill';
import { defineDetailResource, type Resource } from './resource';
import { type ResourceState, useResource } from './useResource';

export function defineBillStages(billId: number): Resource<BillStage[]> {
  return defineDetailResource(`billStages/${billId}`, (api, signal) =>
    api.getBillStages(billId, signal),
  );
}

export function useBillStages(billId: number): ResourceState<BillStage[]> {
  return useResource(defineBillStages(billId));
}
