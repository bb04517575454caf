import type { Debate, DebateItem } from '@/model/debate/debate';
import { type DivisionKey, isSameDivision } from './hansardDivision';
import {
  getText,
  isBoundary,
  type Line,
  listLinesBefore,
  listResultLines,
} from './proceedingLines';
import {
  findAmendment,
  findMovedMotion,
  findNewPart,
  isAmendment,
  type PartHeading,
  type Proposal,
  readProposal,
} from './proposals';
import { getSoleElement } from './soleElement';
import type { QuestionSubject, SubjectHeading } from './voteSubject';

/** Keeps a saved subject small. A Budget resolution can run to many pages. */
const MAX_TEXT_LENGTH = 2000;

const QUESTION_PUT =
  /^((Motion made, and |Main )?Question\b.*?\bput|The .* put forthwith the Question already)/;
const BEFORE_MOTION = /^[\s\S]*?(?=\bThat\b)/;

/** Questions that mean nothing without the proposal to which they refer. */
const REFERRING_QUESTIONS: { pattern: RegExp; findProposal: (lines: Line[]) => Proposal | null }[] =
  [
    { pattern: /^That the amendments? be made/, findProposal: findAmendment },
    { pattern: /^That the (new )?(clause|schedule) be (read|added)/, findProposal: findNewPart },
    { pattern: /^That the original words stand part/, findProposal: findMovedMotion },
  ];

/** Returns the question on which `debate` divided, or null when the record leaves any doubt. */
export function findQuestionSubject({ items }: Debate, vote: DivisionKey): QuestionSubject | null {
  const division = getSoleElement(
    items.filter((item) => item.kind === 'division' && isSameDivision(item, vote)),
  );
  if (!division) return null;
  const divisionIndex = items.indexOf(division);
  const lines = listLinesBefore(items, divisionIndex);
  const questionIndex = lines.findLastIndex(isBoundary);
  const questionLine = lines[questionIndex];
  if (!questionLine || !isQuestionPut(getText(questionLine))) return null;

  const earlierLines = lines.slice(0, questionIndex);
  const debateLines = earlierLines.slice(earlierLines.findLastIndex(isBoundary) + 1);
  const question = isBareQuestion(getText(questionLine))
    ? (findUnamendedMotion(debateLines) ?? findResolution(items, divisionIndex))
    : readProposal(lines, questionIndex, BEFORE_MOTION);
  return question?.text.startsWith('That') ? describeQuestion(question, debateLines) : null;
}

/** Returns the subject of a deferred division, whose motion is in Hansard's list. */
export function createMotionSubject(motionText: string): QuestionSubject | null {
  const text = motionText.replace(BEFORE_MOTION, '');
  if (!text.startsWith('That')) return null;
  return createSubject({ text, moverName: null, heading: null }, null);
}

function isQuestionPut(text: string): boolean {
  const [introduction = ''] = text.split(/\bThat\b/);
  return QUESTION_PUT.test(introduction) && !/agreed|negatived/.test(introduction);
}

function isBareQuestion(text: string): boolean {
  return text.endsWith('.') && !/\bThat\b/.test(text);
}

function findUnamendedMotion(lines: Line[]): Proposal | null {
  return lines.some(isAmendment) ? null : findMovedMotion(lines);
}

/** "Resolved," repeats a motion that has just passed. With a mover, it is the next business. */
function findResolution(items: DebateItem[], divisionIndex: number): Proposal | null {
  const division = items[divisionIndex];
  if (division?.kind !== 'division' || !division.resultMarkup.includes('agreed')) return null;
  const lines = listResultLines(items, divisionIndex);
  if (!lines[0] || !getText(lines[0]).startsWith('Resolved,')) return null;
  const resolution = readProposal(lines, 0, BEFORE_MOTION);
  return resolution?.moverName === null ? resolution : null;
}

function describeQuestion(question: Proposal, debateLines: Line[]): QuestionSubject | null {
  const reference = REFERRING_QUESTIONS.find(({ pattern }) => pattern.test(question.text));
  if (reference) {
    const proposal = reference.findProposal(debateLines);
    return proposal && createSubject(question, proposal);
  }
  // The first question of a debate is moved under its heading, and put hours later without it.
  const motion = findMovedMotion(debateLines);
  const subject = createSubject(motion?.text === question.text ? motion : question, null);
  return /^That the (clause|schedule)\b/.test(question.text) && !subject.heading ? null : subject;
}

function createSubject(question: Proposal, proposal: Proposal | null): QuestionSubject {
  const { heading, moverName } = proposal ?? question;
  const ayeAction = heading && getAyeAction(question.text, proposal?.text ?? '', heading);
  return {
    kind: 'question',
    heading: heading && ayeAction ? { ...heading, ayeAction } : null,
    questionText: truncateText(question.text),
    proposalText: proposal && truncateText(proposal.text),
    moverName,
    isTruncated: Math.max(question.text.length, proposal?.text.length ?? 0) > MAX_TEXT_LENGTH,
  };
}

/**
 * Returns null unless the question does one thing to the part that `heading` names. A motion on
 * several Lords amendments stands under the heading of the first, which says nothing of the rest.
 */
function getAyeAction(
  questionText: string,
  proposalText: string,
  { partNumber }: PartHeading,
): SubjectHeading['ayeAction'] | null {
  const lordsVerb = /^That this House (disagrees|agrees) with Lords [Aa]mendment \d+[A-Z]*\.$/.exec(
    questionText,
  )?.[1];
  if (lordsVerb) return lordsVerb === 'agrees' ? 'acceptLords' : 'rejectLords';
  if (partNumber === null) return /\bbe (read|added)\b/.test(questionText) ? 'add' : null;
  if (/^That the (clause|schedule)(, as amended,)? stand part/.test(questionText)) return 'keep';
  return /^(I beg to move amendment|Amendment proposed:) \d+,/.test(proposalText) ? 'change' : null;
}

function truncateText(text: string): string {
  if (text.length <= MAX_TEXT_LENGTH) return text;
  return `${text.slice(0, text.lastIndexOf(' ', MAX_TEXT_LENGTH))}…`;
}
