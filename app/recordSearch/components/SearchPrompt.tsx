import type { ReactNode } from 'react';

import { ScrollScreen } from '@/components/primitives/ScrollScreen';
import { MessageCard } from '@/components/states/MessageCard';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import type { Member } from '@/model/member/member';
import { LOCKED_TYPES, type SearchFilter } from '@/recordSearch/searchSection';
import { useAccess } from '@/store/useAccess';
import { LockedSearch } from './LockedSearch';

const PROMPTS: Record<SearchFilter, { title: string; detail: string }> = {
  all: {
    title: 'Search votes, speeches and written questions.',
    detail: 'Try a topic, or the name that people use for a bill.',
  },
  vote: {
    title: 'Search the titles of votes.',
    detail: 'Try words from a title, in any order, or the name that people use for a bill.',
  },
  speech: {
    title: 'Search what was said in the Commons.',
    detail: 'A speech matches when it has all of your words.',
  },
  question: {
    title: 'Search written questions and their answers.',
    detail: 'A question or answer matches when it has your exact phrase.',
  },
};

/** Says what `filter` searches, before anything is searched for. */
export function SearchPrompt({
  member,
  filter,
}: {
  member: Member;
  filter: SearchFilter;
}): ReactNode {
  const { isUnlocked } = useAccess();
  if (!isUnlocked && LOCKED_TYPES.some((type) => type === filter)) {
    return <LockedSearch member={member} />;
  }
  return (
    <ScrollScreen>
      <MessageCard icon="search-outline" {...PROMPTS[isUnlocked ? filter : 'vote']} />
      {!isUnlocked && filter === 'all' && (
        <UnlockBanner title="Search speeches and questions too" />
      )}
    </ScrollScreen>
  );
}
