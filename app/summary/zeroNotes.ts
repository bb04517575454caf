import { ACTIVITY_TYPES, type ActivityType } from '@/model/activity/activity';
import { getNonVotingOffice, type NonVotingOffice, OFFICE_NOTES } from '@/model/activity/nonVoting';
import type { CalendarDate } from '@/model/dates/calendarDate';
import { type DateRange, includesDate } from '@/model/dates/dateRange';
import { formatLongDate } from '@/model/dates/formatDate';
import type { Member } from '@/model/member/member';
import type { Role } from '@/model/member/profile';
import { isRoleHeldOn } from '@/model/member/rolePeriod';
import { getLastServiceDate } from '@/model/member/service';
import { joinSentences } from '@/model/text/formatText';
import type { Coverage } from './coverage';
import type { Summary } from './summary';

const CHAIR_QUESTIONS_NOTE = 'The Speaker and the Deputy Speakers do not table written questions.';
const SINN_FEIN_NOTE =
  'Sinn Féin MPs do not take their seats, so they do not vote, speak or table questions in the Commons.';
const MINISTER_NOTE = 'Ministers and government whips do not table written questions.';
const NO_DIVISIONS_NOTE = 'Parliament’s data has no Commons votes on these days.';
const ROLES_UNKNOWN_NOTE =
  'This MP’s roles are not loaded. Some roles, such as Deputy Speaker, do not vote.';

const NOTES_BY_OFFICE: Record<NonVotingOffice, Partial<Record<ActivityType, string>>> = {
  speaker: { vote: OFFICE_NOTES.speaker, question: CHAIR_QUESTIONS_NOTE },
  deputySpeaker: { vote: OFFICE_NOTES.deputySpeaker, question: CHAIR_QUESTIONS_NOTE },
  sinnFein: { vote: SINN_FEIN_NOTE, speech: SINN_FEIN_NOTE, question: SINN_FEIN_NOTE },
};

interface ZeroContext {
  member: Member;
  /** Undefined while they are not loaded. */
  roles: Role[] | undefined;
  range: DateRange;
  /** Whether the Commons divided within `range`, with or without the member's vote. */
  hasDivisions: boolean;
}

/** Says when the member's service began or ended, unless it spans the whole of `range`. */
export function describeService(
  { displayName, status, latestService }: Member,
  range: DateRange,
): string | null {
  const sentences = [
    latestService &&
      includesDate(range, latestService.startDate) &&
      `${displayName} was elected on ${formatLongDate(latestService.startDate)}`,
    status === 'former' &&
      (latestService?.endDate
        ? `${displayName} stopped being an MP on ${formatLongDate(latestService.endDate)}`
        : `${displayName} is no longer an MP`),
  ];
  return joinSentences(sentences) || null;
}

/** Explains each count of zero that the member's office, or a recess, accounts for. */
export function explainZeros(
  { counts, coverage }: Pick<Summary, 'counts' | 'coverage'>,
  context: ZeroContext,
): string[] {
  const notes = ACTIVITY_TYPES.filter(
    (type) => counts[type] === 0 && coverage[type].extent !== 'none',
  ).flatMap((type) => explainZero(coverage[type], context) ?? []);
  return [...new Set(notes)];
}

function explainZero(
  { type, extent }: Coverage,
  { member, roles, range, hasDivisions }: ZeroContext,
): string | null {
  const lastDate = getLastServiceDate(member, range.endDate);
  const office =
    member.party === 'Speaker' ? 'speaker' : getNonVotingOffice(member, roles ?? [], lastDate);
  if (office) return NOTES_BY_OFFICE[office][type] ?? null;

  if (type === 'question') return isMinister(roles ?? [], lastDate) ? MINISTER_NOTE : null;
  if (type !== 'vote') return null;
  if (hasDivisions) return roles ? null : ROLES_UNKNOWN_NOTE;
  // Divisions outside the member's service are never loaded.
  return extent === 'complete' && describeService(member, range) === null
    ? NO_DIVISIONS_NOTE
    : null;
}

/** The record lists envoys, who stay on the back benches, among government posts. */
function isMinister(roles: Role[], date: CalendarDate): boolean {
  return roles.some(
    (role) =>
      role.kind === 'government' && !role.name.includes('Envoy') && isRoleHeldOn(role, date),
  );
}
