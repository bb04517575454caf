import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { findMatches, type LookupOutcome } from '@/home/lookup/findMatches';
import { isAnswerFresh, isAnswerValid } from '@/home/lookup/savedAnswer';
import {
  countMatches,
  getCertainMatch,
  getLookupId,
  type Lookup,
  type SavedLookup,
} from '@/model/member/lookup';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { readResource } from '@/queries/resource';
import { useLookupApi } from '@/queries/useLookupApi';
import { defineMember } from '@/queries/useMember';
import { useOpenMember } from '@/queries/useOpenMember';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useRecentLookups } from '@/store/recentLookupStore';

/** The control that started a lookup, beside which its progress and failure are shown. */
export type LookupOrigin = 'form' | 'myMp' | 'recent';

export type LookupState = { lookup: Lookup; origin: LookupOrigin } & (
  { status: 'loading' | 'offline' | 'tooMany' } | { status: 'failed'; error: Error | null }
);

export interface LookupControls {
  /** Null while no lookup is in progress or has failed. */
  state: LookupState | null;
  /** Asks Parliament, then opens the certain match or the list of results. */
  runLookup: (lookup: Lookup, origin: LookupOrigin) => void;
  /** Opens the saved answer without a request while it is fresh. */
  repeatLookup: (lookup: SavedLookup) => void;
  cancelLookup: () => void;
}

/** Calls `onFormAnswered` when a lookup from the form has found what was typed. */
export function useLookup(onFormAnswered: () => void): LookupControls {
  const runtime = useQueryRuntime();
  const api = useLookupApi();
  const { lookups, addLookup } = useRecentLookups();
  const navigation = useAppNavigation();
  const openMember = useOpenMember();
  const [state, setState] = useState<LookupState | null>(null);
  const activeRequest = useRef<AbortController>(null);

  // An answer that arrives after the user has moved on must not navigate.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        activeRequest.current?.abort();
        setState(null);
      }),
    [navigation],
  );

  function cancelLookup(): void {
    activeRequest.current?.abort();
    setState(null);
  }

  function findSavedLookup(lookup: Lookup): SavedLookup | undefined {
    return lookups.find(({ id }) => id === getLookupId(lookup));
  }

  /** Returns false if there is no answer to open. */
  function openSavedAnswer(lookup: SavedLookup | undefined): boolean {
    if (!lookup?.memberId) return false;
    const member = readResource(runtime, defineMember(lookup.memberId));
    if (!member || !isAnswerValid(lookup, member)) return false;
    cancelLookup();
    openMember(member, lookup.vacantSeatName);
    return true;
  }

  function showResult(lookup: Lookup, origin: LookupOrigin, result: LookupOutcome): void {
    if (result === 'tooMany') return setState({ lookup, origin, status: 'tooMany' });
    setState(null);
    const match = getCertainMatch(result);
    if (countMatches(result) > 0 || findSavedLookup(lookup)) addLookup(lookup, match);
    if (origin === 'form' && result.exactMatches.length + result.posts.length > 0) onFormAnswered();
    if (match?.member) openMember(match.member, match.vacantSeatName);
    else navigation.navigate('Results', { lookup, result });
  }

  function showFailure(lookup: Lookup, origin: LookupOrigin, error: unknown): void {
    if (onlineManager.isOnline()) {
      setState({ lookup, origin, status: 'failed', error: error instanceof Error ? error : null });
    } else if (!openSavedAnswer(findSavedLookup(lookup))) {
      setState({ lookup, origin, status: 'offline' });
    }
  }

  function runLookup(lookup: Lookup, origin: LookupOrigin): void {
    activeRequest.current?.abort();
    activeRequest.current = new AbortController();
    const { signal } = activeRequest.current;
    setState({ lookup, origin, status: 'loading' });
    findMatches(lookup, { api, signal }).then(
      (result) => {
        if (!signal.aborted) showResult(lookup, origin, result);
      },
      (error: unknown) => {
        if (!signal.aborted) showFailure(lookup, origin, error);
      },
    );
  }

  function repeatLookup(lookup: SavedLookup): void {
    const isOpened = isAnswerFresh(lookup, Date.now()) && openSavedAnswer(lookup);
    if (!isOpened) runLookup(lookup, 'recent');
  }

  return { state, runLookup, repeatLookup, cancelLookup };
}
