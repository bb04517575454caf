import { capitalize } from '@/model/text/formatText';
import { collapseWhitespace } from '@/model/text/whitespace';

export interface BillTitleParts {
  /** As the title spells it: "Bus Services Bill [Lords]". */
  billName: string;
  billKey: string;
  /** "Report Stage: New Clause 4", capitalised. Empty when the title is only the bill's name. */
  remainder: string;
}

const HOUSE_MARKER = String.raw`\s*[[(](?:Lords?|HL)[\])]`;
const STAGE = String.raw`(?:Second|Third) Reading|(?:Committee|Report|Remaining) Stages?|Report(?= -)`;
const PROCEDURE_WORD = String.raw`Committee|Report|Remaining|Second|Third|Lords|Motion|Programme|Money|Reasoned|Consideration|Amendment|Amdt|New Clause|Clause|CCLM|CWH|[23]R`;

const LEADING_PROCEDURE = String.raw`(?:Motion|That this House|Amendment|New Clause|Reasoned amendment|Reasons Committee|(?:Second|Third) Reading|Business of the House)\b`;

// "Energy Bill Relief Scheme Regulations" names no bill, so procedure or nothing must follow "Bill".
const AFTER_NAME = String.raw`(?=\s*(?:$|[:,–-]|\(?(?:${PROCEDURE_WORD}|Business of the House)\b))`;

/** In order of certainty. The first group of each is the bill's name. */
const NAME_PATTERNS = [
  // "Closure Motion: Ferries Bill second reading"
  String.raw`^Closure Motion: ([^:]+ Bill(?:${HOUSE_MARKER})?)${AFTER_NAME}`,
  // "Ferries (Third Reading) Bill"
  String.raw`^([^:]+?) \((?:Second|Third) Reading\) Bill$`,
  // "Ferries Bill [Lords] Report Stage: New Clause 4"
  String.raw`^(?!${LEADING_PROCEDURE})([^:]+? (?:Bill(?:${HOUSE_MARKER})?|Bills${HOUSE_MARKER}))${AFTER_NAME}`,
  // "New Clause 4 to the Ferries Bill"
  String.raw`^(?=${LEADING_PROCEDURE}).*?(?:\d[A-Z]? to the|Reading(?: of the|:)|amendment on) ([^:]+ Bill)$`,
  // "Motion to disagree with Lords Amendment 4 (Ferries Bill)"
  String.raw`^${LEADING_PROCEDURE}[^:]*\(([^()]+ Bill)\)$`,
  // "Ferries: Second Reading"
  String.raw`^(?!${LEADING_PROCEDURE})([^:]+?)[:\s-]+(?:${STAGE})\b`,
].map((source) => new RegExp(source, 'i'));

/** These take a bill as their topic without being one of its stages. */
const OTHER_BUSINESS = /\bopposition (day|motion)\b|\bten[- ]minute rule\b/i;

/** Splits a division's title at the name of its bill. Returns null when the vote is not on a bill. */
export function splitDivisionTitle(title: string): BillTitleParts | null {
  if (OTHER_BUSINESS.test(title)) return null;
  for (const pattern of NAME_PATTERNS) {
    const billName = pattern.exec(title)?.[1];
    if (billName) {
      return {
        billName,
        billKey: getBillKey(billName),
        remainder: capitalize(removeName(title, billName)),
      };
    }
  }
  return null;
}

function removeName(title: string, billName: string): string {
  return collapseWhitespace(title.replace(billName, '').replace('()', ''))
    .replace(/^[\s:,–-]+|( to the| of the| on|:)$/g, '')
    .replace(/^\(([^()]+)\)( Bill$)?/, '$1');
}

/**
 * Returns a key that the Commons Votes and Bills APIs share for one name, also after the bill has
 * become an Act. Different bills can share it: those of other sessions, and a "(No. 2)" bill.
 */
export function getBillKey(name: string): string {
  return collapseWhitespace(
    name
      .toLowerCase()
      .replace(/[[(](lords?|hl)[\])]|\bno\.? ?\d+\b|\betc\b|['’]/g, '')
      .replace(/[^a-z\d]+/g, ' ')
      .replace(/\b(and|the|bills?)\b|\bact( \d{4})? *$/g, ' ')
      .replace(/\beu\b/g, 'european union')
      .replace(/\buk\b/g, 'united kingdom'),
  );
}
