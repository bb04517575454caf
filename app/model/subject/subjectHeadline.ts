import type { SubjectHeading, VoteSubject } from './voteSubject';

export interface SubjectHeadline {
  /** In quotation marks. Never shown without `direction`. */
  heading: string;
  /** "Aye adds this new clause" */
  direction: string;
  /** The heading and the direction together, for spoken labels and shared text. */
  sentence: string;
}

const VERBS: Record<SubjectHeading['ayeAction'], string> = {
  add: 'add',
  change: 'change',
  keep: 'keep',
  rejectLords: 'reject',
  acceptLords: 'accept',
};

const PART_LABELS = { clause: 'Clause', schedule: 'Schedule' };

/** Returns a subject's heading with what an Aye does to it, or null when it has no heading. */
export function getSubjectHeadline(
  subject: VoteSubject | null | undefined,
): SubjectHeadline | null {
  if (!subject?.heading) return null;
  const { text, ayeAction } = subject.heading;
  const heading = `“${text}”`;
  const verb = VERBS[ayeAction];
  const { shortForm, longForm } = describeObject(subject.heading, heading);
  return {
    heading,
    direction: `Aye ${verb}s ${shortForm}`,
    sentence: `An Aye is a vote to ${verb} ${longForm}.`,
  };
}

/** Returns the object of the verb: to stand below the heading, and with the heading in it. */
function describeObject(
  { ayeAction, partType, partNumber }: SubjectHeading,
  heading: string,
): { shortForm: string; longForm: string } {
  const isFromLords = ayeAction === 'rejectLords' || ayeAction === 'acceptLords';
  if (partNumber === null) {
    const origin = isFromLords ? ' from the Lords' : '';
    return {
      shortForm: `this new ${partType}${origin}`,
      longForm: `the new ${partType} ${heading}${origin}`,
    };
  }
  const part = `${isFromLords ? 'a Lords change to ' : ''}${PART_LABELS[partType]} ${partNumber}`;
  return { shortForm: `${part}, which has this heading`, longForm: `${part}, ${heading}` };
}
