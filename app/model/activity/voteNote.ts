import type { VoteKind } from './voteKind';

export interface VoteNote {
  /** One line, for cards. */
  summary: string;
  explanation: string;
}

const PART_OF_BILL = 'It does not show whether the MP supports the whole bill.';

export const VOTE_NOTES: Record<VoteKind, VoteNote> = {
  secondReading: {
    summary: 'A vote on the bill’s main ideas',
    explanation:
      'An Aye is a vote to give the bill its second reading, so that it goes on to be examined in detail.',
  },
  thirdReading: {
    summary: 'A vote on the whole bill',
    explanation:
      'An Aye is a vote to give the bill its third reading, which approves the whole bill as it then stood.',
  },
  reasonedAmendment: {
    summary: 'A vote on stopping the bill: Aye is against the bill',
    explanation: 'An Aye is a vote to stop the bill at this stage, by a reasoned amendment.',
  },
  billAmendment: {
    summary: 'A vote on a proposed change, not the whole bill',
    explanation: `An Aye is a vote to make this amendment. ${PART_OF_BILL}`,
  },
  newClause: {
    summary: 'A vote on a proposed addition, not the whole bill',
    explanation: `An Aye is a vote to add this new clause or schedule. ${PART_OF_BILL}`,
  },
  clauseStandPart: {
    summary: 'A vote on keeping one part, not the whole bill',
    explanation: `An Aye is a vote to keep the part of the bill that the title names. ${PART_OF_BILL}`,
  },
  programme: {
    summary: 'A vote on the bill’s timetable, not the bill itself',
    explanation: `An Aye is a vote for the proposed timetable for debating the bill. ${PART_OF_BILL}`,
  },
  closure: {
    summary: 'A vote on ending the debate, not on its subject',
    explanation:
      'An Aye is a vote for a closure motion, which ends the debate. It does not show the MP’s view of what was being debated.',
  },
  tenMinuteRule: {
    summary: 'A vote on letting a new bill be introduced',
    explanation:
      'An Aye is a vote to let an MP introduce a bill under the ten-minute rule. It does not change the law.',
  },
  annulment: {
    summary: 'A vote on cancelling regulations: Aye is against them',
    explanation: 'An Aye is a vote to cancel the regulations, and a No is a vote to keep them.',
  },
  oppositionMotion: {
    summary: 'A vote on an opposition party’s motion',
    explanation:
      'An Aye is a vote for the motion that an opposition party put forward on an opposition day.',
  },
  motionAmendment: {
    summary: 'A vote on a proposed change, not the original motion',
    explanation:
      'An Aye is a vote to change the wording of the motion, which can reverse its meaning. It is not a vote for the motion as first proposed.',
  },
  amendedMotion: {
    summary: 'A vote on the main motion, after it was changed',
    explanation:
      'An Aye is a vote for the main motion as the House had changed it, which can differ greatly from the motion as first proposed.',
  },
  originalWords: {
    summary: 'A vote on the motion as first proposed',
    explanation:
      'An Aye is a vote to keep the original wording of the motion instead of replacing it with an amendment.',
  },
  lordsDisagree: {
    summary: 'A vote on rejecting a Lords change, not the whole bill',
    explanation: `An Aye is a vote to reject one or more Lords amendments. ${PART_OF_BILL}`,
  },
  lordsAgree: {
    summary: 'A vote on accepting a Lords change, not the whole bill',
    explanation: `An Aye is a vote to accept one or more Lords amendments. ${PART_OF_BILL}`,
  },
  lordsInsist: {
    summary: 'A vote on a point disputed with the Lords, not the whole bill',
    explanation: `An Aye is a vote for the Commons to keep its position on a change that the House of Lords did not accept. ${PART_OF_BILL}`,
  },
  lordsInLieu: {
    summary: 'A vote on replacing a Lords change, not the whole bill',
    explanation: `An Aye is a vote for different wording in place of one or more Lords amendments. ${PART_OF_BILL}`,
  },
  lordsAmendmentChange: {
    summary: 'A vote on altering a Lords change, not the whole bill',
    explanation: `An Aye is a vote to alter the wording of a Lords amendment. ${PART_OF_BILL}`,
  },
  governmentLordsAmendmentChange: {
    summary: 'A vote on a Government amendment to a Lords change, not the whole bill',
    explanation: `An Aye is a vote for a Government amendment that alters the wording of a Lords amendment. ${PART_OF_BILL}`,
  },
  lordsOther: {
    summary: 'A vote on changes between the two Houses, not the whole bill',
    explanation:
      'An Aye is a vote for the proposal put to the Commons, which may accept, reject or alter a Lords amendment. The original record has its wording.',
  },
};
