import type { BillStage } from '@/model/activity/bill';
import { defineDetailResource } from './resource';
import { type ResourceState, useResource } from './useResource';

export function useBillStages(billId: number): ResourceState<BillStage[]> {
  return useResource(
    defineDetailResource(`billStages/${billId}`, (api, signal) =>
      api.getBillStages(billId, signal),
    ),
  );
}
