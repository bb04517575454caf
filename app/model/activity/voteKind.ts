import { splitDivisionTitle } from './billTitle';
import { normalizeDivisionTitle } from './divisionTitle';

export type VoteKind =
  | 'secondReading'
  | 'thirdReading'
  | 'reasonedAmendment'
  | 'billAmendment'
  | 'newClause'
  | 'clauseStandPart'
  | 'programme'
  | 'closure'
  | 'tenMinuteRule'
  | 'annulment'
  | 'oppositionMotion'
  | 'motionAmendment'
  | 'amendedMotion'
  | 'originalWords'
  | 'lordsDisagree'
  | 'lordsAgree'
  | 'lordsInsist'
  | 'lordsInLieu'
  | 'lordsAmendmentChange'
  | 'governmentLordsAmendmentChange'
  | 'lordsOther';

const CLOSURE = /\bclosure motion\b|(^|: ?)closure$|\bquestion be now put\b/;
const ANNULMENT = /\bmotion to (annul|revoke)\b|\bbe (annulled|revoked)\b/;
const STATUTORY_INSTRUMENT = /\b(regulations|order|rules)\b/;
const OPPOSITION_MOTION = /\bopposition (day|motion)\b/;
const READING = /\b(second|third) reading\b/;
const LORDS_STAGE =
  /\blords'? (amendments?|message|reasons?)\b|\bwith the lords\b|\) in lieu\b|\b(to insist|insists)\b/;

const NUMBERED_AMENDMENT = /\bamendments? (no\.? ?)?\d{1,3}[a-z]?\b/;
const LETTERED_AMENDMENT = /\bamendments? (\([a-z]{1,2}\)|[a-z]\)?$)/;
const UNLABELLED_AMENDMENT =
  /([:–-]|'s|\b(government|opposition|ministers?|manuscript)) amendment$|\bamendment to\b.*\b(motion|debate|business of the house|reading)\b/;
const AMENDMENT_PATTERNS = [NUMBERED_AMENDMENT, LETTERED_AMENDMENT, UNLABELLED_AMENDMENT];

const MOTION_CONTEXT =
  /\b(motion|opposition day|address|(king|queen)'s speech|business of the house|instruction|programme|resolution)\b/;
const BILL_CONTEXT = /\b(bills?|clause|schedule|(committee|report) stage|remaining stages)\b/;

/** Returns null when the title names no procedure whose meaning is certain. */
export function getVoteKind(title: string): VoteKind | null {
  // A bill's name can hold any procedural word, as in "Bank Resolution (Recapitalisation) Bill".
  const parts = splitDivisionTitle(title);
  const text = normalizeDivisionTitle(parts ? `Bill: ${parts.remainder}` : title);
  if (/\breasons committee\b/.test(text)) return null;
  if (CLOSURE.test(text)) return 'closure';
  if (/\breasoned amendment\b/.test(text)) return 'reasonedAmendment';
  if (LORDS_STAGE.test(text)) return getLordsVoteKind(text);
  if (/\boriginal words stand part\b/.test(text)) return 'originalWords';
  if (/\b(clause|schedule)s?\b.*\bstands? part\b/.test(text)) return 'clauseStandPart';
  if (/\bas amended\b/.test(text) && !BILL_CONTEXT.test(text)) return 'amendedMotion';
  if (AMENDMENT_PATTERNS.some((pattern) => pattern.test(text))) return getAmendmentKind(text);
  return getUnamendedKind(text);
}

function getUnamendedKind(text: string): VoteKind | null {
  if (ANNULMENT.test(text) && STATUTORY_INSTRUMENT.test(text)) return 'annulment';
  // The rest of such a title is a topic, which can hold any procedural word.
  if (OPPOSITION_MOTION.test(text)) return 'oppositionMotion';
  if (/\bten[- ]minute rule\b/.test(text)) return 'tenMinuteRule';
  if (/\bbill\W+(programme|allocation of time)\b/.test(text)) return 'programme';
  if (/\bnew (clause|schedule)s?\b/.test(text)) return 'newClause';
  if (MOTION_CONTEXT.test(text) || /\bamendment\b/.test(text)) return null;
  if (/\bsecond reading\b/.test(text)) return 'secondReading';
  return /\bthird reading\b/.test(text) ? 'thirdReading' : null;
}

function getAmendmentKind(text: string): VoteKind | null {
  const isNumbered = NUMBERED_AMENDMENT.test(text);
  const isMotion = MOTION_CONTEXT.test(text);
  // The only amendments to a reading are those that refuse it.
  if (READING.test(text)) return isNumbered || isMotion ? null : 'reasonedAmendment';
  if (!isMotion && BILL_CONTEXT.test(text)) {
    // Without a number it can be a reasoned amendment, whose Aye is against the bill.
    return isNumbered || /\bto (new )?(clause|schedule)\b/.test(text) ? 'billAmendment' : null;
  }
  const isToAmendment = /\bamendment\b.* to .*\bamendment\b/.test(text);
  return isNumbered || isToAmendment ? null : 'motionAmendment';
}

function getLordsVoteKind(text: string): VoteKind {
  const isDisagreement = /\bdisagree/.test(text);
  const isInLieu = /\bin lieu\b/.test(text);
  const isAgreement = /\bagrees? (to|with) (all remaining |the )?lords\b|\bmotion to agree$/.test(
    text,
  );
  const isMixed = /\bnot\b|\) to (the )?(government )?motion\b/.test(text);
  if (isMixed || (isAgreement && isDisagreement)) return 'lordsOther';
  if (isDisagreement) return 'lordsDisagree';
  if (isAgreement) return 'lordsAgree';
  if (/\binsists?\b/.test(text)) return 'lordsInsist';
  if (isInLieu) return /\([a-z]\)/.test(text) ? 'lordsInLieu' : 'lordsOther';
  if (!/\([a-z]\) to lords amendment\b/.test(text)) return 'lordsOther';
  return /\bgovernment (amendments? )?\(/.test(text)
    ? 'governmentLordsAmendmentChange'
    : 'lordsAmendmentChange';
}
