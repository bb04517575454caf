import type { AmendmentLocator } from './amendment';

/** A heading from the record, with what an Aye does to the part of the bill that it heads. */
export interface SubjectHeading {
  text: string;
  ayeAction: 'add' | 'change' | 'keep' | 'rejectLords' | 'acceptLords';
  partType: 'clause' | 'schedule';
  /** The number of an existing part. Null when the heading names a proposed new one. */
  partNumber: string | null;
}

/** The sponsor's own case for a proposal, so it never stands without the name. */
interface ExplanatoryStatement {
  text: string;
  sponsorName: string;
}

/** A Commons amendment, new clause or new schedule, from the Bills API. */
export interface AmendmentSubject {
  kind: 'amendment';
  locator: AmendmentLocator;
  proposalType: 'amendment' | 'new clause' | 'new schedule';
  heading: SubjectHeading | null;
  statement: ExplanatoryStatement | null;
  sponsorName: string | null;
  /** The start of the text. Null when there is a statement. */
  excerpt: string | null;
}

/** The question as Hansard records it. */
export interface QuestionSubject {
  kind: 'question';
  heading: SubjectHeading | null;
  /** Starts with "That". Paragraphs are separated by `\n`, as in `proposalText`. */
  questionText: string;
  /** The amendment, clause or original motion to which `questionText` refers. */
  proposalText: string | null;
  moverName: string | null;
  /** True when either text lacks its last words. */
  isTruncated: boolean;
}

interface LongTitleSubject {
  kind: 'longTitle';
  heading: null;
  longTitle: string;
}

/** What a division decided, in Parliament's own words. */
export type VoteSubject = AmendmentSubject | QuestionSubject | LongTitleSubject;
