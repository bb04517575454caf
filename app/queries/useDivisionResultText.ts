import type { VoteItem } from '@/model/activity/vote';
import { defineDetailResource } from './resource';
import { type ResourceState, useResource } from './useResource';

export function useDivisionResultText(item: VoteItem): ResourceState<string | null> {
  const { divisionId, divisionNumber: number, date, ayeCount, noCount } = item;
  return useResource(
    defineDetailResource(`divisionResult/${divisionId}`, (api, signal) =>
      number === null
        ? Promise.resolve(null)
        : api.getDivisionResultText({ date, number, ayeCount, noCount }, signal),
    ),
  );
}
