import { useState } from 'react';

import { NON_VOTING_MEMBERS_NOTE } from '@/model/activity/nonVoting';
import type { VoteItem } from '@/model/activity/vote';
import type { Voter } from '@/model/activity/voter';
import { createNameMatcher } from '@/model/member/nameMatching';
import { formatCount, joinSentences, joinWords } from '@/model/text/formatText';
import { selectVoters, type VoterGroup } from './voters';

export interface VoterFilter {
  groupOptions: { value: VoterGroup; label: string }[];
  /** Null while a name is typed: a name is looked for in every group. */
  group: VoterGroup | null;
  setGroup: (group: VoterGroup) => void;
  nameText: string;
  setNameText: (text: string) => void;
  /** The matches that are not already pinned above the list. */
  listedVoters: Voter[];
  note: string | null;
}

export function useVoterFilter(
  item: VoteItem,
  voters: Voter[],
  pinnedVoters: Voter[],
): VoterFilter {
  const [selectedGroup, setSelectedGroup] = useState<VoterGroup>('aye');
  const [nameText, setNameText] = useState('');
  const group = nameText.trim() === '' ? selectedGroup : null;

  const counts: Record<VoterGroup, number> = {
    aye: item.ayeCount,
    no: item.noCount,
    tellers: selectVoters(voters, 'tellers').length,
    notRecorded: selectVoters(voters, 'notRecorded').length,
  };
  const matchesName = createNameMatcher(nameText);
  const matchingVoters = group
    ? selectVoters(voters, group)
    : voters.filter((voter) => matchesName(`${voter.displayName} ${voter.constituencyName ?? ''}`));
  const pinnedMatches = matchingVoters.filter((voter) => pinnedVoters.includes(voter));

  function describeList(): string | null {
    const nameCount = matchingVoters.length;
    if (!group) return `${formatCount(nameCount, 'MP matches', 'MPs match')} that name.`;
    if (group === 'notRecorded' && nameCount > 0) return NON_VOTING_MEMBERS_NOTE;
    if (group === 'tellers' && nameCount > 0) return 'Tellers are in neither count.';
    if (nameCount === counts[group]) return nameCount === 0 ? 'No MPs are listed here.' : null;
    return `Parliament lists ${formatCount(nameCount, 'name')} here. The official count is ${counts[group]}.`;
  }

  function describePinnedMatches(): string | null {
    if (pinnedMatches.length === 0) return null;
    return `Pinned above: ${joinWords(pinnedMatches.map(({ displayName }) => displayName))}`;
  }

  return {
    groupOptions: [
      { value: 'aye', label: `Aye ${counts.aye}` },
      { value: 'no', label: `No ${counts.no}` },
      { value: 'notRecorded', label: `No vote recorded ${counts.notRecorded}` },
      { value: 'tellers', label: `Tellers ${counts.tellers}` },
    ],
    group,
    setGroup: (nextGroup) => {
      setSelectedGroup(nextGroup);
      setNameText('');
    },
    nameText,
    setNameText,
    listedVoters: matchingVoters.filter((voter) => !pinnedMatches.includes(voter)),
    note: joinSentences([describeList(), describePinnedMatches()]) || null,
  };
}
