export interface GlossaryTerm {
  name: string;
  /** Matches the term in a title, stage or label. */
  pattern: RegExp;
  explanation: string;
}

const GLOSSARY: GlossaryTerm[] = [
  {
    name: 'Division',
    pattern: /\bdivisions?(?= \d|[.,]|$)/i,
    explanation:
      'A counted vote. MPs vote Aye (yes) or No, usually by walking through one of two lobbies beside the chamber.',
  },
  {
    name: 'Teller',
    pattern: /\btellers?\b/i,
    explanation:
      'One of the four MPs who count a division, two for each side. Tellers are not included in the totals.',
  },
  {
    name: 'Both lobbies',
    pattern: /\bboth lobbies\b/i,
    explanation:
      'An MP can vote both Aye and No, so that the two cancel out. The record does not say whether it was to abstain or to undo a mistake.',
  },
  {
    name: 'No vote recorded',
    pattern: /\bno vote recorded\b/i,
    explanation:
      'Parliament records no reason. The MP may have abstained, been ill, been working elsewhere or agreed with an opponent that neither would vote.',
  },
  {
    name: 'Outcome not recorded',
    pattern: /\boutcome not recorded\b/i,
    explanation:
      'Parliament’s voting data holds counts but no result. After a tie, a very small turnout or a vote that needs a special majority, the counts alone do not settle it.',
  },
  {
    name: 'Reasoned amendment',
    pattern: /\breasoned amendment\b|\b(second|third) reading\W+[^:]*\b(amendment|amdt)$/i,
    explanation:
      'A proposal to reject a bill at its second or third reading, with the reasons for doing so.',
  },
  {
    name: 'Amendment',
    pattern: /\b(amendments?|amdts?)(?=\.? (\d|no\. ?\d|\([a-z]\)))|\bamendment(?=\. )/i,
    explanation: 'A proposed change to the wording of a bill or a motion.',
  },
  {
    name: 'New clause',
    pattern: /\bnew clauses?\b|\bNC(?= ?\d)/i,
    explanation: 'A proposal to add a whole new section to a bill.',
  },
  {
    name: 'Stand part',
    pattern: /\bstands? part\b/i,
    explanation: 'The formal question of whether some words stay in a bill or a motion.',
  },
  {
    name: 'Programme motion',
    pattern: /\bprogramme motion\b/i,
    explanation: 'A timetable that limits how long each stage of a bill is debated.',
  },
  {
    name: 'Money resolution',
    pattern: /\bmoney resolution\b/i,
    explanation: 'The Commons’ permission for the public spending that a bill would need.',
  },
  {
    name: 'Ways and means',
    pattern: /\bways and means (resolution|motion)\b|\bbudget resolutions?\b/i,
    explanation: 'The Commons’ permission for a tax or charge, which a bill then puts into law.',
  },
  {
    name: 'Lords amendment',
    pattern: /\blords (amendments?|amdts?)\b|\bLA(?= ?\d)|\bconsideration of amendments\b/i,
    explanation:
      'A change that the House of Lords made to a bill. The Commons can accept it, reject it or offer other wording.',
  },
  {
    name: 'Closure',
    pattern: /\bclosure motion\b|^closure$/i,
    explanation:
      'A motion to end a debate and move to the decision. It needs a majority that includes at least 100 Ayes.',
  },
  {
    name: 'Opposition day',
    pattern: /\bopposition day\b/i,
    explanation:
      'A day on which an opposition party chooses the subject. Its motions do not usually bind the government.',
  },
  {
    name: 'Statutory instrument',
    pattern: /\b(regulations|order|rules) \d{4}\b/i,
    explanation:
      'Detailed law, such as regulations, made under powers in an Act. MPs can accept or reject it but almost never change it.',
  },
  {
    name: 'First reading',
    pattern: /\b(first|1st) reading\b/i,
    explanation: 'The formal introduction of a bill. There is no debate on it at this stage.',
  },
  {
    name: 'Second reading',
    pattern: /\b(second|2nd) reading\b/i,
    explanation:
      'The first debate on a bill’s main ideas. A bill that passes it goes on to detailed examination.',
  },
  {
    name: 'Committee stage',
    pattern:
      /\bcommittee (stage|of the whole house)\b|\bcommittee(?=: (amendment|amdt|new clause|clause)s? \d)/i,
    explanation: 'A bill is examined line by line, and changes can be proposed.',
  },
  {
    name: 'Report stage',
    pattern: /\breport stage\b/i,
    explanation: 'The whole House considers further changes to a bill after its committee stage.',
  },
  {
    name: 'Third reading',
    pattern: /\b(third|3rd) reading\b/i,
    explanation: 'A House’s decision on the whole of a bill, as it stands after any changes.',
  },
  {
    name: 'Royal Assent',
    pattern: /\broyal assent\b/i,
    explanation: 'The monarch’s formal agreement, which turns a bill into an Act of Parliament.',
  },
  {
    name: 'Government bill',
    pattern: /\bgovernment bill\b/i,
    explanation: 'A bill that a minister introduces on behalf of the government.',
  },
  {
    name: 'Ballot bill',
    pattern: /\bballot( bill)?(?=\))/i,
    explanation:
      'A bill from one of 20 backbench MPs whose names are drawn each session. These have first call on the time set aside for such bills.',
  },
  {
    name: 'Ten-minute rule',
    pattern: /\bten[- ]minute rule\b/i,
    explanation:
      'An MP has ten minutes to make the case for a new bill, and the House decides whether it may be introduced.',
  },
  {
    name: 'Presentation bill',
    pattern: /\bpresentation( bill)?(?=\))/i,
    explanation: 'A bill that an MP introduces formally, without a speech or set time for debate.',
  },
  {
    name: 'Hansard',
    pattern: /\bhansard\b/i,
    explanation: 'The official, lightly edited report of what is said in Parliament.',
  },
  {
    name: 'Westminster Hall',
    pattern: /\bwestminster hall\b/i,
    explanation:
      'The Commons’ second debating chamber, where MPs raise an issue and a minister replies. No divisions are held there.',
  },
  {
    name: 'Written question',
    pattern: /\bwritten questions?\b/i,
    explanation:
      'A question that an MP sends to a government department. A minister answers in writing, and both are published.',
  },
  {
    name: 'Prorogation',
    pattern: /\bprorogation\b/i,
    explanation:
      'The formal end of a session of Parliament. Unanswered questions lapse, and an MP can ask them again in the next session.',
  },
  {
    name: 'Dissolution',
    pattern: /\bdissolution(?=\.?$)/i,
    explanation: 'The end of a Parliament before a general election. Unanswered questions lapse.',
  },
  {
    name: 'Holding answer',
    pattern: /\bholding answer\b/i,
    explanation:
      'A short reply saying that the department needs more time. A full answer is due to follow.',
  },
];

export interface GlossarySegment {
  text: string;
  term: GlossaryTerm | null;
}

/** Splits `text` at the first occurrence of each term. Of two that overlap, the earlier is kept. */
export function splitAtGlossaryTerms(text: string): GlossarySegment[] {
  const matches = GLOSSARY.flatMap((term) => {
    const match = term.pattern.exec(text);
    return match ? [{ term, start: match.index, end: match.index + match[0].length }] : [];
  }).sort((first, second) => first.start - second.start || second.end - first.end);

  const segments: GlossarySegment[] = [];
  let index = 0;
  for (const { term, start, end } of matches) {
    if (start < index) continue;
    segments.push({ text: text.slice(index, start), term: null });
    segments.push({ text: text.slice(start, end), term });
    index = end;
  }
  return [...segments, { text: text.slice(index), term: null }].filter((segment) => segment.text);
}
