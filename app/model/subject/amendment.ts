import { normalizeDivisionTitle } from '@/model/activity/divisionTitle';
import { getBillUrl } from '@/model/recordUrls';
import { createExcerpt } from '@/model/text/excerpt';
import type { AmendmentSubject } from './voteSubject';

export interface AmendmentLocator {
  billId: number;
  stageId: number;
  amendmentId: number;
}

export interface AmendmentLine {
  /** Starts with its number or letter. Null for an image, such as a formula. */
  text: string | null;
  depth: number;
  isHeading: boolean;
}

export interface Amendment {
  lines: AmendmentLine[];
  explanatoryText: string | null;
  leadSponsorName: string | null;
}

/** What a division's title says of the amendment that was put. */
export interface AmendmentReference {
  proposalType: AmendmentSubject['proposalType'];
  /** As the Bills API lists it: `NC142`, `NS3` or `12`. */
  marshalledNumber: string;
  /** Matches the name of each stage at which it can have been put. */
  stagePattern: RegExp;
}

const PROPOSAL_TYPES = ['amendment', 'new clause', 'new schedule'] as const;
const NUMBER_PREFIXES = { amendment: '', 'new clause': 'NC', 'new schedule': 'NS' };

/** Marks a title that names a second proposal, or a text that is no longer the one tabled. */
const INEXACT_REFERENCE = /\d|amend|clause|schedule|lords|\([a-z]{1,2}\)/;
/** An amendment to a motion can share its day and number with an amendment to the bill's text. */
const MOTION = /motion|reading|reasoned|programme|instruction|resolution|business of the house/;

/** Returns null unless `procedure`, a title without its bill, names one numbered proposal alone. */
export function parseAmendmentReference(procedure: string): AmendmentReference | null {
  const text = normalizeDivisionTitle(procedure);
  if (MOTION.test(text)) return null;
  for (const proposalType of PROPOSAL_TYPES) {
    const match = new RegExp(`\\b${proposalType} (?:no\\.? ?)?(\\d+)\\b`).exec(text);
    if (!match || INEXACT_REFERENCE.test(text.replace(match[0], ''))) continue;
    return {
      proposalType,
      marshalledNumber: `${NUMBER_PREFIXES[proposalType]}${match[1]}`,
      stagePattern: getStagePattern(text),
    };
  }
  return null;
}

// Numbers restart at each stage, and a bill can pass its committee and report stages on one day.
function getStagePattern(procedure: string): RegExp {
  if (procedure.includes('report')) return /report/i;
  return procedure.includes('committee') ? /committee/i : /committee|report/i;
}

export function createAmendmentSubject(
  { proposalType }: AmendmentReference,
  locator: AmendmentLocator,
  amendment: Amendment,
): AmendmentSubject {
  const { lines, explanatoryText, leadSponsorName: sponsorName } = amendment;
  const headingText = proposalType === 'amendment' ? null : findHeadingText(lines);
  const partType = proposalType === 'new schedule' ? 'schedule' : 'clause';
  const statement = explanatoryText && sponsorName ? { text: explanatoryText, sponsorName } : null;
  const bodyLines = headingText ? lines.slice(HEADING_LINE_INDEX + 1) : lines;
  return {
    kind: 'amendment',
    locator,
    proposalType,
    heading: headingText
      ? { text: headingText, ayeAction: 'add', partType, partNumber: null }
      : null,
    statement,
    sponsorName,
    excerpt: statement ? null : createExcerpt(bodyLines.map(({ text }) => text ?? '…').join(' ')),
  };
}

/** The line after "To move the following Clause—". A later bold line heads only a part of it. */
const HEADING_LINE_INDEX = 1;

function findHeadingText(lines: AmendmentLine[]): string | null {
  const line = lines[HEADING_LINE_INDEX];
  const text = line?.isHeading ? line.text?.replace(/^“/, '') : null;
  return text && !/^(schedule|part)\b[\s\dIVX]*$/i.test(text) ? text : null;
}

export function getAmendmentUrl({ billId, stageId, amendmentId }: AmendmentLocator): string {
  return `${getBillUrl(billId)}/stages/${stageId}/amendments/${amendmentId}`;
}
