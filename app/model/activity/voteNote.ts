import { collapseWhitespace } from '@/model/text/whitespace';

export type VoteKind =
  | 'reasonedAmendment'
  | 'billAmendment'
  | 'newClause'
  | 'clauseStandPart'
  | 'motionAmendment'
  | 'originalWords'
  | 'lordsDisagree'
  | 'lordsAgree'
  | 'lordsInsist'
  | 'lordsInLieu'
  | 'lordsOther';

export const VOTE_NOTES: Record<VoteKind, { summary: string; explanation: string }> = {
  reasonedAmendment: {
    summary: 'A vote on stopping the bill: Aye is against the bill',
    explanation:
      'A reasoned amendment gives reasons for refusing to let a bill go further. An Aye is a vote to stop the bill at this stage.',
  },
  billAmendment: {
    summary: 'A vote on a proposed change, not the whole bill',
    explanation:
      'An Aye is a vote for the change named in the title. It does not show whether the MP supports the bill as a whole.',
  },
  newClause: {
    summary: 'A vote on a proposed addition, not the whole bill',
    explanation:
      'An Aye is a vote for adding a new clause or schedule to the bill. It does not show whether the MP supports the bill as a whole.',
  },
  clauseStandPart: {
    summary: 'A vote on keeping one part, not the whole bill',
    explanation:
      'An Aye is a vote to keep the part named in the title in the bill. It does not show whether the MP supports the bill as a whole.',
  },
  motionAmendment: {
    summary: 'A vote on a proposed change, not the original motion',
    explanation:
      'An Aye is a vote to change the wording of the motion, which can reverse its meaning. It is not a vote for the motion as first proposed.',
  },
  originalWords: {
    summary: 'A vote on the motion as first proposed',
    explanation:
      'An Aye is a vote to keep the original wording of the motion instead of replacing it with an amendment.',
  },
  lordsDisagree: {
    summary: 'A vote on rejecting a Lords change, not the whole bill',
    explanation:
      'An Aye is a vote to reject one or more changes that the House of Lords made to the bill. It does not show whether the MP supports the bill as a whole.',
  },
  lordsAgree: {
    summary: 'A vote on accepting a Lords change, not the whole bill',
    explanation:
      'An Aye is a vote to accept one or more changes that the House of Lords made to the bill. It does not show whether the MP supports the bill as a whole.',
  },
  lordsInsist: {
    summary: 'A vote on a point disputed with the Lords, not the whole bill',
    explanation:
      'An Aye is a vote for the Commons to keep its position on a change that the House of Lords did not accept. It does not show whether the MP supports the bill as a whole.',
  },
  lordsInLieu: {
    summary: 'A vote on replacing a Lords change, not the whole bill',
    explanation:
      'An Aye is a vote for different wording in place of one or more changes that the House of Lords made. It does not show whether the MP supports the bill as a whole.',
  },
  lordsOther: {
    summary: 'A vote on changes between the two Houses, not the whole bill',
    explanation:
      'The Commons and the Lords must agree on every change to a bill. An Aye is a vote for the proposal put to the Commons, which may accept, reject or alter a change; the original record has its wording.',
  },
};

// Parentheses hold parts of a measure's own name, except for amendment letters such as "(a)".
const NAME_QUALIFIER = /\((?![a-z]{1,2}\))[^()]*\)|\[[^[\]]*\]/g;
const PROCEDURAL_MOTION =
  /\b(reasons committee|programme motion|closure|allocation of time|money resolution|business of the house)\b/;
const LORDS_STAGE =
  /\blords['’]? (amendments?|message|reasons?)\b|\bla ?\d|\bwith the lords\b|\) in lieu\b|\b(to insist|insists)\b/;
const NUMBERED_AMENDMENT = /\bamendments? (no\.? ?)?\d{1,3}[a-z]?\b/;
const LETTERED_AMENDMENT = /\bamendments? \([a-z]{1,2}\)/;
const UNLABELLED_AMENDMENT =
  /([:–-]|\bgovernment|\bopposition|\bminister['’]s|\bmanuscript) amendment($| to\b.*\b(motion|debate)\b)/;
const AMENDMENT_PATTERNS = [NUMBERED_AMENDMENT, LETTERED_AMENDMENT, UNLABELLED_AMENDMENT];
const BILL_CONTEXT = /\b(bills?|clause|schedule|report stage|remaining stages)\b/;

/** Returns null when the title names no procedure whose meaning is certain. */
export function getVoteKind(title: string): VoteKind | null {
  const text = collapseWhitespace(title.toLowerCase().replace(NAME_QUALIFIER, ' '));
  if (PROCEDURAL_MOTION.test(text)) return null;
  if (/\breasoned amendment\b/.test(text)) return 'reasonedAmendment';
  if (LORDS_STAGE.test(text)) return getLordsVoteKind(text);
  if (/\boriginal words stand part\b/.test(text)) return 'originalWords';
  if (AMENDMENT_PATTERNS.some((pattern) => pattern.test(text))) {
    return getAmendmentKind(text);
  }
  if (/\bnew (clause|schedule)s?\b/.test(text)) return 'newClause';
  return /\b(clause|schedule)s?\b.*\bstands? part\b/.test(text) ? 'clauseStandPart' : null;
}

function getAmendmentKind(text: string): VoteKind | null {
  // An amendment to a reading would stop the bill, and a bill can be the subject of a motion.
  if (/\b(second|third|2nd|3rd) reading\b/.test(text)) return null;
  if (/\b(motion|opposition day|address|speech)\b/.test(text)) {
    return NUMBERED_AMENDMENT.test(text) ? null : 'motionAmendment';
  }
  if (BILL_CONTEXT.test(text)) return 'billAmendment';
  return LETTERED_AMENDMENT.test(text) ? 'motionAmendment' : null;
}

function getLordsVoteKind(text: string): VoteKind {
  const isDisagreement = /\bdisagree/.test(text);
  const isAgreement = /\bagrees?\b/.test(text);
  const isMixed = /\bnot\b|\) to (the )?(government )?motion\b/.test(text);
  if (isMixed || (isAgreement && isDisagreement)) return 'lordsOther';
  if (isDisagreement) return 'lordsDisagree';
  if (isAgreement) return 'lordsAgree';
  if (/\binsists?\b/.test(text)) return 'lordsInsist';
  return /\([a-z]\).* in lieu\b/.test(text) ? 'lordsInLieu' : 'lordsOther';
}
