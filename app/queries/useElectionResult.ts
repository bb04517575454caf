import type { Member } from '@/model/member/member';
import type { ElectionResult } from '@/model/member/profile';
import { defineProfileResource } from './resource';
import { type ResourceOptions, type ResourceState, useResource } from './useResource';

/** The last election in the seat of a sitting MP. Returns null for a former MP, without a request. */
export function useElectionResult(
  { id, status, constituencyId }: Member,
  { isFetchEnabled = true }: ResourceOptions = {},
): ResourceState<ElectionResult | null> | null {
  const seatId = status === 'current' ? constituencyId : null;
  const state = useResource(
    defineProfileResource(id, `election-${seatId}`, async (api, signal) =>
      seatId === null ? null : api.getElectionResult(seatId, signal),
    ),
    { isFetchEnabled: isFetchEnabled && seatId !== null },
  );
  return seatId === null ? null : state;
}
