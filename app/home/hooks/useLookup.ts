import { onlineManager } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import type { SearchResult } from '@/api/lookupApi';
import { findMatches } from '@/home/findMatches';
import {
  getLookupId,
  type Lookup,
  type LookupMatch,
  type SavedLookup,
} from '@/model/member/lookup';
import type { Member } from '@/model/member/member';
import { ALL_SEATS } from '@/queries/allSeats';
import { useQueryRuntime } from '@/queries/queryRuntime';
import { fetchResource, readResource } from '@/queries/resource';
import { defineMember } from '@/queries/useMember';
import { useOpenMember } from '@/queries/useOpenMember';
import { useAppNavigation } from '@/services/useAppNavigation';
import { useRecentLookups } from '@/store/recentLookupStore';

export type LookupState =
  | { status: 'idle' | 'loading' | 'offline' | 'tooMany' }
  | { status: 'failed'; lookup: Lookup; error: Error | null };

interface LookupControls {
  state: LookupState;
  /** Asks Parliament, then opens the only match or the list of results. */
  runLookup: (lookup: Lookup) => void;
  /** Opens the saved match without a request if they are still an MP. */
  repeatLookup: (lookup: SavedLookup) => void;
  cancelLookup: () => void;
}

export function useLookup(): LookupControls {
  const runtime = useQueryRuntime();
  const { lookups, addLookup } = useRecentLookups();
  const navigation = useAppNavigation();
  const openMember = useOpenMember();
  const [state, setState] = useState<LookupState>({ status: 'idle' });
  const activeRequest = useRef<AbortController>(null);

  // An answer that arrives after the user has moved on must not navigate.
  useEffect(
    () =>
      navigation.addListener('blur', () => {
        activeRequest.current?.abort();
        setState({ status: 'idle' });
      }),
    [navigation],
  );

  function cancelLookup(): void {
    activeRequest.current?.abort();
    setState({ status: 'idle' });
  }

  function getSavedMatch(lookup: Lookup): Member | null | undefined {
    const memberId = lookups.find(({ id }) => id === getLookupId(lookup))?.memberId;
    if (!memberId) return null;
    return readResource(runtime, defineMember(memberId));
  }

  function showResult(lookup: Lookup, matches: SearchResult<LookupMatch>): void {
    if (matches === 'tooMany') return setState({ status: 'tooMany' });
    setState({ status: 'idle' });
    const onlyMatch = matches.length === 1 ? matches[0] : undefined;
    if (matches.length > 0) {
      addLookup(lookup, onlyMatch?.member ?? null);
    }
    if (onlyMatch?.member) openMember(onlyMatch.member, onlyMatch.vacantSeatName);
    else navigation.navigate('Results', { lookup, matches });
  }

  function runLookup(lookup: Lookup): void {
    cancelLookup();
    if (!onlineManager.isOnline()) {
      const member = getSavedMatch(lookup);
      if (member) showResult(lookup, [{ member, vacantSeatName: null }]);
      else setState({ status: 'offline' });
      return;
    }

    activeRequest.current = new AbortController();
    const { signal } = activeRequest.current;
    setState({ status: 'loading' });
    runtime
      .callApi((api) =>
        findMatches(lookup, { api, getAllSeats: () => fetchResource(runtime, ALL_SEATS), signal }),
      )
      .then(
        (matches) => {
          if (!signal.aborted) showResult(lookup, matches);
        },
        (error: unknown) => {
          if (signal.aborted) return;
          setState({ status: 'failed', lookup, error: error instanceof Error ? error : null });
        },
      );
  }

  function repeatLookup(lookup: SavedLookup): void {
    const member = getSavedMatch(lookup);
    if (member?.status !== 'current') return runLookup(lookup);
    cancelLookup();
    showResult(lookup, [{ member, vacantSeatName: null }]);
  }

  return { state, runLookup, repeatLookup, cancelLookup };
}
