import type { SubjectHeadline } from '@/model/subject/subjectHeadline';
import type { ActivityItem, ActivityType } from './activity';
import type { BillItem } from './bill';
import { describeBillStage } from './billStage';
import type { QuestionState } from './question';
import type { DivisionOutcome, MemberVote, VoteItem } from './vote';
import { getVoteKind } from './voteKind';
import { VOTE_NOTES, type VoteNote } from './voteNote';

export const TYPE_LABELS: Record<ActivityType, { singular: string; plural: string }> = {
  vote: { singular: 'Vote', plural: 'Votes' },
  speech: { singular: 'Speech', plural: 'Speeches' },
  question: { singular: 'Question', plural: 'Questions' },
  bill: { singular: 'Bill', plural: 'Bills' },
};

export const MEMBER_VOTE_LABELS: Record<MemberVote, string> = {
  aye: 'Voted Aye',
  no: 'Voted No',
  ayeTeller: 'Teller for the Ayes',
  noTeller: 'Teller for the Noes',
  both: 'Voted in both lobbies',
  notRecorded: 'No vote recorded',
};

export const OUTCOME_LABELS: Record<DivisionOutcome, string> = {
  passed: 'Passed',
  failed: 'Failed',
  none: 'Outcome not recorded.',
};

export const QUESTION_STATE_LABELS: Record<QuestionState, string> = {
  awaiting: 'Awaiting answer',
  holding: 'Holding answer',
  answered: 'Answered',
  prorogued: 'Not answered before prorogation',
  dissolved: 'Not answered before dissolution',
  corrected: 'Answer corrected',
  withdrawn: 'Withdrawn',
};

export const BILL_STATUS_LABELS: Record<BillItem['status'], string | null> = {
  act: 'Became an Act',
  defeated: 'Defeated',
  withdrawn: 'Withdrawn',
  unfinished: null,
};

export function getVoteNote(item: VoteItem): VoteNote | null {
  const kind = getVoteKind(item.title);
  return kind && VOTE_NOTES[kind];
}

/** Prefixes a formatted date with what it means, where that is not the day of the event. */
export function labelItemDate(item: ActivityItem, formattedDate: string): string {
  return item.type === 'bill' ? `Last updated ${formattedDate}` : formattedDate;
}

/** The item's content as sentences, for screen readers and sharing. Holds no locked text. */
export function getItemSentences(
  item: ActivityItem,
  headline?: SubjectHeadline | null,
): (string | null | undefined)[] {
  switch (item.type) {
    case 'vote':
      return [
        getVoteNote(item)?.summary,
        headline?.sentence,
        item.description,
        MEMBER_VOTE_LABELS[item.memberVote],
        `${OUTCOME_LABELS[item.outcome].replace('.', '')}, ${item.ayeCount} to ${item.noCount}`,
      ];
    case 'speech':
      return [item.excerpt];
    case 'question':
      return [item.excerpt, QUESTION_STATE_LABELS[item.state]];
    case 'bill':
      return [describeBillStage(item), BILL_STATUS_LABELS[item.status]];
  }
}
