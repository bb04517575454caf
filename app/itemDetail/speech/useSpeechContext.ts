import type { SpeechItem } from '@/model/activity/speech';
import type { Debate } from '@/model/debate/debate';
import { countContributions, getDebatePassages } from '@/model/debate/passages';
import type { Member } from '@/model/member/member';
import { isUnknownDebateError, useDebate } from '@/queries/useDebate';
import { createStandaloneContext, findSpeechContext, type SpeechContext } from './speechContext';

/** `unmatched` means that Hansard's present record does not hold the speech under its saved ids. */
export type ContextStatus = 'loading' | 'offline' | 'failed' | 'unmatched' | 'ready';

interface SpeechContextState extends SpeechContext {
  status: ContextStatus;
  debate: Debate | undefined;
  contributionCount: number;
  refetch: () => void;
}

/** The speech is always returned. Its neighbours follow once the debate is loaded. */
export function useSpeechContext(speech: SpeechItem, member: Member): SpeechContextState {
  const { debateId } = speech;
  const state = useDebate(debateId ?? '', { isFetchEnabled: debateId !== null });
  const passages = state.data ? getDebatePassages(state.data) : [];
  const context = findSpeechContext(passages, speech);

  function getStatus(): ContextStatus {
    if (context) return 'ready';
    if (debateId === null || isUnknownDebateError(state.error)) return 'unmatched';
    return state.status === 'ready' ? 'unmatched' : state.status;
  }

  return {
    ...(context ?? createStandaloneContext(speech, member)),
    status: getStatus(),
    debate: state.data,
    contributionCount: countContributions(passages),
    refetch: state.refetch,
  };
}
