import type { Debate } from '@/model/debate/debate';
import { getDebate } from './hansard/debates';
import type { CreateClient } from './http/client';

export interface DebateApi {
  /** `debateId` is Hansard's `DebateSectionExtId`. */
  getDebate(debateId: string, signal?: AbortSignal): Promise<Debate>;
}

export function createDebateApi(createClient: CreateClient): DebateApi {
  return { getDebate: (debateId, signal) => getDebate(createClient(signal), debateId) };
}
