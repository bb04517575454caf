import type { SpeechItem } from '@/model/activity/speech';
import { isSameHansardId } from '@/model/debate/debate';
import { type Contribution, createPassages, type Passage } from '@/model/debate/passages';
import type { Member } from '@/model/member/member';

/** A speech's own passages and its neighbours. */
export interface SpeechContext {
  /** The speech, then any procedural text that Hansard files in the same item. */
  passages: Passage[];
  before: Contribution | null;
  after: Contribution | null;
}

/**
 * Returns null unless `passages` holds the speech under its id and its member. Hansard replaces the
 * ids of the current day overnight, and a match on the words alone could pick another speech.
 */
export function findSpeechContext(
  passages: Passage[],
  { contributionId, memberId }: Pick<SpeechItem, 'contributionId' | 'memberId'>,
): SpeechContext | null {
  const isInItem = (passage: Passage): boolean => isSameHansardId(passage.itemId, contributionId);
  const isByOtherSpeaker = (passage: Passage): boolean =>
    passage.kind === 'contribution' && passage.speaker.memberId !== memberId;

  const startIndex = passages.findIndex(isInItem);
  const remainder = passages.slice(startIndex);
  const endOffset = remainder.findIndex(
    (passage) => !isInItem(passage) || isByOtherSpeaker(passage),
  );
  if (startIndex === -1 || endOffset === 0) return null;

  const ownPassages = endOffset === -1 ? remainder : remainder.slice(0, endOffset);
  return {
    passages: ownPassages,
    before: findNearestContribution(passages.slice(0, startIndex).reverse()),
    after: findNearestContribution(remainder.slice(ownPassages.length)),
  };
}

/** A nested debate is other business, so the search stops at its title. */
function findNearestContribution(passages: Passage[]): Contribution | null {
  const nearest = passages.find(
    (passage) =>
      passage.kind === 'contribution' || (passage.kind === 'heading' && passage.isSectionTitle),
  );
  return nearest?.kind === 'contribution' ? nearest : null;
}

/** What the speech's own text shows without its debate. A witness's answer is part of that text. */
export function createStandaloneContext(speech: SpeechItem, member: Member): SpeechContext {
  const passages = createPassages([
    {
      kind: 'text',
      id: speech.contributionId,
      tag: null,
      markup: speech.fullText ?? speech.excerpt.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
      attribution: {
        memberId: member.id,
        text: member.displayName,
        portraitUrl: member.thumbnailUrl,
      },
      column: null,
    },
  ]);
  return findSpeechContext(passages, speech) ?? { passages, before: null, after: null };
}
