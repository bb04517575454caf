import type { ReactNode } from 'react';

import { FullRecordLinks } from '@/components/feed/FullRecordLinks';
import { Note } from '@/components/primitives/Note';
import { UnlockBanner } from '@/components/states/UnlockBanner';
import { getSourceLimitNotes, hasSourceLimit } from '@/model/activity/sourceLimits';
import type { Member } from '@/model/member/member';
import { getKnownPeriods } from '@/model/member/service';
import { useServicePeriods } from '@/queries/useServicePeriods';
import {
  isUnmatched,
  LOCKED_TYPES,
  type SearchFilter,
  type SearchSection,
} from '@/recordSearch/searchSection';
import { useAccess } from '@/store/useAccess';

interface Props {
  member: Member;
  filter: SearchFilter;
  sections: SearchSection[];
}

function getUnlockTitle(hasLockedMatches: boolean, hasLockedTypes: boolean): string | null {
  if (!hasLockedMatches) return hasLockedTypes ? 'Search speeches and questions too' : null;
  return hasLockedTypes
    ? 'See older votes, and search speeches and questions'
    : 'See older votes here';
}

/** Names what the search could not reach, with a free link to it and at most one offer. */
export function SearchFooter({ member, filter, sections }: Props): ReactNode {
  const { isUnlocked } = useAccess();
  const exhaustedTypes = sections
    .filter((section) =>
      isUnlocked ? section.status === 'ready' && !section.hasMore : isUnmatched(section),
    )
    .map(({ type }) => type);
  const history = useServicePeriods(member.id, {
    isFetchEnabled: hasSourceLimit(exhaustedTypes),
  }).data;

  const lockedTypes = filter === 'all' && !isUnlocked ? LOCKED_TYPES : [];
  const linkedTypes = sections
    .filter((section) => section.hasLockedMatches || isUnmatched(section))
    .map(({ type }) => type)
    .concat(lockedTypes);
  const unlockTitle = getUnlockTitle(
    sections.some(({ hasLockedMatches }) => hasLockedMatches),
    lockedTypes.length > 0,
  );

  return (
    <>
      {getSourceLimitNotes(exhaustedTypes, getKnownPeriods(member, history)).map((note) => (
        <Note key={note} text={note} />
      ))}
      {unlockTitle && <UnlockBanner title={unlockTitle} />}
      {linkedTypes.length > 0 && <FullRecordLinks memberId={member.id} types={linkedTypes} />}
    </>
  );
}
